import type { WeatherProvider } from '../../providers/providers.js';
import {
  createProviderCache,
  type CacheDependencies,
  type ProviderCache,
} from '../providerCache/createProviderCache.js';
import { assessForecast, type AssessedForecast } from './assessForecast.js';

const MAX_AGE_MS = 3_600_000;
const RETENTION_DAYS = 16;

/** Stores the assessed days, so that a cache hit runs no rule and no time zone conversion. */
export function createForecastCache(
  provider: WeatherProvider,
  dependencies: CacheDependencies,
): ProviderCache<AssessedForecast> {
  return createProviderCache(
    {
      name: 'forecast',
      maxAgeMs: MAX_AGE_MS,
      retentionDays: RETENTION_DAYS,
      fetchValue: async (coordinates) => assessForecast(await provider.fetchWeather(coordinates)),
    },
    dependencies,
  );
}
