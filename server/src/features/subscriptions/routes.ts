import { z } from 'zod';
import { createTextSchema } from '../../database/createTextSchema.js';
import { defineRoute, type Route } from '../../http/defineRoute.js';
import { convertToAccount } from '../accounts/convertToAccount.js';
import { accountSchema } from '../accounts/schemas.js';
import { redeemReceipt } from './redeemReceipt.js';
import { startTrial } from './startTrial.js';

const MAX_RECEIPT_LENGTH = 65_536;

const startTrialRoute = defineRoute({
  operationId: 'startTrial',
  method: 'post',
  path: '/subscription/trial',
  access: 'user',
  request: {},
  response: { status: 200, description: 'The account in its trial.', schema: accountSchema },
  errors: { 409: 'trial_used: the Google account has had a trial or a subscription.' },
  async handleRequest({ user }, dependencies) {
    const updatedUser = await startTrial(user.id, dependencies);
    return convertToAccount(updatedUser, dependencies.clock.getNow());
  },
});

const purchaseSubscriptionRoute = defineRoute({
  operationId: 'purchaseSubscription',
  method: 'post',
  path: '/subscription/purchase',
  access: 'user',
  request: { body: z.object({ receipt: createTextSchema(MAX_RECEIPT_LENGTH).min(1) }) },
  response: { status: 200, description: 'The subscribed account.', schema: accountSchema },
  errors: {
    422: 'invalid_receipt: the receipt is invalid, expired or bound to another account.',
    429: 'rate_limited: too many receipts from this account.',
    503: 'store_unavailable: the receipt cannot be verified.',
  },
  async handleRequest({ user, body }, dependencies) {
    await dependencies.rateLimiters.purchase.countRequest(user.id);
    const updatedUser = await redeemReceipt(user.id, body.receipt, dependencies);
    return convertToAccount(updatedUser, dependencies.clock.getNow());
  },
});

export const subscriptionRoutes: readonly Route[] = [startTrialRoute, purchaseSubscriptionRoute];
