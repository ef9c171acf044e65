import { ApiFailure } from './apiFailure';
import type { ApiClient } from './createApiClient';
import type { Account } from './generated/types.gen';

/** Each operation resolves to the account as the server stores it, or throws `ApiFailure`. */
export interface Billing {
  startTrial(): Promise<Account>;
  purchaseSubscription(): Promise<Account>;
  restorePurchases(): Promise<Account>;
  getStatus(): Promise<Account>;
}

function rejectWithoutStore(): Promise<never> {
  return Promise.reject(new ApiFailure({ kind: 'unavailable', code: 'store_unavailable' }));
}

/** The release build has no store vendor, so only the trial and the status are available. */
export function createServerBilling(api: ApiClient): Billing {
  return {
    startTrial: () => api.startTrial(),
    purchaseSubscription: rejectWithoutStore,
    restorePurchases: rejectWithoutStore,
    getStatus: () => api.getAccount(),
  };
}
