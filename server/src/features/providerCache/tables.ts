import { index, json, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const providerCache = pgTable(
  'provider_cache',
  {
    /** `<cache name>:<lat>,<lon>`, with rounded coordinates. */
    key: text('key').primaryKey(),
    /** Null until the first successful provider call, like `fetchedAt`. */
    value: json('value'),
    fetchedAt: timestamp('fetched_at', { withTimezone: true }),
    /** Set while one request calls the provider. It expires in case that process terminates. */
    leaseExpiresAt: timestamp('lease_expires_at', { withTimezone: true }),
    /** After a failure, the earliest time of the next provider call. */
    retryAt: timestamp('retry_at', { withTimezone: true }),
    deleteAt: timestamp('delete_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('provider_cache_delete_at_index').on(table.deleteAt)],
);

export type CacheRow = typeof providerCache.$inferSelect;
