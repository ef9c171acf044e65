import { callApi } from '../../../src/state/session/callApi';
import { checkSession } from '../../../src/state/session/checkSession';
import {
  selectAccount,
  selectIsPaid,
  selectIsSessionExpired,
} from '../../../src/state/session/sessionSelectors';
import { refreshAccount, signIn, signOut } from '../../../src/state/session/sessionThunks';
import { waitForWrites } from '../support/stateFixtures';
import { ANA_EMAIL, BEN_EMAIL, createSignedInPhone, createTestPhone } from './createTestPhone';

describe('signing in', () => {
  test('writes the token to the token store only', async () => {
    const { store, services } = await createSignedInPhone();
    await waitForWrites();
    const token = await services.tokenStore.getToken();
    const storedValues = await services.storage.getMany(await services.storage.getAllKeys());
    expect(token).toEqual(expect.any(String));
    expect(JSON.stringify([store.getState(), storedValues])).not.toContain(token);
  });

  test.each([
    ['cancelled', { status: 'cancelled' }],
    ['unavailable', { status: 'failed', reason: 'signInUnavailable' }],
  ] as const)('reports that Google sign-in was %s', async (status, expectedResult) => {
    const { store, services } = createTestPhone();
    jest.spyOn(services.googleSignIn, 'requestIdToken').mockResolvedValue({ status });
    expect(await store.dispatch(signIn())).toEqual(expectedResult);
  });

  test('fails when the token cannot be stored', async () => {
    const { store, services } = createTestPhone();
    jest.spyOn(services.tokenStore, 'setToken').mockRejectedValue(new Error('Locked.'));
    expect(await store.dispatch(signIn())).toEqual({ status: 'failed', reason: 'unavailable' });
    expect(selectAccount(store.getState())).toBeNull();
  });
});

describe('signing out', () => {
  test('works offline', async () => {
    const { store, server, services } = await createSignedInPhone();
    server.setOffline(true);
    expect(await store.dispatch(signOut())).toEqual({ status: 'succeeded' });
    expect(selectAccount(store.getState())).toBeNull();
    expect(await services.tokenStore.getToken()).toBeNull();
  });

  test('revokes the session on the server', async () => {
    const { store, server, services } = await createSignedInPhone();
    const token = await services.tokenStore.getToken();
    await store.dispatch(signOut());
    await waitForWrites();
    expect(server.requests).toContainEqual({
      route: 'DELETE /auth/session',
      token,
      parameters: {},
    });
  });

  test('discards a renewal in flight', async () => {
    const { store, server, services, advanceDays } = await createSignedInPhone();
    advanceDays(20);
    const heldRequest = server.holdRequest('POST /auth/refresh', 'afterCommit');
    const check = store.dispatch(checkSession());
    await heldRequest.waitUntilHeld();
    await store.dispatch(signOut());
    heldRequest.release();
    await check;
    expect(await services.tokenStore.getToken()).toBeNull();
  });
});

describe('the token', () => {
  test.each([
    [14, false],
    [16, true],
  ])('at an age of %d days, isRenewed is %s', async (dayCount, isRenewed) => {
    const { store, services, advanceDays } = await createSignedInPhone();
    const firstToken = await services.tokenStore.getToken();
    advanceDays(dayCount);
    await store.dispatch(checkSession());
    expect((await services.tokenStore.getToken()) !== firstToken).toBe(isRenewed);
  });

  test('expires the session offline after 60 days', async () => {
    const { store, server, advanceDays } = await createSignedInPhone();
    server.setOffline(true);
    advanceDays(60);
    await store.dispatch(checkSession());
    expect(selectIsSessionExpired(store.getState())).toBe(true);
  });

  test('resumes a session that a wrong clock expired offline', async () => {
    const { store, server, setDeviceOffsetDays, restartApp } = await createSignedInPhone();
    server.setOffline(true);
    setDeviceOffsetDays(400);
    await store.dispatch(checkSession());
    expect(selectIsSessionExpired(store.getState())).toBe(true);

    server.setOffline(false);
    const nextStore = await restartApp();
    await nextStore.dispatch(checkSession());
    expect(selectIsPaid(nextStore.getState())).toBe(true);
  });

  test('keeps the session when the token store cannot be read', async () => {
    const { store, services } = await createSignedInPhone();
    jest.spyOn(services.tokenStore, 'getToken').mockRejectedValue(new Error('Locked.'));
    await store.dispatch(checkSession());
    await store.dispatch(refreshAccount());
    expect(selectIsPaid(store.getState())).toBe(true);
  });

  test('expires the session when it is missing', async () => {
    const { store, services } = await createSignedInPhone();
    await services.tokenStore.clearToken();
    await store.dispatch(checkSession());
    expect(selectIsSessionExpired(store.getState())).toBe(true);
  });

  test('is not sent when it belongs to another user', async () => {
    const { store, server, services } = await createSignedInPhone();
    const { token } = server.createSession(BEN_EMAIL);
    await services.tokenStore.setToken(token);
    await store.dispatch(refreshAccount());
    expect(server.requests.map((request) => request.token)).not.toContain(token);
  });
});

describe('a refused call', () => {
  test('expires the session on a 401', async () => {
    const { store, server } = await createSignedInPhone();
    server.revokeSessions();
    const call = store.dispatch(callApi((api) => api.getAccount()));
    await expect(call).rejects.toMatchObject({ kind: 'unauthenticated' });
    expect(selectIsSessionExpired(store.getState())).toBe(true);
  });

  test('clears the token on a 401', async () => {
    const { store, server, services } = await createSignedInPhone();
    server.revokeSessions();
    await Promise.allSettled([store.dispatch(callApi((api) => api.getAccount()))]);
    expect(await services.tokenStore.getToken()).toBeNull();
  });

  test.each([ANA_EMAIL, BEN_EMAIL])('keeps a newer session of %s on a late 401', async (email) => {
    const { store, server, signInAs } = await createSignedInPhone();
    const heldRequest = server.holdRequest('GET /account');
    const refresh = store.dispatch(refreshAccount());
    await heldRequest.waitUntilHeld();
    await store.dispatch(signOut());
    await signInAs(email);
    heldRequest.release();
    await refresh;
    expect(await store.dispatch(refreshAccount())).toEqual({ status: 'succeeded' });
  });

  test('refreshes the tier on a 403', async () => {
    const { store, server } = await createSignedInPhone();
    server.setAccountState(ANA_EMAIL, 'expired');
    server.injectFault('GET /jobs', { status: 403, code: 'subscription_required' });
    const call = store.dispatch(callApi((api) => api.listJobs({ cursor: 0 })));
    await expect(call).rejects.toMatchObject({ kind: 'forbidden' });
    expect(selectIsPaid(store.getState())).toBe(false);
  });
});
