import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

/** Binds a form value to a field of the kit: `<TextField {...useField(control, 'email')} />`. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
  /** `deps` names the fields to validate again when this one changes. */
  rules?: { deps: FieldPath<Values> },
) {
  const { field, fieldState } = useController({ control, name, rules });
  return { value: field.value, onChange: field.onChange, errorMessage: fieldState.error?.message };
}
