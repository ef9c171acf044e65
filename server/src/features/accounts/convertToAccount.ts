import { getEffectiveTier } from '../subscriptions/tier.js';
import { getCurrentAiReadCount, getQuotaResetDate } from './aiReadQuota.js';
import type { Account } from './schemas.js';
import type { User } from './tables.js';

export function convertToAccount(user: User, now: Date): Account {
  return {
    id: user.id,
    email: user.email,
    tier: getEffectiveTier(user, now),
    proUntil: user.proUntil?.toISOString() ?? null,
    trialUsed: user.trialUsed,
    aiReadsUsed: getCurrentAiReadCount(user, now),
    aiReadsResetAt: getQuotaResetDate(now).toISOString(),
    serverTime: now.toISOString(),
  };
}
