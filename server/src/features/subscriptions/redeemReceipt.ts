import type { Transaction } from '../../database/createDatabase.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/apiError.js';
import type { Purchase, ReceiptVerifier } from '../../providers/providers.js';
import type { User } from '../accounts/tables.js';
import { lockUser, updateUser } from '../accounts/userQueries.js';
import { purchases } from './tables.js';

function createInvalidReceiptError(message: string): ApiError {
  return new ApiError(422, { code: 'invalid_receipt', message });
}

function createStoreUnavailableError(message: string, cause?: unknown): ApiError {
  return new ApiError(503, { code: 'store_unavailable', message }, { cause });
}

async function requireActivePurchase(
  verifier: ReceiptVerifier | null,
  receipt: string,
  now: Date,
): Promise<Purchase> {
  if (!verifier) {
    throw createStoreUnavailableError('The server has no receipt verifier.');
  }
  const purchase = await verifier.verifyReceipt(receipt).catch((cause: unknown) => {
    throw createStoreUnavailableError('The store does not answer.', cause);
  });
  if (!purchase || purchase.expiresAt <= now) {
    throw createInvalidReceiptError('The receipt is invalid or expired.');
  }
  return purchase;
}

async function claimPurchase(
  transaction: Transaction,
  purchaseId: string,
  userId: string,
): Promise<void> {
  // On a conflict, the update changes nothing and makes RETURNING report the existing owner.
  const [owner] = await transaction
    .insert(purchases)
    .values({ id: purchaseId, userId })
    .onConflictDoUpdate({ target: purchases.id, set: { id: purchaseId } })
    .returning({ userId: purchases.userId });
  if (owner?.userId !== userId) {
    throw createInvalidReceiptError('The receipt belongs to another account.');
  }
}

/** Grants the pro tier. Redeeming is idempotent and never moves `proUntil` earlier. */
export async function redeemReceipt(
  userId: string,
  receipt: string,
  { database, providers, clock }: Dependencies,
): Promise<User> {
  const purchase = await requireActivePurchase(providers.receiptVerifier, receipt, clock.getNow());
  return database.transaction(async (transaction) => {
    const { proUntil } = await lockUser(transaction, userId);
    await claimPurchase(transaction, purchase.id, userId);
    return updateUser(transaction, userId, {
      grantedTier: 'pro',
      proUntil: proUntil && proUntil > purchase.expiresAt ? proUntil : purchase.expiresAt,
      // The trial is for new customers only.
      trialUsed: true,
    });
  });
}
