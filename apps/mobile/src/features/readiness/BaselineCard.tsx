import { getTrailingRange, listDates } from '@muster/core/lib/dates';
import { BASELINE_WINDOW_DAYS, type BaselineField } from '@muster/core/readiness/baseline';
import type { DailyMetric } from '@muster/core/readiness/metric';
import type { ReadinessReport } from '@muster/core/readiness/score';
import { formatNumber } from '@muster/core/units/format';
import { LineChart } from '../../components/charts/LineChart';
import { Card } from '../../components/ui/Card';
import { BAND_STYLES } from './bands';
import { BASELINE_MEASURES } from './measures';

interface BaselineCardProps {
  field: BaselineField;
  report: ReadinessReport;
  metrics: readonly DailyMetric[];
}

export function BaselineCard({ field, report, metrics }: BaselineCardProps) {
  const { label, unit, evidenceKey } = BASELINE_MEASURES[field];
  const reading = report.evidence[evidenceKey];
  if (!reading) return null;

  const sourceMetrics = metrics.filter((metric) => metric.source === reading.source);
  const valuesByDate = new Map(sourceMetrics.map((metric) => [metric.date, metric[field]]));
  const dates = listDates(getTrailingRange(report.date, BASELINE_WINDOW_DAYS));
  const usualMin = reading.mean - reading.standardDeviation;
  const usualMax = reading.mean + reading.standardDeviation;
  const usualRange = `${formatNumber(usualMin)}–${formatNumber(usualMax)} ${unit}`;
  const formatValue = (value: number) => `${formatNumber(value)} ${unit}`;

  return (
    <Card label={`${label}, ${BASELINE_WINDOW_DAYS} days`} accessory={`usual: ${usualRange}`}>
      <LineChart
        points={dates.map((date) => ({ date, value: valuesByDate.get(date) ?? null }))}
        shadedRange={[usualMin, usualMax]}
        markerColor={BAND_STYLES[report.band].color}
        formatValue={formatValue}
        summary={`${label} was ${formatValue(reading.value)}. Your usual range is ${usualRange}.`}
      />
    </Card>
  );
}
