import type { Program } from '../catalogue/program';
import {
  DAYS_PER_WEEK,
  addDays,
  countDaysBetween,
  getWeekStart,
  getWeekday,
  type LocalDate,
} from '../lib/dates';
import { enrollmentSchema, type Enrollment, type ScheduleChoices } from './enrollment';
import {
  buildSchedule,
  getCurrentWeek,
  hasTrainedToday,
  listCompletedWorkouts,
  listOutdatedWorkouts,
  type Schedule,
  type ScheduleInputs,
  type ScheduledWorkout,
} from './schedule';

const MIN_BREAK_DAYS = 7;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

interface StepBack {
  /** Whole days without a log, not counting today. */
  breakDayCount: number;
  week: number;
}

function isEvent(workoutId: string, { workouts, enrollment }: ScheduleInputs): boolean {
  return enrollment.eventDate !== null && workoutId === workouts.at(-1)?.id;
}

/** The event cannot be skipped, because another workout would then land on its date. */
export function canSkipWorkout(workoutId: string, inputs: ScheduleInputs): boolean {
  return !isEvent(workoutId, inputs);
}

export function skipWorkout(enrollment: Enrollment, workoutId: string): Enrollment {
  const { skippedWorkoutIds, dayOverride } = enrollment;
  return {
    ...enrollment,
    skippedWorkoutIds: [...new Set([...skippedWorkoutIds, workoutId])],
    dayOverride: dayOverride?.workoutId === workoutId ? null : dayOverride,
  };
}

/** The skipped workouts from the previous program week on. An older one would rewind the plan. */
export function listRestorableWorkouts(
  schedule: Schedule,
  { workouts, enrollment }: ScheduleInputs,
) {
  const firstWeek = Math.max(
    (getCurrentWeek(schedule) ?? 1) - 1,
    enrollment.restartPoint?.week ?? 1,
  );
  return workouts.filter(
    ({ id, week }) => week >= firstWeek && enrollment.skippedWorkoutIds.includes(id),
  );
}

export function restoreWorkout(enrollment: Enrollment, workoutId: string): Enrollment {
  const skippedWorkoutIds = enrollment.skippedWorkoutIds.filter((id) => id !== workoutId);
  return { ...enrollment, skippedWorkoutIds };
}

/** True for a later workout of this calendar week or program week, and for an event that is due. */
export function canMoveToToday(
  { workout, date }: ScheduledWorkout,
  schedule: Schedule,
  inputs: ScheduleInputs,
): boolean {
  const { today, enrollment } = inputs;
  if (date === today || hasTrainedToday(inputs)) return false;
  if (enrollment.eventDate && isEvent(workout.id, inputs)) return enrollment.eventDate <= today;
  return getWeekStart(date) === getWeekStart(today) || workout.week === getCurrentWeek(schedule);
}

export function moveToToday({ enrollment, today }: ScheduleInputs, workoutId: string): Enrollment {
  return { ...enrollment, dayOverride: { date: today, workoutId } };
}

/** Removing the event date turns outdated workouts into skips, so that the plan does not rewind. */
export function changeSchedule(inputs: ScheduleInputs, choices: ScheduleChoices): Enrollment {
  const outdated = choices.eventDate === null ? listOutdatedWorkouts(inputs) : [];
  const skippedWorkoutIds = [
    ...inputs.enrollment.skippedWorkoutIds,
    ...outdated.map(({ id }) => id),
  ];
  return { ...inputs.enrollment, ...choices, skippedWorkoutIds };
}

/** The schedule that a form's `choices` would give. Null while no weekday is chosen. */
export function previewSchedule(inputs: ScheduleInputs, choices: ScheduleChoices): Schedule | null {
  if (choices.trainingWeekdays.length === 0) return null;
  return buildSchedule({ ...inputs, enrollment: changeSchedule(inputs, choices) });
}

/** As `previewSchedule`, for a program that has not been started. */
export function previewNewSchedule(program: Program, choices: ScheduleChoices, today: LocalDate) {
  const enrollment = enrollmentSchema.parse({
    id: NIL_UUID,
    programId: program.id,
    status: 'active',
    startDate: today,
    trainingWeekdays: program.suggestedWeekdays,
  });
  return previewSchedule({ workouts: program.workouts, enrollment, logs: [], today }, choices);
}

/** The first date from `earliestDate` on which a start makes program weeks match calendar weeks. */
export function findAlignedStartDate(
  earliestDate: LocalDate,
  weekdays: readonly number[],
): LocalDate {
  const firstWeekday = Math.min(DAYS_PER_WEEK, ...weekdays);
  return addDays(
    earliestDate,
    (firstWeekday - getWeekday(earliestDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK,
  );
}

/** Offered after 7 days without any log, and again 7 days after the athlete's last answer. */
export function findStepBack(schedule: Schedule, inputs: ScheduleInputs): StepBack | null {
  const { enrollment, logs, today } = inputs;
  const currentWeek = getCurrentWeek(schedule);
  if (currentWeek === undefined || listCompletedWorkouts(inputs).length === 0) return null;

  const lastLogDate = logs.reduce((latest, { date }) => (date > latest ? date : latest), '');
  const breakDayCount = countDaysBetween(lastLogDate, today) - 1;
  const hasRecentAnswer = [enrollment.restartPoint?.date, enrollment.stepBackDeclinedDate].some(
    (date) => date && countDaysBetween(date, today) < MIN_BREAK_DAYS,
  );
  if (breakDayCount < MIN_BREAK_DAYS || hasRecentAnswer) return null;

  // With an event date, the break has already dropped workouts, and the athlete stopped at the first.
  const stoppedWeek = Math.min(currentWeek, schedule.dropped[0]?.week ?? currentWeek);
  return { breakDayCount, week: Math.max(1, stoppedWeek - 1) };
}

/** Makes every workout from `week` on due again, skipped ones included. */
export function restartFromWeek(
  { workouts, enrollment, today }: ScheduleInputs,
  week: number,
): Enrollment {
  const earlierIds = workouts.filter((workout) => workout.week < week).map(({ id }) => id);
  return {
    ...enrollment,
    restartPoint: { week, date: today },
    skippedWorkoutIds: enrollment.skippedWorkoutIds.filter((id) => earlierIds.includes(id)),
    dayOverride: null,
  };
}
