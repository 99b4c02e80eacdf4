import { formatCount } from '@muster/core/lib/text';
import { formatNumber } from '@muster/core/units/format';
import { WEIGHT_UNITS, convertToDisplay, type UnitSystem } from '@muster/core/units/units';
import { LineChart } from '../../components/charts/LineChart';
import { Text } from '../../components/ui/Text';
import { describeMaxTrend } from './descriptions';
import type { Lift } from './selectors';

/** A lift's maxes as a chart, with their change in words. */
export function MaxTrend({ lift: { name, maxes }, units }: { lift: Lift; units: UnitSystem }) {
  const unit = WEIGHT_UNITS[units];
  const trend = describeMaxTrend(maxes, units);
  if (trend === null) {
    return (
      <Text variant="small" color="muted">
        Your next max starts the trend.
      </Text>
    );
  }

  return (
    <>
      <LineChart
        points={maxes.map(({ date, valueKg }) => ({
          date,
          value: convertToDisplay(valueKg, unit),
        }))}
        formatValue={(value) => `${formatNumber(value, 1)} ${unit.symbol}`}
        summary={`${name}, ${formatCount(maxes.length, 'max', 'maxes')}. ${trend}.`}
      />
      <Text variant="smallStrong">{trend}</Text>
    </>
  );
}
