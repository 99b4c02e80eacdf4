import { clamp } from '../lib/math';
import type { Exercise, Timer, WorkoutDraft } from '../training/draft';
import { MAX_ROUND_COUNT } from '../training/log';
import { startClock, type Clock, type Period } from './clock';
import { LEAD_IN_PERIOD, buildSettingsPeriods, type ClockSettings } from './clock-settings';
import { findExercise, getBlock, getExerciseBlock, hasPack, hasPendingSets } from './draft-queries';
import { buildBlockPeriods, buildIntervalPeriods } from './exercise-periods';
import { stopTimer } from './stop-timer';

/** Stops and logs the previous timer, because only one is open at a time. */
function startTimer(
  draft: WorkoutDraft,
  options: Pick<Timer, 'type'> & Partial<Pick<Timer, 'blockIndex' | 'isExpanded'>>,
  buildPeriods: (stopped: WorkoutDraft) => Period[],
  nowMs: number,
): WorkoutDraft {
  const stopped = stopTimer(draft, nowMs);
  const clock = startClock(buildPeriods(stopped), nowMs);
  const timer = {
    blockIndex: null,
    isExpanded: true,
    ...options,
    clock,
    startedAtMs: nowMs,
    roundCount: 0,
  };
  return { ...stopped, restClock: null, timer };
}

/** Starts a clock that the athlete set up. It logs nothing. */
export function startCustomTimer(draft: WorkoutDraft, settings: ClockSettings, nowMs: number) {
  return startTimer(draft, { type: settings.type }, () => buildSettingsPeriods(settings), nowMs);
}

export function startBlockTimer(draft: WorkoutDraft, blockIndex: number, nowMs: number) {
  const { clock } = getBlock(draft.snapshot.prescription, blockIndex);
  if (!clock) return draft;
  // Under these two the athlete ticks each set, so the sets stay on screen.
  const isExpanded = clock.type !== 'stopwatch' && clock.type !== 'countdown';
  const firstExercise = draft.exercises.find(
    (exercise) => exercise.blockIndex === blockIndex && hasPendingSets(exercise),
  );
  return startTimer(
    { ...draft, activeExerciseId: firstExercise?.id ?? draft.activeExerciseId },
    { type: clock.type, blockIndex, isExpanded },
    (stopped) => buildBlockPeriods(stopped, blockIndex, clock),
    nowMs,
  );
}

/**
 * `first` and the guided exercises directly after it: a warm-up jog, repeats and a cool-down. It
 * ends before a step that the athlete must get ready for: a test, or one that needs a pack put on.
 */
function listGuidedSequence(draft: WorkoutDraft, first: Exercise): Exercise[] {
  const { exercises, snapshot } = draft;
  const followers = exercises.slice(exercises.indexOf(first) + 1).filter(hasPendingSets);
  const endIndex = followers.findIndex((exercise) => {
    const isTest =
      snapshot.prescription.isTest && getExerciseBlock(draft, exercise).role === 'main';
    return !exercise.isGuided || isTest || (hasPack(exercise) && !hasPack(first));
  });
  return [first, ...(endIndex === -1 ? followers : followers.slice(0, endIndex))];
}

/** Guides an endurance sequence, or times the remaining sets of a hold. */
export function startExerciseTimer(draft: WorkoutDraft, exerciseId: number, nowMs: number) {
  function buildPeriods(stopped: WorkoutDraft): Period[] {
    const exercise = findExercise(stopped, exerciseId);
    if (!exercise) return [];
    return exercise.isGuided
      ? buildIntervalPeriods(stopped, listGuidedSequence(stopped, exercise))
      : [LEAD_IN_PERIOD, ...buildIntervalPeriods(stopped, [exercise])];
  }
  return startTimer(draft, { type: 'interval' }, buildPeriods, nowMs);
}

function updateTimer(draft: WorkoutDraft, getChanges: (timer: Timer) => Partial<Timer>) {
  return draft.timer ? { ...draft, timer: { ...draft.timer, ...getChanges(draft.timer) } } : draft;
}

/** Applies a clock operation, such as `pauseClock`, to the open timer. */
export function controlTimer(
  draft: WorkoutDraft,
  operation: (clock: Clock, nowMs: number) => Clock,
  nowMs: number,
): WorkoutDraft {
  return updateTimer(draft, ({ clock }) => ({ clock: operation(clock, nowMs) }));
}

export function changeRoundCount(draft: WorkoutDraft, delta: 1 | -1): WorkoutDraft {
  return updateTimer(draft, ({ roundCount }) => ({
    roundCount: clamp(roundCount + delta, 0, MAX_ROUND_COUNT),
  }));
}

export function setTimerExpanded(draft: WorkoutDraft, isExpanded: boolean): WorkoutDraft {
  return updateTimer(draft, () => ({ isExpanded }));
}

export function isExerciseTimed({ timer }: WorkoutDraft, exerciseId: number): boolean {
  return timer?.clock.periods.some((period) => period.exerciseId === exerciseId) ?? false;
}

/**
 * What the clock's screen shows at `periodIndex`: the `current` exercise, the `main` guided one
 * whose result can be typed, and the `listed` ones that are not guided.
 */
export function findTimedExercises(draft: WorkoutDraft, timer: Timer, periodIndex: number) {
  const currentPeriod = timer.clock.periods
    .slice(periodIndex)
    .find(({ kind, exerciseId }) => kind === 'work' && exerciseId !== undefined);
  const current = findExercise(draft, currentPeriod?.exerciseId);
  const timedExercises = draft.exercises.filter(
    ({ id, blockIndex, isSkipped }) =>
      !isSkipped && (blockIndex === timer.blockIndex || isExerciseTimed(draft, id)),
  );
  const mainExercises = timedExercises.filter(
    (exercise) => exercise.isGuided && getExerciseBlock(draft, exercise).role === 'main',
  );
  return {
    current,
    main: mainExercises.find((exercise) => exercise === current) ?? mainExercises[0],
    listed: timedExercises.filter(({ isGuided }) => !isGuided),
  };
}
