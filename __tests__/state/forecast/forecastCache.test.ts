import { LOS_ANGELES } from '../../../dev/fakes/http/siteRoutes';
import {
  selectForecastRequest,
  selectJobRisk,
} from '../../../src/state/forecast/forecastSelectors';
import { fetchForecast, fetchForecastIfStale } from '../../../src/state/forecast/forecastThunks';
import { jobLocationChanged } from '../../../src/state/jobs/jobsSlice';
import { selectIsPaid } from '../../../src/state/session/sessionSelectors';
import { deleteAccount } from '../../../src/state/session/sessionThunks';
import { ANA_EMAIL, createSignedInPhone, createTestPhone } from '../session/createTestPhone';
import { JOB_ID, openStore, waitForWrites } from '../support/stateFixtures';
import {
  BOISE_SITE,
  countRequests,
  getBoiseForecast,
  getJob,
  NOW_MS,
  startBoiseJob,
} from './forecastFixtures';

describe('fetching a forecast', () => {
  it('shares one request between simultaneous callers', async () => {
    const { store, server } = createTestPhone();
    await Promise.all([1, 2].map(() => store.dispatch(fetchForecast(BOISE_SITE))));
    expect(countRequests(server, 'GET /forecast')).toBe(1);
  });

  it.each([
    [29, 1],
    [31, 2],
  ])('after %i minutes makes %i requests in total', async (minuteCount, expectedCount) => {
    const phone = createTestPhone();
    await phone.store.dispatch(fetchForecastIfStale(BOISE_SITE));
    phone.advanceDays(minuteCount / 1440);
    await phone.store.dispatch(fetchForecastIfStale(BOISE_SITE));
    expect(countRequests(phone.server, 'GET /forecast')).toBe(expectedCount);
  });

  it('keeps the paid reply when an earlier free reply arrives after it', async () => {
    const phone = createTestPhone();
    const heldRequest = phone.server.holdRequest('GET /forecast', 'afterCommit');
    const freeFetch = phone.store.dispatch(fetchForecast(BOISE_SITE));
    await heldRequest.waitUntilHeld();
    await phone.signInAs(ANA_EMAIL, 'trial');
    await phone.store.dispatch(fetchForecastIfStale(BOISE_SITE));
    heldRequest.release();
    await freeFetch;
    expect(getBoiseForecast(phone.store)?.days).toHaveLength(16);
  });

  it('shows no late reply for the previous location', async () => {
    const { store } = createTestPhone();
    startBoiseJob(store);
    const pendingFetch = store.dispatch(fetchForecast(BOISE_SITE));
    store.dispatch(jobLocationChanged({ jobId: JOB_ID, place: LOS_ANGELES }));
    await pendingFetch;
    expect(selectJobRisk(store.getState(), getJob(store), NOW_MS)).toBeNull();
  });

  it.each([
    { status: 401, code: 'unauthenticated' },
    { status: 403, code: 'subscription_required' },
    { status: 502, code: 'provider_unavailable' },
  ])('neither signs out nor opens the paywall after a $status', async (fault) => {
    const { store, server } = await createSignedInPhone();
    server.injectFault('GET /forecast', fault);
    await store.dispatch(fetchForecast(BOISE_SITE));
    const state = store.getState();
    expect({
      request: selectForecastRequest(state, BOISE_SITE),
      isPaid: selectIsPaid(state),
      isPaywallRequested: state.syncStatus.isPaywallRequested,
    }).toEqual({
      request: { status: 'failed', reason: 'unavailable' },
      isPaid: true,
      isPaywallRequested: false,
    });
  });
});

describe('the forecast cache', () => {
  it('survives a restart', async () => {
    const phone = await createSignedInPhone();
    await phone.store.dispatch(fetchForecast(BOISE_SITE));
    expect(getBoiseForecast(await phone.restartApp())?.days).toHaveLength(16);
  });

  it('keeps the 12 most recently received sites', async () => {
    const { store } = createTestPhone();
    for (let lat = 1; lat <= 13; lat += 1) await store.dispatch(fetchForecast({ lat, lon: 0 }));
    const siteKeys = store.getState().forecast.forecasts.map(({ siteKey }) => siteKey);
    expect([siteKeys.length, siteKeys[0], siteKeys[11]]).toEqual([12, '13,0', '2,0']);
  });

  it.each([
    ['truncated', '{"formatVersion":"1","fore'],
    ['invalid', '{"formatVersion":"1","forecasts":"[7]","seismicCategories":"[]"}'],
    ['from a newer version', '{"formatVersion":"2"}'],
    ['missing its chunks', 'chunks:0:2'],
  ])('is empty at launch if it is %s', async (_title, text) => {
    const { storage } = createTestPhone().services;
    await waitForWrites();
    await storage.setItem('persist:forecast', text);
    expect((await openStore(storage)).getState().forecast.forecasts).toEqual([]);
  });

  it('is empty at launch if its read rejects', async () => {
    const { storage } = createTestPhone().services;
    jest.spyOn(storage, 'getItem').mockImplementation(async (key) => {
      if (key === 'persist:forecast') throw new Error('Read failed.');
      return null;
    });
    expect((await openStore(storage)).getState().forecast.forecasts).toEqual([]);
  });

  it('is wiped with the account', async () => {
    const phone = await createSignedInPhone();
    await phone.store.dispatch(fetchForecast(BOISE_SITE));
    await phone.store.dispatch(deleteAccount());
    expect(getBoiseForecast(await phone.restartApp())).toBeNull();
  });

  it('discards a reply that arrives after the account is deleted', async () => {
    const { store, server } = await createSignedInPhone();
    const heldRequest = server.holdRequest('GET /forecast', 'afterCommit');
    const pendingFetch = store.dispatch(fetchForecast(BOISE_SITE));
    await heldRequest.waitUntilHeld();
    await store.dispatch(deleteAccount());
    heldRequest.release();
    await pendingFetch;
    expect(getBoiseForecast(store)).toBeNull();
  });
});
