import { LOS_ANGELES } from '../../../dev/fakes/http/siteRoutes';
import type { AppStore } from '../../../src/state/createStore';
import { selectSeismicCategory } from '../../../src/state/forecast/forecastSelectors';
import { fetchSeismicCategoryIfMissing } from '../../../src/state/forecast/forecastThunks';
import { jobChanged, jobLocationChanged } from '../../../src/state/jobs/jobsSlice';
import { deleteAccount } from '../../../src/state/session/sessionThunks';
import { createSignedInPhone } from '../session/createTestPhone';
import { JOB_ID } from '../support/stateFixtures';
import { BOISE_SITE, countRequests, getJob, startBoiseJob } from './forecastFixtures';

async function createPhoneWithJob() {
  const phone = await createSignedInPhone();
  startBoiseJob(phone.store);
  return phone;
}

function fetchBoiseCategory(store: AppStore) {
  return store.dispatch(fetchSeismicCategoryIfMissing(BOISE_SITE));
}

function getCategory(store: AppStore) {
  return selectSeismicCategory(store.getState(), getJob(store));
}

describe('the seismic category', () => {
  it('is available after a restart', async () => {
    const phone = await createPhoneWithJob();
    await fetchBoiseCategory(phone.store);
    expect(getCategory(await phone.restartApp())).toBe('C');
  });

  it('edits no job when it arrives', async () => {
    const { store } = await createPhoneWithJob();
    const { savedJobs } = store.getState();
    await fetchBoiseCategory(store);
    expect(store.getState().savedJobs).toBe(savedJobs);
  });

  it('joins the next save', async () => {
    const { store } = await createPhoneWithJob();
    await fetchBoiseCategory(store);
    store.dispatch(jobChanged({ jobId: JOB_ID, changes: { name: 'Walk' } }));
    expect(getJob(store).seismicCategory).toBe('C');
  });

  it('is cleared by a change of location', async () => {
    const { store } = await createPhoneWithJob();
    store.dispatch(jobChanged({ jobId: JOB_ID, changes: { seismicCategory: 'C' } }));
    store.dispatch(jobLocationChanged({ jobId: JOB_ID, place: LOS_ANGELES }));
    expect(getCategory(store)).toBeNull();
  });

  it('is not taken from a late reply for the previous location', async () => {
    const { store } = await createPhoneWithJob();
    const pendingFetch = fetchBoiseCategory(store);
    store.dispatch(jobLocationChanged({ jobId: JOB_ID, place: LOS_ANGELES }));
    await pendingFetch;
    expect(getCategory(store)).toBeNull();
  });

  it('is requested again after a transient failure', async () => {
    const { store, server } = await createPhoneWithJob();
    server.injectFault('GET /seismic', { status: 502, code: 'provider_unavailable' });
    await fetchBoiseCategory(store);
    await fetchBoiseCategory(store);
    expect(getCategory(store)).toBe('C');
  });

  it('is requested once for a site that has none', async () => {
    const { store, server } = await createPhoneWithJob();
    await store.dispatch(fetchSeismicCategoryIfMissing({ lat: 0, lon: 0 }));
    await store.dispatch(fetchSeismicCategoryIfMissing({ lat: 0, lon: 0 }));
    expect(countRequests(server, 'GET /seismic')).toBe(1);
  });

  it('is wiped with the account', async () => {
    const { store } = await createPhoneWithJob();
    await fetchBoiseCategory(store);
    await store.dispatch(deleteAccount());
    expect(store.getState().forecast.seismicCategories).toEqual([]);
  });
});
