import { advanceClock, type Clock } from '@muster/core/player/clock';
import { useSyncExternalStore } from 'react';
import { usePorts } from '../../../session/context';

/** Calls `onChange` each time `getElapsedMs` passes a whole second. Returns a function that stops it. */
function subscribeToSeconds(getElapsedMs: () => number, onChange: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleNextSecond() {
    const delayMs = 1000 - (getElapsedMs() % 1000);
    timeoutId = setTimeout(() => {
      scheduleNextSecond();
      onChange();
    }, delayMs);
  }

  scheduleNextSecond();
  return () => clearTimeout(timeoutId);
}

/** Whole seconds since `originMs`, never negative. The component renders once for each. */
export function useElapsedSec(originMs: number): number {
  const { getCurrentTime } = usePorts();
  const getElapsedMs = () => Math.max(0, getCurrentTime().getTime() - originMs);
  return useSyncExternalStore(
    (onChange) => subscribeToSeconds(getElapsedMs, onChange),
    () => Math.floor(getElapsedMs() / 1000),
  );
}

/** The state of `storedClock` at the current second. */
export function useCurrentClock(storedClock: Clock): Clock {
  const periodStartMs = storedClock.anchorMs - storedClock.periodElapsedMs;
  return advanceClock(storedClock, periodStartMs + useElapsedSec(periodStartMs) * 1000);
}
