import { type Billing, createServerBilling } from '../../src/utils/api/billing';
import type { ApiClient } from '../../src/utils/api/createApiClient';

export const BILLING_FAULTS = ['none', 'storeUnavailable', 'failure'] as const;
export type BillingFault = (typeof BILLING_FAULTS)[number];

/** The dev server verifies this receipt and rejects every other. */
const VALID_RECEIPT = 'dev:pro';
const INVALID_RECEIPT = 'dev:declined';

/** A store whose purchases the dev server verifies. `getFault` is called on every operation. */
export function createBillingFake(
  api: ApiClient,
  getFault: () => BillingFault = () => 'none',
): Billing {
  const billingWithoutStore = createServerBilling(api);
  const submitInvalidReceipt: Billing['purchaseSubscription'] = () =>
    api.purchaseSubscription({ receipt: INVALID_RECEIPT });

  const billingByFault: Record<BillingFault, Billing> = {
    none: {
      ...billingWithoutStore,
      purchaseSubscription: () => api.purchaseSubscription({ receipt: VALID_RECEIPT }),
      restorePurchases: () => api.getAccount(),
    },
    storeUnavailable: billingWithoutStore,
    failure: {
      ...billingWithoutStore,
      purchaseSubscription: submitInvalidReceipt,
      restorePurchases: submitInvalidReceipt,
    },
  };

  return {
    ...billingWithoutStore,
    purchaseSubscription: () => billingByFault[getFault()].purchaseSubscription(),
    restorePurchases: () => billingByFault[getFault()].restorePurchases(),
  };
}
