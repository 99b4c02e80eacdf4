const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential, capped and jittered. `failureCount` starts at 1. */
export function calculateBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** failureCount);
  return (ceilingMs * (1 + Math.random())) / 2;
}
