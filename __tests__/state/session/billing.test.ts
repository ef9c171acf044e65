import { selectAccount, selectSubscription } from '../../../src/state/session/sessionSelectors';
import {
  deleteAccount,
  purchaseSubscription,
  refreshAccount,
  restorePurchases,
  startTrial,
} from '../../../src/state/session/sessionThunks';
import { ANA_EMAIL, createSignedInPhone } from './createTestPhone';

test('starts a trial of 14 days', async () => {
  const { store } = await createSignedInPhone('free');
  await store.dispatch(startTrial());
  expect(selectSubscription(store.getState())).toEqual({
    status: 'trial',
    endsAtMs: Date.UTC(2027, 9, 20, 12),
    daysLeft: 14,
  });
});

test.each([
  ['offline', 'offline'],
  ['timeout', 'timeout'],
  ['serverError', 'unavailable'],
  ['captivePortal', 'unavailable'],
] as const)('the fault %s fails as %s and leaves the tier unchanged', async (fault, reason) => {
  const { store, server } = await createSignedInPhone('free');
  server.injectFault('POST /subscription/trial', fault);
  expect(await store.dispatch(startTrial())).toEqual({ status: 'failed', reason });
  expect(selectAccount(store.getState())?.tier).toBe('free');
});

test.each([purchaseSubscription, restorePurchases])('%p needs a store', async (createThunk) => {
  const { store } = await createSignedInPhone('trial');
  const result = await store.dispatch(createThunk());
  expect(result).toEqual({ status: 'failed', reason: 'storeUnavailable' });
  expect(selectAccount(store.getState())?.tier).toBe('trial');
});

test('a retry after a lost reply finds the trial running', async () => {
  const { store, server } = await createSignedInPhone('free');
  server.injectFault('POST /subscription/trial', 'replyLost');
  await store.dispatch(startTrial());
  expect(await store.dispatch(startTrial())).toEqual({ status: 'succeeded' });
});

test('refuses a second trial', async () => {
  const { store } = await createSignedInPhone('expired');
  expect(await store.dispatch(startTrial())).toEqual({ status: 'failed', reason: 'trialUsed' });
});

test('a re-created account has the status trialUsed', async () => {
  const { store, signInAs } = await createSignedInPhone('trial');
  await store.dispatch(deleteAccount());
  await signInAs(ANA_EMAIL);
  expect(selectSubscription(store.getState()).status).toBe('trialUsed');
});

test('a late status reply does not undo a newer trial', async () => {
  const { store, server, advanceDays } = await createSignedInPhone('free');
  const heldRequest = server.holdRequest('GET /account', 'afterCommit');
  const refresh = store.dispatch(refreshAccount());
  await heldRequest.waitUntilHeld();
  advanceDays(1);
  await store.dispatch(startTrial());
  heldRequest.release();
  await refresh;
  expect(selectAccount(store.getState())?.tier).toBe('trial');
});
