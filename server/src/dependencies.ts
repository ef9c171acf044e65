import type { Logger } from 'pino';
import type { Config } from './config.js';
import { createDatabase, type Database } from './database/createDatabase.js';
import { createRateLimiter, type RateLimiter } from './features/rateLimits/createRateLimiter.js';
import { createTokenSigner, type TokenSigner } from './features/sessions/createTokenSigner.js';
import type { Providers } from './providers/providers.js';

export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

/** What an entry point chooses. */
interface Environment {
  config: Config;
  logger: Logger;
  providers: Providers;
  clock: Clock;
}

/** Everything that a route handler reaches outside the request. */
export interface Dependencies extends Environment {
  database: Database;
  tokenSigner: TokenSigner;
  rateLimiters: { signIn: RateLimiter; purchase: RateLimiter };
}

/** The pool connects on first use. The caller ends it, usually through `startServer`. */
export function createDependencies(environment: Environment): Dependencies {
  const { config, logger } = environment;
  const database = createDatabase(config.databaseUrl, logger);
  return {
    ...environment,
    database,
    tokenSigner: createTokenSigner(config.sessionSecret),
    rateLimiters: {
      signIn: createRateLimiter(database, 'signIn', config.signInLimitPerMinute),
      purchase: createRateLimiter(database, 'purchase', config.purchaseLimitPerMinute),
    },
  };
}
