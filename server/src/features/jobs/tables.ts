import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  foreignKey,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.js';
import type { Job, JobElement } from './schemas/job.js';

// Documents are json, not jsonb: no query reads inside them, and json is returned without conversion.

/** A row with `deletedAt` is a tombstone, which has no `details` and no elements. */
export const jobs = pgTable(
  'jobs',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid('id').notNull(),
    revision: integer('revision').notNull(),
    /** The value of `users.jobCursor` that the latest change took. */
    changeCursor: bigint('change_cursor', { mode: 'number' }).notNull(),
    details: json('details').$type<Omit<Job, 'id' | 'elements'>>(),
    /** The size of the whole job as JSON, by which pages are bounded. */
    byteCount: integer('byte_count').notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
    updatedAt: timestamp('updated_at', { withTimezone: true }).notNull(),
    deletedAt: timestamp('deleted_at', { withTimezone: true }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    uniqueIndex('jobs_change_cursor_index').on(table.userId, table.changeCursor),
    check('jobs_tombstone_check', sql`(${table.deletedAt} IS NULL) <> (${table.details} IS NULL)`),
  ],
);

export const jobElements = pgTable(
  'job_elements',
  {
    userId: uuid('user_id').notNull(),
    jobId: uuid('job_id').notNull(),
    id: uuid('id').notNull(),
    sortOrder: integer('sort_order').notNull(),
    type: text('type').$type<JobElement['type']>().notNull(),
    name: text('name').notNull(),
    pourNumber: integer('pour_number').notNull(),
    params: json('params').$type<JobElement['params']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.jobId, table.id] }),
    foreignKey({
      columns: [table.userId, table.jobId],
      foreignColumns: [jobs.userId, jobs.id],
    }).onDelete('cascade'),
  ],
);

/** The result of each applied save or deletion, which a repeat of the request receives. */
export const appliedMutations = pgTable(
  'applied_mutations',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid('id').notNull(),
    revision: integer('revision').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
