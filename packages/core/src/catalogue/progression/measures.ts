import { groupBy } from '../../lib/arrays';
import { DAYS_PER_WEEK } from '../../lib/dates';
import { sumBy } from '../../lib/math';
import {
  prescribeWorkout,
  type AthleteContext,
  type PrescribedStep,
  type Prescription,
} from '../../training/prescription';
import { calculateWorkoutTotals, estimateSetDuration, getSetCount } from '../../training/totals';
import { MAX_EASY_ZONE } from '../../training/zones';
import type { Program } from '../program';
import type { Phase, PlannedWorkout, Workout } from '../workout';

/** The figures of one workout as written, for an athlete with no maxes or benchmarks. */
export interface WorkoutMeasures {
  workout: PlannedWorkout;
  /** Days from the Sunday before week 1, on the suggested weekdays. */
  dayNumber: number;
  isGoalEvent: boolean;
  durationSec: number;
  workingSetCount: number;
  gainM: number;
  enduranceSec: number;
  /** Endurance time above zone 2. */
  hardSec: number;
  runSec: number;
  /** The remaining figures cover the steps that carry a pack. */
  ruckSec: number;
  ruckM: number;
  ruckZone: number;
  packKg: number;
}

/** The totals of one week, without the goal event. */
export interface WeekMeasures {
  week: number;
  phase: Phase;
  isDeload: boolean;
  hasTest: boolean;
  durationSec: number;
  workingSetCount: number;
  gainM: number;
  /** The share of endurance time in zones 1 and 2, without tests. */
  easyFraction: number;
  longestRunSec: number;
  longestRuckM: number;
  heaviestPackKg: number;
}

export interface ProgramMeasures {
  program: Program;
  /** Every workout but the goal event. */
  workouts: WorkoutMeasures[];
  goalEvent: WorkoutMeasures | undefined;
  weeks: WeekMeasures[];
}

/** Returns 0 for an empty list. */
export function findPeak<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return Math.max(0, ...items.map(getValue));
}

function sumWorkingTime(steps: readonly PrescribedStep[]): number {
  return sumBy(steps, (step) => estimateSetDuration(step) * getSetCount(step));
}

/** Reads the written weight, because a prescription rounds it. */
function findHeaviestPack({ blocks }: Workout): number {
  const steps = blocks.flatMap((block) => block.steps);
  return findPeak(steps, (step) => (step.kind === 'sets' ? 0 : (step.packKg ?? 0)));
}

function measureEndurance({ blocks }: Prescription) {
  const steps = blocks.flatMap((block) => block.steps).filter((step) => step.kind !== 'sets');
  const loadedSteps = steps.filter((step) => step.packKg !== undefined);
  return {
    enduranceSec: sumWorkingTime(steps),
    hardSec: sumWorkingTime(steps.filter((step) => step.zone > MAX_EASY_ZONE)),
    runSec: sumWorkingTime(steps.filter((step) => step.movementKind === 'run')),
    ruckSec: sumWorkingTime(loadedSteps),
    ruckM: sumBy(loadedSteps, (step) => (step.distanceM ?? 0) * getSetCount(step)),
    ruckZone: findPeak(loadedSteps, (step) => step.zone),
  };
}

function measureWeek(program: Program, week: number, days: WorkoutMeasures[]): WeekMeasures {
  const training = days.filter(({ isGoalEvent }) => !isGoalEvent);
  const untested = training.filter(({ workout }) => !workout.isTest);
  const enduranceSec = sumBy(untested, (day) => day.enduranceSec);
  return {
    week,
    phase: days[0]?.workout.phase ?? 'base',
    isDeload: program.deloadWeeks.includes(week),
    hasTest: days.some(({ workout }) => workout.isTest),
    durationSec: sumBy(training, (day) => day.durationSec),
    workingSetCount: sumBy(training, (day) => day.workingSetCount),
    gainM: sumBy(training, (day) => day.gainM),
    easyFraction: enduranceSec === 0 ? 1 : 1 - sumBy(untested, (day) => day.hardSec) / enduranceSec,
    longestRunSec: findPeak(training, (day) => day.runSec),
    longestRuckM: findPeak(training, (day) => day.ruckM),
    heaviestPackKg: findPeak(training, (day) => day.packKg),
  };
}

export function measureProgram(
  program: Program,
  movementsById: AthleteContext['movementsById'],
): ProgramMeasures {
  const athlete: AthleteContext = {
    units: 'metric',
    movementsById,
    maxesByMovementId: new Map(),
    benchmarks: [],
  };
  const days = program.workouts.map((workout): WorkoutMeasures => {
    const prescription = prescribeWorkout({ ...program, workout }, 'none', athlete);
    const weekday = program.suggestedWeekdays[workout.day - 1] ?? workout.day;
    return {
      workout,
      dayNumber: (workout.week - 1) * DAYS_PER_WEEK + weekday,
      isGoalEvent: program.goalEvent !== undefined && workout === program.workouts.at(-1),
      packKg: findHeaviestPack(workout),
      ...calculateWorkoutTotals(prescription),
      ...measureEndurance(prescription),
    };
  });
  const daysByWeek = groupBy(days, ({ workout }) => workout.week);

  return {
    program,
    workouts: days.filter(({ isGoalEvent }) => !isGoalEvent),
    goalEvent: days.find(({ isGoalEvent }) => isGoalEvent),
    weeks: [...daysByWeek].map(([week, weekDays]) => measureWeek(program, week, weekDays)),
  };
}
