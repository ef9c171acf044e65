import { createGoogleSignInFake } from '../../../dev/fakes/createGoogleSignInFake';
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { createHttpFake, type HttpFake } from '../../../dev/fakes/http/createHttpFake';
import { createStore } from '../../../src/state/createStore';
import { selectSavedJobs } from '../../../src/state/jobs/jobSelectors';
import { jobChanged } from '../../../src/state/jobs/jobsSlice';
import { startJob } from '../../../src/state/jobs/jobThunks';
import { loadStoredSlices } from '../../../src/state/persistence/loadStoredSlices';
import { signIn } from '../../../src/state/session/sessionThunks';
import { syncInBackground } from '../../../src/state/sync/syncThunks';
import type { Job } from '../../../src/utils/api/generated/types.gen';
import { createServerBilling } from '../../../src/utils/api/billing';
import { createFakeServices } from '../../support/createFakeServices';
import { waitForWrites } from './stateFixtures';

export const ANA_EMAIL = 'ana@example.com';
export const BEN_EMAIL = 'ben@example.com';
const SERVER_TIME_MS = Date.UTC(2027, 9, 6, 12);

export function createServer() {
  const server = createHttpFake({ getTimeMs: () => SERVER_TIME_MS });
  server.setAccountState(ANA_EMAIL, 'trial');
  server.setAccountState(BEN_EMAIL, 'trial');
  return server;
}

export function listServerNames(server: HttpFake, email = ANA_EMAIL) {
  return server.listSavedJobs(email).map(({ job }) => job.name);
}

export function listSaveRequests(server: HttpFake) {
  return server.requests
    .filter(({ route }) => route === 'PUT /jobs')
    .map(({ parameters }) => parameters);
}

/** A real store on `server`. `records` is its storage. */
export class TestPhone {
  email = ANA_EMAIL;
  deviceTimeMs = SERVER_TIME_MS;
  records = new Map<string, string>();
  services;
  store;

  constructor(readonly server: HttpFake) {
    this.services = createFakeServices({
      http: server.http,
      storage: createMemoryStorage(this.records),
      clock: { getTimeMs: () => this.deviceTimeMs },
      googleSignIn: createGoogleSignInFake(() => this.email),
      createBilling: createServerBilling,
    });
    this.store = createStore(this.services, {});
  }

  async signInAs(email: string) {
    this.email = email;
    await this.store.dispatch(signIn());
  }

  /** Starts a job and names it, which saves it. Returns its ID. */
  saveNewJob(name: string) {
    const jobId = this.services.generateId();
    this.store.dispatch(startJob(jobId, 'New job'));
    this.editJob(jobId, { name });
    return jobId;
  }

  editJob(jobId: string, changes: Partial<Job>) {
    this.store.dispatch(jobChanged({ jobId, changes }));
  }

  runSync() {
    return this.store.dispatch(syncInBackground());
  }

  listNames() {
    return selectSavedJobs(this.store.getState())
      .map(({ job }) => job.name)
      .sort();
  }

  getStatusesByName() {
    const items = selectSavedJobs(this.store.getState());
    return Object.fromEntries(items.map(({ job, syncStatus }) => [job.name, syncStatus]));
  }

  listJobKeys() {
    return [...this.records.keys()].filter((key) => !key.startsWith('persist:'));
  }

  /** Launches on a copy of `records`, which the previous store can no longer write to. */
  async restartApp(records?: Record<string, string>) {
    await waitForWrites();
    this.records = new Map(records ? Object.entries(records) : this.records);
    this.services = { ...this.services, storage: createMemoryStorage(this.records) };
    const result = await loadStoredSlices(this.services.storage);
    if (result.status !== 'loaded') throw new Error(`Expected a load, got "${result.status}".`);
    this.store = createStore(this.services, result.slices);
  }
}

export async function createPhone(server = createServer()) {
  const phone = new TestPhone(server);
  await phone.signInAs(ANA_EMAIL);
  return phone;
}

/** Returns two phones of one user that both have the synced job "Patio". */
export async function createSyncedPhones() {
  const server = createServer();
  const first = await createPhone(server);
  const second = await createPhone(server);
  const jobId = first.saveNewJob('Patio');
  await first.runSync();
  await second.runSync();
  await waitForWrites();
  return { server, first, second, jobId };
}
