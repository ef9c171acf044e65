import { addDays } from '../../addDays.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/apiError.js';
import type { User } from '../accounts/tables.js';
import { lockUser, updateUser } from '../accounts/userQueries.js';

export const TRIAL_DURATION_DAYS = 14;

export function startTrial(userId: string, { database, clock }: Dependencies): Promise<User> {
  return database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (user.trialUsed) {
      throw new ApiError(409, {
        code: 'trial_used',
        message: 'This Google account has had a trial or a subscription.',
      });
    }
    return updateUser(transaction, userId, {
      grantedTier: 'trial',
      proUntil: addDays(clock.getNow(), TRIAL_DURATION_DAYS),
      trialUsed: true,
    });
  });
}
