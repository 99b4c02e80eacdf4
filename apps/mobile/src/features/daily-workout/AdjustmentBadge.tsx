import type { Adjustment } from '@muster/core/training/adjustment';
import type { Tone } from '../../components/theme';
import { Badge } from '../../components/ui/Badge';
import { ADJUSTMENT_LABELS } from './explanation';

export const ADJUSTMENT_TONES: Record<Adjustment, Tone> = {
  none: 'neutral',
  reduced: 'amber',
  recovery: 'red',
};

export function AdjustmentBadge({ adjustment }: { adjustment: Adjustment }) {
  return <Badge label={ADJUSTMENT_LABELS[adjustment]} tone={ADJUSTMENT_TONES[adjustment]} />;
}
