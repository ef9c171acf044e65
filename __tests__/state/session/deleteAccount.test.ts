import { selectSavedJobs } from '../../../src/state/jobs/jobSelectors';
import { saveJob } from '../../../src/state/jobs/jobThunks';
import { checkSession } from '../../../src/state/session/checkSession';
import { selectAccount } from '../../../src/state/session/sessionSelectors';
import {
  deleteAccount,
  refreshAccount,
  signIn,
  signOut,
} from '../../../src/state/session/sessionThunks';
import { selectUnsentCount } from '../../../src/state/sync/syncSelectors';
import { createJob } from '../../../src/utils/job/createJob';
import { JOB_ID, waitForWrites } from '../support/stateFixtures';
import { ANA_EMAIL, BEN_EMAIL, createSignedInPhone } from './createTestPhone';

async function createPhoneWithUnsentJob() {
  const phone = await createSignedInPhone();
  const settings = { wastePct: 5, truckCapacityYd: 10, strengthNote: '' };
  phone.store.dispatch(saveJob(createJob(JOB_ID, 'Driveway', settings)));
  return phone;
}

test('signs out', async () => {
  const { store } = await createSignedInPhone();
  expect(await store.dispatch(deleteAccount())).toEqual({ status: 'succeeded' });
  expect(selectAccount(store.getState())).toBeNull();
});

test('clears the token', async () => {
  const { store, services } = await createSignedInPhone();
  await store.dispatch(deleteAccount());
  expect(await services.tokenStore.getToken()).toBeNull();
});

test('removes the last shared file', async () => {
  const { store, services } = await createSignedInPhone();
  await store.dispatch(deleteAccount());
  expect(services.share.removeSharedFile).toHaveBeenCalledTimes(1);
});

test.each(['offline', 'captivePortal'] as const)(
  'keeps the jobs on the fault %s',
  async (fault) => {
    const { store, server } = await createPhoneWithUnsentJob();
    server.injectFault('DELETE /account', fault);
    expect((await store.dispatch(deleteAccount())).status).toBe('failed');
    expect(selectSavedJobs(store.getState())).toHaveLength(1);
  },
);

test('succeeds on a retry after a lost reply', async () => {
  const { store, server } = await createSignedInPhone();
  server.injectFault('DELETE /account', 'replyLost');
  await store.dispatch(deleteAccount());
  expect(await store.dispatch(deleteAccount())).toEqual({ status: 'succeeded' });
});

test('wipes a second phone at its next contact', async () => {
  const { store, server, services } = await createPhoneWithUnsentJob();
  server.deleteAccount(ANA_EMAIL);
  await store.dispatch(checkSession());
  await waitForWrites();
  const storedValues = await services.storage.getMany(await services.storage.getAllKeys());
  expect(JSON.stringify(storedValues)).not.toMatch(/Driveway|ana@example/);
});

test.each(['signOut', 'expiry'])("keeps another user's unsent job after %s", async (cause) => {
  const { store, server, services, signInAs, restartApp } = await createPhoneWithUnsentJob();
  server.revokeSessions();
  await store.dispatch(cause === 'signOut' ? signOut() : refreshAccount());
  await signInAs(BEN_EMAIL);
  await store.dispatch(deleteAccount());

  const nextStore = await restartApp();
  jest
    .spyOn(services.googleSignIn, 'requestIdToken')
    .mockResolvedValue({ status: 'signedIn', idToken: `dev:${ANA_EMAIL}` });
  await nextStore.dispatch(signIn());
  expect(selectUnsentCount(nextStore.getState())).toBe(1);
});

test("keeps the next user's session on a late account_deleted reply", async () => {
  const { store, server, signInAs } = await createSignedInPhone();
  server.deleteAccount(ANA_EMAIL);
  const heldRequest = server.holdRequest('GET /account', 'afterCommit');
  const refresh = store.dispatch(refreshAccount());
  await heldRequest.waitUntilHeld();
  await store.dispatch(signOut());
  await signInAs(BEN_EMAIL);
  heldRequest.release();
  await refresh;
  expect(await store.dispatch(refreshAccount())).toEqual({ status: 'succeeded' });
});
