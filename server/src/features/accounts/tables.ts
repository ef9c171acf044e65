import {
  bigint,
  boolean,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const tierEnum = pgEnum('tier', ['free', 'trial', 'pro']);

/** Every table with a user's data references `id` with ON DELETE CASCADE. */
export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  googleId: text('google_id').notNull().unique(),
  email: text('email').notNull(),
  /** The tier last granted. It is in effect until `proUntil`: read it with `getEffectiveTier`. */
  grantedTier: tierEnum('granted_tier').notNull().default('free'),
  proUntil: timestamp('pro_until', { withTimezone: true }),
  trialUsed: boolean('trial_used').notNull().default(false),
  /** The UTC month, as YYYY-MM, that `aiReadsUsed` counts. */
  aiReadsMonth: text('ai_reads_month'),
  aiReadsUsed: integer('ai_reads_used').notNull().default(0),
  /** Incremented under the row lock by each change to one of the user's jobs. */
  jobCursor: bigint('job_cursor', { mode: 'number' }).notNull().default(0),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
});

export type User = typeof users.$inferSelect;

/** The usage that outlives an account, so that deletion resets neither the trial nor the quota. */
export const deletedAccounts = pgTable('deleted_accounts', {
  googleIdHmac: text('google_id_hmac').primaryKey(),
  trialUsed: boolean('trial_used').notNull(),
  aiReadsMonth: text('ai_reads_month'),
  aiReadsUsed: integer('ai_reads_used').notNull(),
});
