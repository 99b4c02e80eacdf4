import { z } from 'zod';
import { sumBy } from '../lib/math';

/** Within this time of a period's start, `rewindPeriod` goes to the period before it. */
const REWIND_THRESHOLD_MS = 3000;

export const clockTypeSchema = z.enum(['stopwatch', 'countdown', 'emom', 'amrap', 'interval']);
export type ClockType = z.infer<typeof clockTypeSchema>;

const periodSchema = z.object({
  kind: z.enum(['lead_in', 'work', 'rest']),
  name: z.string(),
  /** Null when the period counts up until the athlete ends it. */
  durationSec: z.number().min(0).nullable(),
  /** For example "3 of 5". */
  position: z.string().optional(),
  /** The draft exercise that the period belongs to. */
  exerciseId: z.int().optional(),
});
export type Period = z.infer<typeof periodSchema>;

/**
 * Every clock type is a list of periods and its state at the instant `anchorMs`. The state at any
 * later instant is derived by `advanceClock`, so nothing depends on a timer having fired.
 */
export const clockSchema = z.object({
  periods: z.array(periodSchema),
  /** The actual duration of each period that has ended. */
  lapsMs: z.array(z.number()),
  periodElapsedMs: z.number(),
  anchorMs: z.number(),
  isRunning: z.boolean(),
});
export type Clock = z.infer<typeof clockSchema>;

export function startClock(periods: Period[], nowMs: number): Clock {
  return { periods, lapsMs: [], periodElapsedMs: 0, anchorMs: nowMs, isRunning: true };
}

/** Undefined once the clock has finished. */
export function getCurrentPeriod(clock: Clock): Period | undefined {
  return clock.periods[clock.lapsMs.length];
}

export function getNextPeriod(clock: Clock): Period | undefined {
  return clock.periods[clock.lapsMs.length + 1];
}

/** Returns the state at `nowMs`. A finished clock is stopped, with `anchorMs` at its end. */
export function advanceClock(clock: Clock, nowMs: number): Clock {
  if (!clock.isRunning) return clock;

  const lapsMs = [...clock.lapsMs];
  // `nowMs` precedes `anchorMs` when the phone's time was set back.
  let periodElapsedMs = clock.periodElapsedMs + Math.max(0, nowMs - clock.anchorMs);
  for (const { durationSec } of clock.periods.slice(lapsMs.length)) {
    if (durationSec === null || periodElapsedMs < durationSec * 1000) {
      return { ...clock, lapsMs, periodElapsedMs, anchorMs: nowMs };
    }
    lapsMs.push(durationSec * 1000);
    periodElapsedMs -= durationSec * 1000;
  }
  const endMs = nowMs - periodElapsedMs;
  return { ...clock, lapsMs, periodElapsedMs: 0, anchorMs: endMs, isRunning: false };
}

export function pauseClock(clock: Clock, nowMs: number): Clock {
  return { ...advanceClock(clock, nowMs), isRunning: false };
}

export function resumeClock(clock: Clock, nowMs: number): Clock {
  return clock.isRunning ? clock : { ...clock, anchorMs: nowMs, isRunning: true };
}

/** Ends the current period at `nowMs` and begins the next. */
export function endPeriod(clock: Clock, nowMs: number): Clock {
  const current = advanceClock(clock, nowMs);
  if (!getCurrentPeriod(current)) return current;
  const lapsMs = [...current.lapsMs, current.periodElapsedMs];
  return advanceClock({ ...current, lapsMs, periodElapsedMs: 0 }, nowMs);
}

/**
 * Restarts the current period or, if it has only just begun, returns to the previous one. An
 * open-ended period resumes from its lap, so that a stray tap cannot erase a measured time.
 */
export function rewindPeriod(clock: Clock, nowMs: number): Clock {
  const current = advanceClock(clock, nowMs);
  if (current.periodElapsedMs >= REWIND_THRESHOLD_MS) return { ...current, periodElapsedMs: 0 };

  const lapsMs = current.lapsMs.slice(0, -1);
  const isOpenEnded = current.periods[lapsMs.length]?.durationSec === null;
  return { ...current, lapsMs, periodElapsedMs: isOpenEnded ? (current.lapsMs.at(-1) ?? 0) : 0 };
}

/** Whole seconds left in a timed period, or elapsed in an open-ended one. */
export function getDisplaySec(clock: Clock): number {
  const period = getCurrentPeriod(clock);
  if (!period) return 0;
  const elapsedSec = clock.periodElapsedMs / 1000;
  return period.durationSec === null
    ? Math.floor(elapsedSec)
    : Math.ceil(period.durationSec - elapsedSec);
}

export interface Lap {
  period: Period;
  elapsedSec: number;
}

/** The periods that have begun, the current one included. */
export function listLaps({ periods, lapsMs, periodElapsedMs }: Clock): Lap[] {
  return periods
    .slice(0, lapsMs.length + 1)
    .map((period, index) => ({ period, elapsedSec: (lapsMs[index] ?? periodElapsedMs) / 1000 }));
}

/** Whole seconds on the clock, without the lead-in and pauses. */
export function getTotalElapsedSec(clock: Clock): number {
  const laps = listLaps(clock).filter(({ period }) => period.kind !== 'lead_in');
  return Math.floor(sumBy(laps, (lap) => lap.elapsedSec));
}
