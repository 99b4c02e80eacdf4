import type { MiddlewareHandler } from 'hono';

interface RateLimit {
  maxCount: number;
  windowSec: number;
}

const PUBLISHED_LIMITS: RateLimit[] = [
  { maxCount: 100, windowSec: 60 },
  { maxCount: 10_000, windowSec: 86_400 },
];

function createCounter({ maxCount, windowSec }: RateLimit) {
  let count = 0;
  let resetAtMs = 0;
  return function countRequest() {
    if (Date.now() >= resetAtMs) {
      count = 0;
      resetAtMs = Date.now() + windowSec * 1000;
    }
    count += 1;
    return { maxCount, windowSec, resetAtMs, remainingCount: maxCount - count };
  };
}

/** Counts the requests of the whole app, whichever member they are for. */
export function createWhoopRateLimiter() {
  let counters = PUBLISHED_LIMITS.map(createCounter);
  let refusalCount = 0;

  const middleware: MiddlewareHandler = async (context, next) => {
    const windows = counters.map((countRequest) => countRequest());
    const [nearest] = windows.toSorted((left, right) => left.remainingCount - right.remainingCount);
    if (!nearest) return next();

    const policies = windows.map(({ maxCount, windowSec }) => `${maxCount};window=${windowSec}`);
    context.header('X-RateLimit-Limit', [nearest.maxCount, ...policies].join(', '));
    context.header('X-RateLimit-Remaining', String(Math.max(0, nearest.remainingCount)));
    context.header('X-RateLimit-Reset', String(Math.ceil((nearest.resetAtMs - Date.now()) / 1000)));
    if (nearest.remainingCount >= 0) return next();
    refusalCount += 1;
    return context.body(null, 429);
  };

  return {
    middleware,
    getRefusalCount: () => refusalCount,
    /** Starts every count again. An empty list lifts the limits. */
    reset(limits = PUBLISHED_LIMITS) {
      counters = limits.map(createCounter);
      refusalCount = 0;
    },
  };
}
