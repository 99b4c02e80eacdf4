import type { PlannedWorkout } from '../catalogue/workout';
import { sortBy } from '../lib/arrays';
import { addDays, getWeekday, type LocalDate } from '../lib/dates';
import type { Enrollment } from './enrollment';
import type { LogSummary } from './log-record';

type ScheduleLog = Pick<LogSummary, 'date' | 'adjustment' | 'enrollmentId' | 'plannedWorkoutId'>;

export interface ScheduleInputs {
  workouts: readonly PlannedWorkout[];
  enrollment: Enrollment;
  logs: readonly ScheduleLog[];
  today: LocalDate;
}

export interface ScheduledWorkout {
  workout: PlannedWorkout;
  date: LocalDate;
}

/** How the remaining workouts fit before the event date. */
export type EventFit = 'fits' | 'weeks_to_spare' | 'too_soon' | 'passed';

export interface Schedule {
  /** In date order. Empty when the program is complete. */
  upcoming: ScheduledWorkout[];
  /** Workouts omitted so that the last one lands on the event date. */
  dropped: PlannedWorkout[];
  /** Null without an event date. */
  eventFit: EventFit | null;
}

/** A gap this long between the plan's natural end and the event is reported. */
const MIN_SPARE_DAYS = 7;

/** A key workout or a test stays due after a recovery session was done in its place. */
export function isCompletedByLog(
  workout: PlannedWorkout,
  log: ScheduleLog,
  { id, restartPoint }: Enrollment,
): boolean {
  if (log.enrollmentId !== id || log.plannedWorkoutId !== workout.id) return false;
  if (restartPoint && workout.week >= restartPoint.week && log.date < restartPoint.date) {
    return false;
  }
  return log.adjustment !== 'recovery' || !(workout.isKey || workout.isTest);
}

function listRemainingWorkouts({ workouts, enrollment, logs }: ScheduleInputs): PlannedWorkout[] {
  const enrollmentLogs = logs.filter((log) => log.enrollmentId === enrollment.id);
  return workouts.filter(
    (workout) =>
      workout.week >= (enrollment.restartPoint?.week ?? 1) &&
      !enrollment.skippedWorkoutIds.includes(workout.id) &&
      !enrollmentLogs.some((log) => isCompletedByLog(workout, log, enrollment)),
  );
}

export function isTrainingDate(date: LocalDate, enrollment: Enrollment): boolean {
  if (enrollment.dayOverride?.date === date) return enrollment.dayOverride.workoutId !== null;
  return date === enrollment.startDate || enrollment.trainingWeekdays.includes(getWeekday(date));
}

/** The next `dateCount` training dates. Today is used up once it has a log of this enrollment. */
function listTrainingDates({ enrollment, logs, today }: ScheduleInputs, dateCount: number) {
  const hasLogToday = logs.some((log) => log.enrollmentId === enrollment.id && log.date === today);
  const firstFreeDate = hasLogToday ? addDays(today, 1) : today;

  const dates: LocalDate[] = [];
  let date = enrollment.startDate > firstFreeDate ? enrollment.startDate : firstFreeDate;
  while (dates.length < dateCount) {
    if (isTrainingDate(date, enrollment)) dates.push(date);
    date = addDays(date, 1);
  }
  return dates;
}

function assignDates(
  workouts: readonly PlannedWorkout[],
  dates: readonly LocalDate[],
  firstWorkoutId: string | null,
): ScheduledWorkout[] {
  const ordered = sortBy(workouts, (workout) => (workout.id === firstWorkoutId ? 0 : 1));
  return dates.flatMap((date, index) => {
    const workout = ordered[index];
    return workout ? { workout, date } : [];
  });
}

function isDroppable(workout: PlannedWorkout): boolean {
  return !workout.isKey && !workout.isTest && workout.phase !== 'taper';
}

export function buildSchedule(inputs: ScheduleInputs): Schedule {
  const { eventDate, dayOverride } = inputs.enrollment;
  const remaining = listRemainingWorkouts(inputs);
  const dates = listTrainingDates(inputs, remaining.length);
  const chosenId = dayOverride && dayOverride.date === dates[0] ? dayOverride.workoutId : null;
  const unconstrained = { upcoming: assignDates(remaining, dates, chosenId), dropped: [] };

  const naturalEndDate = dates.at(-1);
  if (eventDate === null || !naturalEndDate) return { ...unconstrained, eventFit: null };
  if (eventDate < inputs.today) return { ...unconstrained, eventFit: 'passed' };

  const preparationWorkouts = remaining.slice(0, -1);
  const preparationDates = dates.slice(0, -1).filter((date) => date < eventDate);
  const excessCount = preparationWorkouts.length - preparationDates.length;
  const dropped = preparationWorkouts
    .filter((workout) => isDroppable(workout) && workout.id !== chosenId)
    .slice(0, excessCount);
  if (dropped.length < excessCount) return { ...unconstrained, eventFit: 'too_soon' };

  const retained = remaining.filter((workout) => !dropped.includes(workout));
  return {
    upcoming: assignDates(retained, [...preparationDates, eventDate], chosenId),
    dropped,
    eventFit: eventDate > addDays(naturalEndDate, MIN_SPARE_DAYS) ? 'weeks_to_spare' : 'fits',
  };
}
