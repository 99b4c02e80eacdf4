import type { Movement, MovementKind } from '../catalogue/movement';
import type { Step } from '../catalogue/workout';
import { sortBy } from '../lib/arrays';
import type { Exercise, WorkoutDraft } from '../training/draft';
import { prescribeStep, type AthleteContext, type PrescribedStep } from '../training/prescription';
import { createExercise } from './create-draft';
import {
  countAddableSets,
  findExercise,
  findNextExercise,
  isExerciseReduced,
  isSetCompleted,
} from './draft-queries';

const ENDURANCE_KINDS: readonly MovementKind[] = ['run', 'ruck', 'climb', 'cardio'];
const ADDED_SET_COUNT = 3;
const ADDED_REP_COUNT = 10;
const ADDED_ZONE = 2;

type MovementChoice = Pick<Movement, 'id' | 'kind' | 'isMaxTracked'>;

function isEnduranceMovement(kind: MovementKind): boolean {
  return ENDURANCE_KINDS.includes(kind);
}

export function updateExercise(
  draft: WorkoutDraft,
  exerciseId: number,
  getChanges: (exercise: Exercise) => Partial<Exercise>,
): WorkoutDraft {
  const exercises = draft.exercises.map((exercise) =>
    exercise.id === exerciseId ? { ...exercise, ...getChanges(exercise) } : exercise,
  );
  return { ...draft, exercises };
}

export function activateExercise(draft: WorkoutDraft, exerciseId: number): WorkoutDraft {
  const updated = updateExercise(draft, exerciseId, () => ({ isSkipped: false }));
  return { ...updated, activeExerciseId: exerciseId };
}

export function activateNextExercise(draft: WorkoutDraft, exerciseId: number): WorkoutDraft {
  return { ...draft, activeExerciseId: findNextExercise(draft, exerciseId)?.id ?? null };
}

/** Completed sets stay in the log. `activateExercise` undoes the skip. */
export function skipExercise(draft: WorkoutDraft, exerciseId: number): WorkoutDraft {
  const updated = updateExercise(draft, exerciseId, () => ({ isSkipped: true }));
  return activateNextExercise(updated, exerciseId);
}

/** The movements that can take the place of `step`, those of the same kind first. */
export function listReplacements(step: PrescribedStep, movements: readonly Movement[]): Movement[] {
  const candidates = movements.filter(
    ({ id, kind }) =>
      id !== step.movementId &&
      isEnduranceMovement(kind) === isEnduranceMovement(step.movementKind),
  );
  return sortBy(candidates, ({ kind }) => (kind === step.movementKind ? 0 : 1));
}

/** Keeps the volume. A load or pace belongs to the old movement, so it is resolved again. */
function prescribeReplacement(
  step: PrescribedStep,
  movement: MovementChoice,
  isReduced: boolean,
  athlete: AthleteContext,
): PrescribedStep {
  const movementId = movement.id;
  if (step.kind === 'sets') {
    const pctOfMax = movement.isMaxTracked ? step.pctOfMax : undefined;
    const unresolved = { ...step, movementId, pctOfMax, loadKg: undefined, maxKg: undefined };
    return prescribeStep(unresolved, { isReduced }, athlete);
  }
  // `step.packKg` is already reduced.
  const packKg = movement.kind === 'ruck' || movement.kind === 'climb' ? step.packKg : undefined;
  const unresolved = { ...step, movementId, packKg, paceSecPerKm: undefined };
  // A reduced day has no pace target, and a step takes none without benchmarks.
  const benchmarks = isReduced ? [] : athlete.benchmarks;
  return prescribeStep(unresolved, { isReduced: false }, { ...athlete, benchmarks });
}

/** Gives the remaining sets to `movement`. Completed sets stay with the movement that was done. */
export function swapExercise(
  draft: WorkoutDraft,
  exerciseId: number,
  movement: MovementChoice,
  athlete: AthleteContext,
): WorkoutDraft {
  const original = findExercise(draft, exerciseId);
  if (!original || original.sets.every(isSetCompleted)) return draft;

  const completedSets = original.sets.filter(isSetCompleted);
  const isReduced = isExerciseReduced(draft, original);
  const replacement = createExercise(
    { ...original, step: prescribeReplacement(original.step, movement, isReduced, athlete) },
    original.sets.length - completedSets.length,
  );
  // The replacement keeps `exerciseId`, which a running clock's periods refer to.
  const completedPart = { ...original, id: draft.exercises.length, sets: completedSets };
  const parts = completedSets.length > 0 ? [completedPart, replacement] : [replacement];
  return {
    ...draft,
    exercises: draft.exercises.flatMap((exercise) => (exercise === original ? parts : exercise)),
  };
}

export function addExercise(
  draft: WorkoutDraft,
  movement: MovementChoice,
  athlete: AthleteContext,
): WorkoutDraft {
  if (countAddableSets(draft) < ADDED_SET_COUNT) return draft;

  const isGuided = isEnduranceMovement(movement.kind);
  const step: Step = isGuided
    ? { kind: 'steady', movementId: movement.id, zone: ADDED_ZONE }
    : { kind: 'sets', movementId: movement.id, sets: ADDED_SET_COUNT, reps: ADDED_REP_COUNT };
  const exercise = createExercise(
    {
      id: draft.exercises.length,
      blockIndex: draft.snapshot.prescription.blocks.length,
      step: prescribeStep(step, { isReduced: false }, athlete),
      isGuided,
    },
    ADDED_SET_COUNT,
  );
  return { ...draft, exercises: [...draft.exercises, exercise], activeExerciseId: exercise.id };
}
