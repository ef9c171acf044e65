import { BOISE } from '../../../dev/fakes/http/siteRoutes';
import type { AppStore } from '../../../src/state/createStore';
import { selectVisibleForecast } from '../../../src/state/forecast/forecastSelectors';
import { selectJob } from '../../../src/state/jobs/jobSelectors';
import { jobLocationChanged } from '../../../src/state/jobs/jobsSlice';
import { startJob } from '../../../src/state/jobs/jobThunks';
import type { HttpFake } from '../../../dev/fakes/http/createHttpFake';
import { JOB_ID } from '../support/stateFixtures';

/** The start time of `createTestPhone`: 06:00 on October 6 at the site, which is at UTC-6. */
export const NOW_MS = Date.UTC(2027, 9, 6, 12);
export const BOISE_SITE = { lat: BOISE.lat, lon: BOISE.lon };

export function startBoiseJob(store: AppStore) {
  store.dispatch(startJob(JOB_ID, 'Patio'));
  store.dispatch(jobLocationChanged({ jobId: JOB_ID, place: BOISE }));
}

export function getJob(store: AppStore) {
  const job = selectJob(store.getState(), JOB_ID);
  if (!job) throw new Error(`Expected a job with id ${JOB_ID}.`);
  return job;
}

export function getBoiseForecast(store: AppStore, nowMs = NOW_MS) {
  return selectVisibleForecast(store.getState(), BOISE_SITE, nowMs);
}

export function countRequests(server: HttpFake, route: string) {
  return server.requests.filter((request) => request.route === route).length;
}
