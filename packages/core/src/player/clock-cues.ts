import { advanceClock, type Clock, type Period } from './clock';

const COUNTDOWN_OFFSETS_MS = [3000, 2000, 1000];

export type Cue = 'countdown' | 'work' | 'rest' | 'end';

export interface Transition {
  timeMs: number;
  /** Undefined at the end of the clock. */
  nextPeriod: Period | undefined;
}

/** The period changes after `nowMs`, up to the first period that waits for the athlete. */
export function listTransitions(clock: Clock, nowMs: number): Transition[] {
  const { periods, lapsMs, periodElapsedMs, isRunning } = advanceClock(clock, nowMs);
  if (!isRunning) return [];

  const remainingPeriods = periods.slice(lapsMs.length);
  const transitions: Transition[] = [];
  let timeMs = nowMs - periodElapsedMs;
  for (const [index, { durationSec }] of remainingPeriods.entries()) {
    if (durationSec === null) break;
    timeMs += durationSec * 1000;
    transitions.push({ timeMs, nextPeriod: remainingPeriods[index + 1] });
  }
  return transitions;
}

function getTransitionCue({ nextPeriod }: Transition): Cue {
  if (!nextPeriod) return 'end';
  return nextPeriod.kind === 'work' ? 'work' : 'rest';
}

/** The first cue after `nowMs`. Three `countdown` cues precede each transition. */
export function findNextCue(clock: Clock, nowMs: number): { cue: Cue; timeMs: number } | undefined {
  const [transition] = listTransitions(clock, nowMs);
  if (!transition) return undefined;
  const offsetMs = COUNTDOWN_OFFSETS_MS.find((offset) => transition.timeMs - offset > nowMs);
  return offsetMs === undefined
    ? { cue: getTransitionCue(transition), timeMs: transition.timeMs }
    : { cue: 'countdown', timeMs: transition.timeMs - offsetMs };
}
