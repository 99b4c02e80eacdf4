import type { DraftSet, WorkoutDraft } from '../training/draft';
import { sanitizeSetValue, type SetField } from '../training/log';
import { createPendingSets } from './create-draft';
import { activateNextExercise, updateExercise } from './draft-exercises';
import { countAddableSets, findExercise, isSetCompleted } from './draft-queries';
import { clearRest, startRest } from './draft-rest';

export interface SetKey {
  exerciseId: number;
  setIndex: number;
}

function findSet(draft: WorkoutDraft, { exerciseId, setIndex }: SetKey): DraftSet | undefined {
  return findExercise(draft, exerciseId)?.sets[setIndex];
}

function updateSets(
  draft: WorkoutDraft,
  exerciseId: number,
  updateSet: (set: DraftSet, setIndex: number) => DraftSet,
): WorkoutDraft {
  return updateExercise(draft, exerciseId, ({ sets }) => ({ sets: sets.map(updateSet) }));
}

function setCompletionTime(draft: WorkoutDraft, key: SetKey, completedAtMs: number | null) {
  return updateSets(draft, key.exerciseId, (set, setIndex) =>
    setIndex === key.setIndex ? { ...set, completedAtMs } : set,
  );
}

/** Logs the set as it stands, moves on to the next one and starts the rest clock. */
export function completeSet(draft: WorkoutDraft, key: SetKey, nowMs: number): WorkoutDraft {
  const set = findSet(draft, key);
  if (!set) return draft;
  const updated = setCompletionTime(draft, key, set.completedAtMs ?? nowMs);
  return startRest(activateNextExercise(updated, key.exerciseId), key.exerciseId, nowMs);
}

export function undoSet(draft: WorkoutDraft, key: SetKey): WorkoutDraft {
  const set = findSet(draft, key);
  if (!set) return draft;
  const updated = { ...setCompletionTime(draft, key, null), activeExerciseId: key.exerciseId };
  const hasStartedRest = draft.restClock?.anchorMs === set.completedAtMs;
  return hasStartedRest ? clearRest(updated) : updated;
}

/** Completes the first `setCount` pending sets, without moving on or starting a rest. */
export function completePendingSets(
  draft: WorkoutDraft,
  exerciseId: number,
  setCount: number,
  completedAtMs: number,
): WorkoutDraft {
  return updateExercise(draft, exerciseId, ({ sets }) => {
    const selectedSets = sets.filter((set) => !isSetCompleted(set)).slice(0, setCount);
    return {
      sets: sets.map((set) => (selectedSets.includes(set) ? { ...set, completedAtMs } : set)),
    };
  });
}

function storeValue(draft: WorkoutDraft, key: SetKey, field: SetField, value: number | null) {
  const carriesForward = field === 'loadKg' && value !== null;
  return updateSets(draft, key.exerciseId, (set, setIndex) => {
    const values = { ...set.values, [field]: value };
    if (setIndex === key.setIndex) {
      return { ...set, values, typedFields: [...new Set([...set.typedFields, field])] };
    }
    const isUntouched = !isSetCompleted(set) && !set.typedFields.includes(field);
    return carriesForward && setIndex > key.setIndex && isUntouched ? { ...set, values } : set;
  });
}

/**
 * Stores a typed value, or null if it is invalid. A load carries forward to the later pending sets
 * whose load was not typed. A guided step's result is known only afterwards, so typing one
 * completes the set and a later Finish cannot drop it.
 */
export function editSet(
  draft: WorkoutDraft,
  key: SetKey,
  edit: { field: SetField; value: number | null },
  nowMs: number,
): WorkoutDraft {
  const value = sanitizeSetValue(edit.field, edit.value);
  const updated = storeValue(draft, key, edit.field, value);
  const isResult = edit.field !== 'packKg' && value !== null;
  return isResult && findExercise(draft, key.exerciseId)?.isGuided
    ? completePendingSets(updated, key.exerciseId, 1, nowMs)
    : updated;
}

/** Appends pending copies of the last set, as far as the log has room. */
export function addSets(draft: WorkoutDraft, exerciseId: number, setCount: number): WorkoutDraft {
  const addedCount = Math.min(setCount, countAddableSets(draft));
  return updateExercise(draft, exerciseId, ({ sets }) => ({
    sets: [...sets, ...createPendingSets({ ...sets.at(-1)?.values, rpe: null }, addedCount)],
  }));
}

export function canRemoveSet(sets: readonly DraftSet[]): boolean {
  return sets.length > 1 && !sets.every(isSetCompleted);
}

/** Removes the last pending set. A completed set must be undone first. */
export function removeSet(draft: WorkoutDraft, exerciseId: number): WorkoutDraft {
  return updateExercise(draft, exerciseId, ({ sets }) => {
    if (!canRemoveSet(sets)) return {};
    const removedSet = sets.findLast((set) => !isSetCompleted(set));
    return { sets: sets.filter((set) => set !== removedSet) };
  });
}
