import { filterByDateRange, listDates, type DateRange, type LocalDate } from '../lib/dates';
import type { Enrollment } from '../training/enrollment';
import type { LogSummary } from '../training/log-record';
import { isTrainingDate } from '../training/schedule';

interface AdherenceInputs {
  enrollment: Enrollment;
  isProgramComplete: boolean;
  /** Oldest first. */
  logs: readonly Pick<LogSummary, 'date' | 'enrollmentId'>[];
  today: LocalDate;
}

interface Adherence extends DateRange {
  doneCount: number;
  plannedCount: number;
}

/**
 * Counts an enrollment's logs and its training dates in each of `weeks`. Today counts as planned
 * only once it has a log, and a complete program plans nothing after its last log.
 */
export function listWeeklyAdherence(
  weeks: readonly DateRange[],
  { enrollment, isProgramComplete, logs, today }: AdherenceInputs,
): Adherence[] {
  const programLogs = logs.filter((log) => log.enrollmentId === enrollment.id);
  const lastLogDate = programLogs.at(-1)?.date;

  function isPlanned(date: LocalDate): boolean {
    const isThroughLastLog = lastLogDate !== undefined && date <= lastLogDate;
    const isDue = isThroughLastLog || (!isProgramComplete && date < today);
    return isDue && date >= enrollment.startDate && isTrainingDate(date, enrollment);
  }

  return weeks.map(({ from, to }) => ({
    from,
    to,
    doneCount: filterByDateRange(programLogs, { from, to }).length,
    plannedCount: to < enrollment.startDate ? 0 : listDates({ from, to }).filter(isPlanned).length,
  }));
}
