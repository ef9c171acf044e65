import type { Database } from '../../database/createDatabase.js';
import { createRateLimiter, type RateLimiter } from '../rateLimits/createRateLimiter.js';

/** The app searches while the user types, and a crew can share one IP address. */
const LIMIT_PER_MINUTE = 240;

const limitersByDatabase = new WeakMap<Database, RateLimiter>();

/** Creates one limiter per `database`, because each limiter runs a cleanup timer. */
export function getPlaceRateLimiter(database: Database): RateLimiter {
  const limiter =
    limitersByDatabase.get(database) ?? createRateLimiter(database, 'places', LIMIT_PER_MINUTE);
  limitersByDatabase.set(database, limiter);
  return limiter;
}
