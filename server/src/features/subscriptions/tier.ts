import { ApiError } from '../../http/apiError.js';
import type { Tier } from '../accounts/schemas.js';
import type { User } from '../accounts/tables.js';

export function getEffectiveTier(user: User, now: Date): Tier {
  return user.proUntil && now < user.proUntil ? user.grantedTier : 'free';
}

export function requirePaidTier(user: User, now: Date): void {
  if (getEffectiveTier(user, now) === 'free') {
    throw new ApiError(403, {
      code: 'subscription_required',
      message: 'No trial or subscription is in effect.',
    });
  }
}
