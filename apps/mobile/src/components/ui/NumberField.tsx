import { Field, type FieldProps } from './Field';
import { NumberInput, type NumberInputProps } from './NumberInput';

export function NumberField({ hint, errorMessage, ...input }: FieldProps & NumberInputProps) {
  const label = input.unit ? `${input.label}, ${input.unit.symbol}` : input.label;
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <NumberInput {...input} label={label} isInvalid={errorMessage !== undefined} />
    </Field>
  );
}
