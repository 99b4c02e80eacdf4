import {
  DAYS_PER_WEEK,
  addDays,
  filterByDateRange,
  getTrailingRange,
  listDates,
  type DateRange,
  type LocalDate,
} from '../lib/dates';
import { calculateMean, calculateStandardDeviation, roundHalfUp } from '../lib/math';
import { BASELINE_WINDOW_DAYS, MIN_BASELINE_DAYS, type BaselineField } from '../readiness/baseline';
import { SOURCES, type DailyMetric, type Source } from '../readiness/metric';

/** A 7-day mean needs this many readings. */
const MIN_WEEK_READINGS = 3;
/** The smallest half-width of the usual range, as a fraction of its mean. */
const MIN_RANGE_FRACTION = 0.03;

interface Reading {
  date: LocalDate;
  value: number;
}

export type RangePosition = 'below' | 'within' | 'above' | 'unknown';

/** One source's 7-day mean against its own earlier readings. Figures are rounded as displayed. */
export interface BaselineTrend {
  source: Source;
  weekMean: number;
  /** Null until the 30 days before the week have `MIN_BASELINE_DAYS` readings. */
  usualRange: [min: number, max: number] | null;
  position: RangePosition;
}

function listReadings(
  metrics: readonly DailyMetric[],
  field: BaselineField,
  source: Source,
): Reading[] {
  return metrics.flatMap((metric) => {
    const value = metric[field];
    return metric.source === source && value !== null ? { date: metric.date, value } : [];
  });
}

function calculateWeekMean(values: readonly number[]): number | null {
  return values.length < MIN_WEEK_READINGS ? null : calculateMean(values);
}

function calculateUsualRange(values: readonly number[]): BaselineTrend['usualRange'] {
  if (values.length < MIN_BASELINE_DAYS) return null;
  const mean = calculateMean(values);
  const halfWidth = Math.max(calculateStandardDeviation(values), mean * MIN_RANGE_FRACTION);
  return [roundHalfUp(mean - halfWidth), roundHalfUp(mean + halfWidth)];
}

function getRangePosition(value: number, range: BaselineTrend['usualRange']): RangePosition {
  if (!range) return 'unknown';
  const [min, max] = range;
  if (value < min) return 'below';
  return value > max ? 'above' : 'within';
}

/**
 * Uses the first source that has a usual range, or else the first with a 7-day mean. The range
 * excludes the week itself, which would otherwise pull it toward the mean being judged.
 */
export function calculateBaselineTrend(
  metrics: readonly DailyMetric[],
  field: BaselineField,
  today: LocalDate,
): BaselineTrend | null {
  const week = getTrailingRange(today, DAYS_PER_WEEK);
  const baselineWindow = getTrailingRange(addDays(week.from, -1), BASELINE_WINDOW_DAYS);

  const trends = SOURCES.flatMap((source) => {
    const readings = listReadings(metrics, field, source);
    const listValues = (range: DateRange) =>
      filterByDateRange(readings, range).map(({ value }) => value);

    const exactWeekMean = calculateWeekMean(listValues(week));
    if (exactWeekMean === null) return [];
    const weekMean = roundHalfUp(exactWeekMean);
    const usualRange = calculateUsualRange(listValues(baselineWindow));
    return { source, weekMean, usualRange, position: getRangePosition(weekMean, usualRange) };
  });
  return trends.find(({ usualRange }) => usualRange !== null) ?? trends[0] ?? null;
}

/** For each date in `range`, the reading of `source` and its mean over the 7 days ending then. */
export function listRollingMeans(
  metrics: readonly DailyMetric[],
  { field, source }: { field: BaselineField; source: Source },
  range: DateRange,
): { date: LocalDate; reading: number | null; weekMean: number | null }[] {
  const readings = listReadings(metrics, field, source);
  const valuesByDate = new Map(readings.map(({ date, value }) => [date, value]));
  const leadDayCount = DAYS_PER_WEEK - 1;
  const dates = listDates({ from: addDays(range.from, -leadDayCount), to: range.to });

  return dates.slice(leadDayCount).map((date, index) => {
    const weekDates = dates.slice(index, index + DAYS_PER_WEEK);
    return {
      date,
      reading: valuesByDate.get(date) ?? null,
      weekMean: calculateWeekMean(weekDates.flatMap((day) => valuesByDate.get(day) ?? [])),
    };
  });
}
