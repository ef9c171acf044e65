import { bigint, numeric, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.js';
import type { LogoMimeType } from './schemas/logo.js';
import type { PriceMaterial } from './schemas/priceBook.js';

export const priceItems = pgTable(
  'price_items',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid('id').notNull(),
    sortOrder: bigint('sort_order', { mode: 'number' }).generatedAlwaysAsIdentity(),
    material: text('material').$type<PriceMaterial>().notNull(),
    label: text('label').notNull(),
    unit: text('unit').notNull(),
    /** Has no fixed scale, so a price keeps the number of decimals that it was saved with. */
    price: numeric('price').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const titleBlocks = pgTable('title_blocks', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  company: text('company').notNull().default(''),
  licenseNumber: text('license_number').notNull().default(''),
  drawnBy: text('drawn_by').notNull().default(''),
});

export const logos = pgTable('logos', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** The SHA-256 digest of the image. */
  logoVersion: text('logo_version').notNull(),
  mimeType: text('mime_type').$type<LogoMimeType>().notNull(),
  base64: text('base64').notNull(),
});

/** The `mutationId` of each applied change to the price book or title block. */
export const companyMutations = pgTable(
  'company_mutations',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid('id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
