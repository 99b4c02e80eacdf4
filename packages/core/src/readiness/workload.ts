import {
  DAYS_PER_WEEK,
  addDays,
  countDaysBetween,
  filterByDateRange,
  getTrailingRange,
  type LocalDate,
} from '../lib/dates';
import { clamp, sumBy } from '../lib/math';

const CHRONIC_WEEKS = 4;

export interface TrainingHistory {
  logs: readonly { date: LocalDate; load: number }[];
  /** May be earlier than every entry of `logs`, which need only cover the last 28 days. */
  firstLogDate: LocalDate | null;
}

export interface Workload {
  acute: number;
  chronic: number;
  ratio: number;
}

/**
 * Counts load up to the day before `date`, so that a workout never changes the score that
 * prescribed it. Returns null when the 28 days before `date` have no load.
 */
export function calculateWorkload(
  date: LocalDate,
  { logs, firstLogDate }: TrainingHistory,
): Workload | null {
  const previousDate = addDays(date, -1);
  const sumLoad = (dayCount: number) =>
    sumBy(filterByDateRange(logs, getTrailingRange(previousDate, dayCount)), (log) => log.load);

  const chronicTotal = sumLoad(CHRONIC_WEEKS * DAYS_PER_WEEK);
  if (chronicTotal === 0 || firstLogDate === null) return null;

  const weekCount = clamp(countDaysBetween(firstLogDate, date) / DAYS_PER_WEEK, 1, CHRONIC_WEEKS);
  const acute = sumLoad(DAYS_PER_WEEK);
  const chronic = chronicTotal / weekCount;
  return { acute, chronic, ratio: acute / chronic };
}
