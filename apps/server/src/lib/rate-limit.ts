import { formatCount } from '@muster/core/lib/text';
import type { Database } from '@muster/db/client';
import { rateLimits } from '@muster/db/schema/rate-limits';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashSha256 } from './crypto';
import { ApiError } from './errors';

interface RateLimit {
  name: string;
  maxCount: number;
  windowSec: number;
}

export interface RateLimiter {
  /** Counts one attempt for `key`, and throws `rate_limited` past the limit. */
  consume(key: string): Promise<void>;
  reset(key: string): Promise<void>;
}

function createRateLimitError({ msBeforeNext }: RateLimiterRes): ApiError {
  const wait = formatCount(Math.ceil(msBeforeNext / 60_000), 'minute');
  return new ApiError('rate_limited', `Too many attempts. Try again in ${wait}.`, {
    'Retry-After': String(Math.ceil(msBeforeNext / 1000)),
  });
}

/** Counts are shared by all instances. Keys are hashed, because they can be addresses. */
export function createRateLimiter(db: Database, limit: RateLimit): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSec,
  });

  return {
    async consume(key) {
      try {
        await limiter.consume(hashSha256(key));
      } catch (error) {
        throw error instanceof RateLimiterRes ? createRateLimitError(error) : error;
      }
    },
    async reset(key) {
      await limiter.delete(hashSha256(key));
    },
  };
}
