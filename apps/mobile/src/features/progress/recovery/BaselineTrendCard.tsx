import type { DateRange } from '@muster/core/lib/dates';
import { listRollingMeans, type BaselineTrend } from '@muster/core/progress/baseline-trend';
import { BASELINE_WINDOW_DAYS, type BaselineField } from '@muster/core/readiness/baseline';
import { SOURCE_NAMES, type DailyMetric } from '@muster/core/readiness/metric';
import { formatNumber } from '@muster/core/units/format';
import { LineChart } from '../../../components/charts/LineChart';
import { tones } from '../../../components/theme';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { FigureRow } from '../../../components/ui/FigureRow';
import { Text } from '../../../components/ui/Text';
import { BASELINE_MEASURES } from '../../readiness/measures';
import { POSITION_LABELS } from './range-positions';

const POSITION_TONES = {
  hrvMs: { below: 'amber', within: 'green', above: 'info', unknown: 'neutral' },
  restingHr: { below: 'info', within: 'green', above: 'amber', unknown: 'neutral' },
} as const;

interface BaselineTrendCardProps {
  field: BaselineField;
  trend: BaselineTrend;
  range: DateRange;
  metrics: readonly DailyMetric[];
}

export function BaselineTrendCard({ field, trend, range, metrics }: BaselineTrendCardProps) {
  const { label, unit } = BASELINE_MEASURES[field];
  const { source, weekMean, usualRange, position } = trend;
  const tone = POSITION_TONES[field][position];
  const days = listRollingMeans(metrics, { field, source }, range);
  const rangeNote = usualRange
    ? `Shaded: your range over the ${BASELINE_WINDOW_DAYS} days before this week.`
    : 'Your range appears after two weeks of readings.';

  return (
    <Card
      testID={`${field}-trend`}
      label={label}
      accessory={<Badge label={POSITION_LABELS[position]} tone={tone} />}
    >
      <FigureRow
        figures={[
          { label: '7-day average', value: String(weekMean), unit },
          usualRange
            ? { label: 'Your range', value: usualRange.join('–'), unit }
            : { label: 'Your range', value: '–' },
        ]}
      />
      <LineChart
        points={days.map((day) => ({ date: day.date, value: day.weekMean, sample: day.reading }))}
        shadedRange={usualRange ?? undefined}
        markerColor={tones[tone].color}
        formatValue={(value) => `${formatNumber(value)} ${unit} over 7 days`}
        summary={`${label} over ${days.length} days. The 7-day average is ${weekMean} ${unit}. ${POSITION_LABELS[position]}.`}
      />
      <Text variant="small" color="muted">
        {`Line: 7-day average. Dots: each night (${SOURCE_NAMES[source]}). ${rangeNote}`}
      </Text>
    </Card>
  );
}
