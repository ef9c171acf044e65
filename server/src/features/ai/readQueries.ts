import { randomUUID } from 'node:crypto';
import { eq, lt } from 'drizzle-orm';
import { addDays } from '../../addDays.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/apiError.js';
import {
  getCurrentAiReadCount,
  getQuotaMonth,
  getQuotaResetDate,
} from '../accounts/aiReadQuota.js';
import type { User } from '../accounts/tables.js';
import { lockUser, updateUser } from '../accounts/userQueries.js';
import { assertReadAllowed, isActiveReservation } from './assertReadAllowed.js';
import type { AiRead, ReadResult } from './schemas.js';
import { aiReads, type ReadAttempt } from './tables.js';

const RETENTION_DAYS = 1;

function convertToAiRead(result: ReadResult, user: User, now: Date): AiRead {
  return {
    ...result,
    aiReadsUsed: getCurrentAiReadCount(user, now),
    aiReadsResetAt: getQuotaResetDate(now).toISOString(),
  };
}

/**
 * Returns the stored read of `requestId`, or reserves one read of the quota. The lock on the
 * user's row serializes reservations across processes.
 */
export function reserveRead(
  userId: string,
  requestId: string,
  { database, clock }: Dependencies,
): Promise<{ storedRead: AiRead } | { reservation: ReadAttempt }> {
  return database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const now = clock.getNow();
    const attempts = await transaction.select().from(aiReads).where(eq(aiReads.userId, userId));
    const storedResult = attempts.find(
      (attempt) => attempt.requestId === requestId && attempt.status === 'succeeded',
    )?.result;
    if (storedResult) {
      return { storedRead: convertToAiRead(storedResult, user, now) };
    }
    assertReadAllowed(user, attempts, requestId, now);
    const reservation: ReadAttempt = {
      id: randomUUID(),
      userId,
      requestId,
      status: 'reserved',
      result: null,
      startedAt: now,
    };
    await transaction.insert(aiReads).values(reservation);
    return { reservation };
  });
}

/** Stores `result` and increments the user's count in one transaction. Nothing else counts a read. */
export function completeRead(
  reservation: ReadAttempt,
  result: ReadResult,
  { database, clock }: Dependencies,
): Promise<AiRead> {
  return database.transaction(async (transaction) => {
    const user = await lockUser(transaction, reservation.userId);
    const now = clock.getNow();
    if (!isActiveReservation(reservation, now)) {
      // Another request may have reserved the released read, so counting could exceed the quota.
      throw new ApiError(504, { code: 'ai_failed', message: 'The reservation has expired.' });
    }
    await transaction
      .update(aiReads)
      .set({ status: 'succeeded', result })
      .where(eq(aiReads.id, reservation.id));
    const updatedUser = await updateUser(transaction, user.id, {
      aiReadsMonth: getQuotaMonth(now),
      aiReadsUsed: getCurrentAiReadCount(user, now) + 1,
    });
    return convertToAiRead(result, updatedUser, now);
  });
}

/** Releases `reservation`. The row remains for the failure limit. */
export async function recordFailedRead(
  reservation: ReadAttempt,
  { database }: Dependencies,
): Promise<void> {
  await database.update(aiReads).set({ status: 'failed' }).where(eq(aiReads.id, reservation.id));
}

export async function deleteExpiredReads({ database, clock }: Dependencies): Promise<void> {
  const retentionStart = addDays(clock.getNow(), -RETENTION_DAYS);
  await database.delete(aiReads).where(lt(aiReads.startedAt, retentionStart));
}
