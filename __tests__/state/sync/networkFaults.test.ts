import { deleteJob } from '../../../src/state/jobs/jobThunks';
import { selectUnsentCount } from '../../../src/state/sync/syncSelectors';
import { syncAccountData } from '../../../src/state/sync/syncThunks';
import { ANA_EMAIL, createPhone, listSaveRequests, listServerNames } from '../support/syncFixtures';

describe('saves made offline', () => {
  it('replay in order after a restart', async () => {
    const phone = await createPhone();
    phone.server.setOffline(true);
    ['Walk', 'Apron', 'Patio'].forEach((name) => phone.saveNewJob(name));
    await phone.runSync();
    await phone.restartApp();
    phone.server.setOffline(false);
    await phone.runSync();
    expect(listServerNames(phone.server)).toEqual(['Walk', 'Apron', 'Patio']);
  });

  it('of one job merge into one request', async () => {
    const phone = await createPhone();
    phone.editJob(phone.saveNewJob('Patio'), { name: 'Porch' });
    await phone.runSync();
    expect(listSaveRequests(phone.server)).toMatchObject([{ job: { name: 'Porch' } }]);
  });

  it('send nothing for a job that was deleted again', async () => {
    const phone = await createPhone();
    phone.store.dispatch(deleteJob(phone.saveNewJob('Patio')));
    expect(selectUnsentCount(phone.store.getState())).toBe(0);
  });
});

describe.each([
  ['a timeout', 'timeout', 1],
  ['20 server errors', 'serverError', 20],
  ['the HTML of a captive portal', 'captivePortal', 1],
  ['a 429', { status: 429, code: 'rate_limited' }, 1],
  ['a reply lost after the commit', 'replyLost', 1],
] as const)('after %s', (_title, fault, requestCount) => {
  async function failSave() {
    const phone = await createPhone();
    phone.saveNewJob('Patio');
    phone.server.injectFault('PUT /jobs', fault, requestCount);
    for (let index = 0; index < requestCount; index += 1) await phone.runSync();
    return phone;
  }

  it('the job is still pending', async () => {
    expect((await failSave()).getStatusesByName()).toEqual({ Patio: 'pending' });
  });

  it('the retry stores the job once', async () => {
    const phone = await failSave();
    await phone.runSync();
    expect(phone.server.listSavedJobs(ANA_EMAIL)).toMatchObject([{ revision: 1 }]);
  });
});

describe('a request that may have reached the server', () => {
  it('is repeated unchanged although the job was edited since', async () => {
    const phone = await createPhone();
    const jobId = phone.saveNewJob('Patio');
    phone.server.injectFault('PUT /jobs', 'replyLost');
    await phone.runSync();
    phone.editJob(jobId, { name: 'Porch' });
    await phone.runSync();
    const [original, ...laterRequests] = listSaveRequests(phone.server);
    expect(laterRequests).toMatchObject([original, { baseRevision: 1, job: { name: 'Porch' } }]);
  });

  it('is repeated with its mutationId after a restart in mid-request', async () => {
    const phone = await createPhone();
    phone.saveNewJob('Patio');
    const request = phone.server.holdRequest('PUT /jobs', 'afterCommit');
    void phone.runSync();
    await request.waitUntilHeld();
    await phone.restartApp();
    await phone.runSync();
    const [original, repeated] = listSaveRequests(phone.server);
    expect(repeated).toEqual(original);
  });

  it('is followed by an edit made while it was in flight', async () => {
    const phone = await createPhone();
    const jobId = phone.saveNewJob('Patio');
    const request = phone.server.holdRequest('PUT /jobs');
    const cycle = phone.runSync();
    await request.waitUntilHeld();
    phone.editJob(jobId, { name: 'Porch' });
    request.release();
    await cycle;
    expect(phone.server.listSavedJobs(ANA_EMAIL)).toMatchObject([
      { revision: 2, job: { name: 'Porch' } },
    ]);
  });
});

describe('a rejected job', () => {
  async function rejectFirstJob() {
    const phone = await createPhone();
    ['Patio', 'Walk'].forEach((name) => phone.saveNewJob(name));
    phone.server.injectFault('PUT /jobs', { status: 400, code: 'invalid_request' });
    await phone.runSync();
    return phone;
  }

  it('is marked and does not block the next job', async () => {
    expect((await rejectFirstJob()).getStatusesByName()).toEqual({
      Patio: 'failed',
      Walk: 'synced',
    });
  });

  it('is sent again when the user refreshes', async () => {
    const phone = await rejectFirstJob();
    await phone.store.dispatch(syncAccountData());
    expect(listServerNames(phone.server)).toEqual(['Walk', 'Patio']);
  });
});
