import { findBestEstimate } from '@muster/core/player/max-estimate';
import type { SetValues } from '@muster/core/training/log';
import { WEIGHT_UNITS, type UnitSystem } from '@muster/core/units/units';
import { useState } from 'react';
import { Column } from '../../components/ui/Column';
import { NumberField } from '../../components/ui/NumberField';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';

interface EstimateFieldsProps {
  units: UnitSystem;
  /** Called with null while the set gives no estimate. */
  onEstimate: (valueKg: number | null) => void;
}

/** Estimates a max from one set. The set itself is not saved. */
export function EstimateFields({ units, onEstimate }: EstimateFieldsProps) {
  const [values, setValues] = useState<SetValues>({});

  function handleChange(changes: SetValues) {
    const newValues = { ...values, ...changes };
    setValues(newValues);
    onEstimate(findBestEstimate([newValues], units)?.valueKg ?? null);
  }

  return (
    <Column gap="xs">
      <Row>
        <Column fill>
          <NumberField
            label="Set load"
            unit={WEIGHT_UNITS[units]}
            value={values.loadKg}
            onChange={(loadKg) => handleChange({ loadKg })}
          />
        </Column>
        <Column fill>
          <NumberField
            label="Reps"
            inputMode="numeric"
            value={values.reps}
            onChange={(reps) => handleChange({ reps })}
          />
        </Column>
      </Row>
      <Text variant="small" color="muted">
        Enter a hard set of 10 reps or fewer, or type your own estimate below.
      </Text>
    </Column>
  );
}
