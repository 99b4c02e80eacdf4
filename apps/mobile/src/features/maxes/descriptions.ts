import { formatDate } from '@muster/core/lib/dates';
import { joinDetails } from '@muster/core/lib/text';
import type { Max } from '@muster/core/training/max';
import { formatNumber, formatWeight } from '@muster/core/units/format';
import { WEIGHT_UNITS, type UnitSystem } from '@muster/core/units/units';
import type { FigureProps } from '../../components/ui/Figure';

export const MAX_KIND_LABELS: Record<Max['kind'], string> = {
  tested: 'Tested',
  estimated: 'Estimated',
};

export function buildMaxFigure({ valueKg }: Max, units: UnitSystem): FigureProps {
  const unit = WEIGHT_UNITS[units];
  return { value: formatNumber(valueKg / unit.factor, 1), unit: unit.symbol };
}

export function describeMax({ kind, date }: Max): string {
  return joinDetails(MAX_KIND_LABELS[kind], formatDate(date, 'D MMM YYYY'));
}

/** Compares the last of `maxes` with the first. Null with fewer than two. */
export function describeMaxTrend(maxes: readonly Max[], units: UnitSystem): string | null {
  const [first] = maxes;
  const last = maxes.at(-1);
  if (!first || !last || first === last) return null;

  const change = formatWeight(Math.abs(last.valueKg - first.valueKg), units);
  const period = `since ${formatDate(first.date, 'D MMM YYYY')}`;
  if (change === formatWeight(0, units)) return `No change ${period}`;
  return `${last.valueKg > first.valueKg ? 'Up' : 'Down'} ${change} ${period}`;
}
