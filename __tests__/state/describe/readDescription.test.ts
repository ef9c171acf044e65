import type { HttpFault } from '../../../dev/fakes/http/createHttpFake';
import {
  selectDescription,
  selectIsReadBlocked,
  selectPendingRead,
  selectReadsLeft,
} from '../../../src/state/describe/describeSelectors';
import { descriptionTextChanged } from '../../../src/state/describe/describeSlice';
import { readDescription } from '../../../src/state/describe/readDescription';
import { updateClock } from '../../../src/state/session/callApi';
import { refreshAccount } from '../../../src/state/session/sessionThunks';
import { ANA_EMAIL } from '../session/createTestPhone';
import { createDescribingPhone, jobId, READ_ROUTE, RECORDING } from './describeFixtures';

const FAILURES: [HttpFault, string][] = [
  ['offline', 'offline'],
  ['timeout', 'timeout'],
  ['captivePortal', 'unavailable'],
  [{ status: 504, code: 'ai_failed' }, 'timeout'],
  [{ status: 502, code: 'ai_failed' }, 'unavailable'],
  [{ status: 503, code: 'ai_unavailable' }, 'unavailable'],
  [{ status: 422, code: 'nothing_understood' }, 'nothingUnderstood'],
  [{ status: 409, code: 'read_in_progress' }, 'inProgress'],
  [{ status: 413, code: 'payload_too_large' }, 'inputRejected'],
  [{ status: 403, code: 'subscription_required' }, 'notPaid'],
  [{ status: 429, code: 'ai_failure_limit' }, 'tooManyFailures'],
  [{ status: 429, code: 'rate_limited' }, 'unavailable'],
  [
    { status: 429, code: 'ai_limit_reached', details: { resetAt: '2027-11-01T00:00:00.000Z' } },
    'limitReached',
  ],
];

test.each(FAILURES)('classifies %j as %s', async (fault, expectedOutcome) => {
  const { server, store } = await createDescribingPhone();
  server.injectFault(READ_ROUTE, fault);
  expect(await store.dispatch(readDescription(jobId))).toBe(expectedOutcome);
});

test.each(FAILURES)('keeps the recording after %j and a restart', async (fault) => {
  const { server, store, restartApp } = await createDescribingPhone('recording');
  server.injectFault(READ_ROUTE, fault);
  await store.dispatch(readDescription(jobId));
  expect(selectDescription((await restartApp()).getState(), jobId).recording).toEqual(RECORDING);
});

test('stores the read before it resolves', async () => {
  const { store, services } = await createDescribingPhone();
  await store.dispatch(readDescription(jobId));
  expect(await services.storage.getItem('persist:describe')).toContain('pierCount');
});

test('restores a pending read after a restart', async () => {
  const { store, restartApp } = await createDescribingPhone();
  await store.dispatch(readDescription(jobId));
  expect(selectPendingRead((await restartApp()).getState(), jobId)?.transcript).toBe('Six piers');
});

test('counts one read when the app restarts during the request and retries', async () => {
  const { server, store, restartApp } = await createDescribingPhone();
  const heldRequest = server.holdRequest(READ_ROUTE, 'afterCommit');
  void store.dispatch(readDescription(jobId));
  await heldRequest.waitUntilHeld();
  const restartedStore = await restartApp();
  await restartedStore.dispatch(readDescription(jobId));
  expect(selectReadsLeft(restartedStore.getState())).toBe(69);
});

test('sends a new requestId for changed text', async () => {
  const { server, store, listRequestIds } = await createDescribingPhone();
  server.injectFault(READ_ROUTE, 'timeout');
  await store.dispatch(readDescription(jobId));
  store.dispatch(descriptionTextChanged({ jobId, text: 'Eight piers' }));
  await store.dispatch(readDescription(jobId));
  expect(new Set(listRequestIds()).size).toBe(2);
});

test('sends one request for two simultaneous reads', async () => {
  const { store, listRequestIds } = await createDescribingPhone();
  await Promise.all([
    store.dispatch(readDescription(jobId)),
    store.dispatch(readDescription(jobId)),
  ]);
  expect(listRequestIds()).toHaveLength(1);
});

test('does not overwrite a pending read', async () => {
  const { store } = await createDescribingPhone();
  await store.dispatch(readDescription(jobId));
  store.dispatch(descriptionTextChanged({ jobId, text: 'Eight piers' }));
  expect(await store.dispatch(readDescription(jobId))).toBe('skipped');
});

test('keeps typed text when the recording is read', async () => {
  const { store } = await createDescribingPhone('recording');
  store.dispatch(descriptionTextChanged({ jobId, text: 'Front steps' }));
  await store.dispatch(readDescription(jobId));
  expect(selectDescription(store.getState(), jobId).text).toBe('Front steps');
});

test('rejects a recording whose file is missing', async () => {
  const { store, services } = await createDescribingPhone('recording');
  jest.spyOn(services.audioRecorder, 'appendRecording').mockRejectedValue(new Error('ENOENT'));
  expect(await store.dispatch(readDescription(jobId))).toBe('inputRejected');
});

describe('the monthly limit', () => {
  async function exceedLimit() {
    const phone = await createDescribingPhone();
    phone.server.setAiReadsUsed(ANA_EMAIL, 70);
    await phone.store.dispatch(readDescription(jobId));
    return phone;
  }

  test('blocks further reads', async () => {
    const { store } = await exceedLimit();
    expect(selectIsReadBlocked(store.getState(), jobId)).toBe(true);
  });

  test('plays the limit haptic', async () => {
    const { services } = await exceedLimit();
    expect(services.haptics.playCue).toHaveBeenCalledWith('limit');
  });

  test('plays no haptic for another 429', async () => {
    const { server, store, services } = await createDescribingPhone();
    server.injectFault(READ_ROUTE, { status: 429, code: 'ai_failure_limit' });
    await store.dispatch(readDescription(jobId));
    expect(services.haptics.playCue).not.toHaveBeenCalled();
  });

  test('lifts in the next month without a network', async () => {
    const { store, advanceDays } = await exceedLimit();
    advanceDays(26);
    store.dispatch(updateClock());
    expect(selectReadsLeft(store.getState())).toBe(70);
  });

  test('allows a retry of the 70th read after its reply is lost', async () => {
    const { server, store } = await createDescribingPhone();
    server.setAiReadsUsed(ANA_EMAIL, 69);
    server.injectFault(READ_ROUTE, 'replyLost');
    await store.dispatch(readDescription(jobId));
    await store.dispatch(refreshAccount());
    expect(selectIsReadBlocked(store.getState(), jobId)).toBe(false);
  });
});
