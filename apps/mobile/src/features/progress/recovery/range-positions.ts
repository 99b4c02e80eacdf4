import type { RangePosition } from '@muster/core/progress/baseline-trend';

export const POSITION_LABELS: Record<RangePosition, string> = {
  below: 'Below your range',
  within: 'In your range',
  above: 'Above your range',
  unknown: 'No range yet',
};
