import type { Program } from '../catalogue/program';
import { sumBy } from '../lib/math';
import {
  prescribeWorkout,
  type AthleteContext,
  type PrescribedBlock,
  type PrescribedStep,
  type Prescription,
} from './prescription';
import { listWorkingSteps } from './reduction';

const SECONDS_PER_REP = 4;
const DEFAULT_SET_DURATION_SEC = 45;
const DEFAULT_REST_SEC = 20;
/** The light sets that lead up to a load set from a max. */
const WORK_UP_DURATION_SEC = 240;
const WALKING_PACE_SEC_PER_KM = 720;
/** Naismith's rule: one hour for every 600 m climbed. */
const SECONDS_PER_METRE_CLIMBED = 6;
/** 450 m an hour, for a climb whose distance is not given and so adds no time of its own. */
const SECONDS_PER_METRE_OF_ASCENT = 8;
const DEFAULT_PACES_SEC_PER_KM = new Map([
  ['run', 375],
  ['ruck', 630],
]);

export interface WorkoutTotals {
  workingSetCount: number;
  /** An estimate, for planning only. */
  durationSec: number;
  distanceM: number;
  gainM: number;
}

export function getSetCount(step: PrescribedStep): number {
  return step.kind === 'steady' ? 1 : step.sets;
}

interface Travel {
  movementKind: string;
  distanceM?: number | null;
  gainM?: number | null;
  paceSecPerKm?: number;
}

/** Estimates the seconds that a distance and a gain take. */
export function estimateTravelDuration({
  movementKind,
  distanceM,
  gainM,
  paceSecPerKm,
}: Travel): number {
  if (!distanceM) return (gainM ?? 0) * SECONDS_PER_METRE_OF_ASCENT;
  const pace =
    paceSecPerKm ?? DEFAULT_PACES_SEC_PER_KM.get(movementKind) ?? WALKING_PACE_SEC_PER_KM;
  return (distanceM / 1000) * pace + (gainM ?? 0) * SECONDS_PER_METRE_CLIMBED;
}

/** Estimates the working time of one set or repeat, without its rest. */
export function estimateSetDuration(step: PrescribedStep): number {
  if (step.durationSec !== undefined) return step.durationSec;
  if (step.kind === 'sets') {
    return step.reps === undefined ? DEFAULT_SET_DURATION_SEC : step.reps * SECONDS_PER_REP;
  }
  return estimateTravelDuration(step);
}

export function estimateStepDuration(step: PrescribedStep): number {
  if (step.kind === 'steady') return estimateSetDuration(step);
  const sideCount = step.kind === 'sets' && step.isPerSide ? 2 : 1;
  const workUpSec = step.kind === 'sets' && step.pctOfMax !== undefined ? WORK_UP_DURATION_SEC : 0;
  const setSec = estimateSetDuration(step) * sideCount + (step.restSec ?? DEFAULT_REST_SEC);
  return workUpSec + step.sets * setSec;
}

function estimateBlockDuration({ clock, steps }: PrescribedBlock): number {
  return clock && 'durationSec' in clock ? clock.durationSec : sumBy(steps, estimateStepDuration);
}

export function calculateWorkoutTotals({ blocks }: Prescription): WorkoutTotals {
  const enduranceSteps = blocks
    .flatMap(({ steps }) => steps)
    .filter((step) => step.kind !== 'sets');
  return {
    workingSetCount: sumBy(listWorkingSteps(blocks), (step) => step.sets),
    durationSec: sumBy(blocks, estimateBlockDuration),
    distanceM: sumBy(enduranceSteps, (step) => (step.distanceM ?? 0) * getSetCount(step)),
    gainM: sumBy(enduranceSteps, (step) => (step.gainM ?? 0) * getSetCount(step)),
  };
}

/** The estimated seconds of each week. The goal event is left out, because it would hide the taper. */
export function listWeeklyDurations(program: Program, athlete: AthleteContext): number[] {
  const { workouts, goalEvent, recoveryWorkout } = program;
  const training = goalEvent ? workouts.slice(0, -1) : workouts;
  return Array.from({ length: program.weeks }, (_, index) =>
    sumBy(
      training.filter(({ week }) => week === index + 1),
      (workout) =>
        calculateWorkoutTotals(prescribeWorkout({ workout, recoveryWorkout }, 'none', athlete))
          .durationSec,
    ),
  );
}
