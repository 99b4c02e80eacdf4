import type { SetField } from '@muster/core/training/log';
import {
  DISTANCE_UNITS,
  ELEVATION_UNITS,
  WEIGHT_UNITS,
  type Unit,
  type UnitSystem,
} from '@muster/core/units/units';

interface SetFieldDescription {
  /** For example "Load, kg". */
  label: string;
  /** Fits above a narrow table column. */
  heading: string;
  unit?: Unit;
}

function describeQuantity(name: string, unit: Unit): SetFieldDescription {
  return { label: `${name}, ${unit.symbol}`, heading: unit.symbol, unit };
}

/** A carry or a sprint is typed in metres in both unit systems, and an outing in km or miles. */
export type DistanceScale = 'set' | 'outing';

export function describeSetField(
  field: SetField,
  units: UnitSystem,
  scale: DistanceScale = 'set',
): SetFieldDescription {
  switch (field) {
    case 'reps':
      return { label: 'Reps', heading: 'Reps' };
    case 'rpe':
      return { label: 'RPE', heading: 'RPE' };
    case 'durationSec':
      return { label: 'Seconds', heading: 'Sec' };
    case 'averageHr':
      return { label: 'Avg HR', heading: 'HR' };
    case 'loadKg':
      return describeQuantity('Load', WEIGHT_UNITS[units]);
    case 'packKg':
      return describeQuantity('Pack', WEIGHT_UNITS[units]);
    case 'gainM':
      return describeQuantity('Gain', ELEVATION_UNITS[units]);
    case 'distanceM':
      return scale === 'outing'
        ? describeQuantity('Distance', DISTANCE_UNITS[units])
        : { label: 'Metres', heading: 'm' };
  }
}
