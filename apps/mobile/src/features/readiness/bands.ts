import { calculateShortfall, type Band, type FactorComponent } from '@muster/core/readiness/score';
import type { ColorName, Tone } from '../../components/theme';

export const BAND_STYLES: Record<Band, { label: string; color: ColorName; tone: Tone }> = {
  green: { label: 'Green', color: 'green', tone: 'green' },
  amber: { label: 'Amber', color: 'amber', tone: 'amber' },
  red: { label: 'Red', color: 'red', tone: 'red' },
  unknown: { label: 'Unknown', color: 'muted', tone: 'neutral' },
};

/** For HRV and resting heart rate, these are 0.5 and 1.5 standard deviations. */
const AMBER_SHORTFALL = 12.5;
const RED_SHORTFALL = 37.5;

export function getFactorColor(component: FactorComponent): 'green' | 'amber' | 'red' {
  const shortfall = calculateShortfall(component);
  if (shortfall > RED_SHORTFALL) return 'red';
  return shortfall > AMBER_SHORTFALL ? 'amber' : 'green';
}
