import { z } from 'zod';
import { addDays } from '../src/addDays.js';
import { getQuotaMonth } from '../src/features/accounts/aiReadQuota.js';
import { convertToAccount } from '../src/features/accounts/convertToAccount.js';
import { accountSchema } from '../src/features/accounts/schemas.js';
import type { User } from '../src/features/accounts/tables.js';
import { updateUser } from '../src/features/accounts/userQueries.js';
import { TRIAL_DURATION_DAYS } from '../src/features/subscriptions/startTrial.js';
import { defineRoute } from '../src/http/defineRoute.js';
import { SUBSCRIPTION_DURATION_DAYS } from './createFakeProviders.js';

const accountStateSchema = z.enum(['free', 'trial', 'trialEnding', 'pro', 'expired']);

export type AccountState = z.infer<typeof accountStateSchema>;

const GRANT_BY_STATE = {
  trial: { tier: 'trial', remainingDays: TRIAL_DURATION_DAYS },
  trialEnding: { tier: 'trial', remainingDays: 2 },
  pro: { tier: 'pro', remainingDays: SUBSCRIPTION_DURATION_DAYS },
  expired: { tier: 'trial', remainingDays: -1 },
} as const;

function getSubscriptionColumns(state: AccountState, now: Date): Partial<User> {
  if (state === 'free') {
    return { grantedTier: 'free', proUntil: null, trialUsed: false };
  }
  const { tier, remainingDays } = GRANT_BY_STATE[state];
  return { grantedTier: tier, proUntil: addDays(now, remainingDays), trialUsed: true };
}

export const setAccountStateRoute = defineRoute({
  operationId: 'setAccountState',
  method: 'post',
  path: '/dev/account',
  access: 'user',
  request: {
    body: z.object({ state: accountStateSchema, aiReadsUsed: z.int32().min(0).optional() }),
  },
  response: { status: 200, description: 'The account in that state.', schema: accountSchema },
  errors: {},
  async handleRequest({ user, body: { state, aiReadsUsed } }, { database, clock }) {
    const now = clock.getNow();
    const quotaColumns =
      aiReadsUsed === undefined ? {} : { aiReadsUsed, aiReadsMonth: getQuotaMonth(now) };
    const updatedUser = await database.transaction((transaction) =>
      updateUser(transaction, user.id, { ...getSubscriptionColumns(state, now), ...quotaColumns }),
    );
    return convertToAccount(updatedUser, now);
  },
});
