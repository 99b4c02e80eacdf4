import type { PlannedWorkout } from '../catalogue/workout';
import { groupBy, sortBy } from '../lib/arrays';
import { DAYS_PER_WEEK, addDays, getWeekday, type LocalDate } from '../lib/dates';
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
export interface EventFit {
  /** `compressed` fits only by dropping so many workouts that the key ones crowd together. */
  status: 'fits' | 'compressed' | 'weeks_to_spare' | 'too_soon' | 'passed';
  /** The event date that would need no workout dropped and leave no day spare. */
  idealDate: LocalDate;
}

export interface Schedule {
  /** In date order. Empty when the program is complete. */
  upcoming: ScheduledWorkout[];
  /** Workouts omitted so that the last one lands on the event date. A later date brings them back. */
  dropped: PlannedWorkout[];
  /** Null without an event date, and once the program is complete. */
  eventFit: EventFit | null;
}

const MIN_COMPRESSED_DROP_COUNT = 4;

/** A key workout or a test stays due after a recovery session was done in its place. */
function isCompletedByLog(workout: PlannedWorkout, log: ScheduleLog, { restartPoint }: Enrollment) {
  if (restartPoint && workout.week >= restartPoint.week && log.date < restartPoint.date) {
    return false;
  }
  return log.adjustment !== 'recovery' || !(workout.isKey || workout.isTest);
}

export function listCompletedWorkouts({ workouts, enrollment, logs }: ScheduleInputs) {
  const logsByWorkoutId = groupBy(
    logs.filter((log) => log.enrollmentId === enrollment.id),
    (log) => log.plannedWorkoutId,
  );
  return workouts.filter((workout) =>
    logsByWorkoutId.get(workout.id)?.some((log) => isCompletedByLog(workout, log, enrollment)),
  );
}

export function isTrainingDate(date: LocalDate, enrollment: Enrollment): boolean {
  if (enrollment.dayOverride?.date === date) return enrollment.dayOverride.workoutId !== null;
  if (date <= enrollment.startDate) return date === enrollment.startDate;
  return enrollment.trainingWeekdays.includes(getWeekday(date));
}

export function hasTrainedToday({ enrollment, logs, today }: ScheduleInputs): boolean {
  return logs.some((log) => log.enrollmentId === enrollment.id && log.date === today);
}

/** The next `dateCount` training dates. Today is used up once it has a log of this enrollment. */
function listTrainingDates(inputs: ScheduleInputs, dateCount: number): LocalDate[] {
  const dates: LocalDate[] = [];
  let date = hasTrainedToday(inputs) ? addDays(inputs.today, 1) : inputs.today;
  while (dates.length < dateCount) {
    if (isTrainingDate(date, inputs.enrollment)) dates.push(date);
    date = addDays(date, 1);
  }
  return dates;
}

/** Pairs workouts with dates in order, after moving the athlete's choice to the first date. */
function assignDates(
  workouts: readonly PlannedWorkout[],
  dates: readonly LocalDate[],
  chosenId: string | null,
): ScheduledWorkout[] {
  const ordered = sortBy(workouts, (workout) => (workout.id === chosenId ? 0 : 1));
  return dates.flatMap((date, index) => {
    const workout = ordered[index];
    return workout ? { workout, date } : [];
  });
}

export function isDroppable(workout: PlannedWorkout): boolean {
  return !workout.isKey && !workout.isTest && workout.phase !== 'taper';
}

function scheduleWorkouts(workouts: readonly PlannedWorkout[], inputs: ScheduleInputs): Schedule {
  const { eventDate, dayOverride } = inputs.enrollment;
  const dates = listTrainingDates(inputs, workouts.length);
  const chosenId = dayOverride && dayOverride.date === dates[0] ? dayOverride.workoutId : null;
  const unconstrained = { upcoming: assignDates(workouts, dates, chosenId), dropped: [] };

  const idealDate = dates.at(-1);
  const lastWorkout = workouts.at(-1);
  if (eventDate === null || !idealDate || !lastWorkout) return { ...unconstrained, eventFit: null };
  if (eventDate < inputs.today) {
    return { ...unconstrained, eventFit: { status: 'passed', idealDate } };
  }

  const preparation = workouts.slice(0, -1);
  const preparationDates = dates.slice(0, -1).filter((date) => date < eventDate);
  const excessCount = preparation.length - preparationDates.length;
  const dropped = preparation
    .filter((workout) => isDroppable(workout) && workout.id !== chosenId)
    .slice(0, excessCount);
  if (dropped.length < excessCount) {
    return { ...unconstrained, eventFit: { status: 'too_soon', idealDate } };
  }

  const retained = preparation.filter((workout) => !dropped.includes(workout));
  const hasWeeksToSpare = eventDate > addDays(idealDate, DAYS_PER_WEEK);
  const status = dropped.length >= MIN_COMPRESSED_DROP_COUNT ? 'compressed' : 'fits';
  return {
    upcoming: [
      ...assignDates(retained, preparationDates, chosenId),
      { workout: lastWorkout, date: eventDate },
    ],
    dropped,
    eventFit: { status: hasWeeksToSpare ? 'weeks_to_spare' : status, idealDate },
  };
}

/**
 * Workouts that were dropped for the event and are now more than a week behind the athlete. They
 * stay dropped when days become free, because week 2's workout has no place in week 9.
 */
export function listOutdatedWorkouts(inputs: ScheduleInputs): PlannedWorkout[] {
  if (inputs.enrollment.eventDate === null) return [];
  const latestWeek = listCompletedWorkouts(inputs).at(-1)?.week ?? 1;
  return listRemainingWorkouts(inputs).filter(
    (workout) => isDroppable(workout) && workout.week < latestWeek - 1,
  );
}

/** The workouts with neither a log nor a skip since the restart point. */
function listRemainingWorkouts(inputs: ScheduleInputs): PlannedWorkout[] {
  const { restartPoint, skippedWorkoutIds, eventDate } = inputs.enrollment;
  const completed = listCompletedWorkouts(inputs);
  const isEventDone = eventDate !== null && completed.at(-1) === inputs.workouts.at(-1);
  if (isEventDone) return [];

  return inputs.workouts.filter(
    (workout) =>
      workout.week >= (restartPoint?.week ?? 1) &&
      !skippedWorkoutIds.includes(workout.id) &&
      !completed.includes(workout),
  );
}

export function buildSchedule(inputs: ScheduleInputs): Schedule {
  const outdated = listOutdatedWorkouts(inputs);
  const current = listRemainingWorkouts(inputs).filter((workout) => !outdated.includes(workout));
  return scheduleWorkouts(current, inputs);
}

/** The earliest program week with a workout to do. Undefined when the program is complete. */
export function getCurrentWeek({ upcoming }: Schedule): number | undefined {
  return sortBy(upcoming, ({ workout }) => workout.week)[0]?.workout.week;
}
