import { clamp } from '../lib/math';
import type { Exercise, WorkoutDraft } from '../training/draft';
import { startClock } from './clock';
import { findExercise, getExerciseBlock, listBlockExercises } from './draft-queries';

const DEFAULT_REST_SEC = 90;
const MAX_REST_SEC = 3600;

/** Without `restSec`, a superset or circuit rests only after its last movement. */
function getRestSec(draft: WorkoutDraft, exercise: Exercise): number {
  const { step, isGuided, blockIndex } = exercise;
  if (isGuided || step.kind === 'steady') return 0;
  if (step.restSec !== undefined) return step.restSec;

  const { role, format, clock } = getExerciseBlock(draft, exercise);
  const isRoundOver =
    format === 'straight' || listBlockExercises(draft, blockIndex).at(-1) === exercise;
  return role === 'main' && !clock && isRoundOver ? DEFAULT_REST_SEC : 0;
}

/** Starts the rest that follows a set of `exerciseId`, unless it was the workout's last. */
export function startRest(draft: WorkoutDraft, exerciseId: number, nowMs: number): WorkoutDraft {
  const exercise = findExercise(draft, exerciseId);
  const durationSec = exercise && draft.activeExerciseId !== null ? getRestSec(draft, exercise) : 0;
  if (durationSec === 0) return clearRest(draft);
  return { ...draft, restClock: startClock([{ kind: 'rest', name: 'Rest', durationSec }], nowMs) };
}

export function adjustRest(draft: WorkoutDraft, deltaSec: number): WorkoutDraft {
  if (!draft.restClock) return draft;
  const periods = draft.restClock.periods.map((period) => ({
    ...period,
    durationSec: clamp((period.durationSec ?? 0) + deltaSec, 0, MAX_REST_SEC),
  }));
  return { ...draft, restClock: { ...draft.restClock, periods } };
}

export function clearRest(draft: WorkoutDraft): WorkoutDraft {
  return { ...draft, restClock: null };
}
