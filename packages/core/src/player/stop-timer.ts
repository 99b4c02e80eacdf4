import { groupBy } from '../lib/arrays';
import { sumBy } from '../lib/math';
import type { DraftSet, Exercise, Timer, WorkoutDraft } from '../training/draft';
import { sanitizeSetValue, type SetValues } from '../training/log';
import { getTotalElapsedSec, listLaps, pauseClock, type Lap } from './clock';
import { calculateRepeatTotals } from './create-draft';
import { activateNextExercise, updateExercise } from './draft-exercises';
import {
  countPendingSets,
  findExercise,
  getBlock,
  hasPendingSets,
  listBlockExercises,
} from './draft-queries';
import { addSets, completePendingSets } from './draft-sets';

/** A shorter effort was skipped, not performed. */
const MIN_EFFORT_SEC = 5;

/** A timed period counts from half its duration. */
function countPerformedLaps(laps: readonly Lap[]): number {
  return laps.filter(
    ({ period: { durationSec }, elapsedSec }) =>
      elapsedSec >= (durationSec === null ? MIN_EFFORT_SEC : durationSec / 2),
  ).length;
}

function applyMeasuredValues(set: DraftSet, measured: SetValues, completedAtMs: number): DraftSet {
  const values = { ...set.values, ...measured };
  for (const field of set.typedFields) values[field] = set.values[field];
  return { ...set, values, completedAtMs };
}

/** Recoveries are left out of the time, so that time over distance is the working pace. */
function logGuidedLaps(draft: WorkoutDraft, exercise: Exercise, laps: Lap[], endMs: number) {
  const workSec = Math.floor(sumBy(laps, (lap) => lap.elapsedSec));
  if (workSec < MIN_EFFORT_SEC) return draft;

  const measured = {
    ...calculateRepeatTotals(exercise.step, countPerformedLaps(laps)),
    durationSec: sanitizeSetValue('durationSec', workSec),
  };
  return updateExercise(draft, exercise.id, ({ sets }) => ({
    sets: sets.map((set) => applyMeasuredValues(set, measured, endMs)),
  }));
}

/** Of `setCount` sets that the clock measured, those that were not also ticked while it ran. */
function countUnloggedSets({ sets }: Exercise, setCount: number, { startedAtMs }: Timer): number {
  const tickedSets = sets.filter(
    ({ completedAtMs }) => completedAtMs !== null && completedAtMs > startedAtMs,
  );
  return Math.max(0, setCount - tickedSets.length);
}

function logLaps(draft: WorkoutDraft, timer: Timer): WorkoutDraft {
  const endMs = timer.clock.anchorMs;
  const workLaps = listLaps(timer.clock).filter(({ period }) => period.kind === 'work');
  let updated = draft;
  for (const [exerciseId, laps] of groupBy(workLaps, ({ period }) => period.exerciseId)) {
    const exercise = findExercise(draft, exerciseId);
    if (!exercise || exercise.isSkipped) continue;
    const setCount = countUnloggedSets(exercise, countPerformedLaps(laps), timer);
    updated = exercise.isGuided
      ? logGuidedLaps(updated, exercise, laps, endMs)
      : completePendingSets(updated, exercise.id, setCount, endMs);
  }
  return updated;
}

/** Each AMRAP round is one set of every movement in the block. */
function logRounds(draft: WorkoutDraft, timer: Timer): WorkoutDraft {
  let updated = draft;
  for (const exercise of listBlockExercises(draft, timer.blockIndex)) {
    if (exercise.isSkipped) continue;
    const setCount = countUnloggedSets(exercise, timer.roundCount, timer);
    updated = addSets(updated, exercise.id, Math.max(0, setCount - countPendingSets(exercise)));
    updated = completePendingSets(updated, exercise.id, setCount, timer.clock.anchorMs);
  }
  return updated;
}

/** Keeps the latest result of each block. */
function logClockResult(draft: WorkoutDraft, timer: Timer): WorkoutDraft {
  const { type, blockIndex, roundCount } = timer;
  const durationSec = sanitizeSetValue('durationSec', getTotalElapsedSec(timer.clock)) ?? 0;
  if (blockIndex === null || (durationSec < MIN_EFFORT_SEC && roundCount === 0)) return draft;

  const { title } = getBlock(draft.snapshot.prescription, blockIndex);
  const otherResults = draft.clockResults.filter((result) => result.blockIndex !== blockIndex);
  const result = { blockIndex, title, type, durationSec, roundCount };
  return { ...draft, clockResults: [...otherResults, result] };
}

/** Closes the timer and logs what it measured. */
export function stopTimer(draft: WorkoutDraft, nowMs: number): WorkoutDraft {
  if (!draft.timer) return draft;
  const timer = { ...draft.timer, clock: pauseClock(draft.timer.clock, nowMs) };
  const withSets = timer.type === 'amrap' ? logRounds(draft, timer) : logLaps(draft, timer);
  const stopped = { ...logClockResult(withSets, timer), timer: null };

  const active = findExercise(stopped, stopped.activeExerciseId);
  return active && !hasPendingSets(active) ? activateNextExercise(stopped, active.id) : stopped;
}
