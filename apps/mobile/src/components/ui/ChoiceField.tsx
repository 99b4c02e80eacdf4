import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import { Row } from './Row';

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>) {
  return (
    <Field {...field}>
      <Row role="radiogroup" aria-label={field.label} wrap>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
