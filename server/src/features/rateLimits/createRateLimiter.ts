import { createHash } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../../database/createDatabase.js';
import { ApiError } from '../../http/apiError.js';
import { rateLimits } from './tables.js';

const WINDOW_SECONDS = 60;

export interface RateLimiter {
  /** Throws a 429 ApiError if `key` has exceeded its limit in the current window. */
  countRequest(key: string): Promise<void>;
}

/** The counters are rows, so every process on the database enforces the same limit. */
export function createRateLimiter(
  database: Database,
  name: string,
  limitPerMinute: number,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: limitPerMinute,
    duration: WINDOW_SECONDS,
  });
  return {
    async countRequest(key) {
      try {
        // Hashing bounds the length of a key that comes from X-Forwarded-For.
        await limiter.consume(createHash('sha256').update(key).digest('base64'));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        throw new ApiError(429, {
          code: 'rate_limited',
          message: `The ${name} limit of ${limitPerMinute} requests per minute is exceeded.`,
          details: { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
        });
      }
    },
  };
}
