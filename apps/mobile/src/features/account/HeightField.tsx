import {
  joinFeetAndInches,
  splitIntoFeetAndInches,
  type FeetAndInches,
} from '@muster/core/units/height';
import { HEIGHT_UNITS, type UnitSystem } from '@muster/core/units/units';
import { useState } from 'react';
import { Column } from '../../components/ui/Column';
import { NumberField } from '../../components/ui/NumberField';
import { Row } from '../../components/ui/Row';

interface HeightFieldProps {
  units: UnitSystem;
  /** In centimetres. */
  value: number | null | undefined;
  onChange: (heightCm: number | null) => void;
  errorMessage?: string;
}

export function HeightField({ units, value = null, onChange, errorMessage }: HeightFieldProps) {
  const [typedHeight, setTypedHeight] = useState<FeetAndInches>();
  if (units === 'metric') {
    return (
      <NumberField
        label="Height"
        unit={HEIGHT_UNITS.metric}
        value={value}
        onChange={onChange}
        errorMessage={errorMessage}
      />
    );
  }

  // Shows the parts as typed (5 ft 14 in) for as long as they still stand for `value`.
  const isTypedHeightCurrent = typedHeight && Object.is(joinFeetAndInches(typedHeight), value);
  const height = isTypedHeightCurrent ? typedHeight : splitIntoFeetAndInches(value);

  function handleChange(newHeight: FeetAndInches) {
    setTypedHeight(newHeight);
    onChange(joinFeetAndInches(newHeight));
  }

  return (
    <Row gap="md" align="flex-start">
      <Column fill>
        <NumberField
          label="Height, ft"
          inputMode="numeric"
          value={height.feet}
          onChange={(feet) => handleChange({ ...height, feet })}
          errorMessage={errorMessage}
        />
      </Column>
      <Column fill>
        <NumberField
          label="Height, in"
          value={height.inches}
          onChange={(inches) => handleChange({ ...height, inches })}
        />
      </Column>
    </Row>
  );
}
