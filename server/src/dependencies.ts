import type { Logger } from 'pino';
import type { Config } from './config.js';
import { createDatabase, type Database } from './database/createDatabase.js';
import type { AssessedForecast } from './features/forecast/assessForecast.js';
import { createForecastCache } from './features/forecast/createForecastCache.js';
import type { ProviderCache } from './features/providerCache/createProviderCache.js';
import { createRateLimiter, type RateLimiter } from './features/rateLimits/createRateLimiter.js';
import { createSeismicCache } from './features/seismic/createSeismicCache.js';
import type { Seismic } from './features/seismic/schemas.js';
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
  caches: { forecast: ProviderCache<AssessedForecast>; seismic: ProviderCache<Seismic> };
  rateLimiters: { signIn: RateLimiter; purchase: RateLimiter; places: RateLimiter };
}

/** The pool connects on first use. The caller ends it, usually through `startServer`. */
export function createDependencies(environment: Environment): Dependencies {
  const { config, logger, providers, clock } = environment;
  const database = createDatabase(config.databaseUrl, logger);
  const rateLimiter = createRateLimiter(database, 'providerCall', config.providerLimitPerMinute);
  const cacheDependencies = { database, logger, clock, rateLimiter };
  return {
    ...environment,
    database,
    tokenSigner: createTokenSigner(config.sessionSecret),
    caches: {
      forecast: createForecastCache(providers.weatherProvider, cacheDependencies),
      seismic: createSeismicCache(providers.seismicProvider, cacheDependencies),
    },
    rateLimiters: {
      signIn: createRateLimiter(database, 'signIn', config.signInLimitPerMinute),
      purchase: createRateLimiter(database, 'purchase', config.purchaseLimitPerMinute),
      places: createRateLimiter(database, 'places', config.placeLimitPerMinute),
    },
  };
}
