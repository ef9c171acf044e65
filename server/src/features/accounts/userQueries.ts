import { createHmac } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/createDatabase.js';
import type { Dependencies } from '../../dependencies.js';
import type { GoogleIdentity } from '../../providers/providers.js';
import { createAccountDeletedError } from '../sessions/authenticationErrors.js';
import { getCurrentAiReadCount, getQuotaMonth } from './aiReadQuota.js';
import { deletedAccounts, users, type User } from './tables.js';

function computeGoogleIdHmac(googleId: string, secret: string): string {
  return createHmac('sha256', secret).update(googleId).digest('hex');
}

/** A query returns no row if the account was deleted after the request was authenticated. */
function requireUser([user]: User[]): User {
  if (!user) {
    throw createAccountDeletedError();
  }
  return user;
}

/** Locks the user's row until `transaction` ends. Throws 401 if the account is deleted. */
export async function lockUser(transaction: Transaction, userId: string): Promise<User> {
  return requireUser(
    await transaction.select().from(users).where(eq(users.id, userId)).for('update'),
  );
}

export async function updateUser(
  transaction: Transaction,
  userId: string,
  changes: Partial<User>,
): Promise<User> {
  return requireUser(
    await transaction.update(users).set(changes).where(eq(users.id, userId)).returning(),
  );
}

/** Creates or updates the user of `identity`. A new user inherits a deleted account's usage. */
export async function upsertUser(
  transaction: Transaction,
  identity: GoogleIdentity,
  { config, clock }: Dependencies,
): Promise<User> {
  // The insert waits for a concurrent deletion to commit, so the next query sees its usage row.
  const user = requireUser(
    await transaction
      .insert(users)
      .values({ ...identity, createdAt: clock.getNow() })
      .onConflictDoUpdate({ target: users.googleId, set: { email: identity.email } })
      .returning(),
  );
  const googleIdHmac = computeGoogleIdHmac(identity.googleId, config.googleIdHmacSecret);
  const [usage] = await transaction
    .delete(deletedAccounts)
    .where(eq(deletedAccounts.googleIdHmac, googleIdHmac))
    .returning({
      trialUsed: deletedAccounts.trialUsed,
      aiReadsMonth: deletedAccounts.aiReadsMonth,
      aiReadsUsed: deletedAccounts.aiReadsUsed,
    });
  return usage ? updateUser(transaction, user.id, usage) : user;
}

/** Deletes the user and, by cascade, the user's data. Only a `deletedAccounts` row is added. */
export async function deleteUser(
  userId: string,
  { database, config, clock }: Dependencies,
): Promise<void> {
  const now = clock.getNow();
  await database.transaction(async (transaction) => {
    const user = requireUser(
      await transaction.delete(users).where(eq(users.id, userId)).returning(),
    );
    await transaction.insert(deletedAccounts).values({
      googleIdHmac: computeGoogleIdHmac(user.googleId, config.googleIdHmacSecret),
      trialUsed: user.trialUsed,
      aiReadsMonth: getQuotaMonth(now),
      aiReadsUsed: getCurrentAiReadCount(user, now),
    });
  });
}
