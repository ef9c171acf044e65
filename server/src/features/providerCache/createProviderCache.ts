import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';
import { addDays } from '../../addDays.js';
import type { Database } from '../../database/createDatabase.js';
import type { Coordinates } from '../../providers/providers.js';
import type { RateLimiter } from '../rateLimits/createRateLimiter.js';
import { createCacheStore } from './createCacheStore.js';
import { createProviderError } from './providerErrors.js';
import type { CacheRow } from './tables.js';

const LEASE_POLL_INTERVAL_MS = 100;
const RETRY_DELAY_MS = 5_000;

export interface CacheEntry<Value> {
  value: Value;
  fetchedAt: Date;
}

export interface ProviderCache<Value> {
  /** Falls back to a stale entry. Without one, throws a 429 or 502 ApiError. */
  getEntry(coordinates: Coordinates, ipAddress: string): Promise<CacheEntry<Value>>;
}

interface CacheDefinition<Value> {
  name: string;
  /** The age at which an entry becomes stale. */
  maxAgeMs: number;
  retentionDays: number;
  fetchValue(coordinates: Coordinates): Promise<Value>;
}

export interface CacheDependencies {
  database: Database;
  logger: Logger;
  clock: { getNow(): Date };
  /** Counts provider calls per IP address. */
  rateLimiter: RateLimiter;
}

/** 0.01° is at most 1.1 km. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

/**
 * The request that acquires a row's lease calls the provider, and all others poll the row.
 * Unlike an advisory lock, a lease occupies no pooled connection during the call.
 */
export function createProviderCache<Value extends object>(
  definition: CacheDefinition<Value>,
  { database, logger, clock, rateLimiter }: CacheDependencies,
): ProviderCache<Value> {
  const store = createCacheStore(database);

  function convertToEntry(row: CacheRow | undefined): CacheEntry<Value> | undefined {
    return row?.fetchedAt ? { value: row.value as Value, fetchedAt: row.fetchedAt } : undefined;
  }

  function getEntryOrThrow(row: CacheRow | undefined, error: unknown): CacheEntry<Value> {
    const entry = convertToEntry(row);
    if (!entry) {
      throw error;
    }
    return entry;
  }

  async function refreshLeasedRow(
    key: string,
    coordinates: Coordinates,
    ipAddress: string,
    staleRow: CacheRow | undefined,
  ): Promise<CacheEntry<Value>> {
    try {
      await rateLimiter.countRequest(ipAddress);
    } catch (error) {
      await store.releaseLease(key);
      return getEntryOrThrow(staleRow, error);
    }

    let value: Value;
    try {
      value = await definition.fetchValue(coordinates);
    } catch (error) {
      logger.warn({ err: error }, `The ${definition.name} provider failed`);
      const retryAt = new Date(clock.getNow().getTime() + RETRY_DELAY_MS);
      await store.releaseLease(key, { retryAt });
      return getEntryOrThrow(staleRow, createProviderError(definition.name));
    }

    const fetchedAt = clock.getNow();
    const deleteAt = addDays(fetchedAt, definition.retentionDays);
    await store.releaseLease(key, { value, fetchedAt, deleteAt });
    await store.deleteExpiredRows(fetchedAt);
    return { value, fetchedAt };
  }

  return {
    async getEntry({ lat, lon }, ipAddress) {
      const coordinates = { lat: roundDegrees(lat), lon: roundDegrees(lon) };
      const key = `${definition.name}:${coordinates.lat},${coordinates.lon}`;
      while (true) {
        const row = await store.readRow(key);
        const now = clock.getNow();
        const staleAt = new Date(now.getTime() - definition.maxAgeMs);
        const entry = convertToEntry(row);
        if (entry && entry.fetchedAt > staleAt) {
          return entry;
        }
        if (row?.retryAt && row.retryAt > now) {
          return getEntryOrThrow(row, createProviderError(definition.name));
        }
        if (await store.acquireLease(key, now, staleAt)) {
          return refreshLeasedRow(key, coordinates, ipAddress, row);
        }
        await setTimeout(LEASE_POLL_INTERVAL_MS);
      }
    },
  };
}
