import { createSelector } from '@reduxjs/toolkit';
import type { Account } from '../../utils/api/generated/types.gen';
import type { RootState } from '../rootState';

const DAY_MS = 86_400_000;
const TRIAL_WARNING_DAYS = 3;

export interface Subscription {
  /** `expired`: a paid period has ended. `trialUsed`: the trial was used by a deleted account. */
  status: 'signedOut' | 'trialAvailable' | 'trial' | 'pro' | 'expired' | 'trialUsed';
  /** The end of the current or last paid period. Null if there has been none. */
  endsAtMs: number | null;
  /** Rounded up. 0 unless the status is `trial` or `pro`. */
  daysLeft: number;
}

export function selectAccount(state: RootState): Account | null {
  return state.session.account;
}

export function selectUserId(state: RootState): string | null {
  return state.session.account?.id ?? null;
}

export function selectExpiredUserId(state: RootState): string | null {
  return state.session.expiredUserId;
}

export function selectIsSessionExpired(state: RootState): boolean {
  return state.session.expiredUserId !== null;
}

export function selectIsOnline(state: RootState): boolean {
  return state.session.isOnline;
}

export function selectEstimatedServerTimeMs(state: RootState): number {
  return state.session.estimatedServerTimeMs;
}

function selectDaysLeft(state: RootState): number {
  const account = selectAccount(state);
  if (!account?.proUntil || account.tier === 'free') return 0;
  const remainingMs = Date.parse(account.proUntil) - selectEstimatedServerTimeMs(state);
  return Math.max(0, Math.ceil(remainingMs / DAY_MS));
}

/** The one gate for every paid feature. It needs no network. */
export function selectIsPaid(state: RootState): boolean {
  return selectDaysLeft(state) > 0;
}

function getSubscriptionStatus(account: Account | null, daysLeft: number): Subscription['status'] {
  if (!account) return 'signedOut';
  if (account.tier !== 'free' && daysLeft > 0) return account.tier;
  if (account.proUntil) return 'expired';
  return account.trialUsed ? 'trialUsed' : 'trialAvailable';
}

export const selectSubscription = createSelector(
  [selectAccount, selectDaysLeft],
  (account, daysLeft): Subscription => ({
    status: getSubscriptionStatus(account, daysLeft),
    endsAtMs: account?.proUntil ? Date.parse(account.proUntil) : null,
    daysLeft,
  }),
);

export function selectIsTrialEnding(state: RootState): boolean {
  const { status, daysLeft } = selectSubscription(state);
  return status === 'trial' && daysLeft <= TRIAL_WARNING_DAYS;
}
