import type { User } from './tables.js';

/** The UTC month of `now`, as YYYY-MM. */
export function getQuotaMonth(now: Date): string {
  return now.toISOString().slice(0, 'YYYY-MM'.length);
}

export function getQuotaResetDate(now: Date): Date {
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1));
}

export function getCurrentAiReadCount(user: User, now: Date): number {
  return user.aiReadsMonth === getQuotaMonth(now) ? user.aiReadsUsed : 0;
}
