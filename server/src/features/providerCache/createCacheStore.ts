import { and, eq, isNull, lt, lte, or, sql, type Column, type SQL } from 'drizzle-orm';
import { addDays } from '../../addDays.js';
import type { Database } from '../../database/createDatabase.js';
import { PROVIDER_TIMEOUT_MS } from '../../providers/fetchJson.js';
import { providerCache, type CacheRow } from './tables.js';

const LEASE_DURATION_MS = PROVIDER_TIMEOUT_MS + 2_000;

interface CacheStore {
  readRow(key: string): Promise<CacheRow | undefined>;
  /** Fails if the row is leased, awaits a retry, or was fetched after `staleAt`. */
  acquireLease(key: string, now: Date, staleAt: Date): Promise<boolean>;
  releaseLease(key: string, changes?: Partial<CacheRow>): Promise<void>;
  deleteExpiredRows(now: Date): Promise<void>;
}

function matchNullOrUpTo(column: Column, time: Date): SQL | undefined {
  return or(isNull(column), lte(column, time));
}

export function createCacheStore(database: Database): CacheStore {
  const rowQuery = database
    .select()
    .from(providerCache)
    .where(eq(providerCache.key, sql.placeholder('key')))
    .prepare('read_provider_cache');

  return {
    async readRow(key) {
      const [row] = await rowQuery.execute({ key });
      return row;
    },
    async acquireLease(key, now, staleAt) {
      const leaseExpiresAt = new Date(now.getTime() + LEASE_DURATION_MS);
      const { rowCount } = await database
        .insert(providerCache)
        .values({ key, leaseExpiresAt, deleteAt: addDays(now, 1) })
        .onConflictDoUpdate({
          target: providerCache.key,
          set: { leaseExpiresAt },
          setWhere: and(
            matchNullOrUpTo(providerCache.leaseExpiresAt, now),
            matchNullOrUpTo(providerCache.retryAt, now),
            matchNullOrUpTo(providerCache.fetchedAt, staleAt),
          ),
        });
      return rowCount === 1;
    },
    async releaseLease(key, changes) {
      await database
        .update(providerCache)
        .set({ ...changes, leaseExpiresAt: null })
        .where(eq(providerCache.key, key));
    },
    async deleteExpiredRows(now) {
      await database.delete(providerCache).where(lt(providerCache.deleteAt, now));
    },
  };
}
