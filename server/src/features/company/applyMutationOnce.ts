import type { Database, Transaction } from '../../database/createDatabase.js';
import { lockUser } from '../accounts/userQueries.js';
import { companyMutations } from './tables.js';

/**
 * Runs `writeChanges` under the user's lock, unless `mutationId` is already recorded.
 * If `writeChanges` throws, the rollback also removes the record.
 */
export function applyMutationOnce(
  database: Database,
  { userId, mutationId }: { userId: string; mutationId: string },
  writeChanges: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const insertedRows = await transaction
      .insert(companyMutations)
      .values({ userId, id: mutationId })
      .onConflictDoNothing()
      .returning();
    if (insertedRows.length > 0) {
      await writeChanges(transaction);
    }
  });
}
