import { filterByDateRange, getTrailingRange, type LocalDate } from '../lib/dates';
import type { DailyMetric, MetricValues } from '../readiness/metric';

/** A kind of data that has not arrived within this many days counts as missing. */
const COVERAGE_DAYS = 7;

const DATA_KINDS: { field: keyof MetricValues; label: string; missingLabel: string }[] = [
  { field: 'hrvMs', label: 'HRV', missingLabel: 'No HRV' },
  { field: 'restingHr', label: 'Resting HR', missingLabel: 'No resting HR' },
  { field: 'sleepMinutes', label: 'Sleep', missingLabel: 'No sleep' },
  { field: 'steps', label: 'Steps', missingLabel: 'No steps' },
];

/** Says which kinds of data one source's `metrics` have delivered lately. */
export function listCoverage(metrics: readonly DailyMetric[], today: LocalDate) {
  const recentMetrics = filterByDateRange(metrics, getTrailingRange(today, COVERAGE_DAYS));
  return DATA_KINDS.map(({ field, ...labels }) => ({
    ...labels,
    isReceived: recentMetrics.some((metric) => metric[field] !== null),
  }));
}
