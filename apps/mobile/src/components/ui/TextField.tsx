import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export function TextField({ hint, errorMessage, ...input }: FieldProps & InputProps) {
  return (
    <Field label={input.label} hint={hint} errorMessage={errorMessage}>
      <Input {...input} isInvalid={errorMessage !== undefined} />
    </Field>
  );
}
