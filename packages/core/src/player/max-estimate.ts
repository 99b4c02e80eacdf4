import { groupBy, sortBy } from '../lib/arrays';
import type { LocalDate } from '../lib/dates';
import { roundHalfUp } from '../lib/math';
import type { Exercise } from '../training/draft';
import type { SetValues } from '../training/log';
import { maxSchema, type Max } from '../training/max';
import { WEIGHT_UNITS, convertToDisplay, convertToStored, type UnitSystem } from '../units/units';
import { isSetCompleted } from './draft-queries';

const MAX_EPLEY_REPS = 10;
const EPLEY_DIVISOR = 30;

export interface MaxEstimate {
  valueKg: number;
  loadKg: number;
  reps: number;
}

/** Rounds to one decimal in the athlete's unit, so that a saved max reads back as it was offered. */
function estimateMax({ loadKg, reps }: SetValues, units: UnitSystem): MaxEstimate | undefined {
  if (!loadKg || !reps || reps > MAX_EPLEY_REPS) return undefined;
  const unit = WEIGHT_UNITS[units];
  const estimate = convertToDisplay(loadKg, unit) * (1 + reps / EPLEY_DIVISOR);
  const valueKg = convertToStored(roundHalfUp(estimate, 1), unit);
  return maxSchema.shape.valueKg.safeParse(valueKg).success ? { valueKg, loadKg, reps } : undefined;
}

/** The highest Epley estimate among the sets of 1 to 10 reps with a load. */
export function findBestEstimate(sets: readonly SetValues[], units: UnitSystem) {
  const estimates = sets.flatMap((set) => estimateMax(set, units) ?? []);
  return sortBy(estimates, ({ valueKg }) => valueKg).at(-1);
}

/**
 * Maps exercise ids to the estimate that is offered under them. A movement that appears twice in a
 * workout is offered once, under the last of its started exercises.
 */
export function indexExerciseEstimates(exercises: readonly Exercise[], units: UnitSystem) {
  const startedExercises = exercises.filter(({ sets }) => sets.some(isSetCompleted));
  const estimates = new Map<number, MaxEstimate>();
  for (const group of groupBy(startedExercises, ({ step }) => step.movementId).values()) {
    const completedSets = group.flatMap(({ sets }) => sets.filter(isSetCompleted));
    const estimate = findBestEstimate(
      completedSets.map(({ values }) => values),
      units,
    );
    const lastExercise = group.at(-1);
    if (estimate && lastExercise) estimates.set(lastExercise.id, estimate);
  }
  return estimates;
}

/** True when the estimate beats every one of `maxes`, other than its own saved copy. */
export function isRecordEstimate(
  { valueKg }: MaxEstimate,
  maxes: readonly Max[],
  workoutDate: LocalDate,
): boolean {
  return maxes.every(
    (max) => max.valueKg < valueKg || (max.valueKg === valueKg && max.date >= workoutDate),
  );
}
