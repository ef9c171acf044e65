import { ApiError } from '../../http/apiError.js';
import { getCurrentAiReadCount, getQuotaResetDate } from '../accounts/aiReadQuota.js';
import type { User } from '../accounts/tables.js';
import type { ReadAttempt } from './tables.js';

const MONTHLY_READ_LIMIT = 70;

const FAILURE_LIMIT = 10;
const FAILURE_WINDOW_MS = 15 * 60_000;

/** Exceeds the reader's timeout, so only the reservation of a crashed or stalled process expires. */
const RESERVATION_DURATION_MS = 30_000;

function getAgeMs(attempt: ReadAttempt, now: Date): number {
  return now.getTime() - attempt.startedAt.getTime();
}

export function isActiveReservation(attempt: ReadAttempt, now: Date): boolean {
  return attempt.status === 'reserved' && getAgeMs(attempt, now) < RESERVATION_DURATION_MS;
}

function assertBelowFailureLimit(attempts: ReadAttempt[], now: Date): void {
  const failureAgesMs = attempts
    .filter((attempt) => attempt.status === 'failed')
    .map((attempt) => getAgeMs(attempt, now))
    .sort((first, second) => first - second);
  const blockingFailureAgeMs = failureAgesMs[FAILURE_LIMIT - 1];
  if (blockingFailureAgeMs !== undefined && blockingFailureAgeMs < FAILURE_WINDOW_MS) {
    throw new ApiError(429, {
      code: 'ai_failure_limit',
      message: `${FAILURE_LIMIT} reads failed within ${FAILURE_WINDOW_MS} ms.`,
      details: { retryAfterSeconds: Math.ceil((FAILURE_WINDOW_MS - blockingFailureAgeMs) / 1000) },
    });
  }
}

/** Throws an ApiError unless `user`, whose rows are `attempts`, may start to read `requestId`. */
export function assertReadAllowed(
  user: User,
  attempts: ReadAttempt[],
  requestId: string,
  now: Date,
): void {
  const reservations = attempts.filter((attempt) => isActiveReservation(attempt, now));
  if (reservations.some((reservation) => reservation.requestId === requestId)) {
    throw new ApiError(409, {
      code: 'read_in_progress',
      message: `The read with requestId ${requestId} is in progress.`,
    });
  }
  if (getCurrentAiReadCount(user, now) + reservations.length >= MONTHLY_READ_LIMIT) {
    throw new ApiError(429, {
      code: 'ai_limit_reached',
      message: `All ${MONTHLY_READ_LIMIT} reads of the UTC month are used or reserved.`,
      details: { resetAt: getQuotaResetDate(now).toISOString() },
    });
  }
  assertBelowFailureLimit(attempts, now);
}
