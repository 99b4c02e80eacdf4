import type { Band } from '@muster/core/readiness/score';
import type { ColorName, Tone } from '../../components/theme';

export const BAND_STYLES: Record<Band, { label: string; color: ColorName; tone: Tone }> = {
  green: { label: 'Green', color: 'green', tone: 'green' },
  amber: { label: 'Amber', color: 'amber', tone: 'amber' },
  red: { label: 'Red', color: 'red', tone: 'red' },
  unknown: { label: 'Unknown', color: 'muted', tone: 'neutral' },
};
