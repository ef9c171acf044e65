import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../database/createDatabase.js';
import { ApiError } from '../../http/apiError.js';
import { applyMutationOnce } from './applyMutationOnce.js';
import {
  MAX_PRICE_ITEM_COUNT,
  type PriceBook,
  type PriceBookMutation,
  type PriceItem,
} from './schemas/priceBook.js';
import { priceItems } from './tables.js';

export async function readPriceBook(database: Database, userId: string): Promise<PriceBook> {
  const items = await database
    .select()
    .from(priceItems)
    .where(eq(priceItems.userId, userId))
    .orderBy(priceItems.sortOrder);
  return { items };
}

async function upsertItems(
  transaction: Transaction,
  userId: string,
  items: readonly PriceItem[],
): Promise<void> {
  if (items.length === 0) {
    return;
  }
  await transaction
    .insert(priceItems)
    .values(items.map((item) => ({ ...item, userId })))
    .onConflictDoUpdate({
      target: [priceItems.userId, priceItems.id],
      set: {
        material: sql`excluded.material`,
        label: sql`excluded.label`,
        unit: sql`excluded.unit`,
        price: sql`excluded.price`,
      },
    });
}

async function assertItemCount(transaction: Transaction, userId: string): Promise<void> {
  const itemCount = await transaction.$count(priceItems, eq(priceItems.userId, userId));
  if (itemCount > MAX_PRICE_ITEM_COUNT) {
    throw new ApiError(422, {
      code: 'price_book_full',
      message: `The price book would hold ${itemCount} items; the limit is ${MAX_PRICE_ITEM_COUNT}.`,
      details: { maxItemCount: MAX_PRICE_ITEM_COUNT },
    });
  }
}

export function savePriceBook(
  database: Database,
  userId: string,
  { mutationId, changedItems, deletedIds }: PriceBookMutation,
): Promise<void> {
  return applyMutationOnce(database, { userId, mutationId }, async (transaction) => {
    await transaction
      .delete(priceItems)
      .where(and(eq(priceItems.userId, userId), inArray(priceItems.id, deletedIds)));
    await upsertItems(transaction, userId, changedItems);
    await assertItemCount(transaction, userId);
  });
}
