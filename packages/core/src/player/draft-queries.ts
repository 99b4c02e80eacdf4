import { sumBy } from '../lib/math';
import type { DraftSet, Exercise, WorkoutDraft } from '../training/draft';
import { MAX_SETS_PER_LOG } from '../training/log';
import type { PrescribedBlock, Prescription } from '../training/prescription';

const ADDED_BLOCK: PrescribedBlock = {
  title: 'Added',
  role: 'main',
  format: 'straight',
  steps: [],
};

export function getBlock({ blocks }: Prescription, blockIndex: number): PrescribedBlock {
  return blocks[blockIndex] ?? ADDED_BLOCK;
}

export function getExerciseBlock(draft: WorkoutDraft, exercise: Exercise): PrescribedBlock {
  return getBlock(draft.snapshot.prescription, exercise.blockIndex);
}

export function findExercise(draft: WorkoutDraft, exerciseId: number | null | undefined) {
  return draft.exercises.find(({ id }) => id === exerciseId);
}

export function listBlockExercises(draft: WorkoutDraft, blockIndex: number | null): Exercise[] {
  return draft.exercises.filter((exercise) => exercise.blockIndex === blockIndex);
}

export function isExerciseReduced(draft: WorkoutDraft, exercise: Exercise): boolean {
  return (
    draft.snapshot.adjustment === 'reduced' && getExerciseBlock(draft, exercise).role === 'main'
  );
}

export function hasPack({ step }: Exercise): boolean {
  return step.kind !== 'sets' && step.packKg !== undefined;
}

export function isSetCompleted(set: DraftSet): boolean {
  return set.completedAtMs !== null;
}

export function countCompletedSets({ sets }: Exercise): number {
  return sets.filter(isSetCompleted).length;
}

export function countPendingSets(exercise: Exercise): number {
  return exercise.isSkipped ? 0 : exercise.sets.length - countCompletedSets(exercise);
}

export function hasPendingSets(exercise: Exercise): boolean {
  return countPendingSets(exercise) > 0;
}

/** How many more sets fit in the log. */
export function countAddableSets({ exercises }: WorkoutDraft): number {
  return Math.max(0, MAX_SETS_PER_LOG - sumBy(exercises, ({ sets }) => sets.length));
}

/** A straight block stays on `exerciseId` until it is done. Other formats rotate after every set. */
export function findNextExercise(draft: WorkoutDraft, exerciseId: number): Exercise | undefined {
  const exercise = findExercise(draft, exerciseId);
  if (!exercise) return undefined;

  const siblings = listBlockExercises(draft, exercise.blockIndex);
  const splitIndex = siblings.indexOf(exercise) + 1;
  const candidates =
    getExerciseBlock(draft, exercise).format === 'straight'
      ? [exercise]
      : [...siblings.slice(splitIndex), ...siblings.slice(0, splitIndex)];
  const laterExercises = draft.exercises.slice(draft.exercises.indexOf(exercise) + 1);
  return [...candidates, ...laterExercises].find(hasPendingSets);
}

/** The active exercise shows its sets, and so do its partners in a superset. */
export function isExerciseExpanded(draft: WorkoutDraft, exercise: Exercise): boolean {
  if (exercise.id === draft.activeExerciseId) return true;
  const isInActiveBlock =
    findExercise(draft, draft.activeExerciseId)?.blockIndex === exercise.blockIndex;
  return (
    isInActiveBlock &&
    !exercise.isSkipped &&
    getExerciseBlock(draft, exercise).format === 'superset'
  );
}

/** The exercises whose sets the header counts: those of main blocks that are ticked set by set. */
export function listWorkingExercises(draft: WorkoutDraft): Exercise[] {
  return draft.exercises.filter(
    (exercise) => !exercise.isGuided && getExerciseBlock(draft, exercise).role === 'main',
  );
}

/** From 0 to 1, over every set that is not skipped. */
export function calculateProgress({ exercises }: WorkoutDraft): number {
  const completedCount = sumBy(exercises, countCompletedSets);
  return completedCount / Math.max(1, completedCount + sumBy(exercises, countPendingSets));
}
