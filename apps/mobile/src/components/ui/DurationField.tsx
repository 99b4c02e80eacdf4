import { roundHalfUp, sumBy } from '@muster/core/lib/math';
import { useState } from 'react';
import { Column } from './Column';
import { Field, type FieldProps } from './Field';
import { NumberInput } from './NumberInput';
import { Row } from './Row';
import { Text } from './Text';

/** Each part's `size` is in the unit of the field's value. */
const PARTS_BY_UNIT = {
  minutes: [
    { name: 'hours', size: 60 },
    { name: 'minutes', size: 1 },
  ],
  seconds: [
    { name: 'hours', size: 3600 },
    { name: 'minutes', size: 60 },
    { name: 'seconds', size: 1 },
  ],
};

interface DurationPart {
  name: string;
  size: number;
  amount: number | null;
}

interface DurationFieldProps extends FieldProps {
  unit: keyof typeof PARTS_BY_UNIT;
  value: number | null | undefined;
  onChange: (value: number | null) => void;
}

function splitDuration(value: number | null, unit: DurationFieldProps['unit']): DurationPart[] {
  return PARTS_BY_UNIT[unit].map((part, index) => {
    if (value === null) return { ...part, amount: null };
    const amount = Math.floor(value / part.size);
    return { ...part, amount: index === 0 ? amount : amount % 60 };
  });
}

function joinDuration(parts: readonly DurationPart[]): number | null {
  if (parts.every(({ amount }) => amount === null)) return null;
  return roundHalfUp(sumBy(parts, ({ amount, size }) => (amount ?? 0) * size));
}

/** One box for each part, because a phone's number pad has no colon. */
export function DurationField({ unit, value = null, onChange, ...field }: DurationFieldProps) {
  const [typedParts, setTypedParts] = useState<DurationPart[]>();
  const parts =
    typedParts && Object.is(joinDuration(typedParts), value)
      ? typedParts
      : splitDuration(value, unit);

  function handleChange(name: string, amount: number | null) {
    const newParts = parts.map((part) => (part.name === name ? { ...part, amount } : part));
    setTypedParts(newParts);
    onChange(joinDuration(newParts));
  }

  return (
    <Field {...field}>
      <Row>
        {parts.map(({ name, amount }) => (
          <Column key={name} fill gap="xs">
            <NumberInput
              label={`${field.label}, ${name}`}
              isInvalid={field.errorMessage !== undefined}
              value={amount}
              onChange={(newAmount) => handleChange(name, newAmount)}
            />
            <Text aria-hidden variant="small" color="muted">
              {name}
            </Text>
          </Column>
        ))}
      </Row>
    </Field>
  );
}
