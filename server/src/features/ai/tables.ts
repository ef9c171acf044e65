import { index, json, pgEnum, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.js';
import type { ReadResult } from './schemas.js';

export const aiReadStatusEnum = pgEnum('ai_read_status', ['reserved', 'succeeded', 'failed']);

/** One row per attempt, so a retried `requestId` has several. At most one of them succeeds. */
export const aiReads = pgTable(
  'ai_reads',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    requestId: uuid('request_id').notNull(),
    status: aiReadStatusEnum('status').notNull(),
    /** Set on success. Unlike jsonb, json accepts every string that a model can return. */
    result: json('result').$type<ReadResult>(),
    startedAt: timestamp('started_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('ai_reads_user_id_index').on(table.userId)],
);

export type ReadAttempt = typeof aiReads.$inferSelect;
