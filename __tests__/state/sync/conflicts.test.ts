import { elementDraftChanged, elementDraftDiscarded } from '../../../src/state/editor/editorSlice';
import { deleteJob } from '../../../src/state/jobs/jobThunks';
import { elementCommitted } from '../../../src/state/jobs/jobsSlice';
import { createDraft, createSlab, PATIO_ID } from '../support/stateFixtures';
import { ANA_EMAIL, createSyncedPhones, listServerNames, TestPhone } from '../support/syncFixtures';

async function syncInTurn(...phones: TestPhone[]) {
  for (const phone of phones) await phone.runSync();
}

describe('two phones', () => {
  it('keep both versions of a job that both edited', async () => {
    const { first, second, jobId } = await createSyncedPhones();
    first.editJob(jobId, { name: 'Porch' });
    second.editJob(jobId, { name: 'Deck' });
    await syncInTurn(first, second, first);
    expect(first.listNames()).toEqual(['Deck (conflict copy)', 'Porch']);
  });

  it('make no copy of identical edits', async () => {
    const { first, second, jobId } = await createSyncedPhones();
    first.editJob(jobId, { name: 'Porch' });
    second.editJob(jobId, { name: 'Porch' });
    await syncInTurn(first, second);
    expect(second.listNames()).toEqual(['Porch']);
  });

  it('fit the name of a copy in 80 characters', async () => {
    const { server, first, second, jobId } = await createSyncedPhones();
    first.editJob(jobId, { name: 'Porch' });
    second.editJob(jobId, { name: 'D'.repeat(80) });
    await syncInTurn(first, second);
    expect(listServerNames(server)).toEqual(['Porch', `${'D'.repeat(64)} (conflict copy)`]);
  });

  it('make one copy when the app stops while it resolves the conflict', async () => {
    const { server, first, second, jobId } = await createSyncedPhones();
    first.editJob(jobId, { name: 'Porch' });
    second.editJob(jobId, { name: 'Deck' });
    jest.spyOn(second.services.storage, 'removeItem').mockRejectedValue(new Error('Stopped.'));
    await syncInTurn(first, second);
    await second.restartApp();
    await second.runSync();
    expect(listServerNames(server)).toEqual(['Porch', 'Deck (conflict copy)']);
  });

  it('keep an edit that arrives after a deletion', async () => {
    const { first, second, jobId } = await createSyncedPhones();
    first.store.dispatch(deleteJob(jobId));
    second.editJob(jobId, { name: 'Deck' });
    await syncInTurn(first, second, first);
    expect(first.listNames()).toEqual(['Deck']);
  });

  it('keep an edit that arrives before a deletion', async () => {
    const { first, second, jobId } = await createSyncedPhones();
    first.store.dispatch(deleteJob(jobId));
    second.editJob(jobId, { name: 'Deck' });
    await syncInTurn(second, first);
    expect(first.listNames()).toEqual(['Deck']);
  });

  it('share a deletion', async () => {
    const { first, second, jobId } = await createSyncedPhones();
    first.store.dispatch(deleteJob(jobId));
    await syncInTurn(first, second);
    expect(second.listNames()).toEqual([]);
  });

  it('share a later edit from a phone whose clock is years behind', async () => {
    const { first, second, jobId } = await createSyncedPhones();
    second.deviceTimeMs = Date.UTC(2001, 0, 1);
    second.editJob(jobId, { name: 'Deck' });
    await syncInTurn(second, first);
    expect(first.listNames()).toEqual(['Deck']);
  });
});

describe('a pull', () => {
  it('does not overwrite an edit made while it was in flight', async () => {
    const { server, first, second, jobId } = await createSyncedPhones();
    first.editJob(jobId, { name: 'Porch' });
    await first.runSync();
    const request = server.holdRequest('GET /jobs');
    const cycle = second.runSync();
    await request.waitUntilHeld();
    second.editJob(jobId, { name: 'Deck' });
    request.release();
    await cycle;
    await second.runSync();
    expect(second.listNames()).toEqual(['Deck (conflict copy)', 'Porch']);
  });

  async function deleteJobUnderDraft() {
    const { first, second, jobId } = await createSyncedPhones();
    second.store.dispatch(elementDraftChanged({ ...createDraft(PATIO_ID, 'Slab'), jobId }));
    first.store.dispatch(deleteJob(jobId));
    await syncInTurn(first, second);
    return second;
  }

  it('does not remove a job that has an element draft', async () => {
    expect((await deleteJobUnderDraft()).listNames()).toEqual(['Patio']);
  });

  it('removes that job once the draft is discarded', async () => {
    const phone = await deleteJobUnderDraft();
    phone.store.dispatch(elementDraftDiscarded(PATIO_ID));
    await phone.runSync();
    expect(phone.listNames()).toEqual([]);
  });

  it('does not let an open element draft replace the edit of another phone', async () => {
    const { server, first, second, jobId } = await createSyncedPhones();
    second.store.dispatch(elementDraftChanged({ ...createDraft(PATIO_ID, 'West'), jobId }));
    first.store.dispatch(elementCommitted({ jobId, element: createSlab(PATIO_ID, 'East') }));
    await syncInTurn(first, second);
    second.store.dispatch(elementCommitted({ jobId, element: createSlab(PATIO_ID, 'West') }));
    await second.runSync();
    expect(server.listSavedJobs(ANA_EMAIL).map(({ job }) => job.elements[0]?.name)).toEqual([
      'East',
      'West',
    ]);
  });

  it('follows every page', async () => {
    const { first, second } = await createSyncedPhones();
    for (let index = 0; index < 110; index += 1) first.saveNewJob(`Job ${index}`);
    await syncInTurn(first, second);
    expect(second.listNames()).toHaveLength(111);
  });

  it('lists a job in a newer format as needing an update', async () => {
    const { server, first, second, jobId } = await createSyncedPhones();
    first.editJob(jobId, { name: 'Porch' });
    await first.runSync();
    server.listSavedJobs(ANA_EMAIL).forEach(({ job }) => Object.assign(job, { formatVersion: 2 }));
    await second.runSync();
    await second.restartApp();
    expect(second.getStatusesByName()).toEqual({ Porch: 'needsUpdate' });
  });
});
