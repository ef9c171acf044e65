import { index, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.js';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey(),
    /**
     * Null after account deletion. The app erases its data on `account_deleted`, so that code
     * needs this record: a missing row could also mean a restored or wrong database.
     */
    userId: uuid('user_id').references(() => users.id, { onDelete: 'set null' }),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    index('sessions_user_id_index').on(table.userId),
    index('sessions_expires_at_index').on(table.expiresAt),
  ],
);
