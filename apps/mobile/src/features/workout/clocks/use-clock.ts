import { advanceClock, type Clock } from '@muster/core/player/clock';
import { useSyncExternalStore } from 'react';
import { usePorts } from '../../../session/context';

/** Whole seconds since `originMs`, never negative. The component renders once for each. */
export function useElapsedSec(originMs: number): number {
  const { getCurrentTime } = usePorts();
  const getElapsedMs = () => Math.max(0, getCurrentTime().getTime() - originMs);

  function subscribe(onChange: () => void) {
    const getDelayMs = () => 1000 - (getElapsedMs() % 1000);
    let timeoutId = setTimeout(function handleTimeout() {
      timeoutId = setTimeout(handleTimeout, getDelayMs());
      onChange();
    }, getDelayMs());
    return () => clearTimeout(timeoutId);
  }

  return useSyncExternalStore(subscribe, () => Math.floor(getElapsedMs() / 1000));
}

/** The state of `storedClock` at the current second. */
export function useCurrentClock(storedClock: Clock): Clock {
  const periodStartMs = storedClock.anchorMs - storedClock.periodElapsedMs;
  return advanceClock(storedClock, periodStartMs + useElapsedSec(periodStartMs) * 1000);
}
