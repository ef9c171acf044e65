import { selectElementDraft } from '../../../src/state/editor/editorSelectors';
import { elementDraftChanged } from '../../../src/state/editor/editorSlice';
import {
  selectJob,
  selectIsDraftJob,
  selectDraftJobWithContent,
} from '../../../src/state/jobs/jobSelectors';
import {
  copyJobToDraft,
  deleteJob,
  duplicateJob,
  startJob,
} from '../../../src/state/jobs/jobThunks';
import { elementCommitted } from '../../../src/state/jobs/jobsSlice';
import { refreshAccount } from '../../../src/state/session/sessionThunks';
import { undoLastRemoval } from '../../../src/state/undo/undoThunks';
import { createDraft, createSlab, JOB_ID, PATIO_ID } from '../support/stateFixtures';
import {
  ANA_EMAIL,
  createPhone,
  createServer,
  createSyncedPhones,
  listServerNames,
  TestPhone,
} from '../support/syncFixtures';

async function createExpiredPhone() {
  const { server, first: phone, jobId } = await createSyncedPhones();
  server.setAccountState(ANA_EMAIL, 'expired');
  await phone.store.dispatch(refreshAccount());
  return { phone, jobId };
}

describe('while paid', () => {
  it('the first edit turns the draft into a saved job', async () => {
    const phone = await createPhone();
    const jobId = phone.saveNewJob('Patio');
    expect(selectIsDraftJob(phone.store.getState(), jobId)).toBe(false);
  });

  it('starting a job saves a draft that has content', async () => {
    const phone = new TestPhone(createServer());
    phone.saveNewJob('Patio');
    await phone.signInAs(ANA_EMAIL);
    phone.store.dispatch(startJob(JOB_ID, 'Shop'));
    expect(phone.listNames()).toEqual(['Patio']);
  });

  it('starting a job keeps the element drafts of saved jobs', async () => {
    const { first, jobId } = await createSyncedPhones();
    first.store.dispatch(elementDraftChanged({ ...createDraft(PATIO_ID, 'Slab'), jobId }));
    first.store.dispatch(startJob(JOB_ID, 'Shop'));
    expect(selectElementDraft(first.store.getState(), PATIO_ID)?.name).toBe('Slab');
  });

  it('a duplicate is a second saved job', async () => {
    const { server, first, jobId } = await createSyncedPhones();
    first.store.dispatch(duplicateJob(jobId, 'Patio 2'));
    await first.runSync();
    expect(listServerNames(server)).toEqual(['Patio', 'Patio 2']);
  });

  it('Undo restores a job whose deletion the server has confirmed', async () => {
    const { server, first, jobId } = await createSyncedPhones();
    first.store.dispatch(deleteJob(jobId));
    await first.runSync();
    first.store.dispatch(undoLastRemoval());
    await first.runSync();
    expect(listServerNames(server)).toEqual(['Patio']);
  });
});

describe('after expiry', () => {
  it('a saved job ignores an edit', async () => {
    const { phone, jobId } = await createExpiredPhone();
    phone.editJob(jobId, { name: 'Porch' });
    expect(phone.listNames()).toEqual(['Patio']);
  });

  it('Done in an editor that was open keeps the element', async () => {
    const { phone, jobId } = await createExpiredPhone();
    phone.store.dispatch(elementCommitted({ jobId, element: createSlab(PATIO_ID, 'Slab') }));
    expect(selectJob(phone.store.getState(), jobId)?.elements).toHaveLength(1);
  });

  it('a saved job can be copied to the draft', async () => {
    const { phone, jobId } = await createExpiredPhone();
    phone.store.dispatch(copyJobToDraft(jobId));
    expect(selectDraftJobWithContent(phone.store.getState())?.name).toBe('Patio');
  });

  it('Undo before the deletion is sent leaves nothing to send', async () => {
    const { phone, jobId } = await createExpiredPhone();
    phone.store.dispatch(deleteJob(jobId));
    phone.store.dispatch(undoLastRemoval());
    expect(phone.getStatusesByName()).toEqual({ Patio: 'synced' });
  });
});
