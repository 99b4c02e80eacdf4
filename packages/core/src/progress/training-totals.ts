import {
  DAYS_PER_WEEK,
  addDays,
  filterByDateRange,
  getWeekStart,
  type DateRange,
  type LocalDate,
} from '../lib/dates';
import { calculateMean, sumBy } from '../lib/math';
import type { LogSummary } from '../training/log-record';

export interface TrainingTotals {
  load: number;
  enduranceSec: number;
  distanceM: number;
  gainM: number;
  workoutCount: number;
  reducedCount: number;
  recoveryCount: number;
  overriddenCount: number;
}

export type TrainingWeek = DateRange & TrainingTotals;

function sumTraining(logs: readonly LogSummary[]): TrainingTotals {
  return {
    load: sumBy(logs, (log) => log.load),
    enduranceSec: sumBy(logs, (log) => log.enduranceSec),
    distanceM: sumBy(logs, (log) => log.distanceM),
    gainM: sumBy(logs, (log) => log.gainM),
    workoutCount: logs.length,
    reducedCount: logs.filter((log) => log.adjustment === 'reduced').length,
    recoveryCount: logs.filter((log) => log.adjustment === 'recovery').length,
    overriddenCount: logs.filter((log) => log.isOverridden).length,
  };
}

/** Totals for the last `weekCount` weeks, each from Monday. The current week ends on `today`. */
export function summarizeTraining(
  logs: readonly LogSummary[],
  today: LocalDate,
  weekCount: number,
): { weeks: TrainingWeek[]; totals: TrainingTotals } {
  const startDate = addDays(getWeekStart(today), (1 - weekCount) * DAYS_PER_WEEK);
  const periodLogs = filterByDateRange(logs, { from: startDate, to: today });

  const weeks = Array.from({ length: weekCount }, (_, index) => {
    const from = addDays(startDate, index * DAYS_PER_WEEK);
    const range = { from, to: index === weekCount - 1 ? today : addDays(from, DAYS_PER_WEEK - 1) };
    return { ...range, ...sumTraining(filterByDateRange(periodLogs, range)) };
  });
  return { weeks, totals: sumTraining(periodLogs) };
}

/** Leaves out the unfinished last week and the weeks before the first log. Null if none is left. */
export function calculateMeanWeeklyLoad(
  weeks: readonly TrainingWeek[],
  firstLogDate: LocalDate,
): number | null {
  const finishedWeeks = weeks.slice(0, -1).filter((week) => week.to >= firstLogDate);
  return finishedWeeks.length === 0 ? null : calculateMean(finishedWeeks.map(({ load }) => load));
}
