import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.js';

/** Binds each store subscription to the first account that presents its receipt. */
export const purchases = pgTable(
  'purchases',
  {
    id: text('id').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [index('purchases_user_id_index').on(table.userId)],
);
