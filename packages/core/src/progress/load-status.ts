import { addDays, countDaysBetween, listDates, type DateRange, type LocalDate } from '../lib/dates';
import { roundHalfUp } from '../lib/math';
import { calculateWorkload, type TrainingHistory, type Workload } from '../readiness/workload';

/** Bounds on the ratio of the 7-day load to the usual week. */
export const MIN_STEADY_RATIO = 0.8;
export const MAX_STEADY_RATIO = 1.3;
export const MAX_RAISED_RATIO = 1.5;

/** With a shorter history, the usual week is mostly the week being compared with it. */
export const MIN_LOAD_HISTORY_DAYS = 14;

type LoadLevel = 'light' | 'steady' | 'raised' | 'high' | 'unknown';

export interface LoadStatus extends Workload {
  /** The last day that counts. */
  endDate: LocalDate;
  level: LoadLevel;
}

function getLoadLevel(ratio: number): LoadLevel {
  // Rounded as displayed, so that the word and the figure agree at a bound.
  const displayedRatio = roundHalfUp(ratio, 2);
  if (displayedRatio < MIN_STEADY_RATIO) return 'light';
  if (displayedRatio <= MAX_STEADY_RATIO) return 'steady';
  return displayedRatio <= MAX_RAISED_RATIO ? 'raised' : 'high';
}

function calculateWorkloadThrough(endDate: LocalDate, history: TrainingHistory): Workload | null {
  return calculateWorkload(addDays(endDate, 1), history);
}

/**
 * Counts through yesterday, as the score does, until today has a log. A day that has not been
 * trained yet would otherwise read as a rest day. Null without load in the last 28 days.
 */
export function calculateLoadStatus(today: LocalDate, history: TrainingHistory): LoadStatus | null {
  const endDate = history.logs.some((log) => log.date === today) ? today : addDays(today, -1);
  const workload = calculateWorkloadThrough(endDate, history);
  if (!workload || history.firstLogDate === null) return null;

  const historyDayCount = countDaysBetween(history.firstLogDate, endDate) + 1;
  const level = historyDayCount < MIN_LOAD_HISTORY_DAYS ? 'unknown' : getLoadLevel(workload.ratio);
  return { ...workload, endDate, level };
}

/** For each date in `range`, the load of the 7 days ending then and the loads that count as steady. */
export function listRollingLoads(range: DateRange, history: TrainingHistory) {
  return listDates(range).map((date) => {
    const workload = calculateWorkloadThrough(date, history);
    return {
      date,
      acute: workload?.acute ?? null,
      steadyRange:
        workload &&
        ([workload.chronic * MIN_STEADY_RATIO, workload.chronic * MAX_STEADY_RATIO] as const),
    };
  });
}
