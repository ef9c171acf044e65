import type { SeismicProvider } from '../../providers/providers.js';
import {
  createProviderCache,
  type CacheDependencies,
  type ProviderCache,
} from '../providerCache/createProviderCache.js';
import type { Seismic } from './schemas.js';

const MAX_AGE_MS = 90 * 86_400_000;
const RETENTION_DAYS = 365;

export function createSeismicCache(
  provider: SeismicProvider,
  dependencies: CacheDependencies,
): ProviderCache<Seismic> {
  return createProviderCache(
    {
      name: 'seismic',
      maxAgeMs: MAX_AGE_MS,
      retentionDays: RETENTION_DAYS,
      fetchValue: async (coordinates) => ({ category: await provider.fetchCategory(coordinates) }),
    },
    dependencies,
  );
}
