import { groupBy } from '../lib/arrays';
import { DAYS_PER_WEEK, countDaysBetween } from '../lib/dates';
import type { LogSummary } from '../training/log-record';

type PlannedLog = Pick<
  LogSummary,
  'id' | 'date' | 'adjustment' | 'enrollmentId' | 'plannedWorkoutId'
>;

/**
 * A planned workout is rightly logged twice after a recovery session took its place on an earlier
 * day, and after the athlete steps back a week.
 */
function isPossibleDuplicate(log: PlannedLog, other: PlannedLog): boolean {
  if (log.id === other.id) return false;
  if (log.adjustment === 'recovery' || other.adjustment === 'recovery') {
    return log.date === other.date;
  }
  return Math.abs(countDaysBetween(log.date, other.date)) < DAYS_PER_WEEK;
}

/** Maps a log's id to another log of the same planned workout, as two offline phones can create. */
export function indexPossibleDuplicates(logs: readonly PlannedLog[]): Map<string, string> {
  const plannedLogs = logs.filter((log) => log.enrollmentId && log.plannedWorkoutId);
  const groups = groupBy(plannedLogs, (log) => `${log.enrollmentId}/${log.plannedWorkoutId}`);

  const duplicateIds = new Map<string, string>();
  for (const group of groups.values()) {
    for (const log of group) {
      const duplicate = group.find((other) => isPossibleDuplicate(log, other));
      if (duplicate) duplicateIds.set(log.id, duplicate.id);
    }
  }
  return duplicateIds;
}
