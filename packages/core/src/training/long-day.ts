import type { ProgramSummary } from '../catalogue/program';
import type { PlannedWorkout } from '../catalogue/workout';
import { getWeekday, type LocalDate } from '../lib/dates';
import type { Enrollment } from './enrollment';
import { skipWorkout } from './plan-changes';
import { buildSchedule, isDroppable, type Schedule, type ScheduleInputs } from './schedule';

const SATURDAY = 6;

interface Plan {
  program: Pick<ProgramSummary, 'daysPerWeek' | 'goalEvent'>;
  inputs: ScheduleInputs;
  schedule: Schedule;
}

/** One day off, or else some skipped workouts. */
interface PlanShift {
  dayOffDate: LocalDate | null;
  skippedWorkouts: PlannedWorkout[];
  /** With the shift applied. */
  enrollment: Enrollment;
}

export interface LongDayShift extends PlanShift {
  /** The ISO weekdays of the long day before and after the shift. */
  fromWeekday: number;
  toWeekday: number;
}

/** Delays the plan by one training day. An enrollment holds only one `dayOverride`. */
function listDelays({ inputs: { enrollment, today }, schedule }: Plan): PlanShift[] {
  const date = schedule.upcoming.find((scheduled) => scheduled.date > today)?.date;
  const hasOverride = enrollment.dayOverride !== null && enrollment.dayOverride.date >= today;
  if (date === undefined || hasOverride) return [];
  const dayOverride = { date, workoutId: null };
  return [{ dayOffDate: date, skippedWorkouts: [], enrollment: { ...enrollment, dayOverride } }];
}

/** Advances the plan by each count of training days that one day off cannot replace. */
function listAdvances({ program: { daysPerWeek }, inputs, schedule }: Plan): PlanShift[] {
  const skippable = schedule.upcoming
    .filter(({ date }) => date > inputs.today)
    .map(({ workout }) => workout)
    .filter((workout) => isDroppable(workout) && workout.day < daysPerWeek)
    .slice(0, daysPerWeek - 2);

  return skippable.map((_workout, index) => {
    const skippedWorkouts = skippable.slice(0, index + 1);
    const enrollment = skippedWorkouts.map(({ id }) => id).reduce(skipWorkout, inputs.enrollment);
    return { dayOffDate: null, skippedWorkouts, enrollment };
  });
}

/** The weekday of the last long day before the goal event, which every earlier change has moved. */
function findLongWeekday({ upcoming }: Schedule, daysPerWeek: number): number | undefined {
  const longDay = upcoming.slice(0, -1).findLast(({ workout }) => workout.day === daysPerWeek);
  return longDay && getWeekday(longDay.date);
}

/**
 * A program with a goal event ends each week with its long day, which a midweek start or a missed
 * day moves off the weekend. Returns the smallest shift that moves it back, or null if none does.
 */
export function findLongDayShift(plan: Plan): LongDayShift | null {
  const { daysPerWeek, goalEvent } = plan.program;
  const { trainingWeekdays } = plan.inputs.enrollment;
  // With fewer training days than the program has, the long day rotates through them.
  if (!goalEvent || trainingWeekdays.length !== daysPerWeek) return null;

  const fromWeekday = findLongWeekday(plan.schedule, daysPerWeek);
  const toWeekday = Math.max(...trainingWeekdays);
  if (fromWeekday === undefined || fromWeekday === toWeekday || toWeekday < SATURDAY) return null;

  const shift = [...listDelays(plan), ...listAdvances(plan)].find(({ enrollment }) => {
    const shifted = buildSchedule({ ...plan.inputs, enrollment });
    return findLongWeekday(shifted, daysPerWeek) === toWeekday;
  });
  return shift ? { ...shift, fromWeekday, toWeekday } : null;
}
