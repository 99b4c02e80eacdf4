import type { DateInputProps } from './date-input-props';
import { DateInput } from './DateInput';
import { Field, type FieldProps } from './Field';

export function DateField({ hint, errorMessage, ...input }: FieldProps & DateInputProps) {
  return (
    <Field label={input.label} hint={hint} errorMessage={errorMessage}>
      <DateInput {...input} />
    </Field>
  );
}
