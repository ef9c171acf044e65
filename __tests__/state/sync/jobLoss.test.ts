import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { elementDraftChanged } from '../../../src/state/editor/editorSlice';
import { selectSavedJobs } from '../../../src/state/jobs/jobSelectors';
import { elementCommitted } from '../../../src/state/jobs/jobsSlice';
import { startJob } from '../../../src/state/jobs/jobThunks';
import { createChunkedStorage } from '../../../src/state/persistence/createChunkedStorage';
import { refreshAccount, signOut } from '../../../src/state/session/sessionThunks';
import { unitSystemChanged } from '../../../src/state/settings/settingsSlice';
import { createI18n } from '../../../src/utils/i18n/createI18n';
import { createDraft, createSlab, JOB_ID, PATIO_ID } from '../support/stateFixtures';
import { ANA_EMAIL, BEN_EMAIL, createPhone, createSyncedPhones } from '../support/syncFixtures';

it('keeps both elements when a 409 changes an element that has a draft', async () => {
  const { server, first, second, jobId } = await createSyncedPhones();
  second.editJob(jobId, { name: 'Deck' });
  second.store.dispatch(elementDraftChanged({ ...createDraft(PATIO_ID, 'West'), jobId }));
  first.store.dispatch(elementCommitted({ jobId, element: createSlab(PATIO_ID, 'East') }));
  await first.runSync();
  await second.runSync();
  second.store.dispatch(elementCommitted({ jobId, element: createSlab(PATIO_ID, 'West') }));
  await second.runSync();
  expect(server.listSavedJobs(ANA_EMAIL).map(({ job }) => job.elements[0]?.name)).toEqual([
    'East',
    'West',
  ]);
});

it("keeps the next user's draft and settings on a late account_deleted reply", async () => {
  const phone = await createPhone();
  phone.server.deleteAccount(ANA_EMAIL);
  const request = phone.server.holdRequest('GET /account', 'afterCommit');
  const refresh = phone.store.dispatch(refreshAccount());
  await request.waitUntilHeld();
  await phone.store.dispatch(signOut());
  await phone.signInAs(BEN_EMAIL);
  phone.store.dispatch(startJob(JOB_ID, 'Walk'));
  phone.store.dispatch(unitSystemChanged('metric'));
  request.release();
  await refresh;
  expect(phone.store.getState()).toMatchObject({
    jobs: { draft: { name: 'Walk' } },
    settings: { unitSystem: 'metric' },
  });
});

it('gives a translated reason for a rejected job', async () => {
  const phone = await createPhone();
  phone.saveNewJob('Patio');
  phone.server.injectFault('PUT /jobs', { status: 400, code: 'invalid_request' });
  await phone.runSync();
  expect(selectSavedJobs(phone.store.getState())[0]?.failureReason).toBe(
    createI18n().t('sync.rejected'),
  );
});

describe('a 3 MB value', () => {
  const value = `"${'😀'.repeat(750_000)}"`;

  async function storeValue() {
    const records = new Map<string, string>();
    const storage = createMemoryStorage(records);
    await createChunkedStorage(storage).setItem('key', value);
    return { records, storage, chunkedStorage: createChunkedStorage(storage) };
  }

  it('is stored in records of at most 250,000 characters', async () => {
    const { records } = await storeValue();
    expect(Math.max(...[...records.values()].map(({ length }) => length))).toBe(250_000);
  });

  it('is read back whole', async () => {
    const { chunkedStorage } = await storeValue();
    expect((await chunkedStorage.getMany(['key'])).key === value).toBe(true);
  });

  it('survives an interrupted replacement', async () => {
    const { records, storage, chunkedStorage } = await storeValue();
    jest
      .spyOn(storage, 'setItem')
      .mockImplementationOnce(async (key, text) => void records.set(key, text))
      .mockRejectedValue(new Error('Disk is full.'));
    await expect(chunkedStorage.setItem('key', 'x'.repeat(600_000))).rejects.toThrow();
    expect((await chunkedStorage.getItem('key')) === value).toBe(true);
  });

  it('leaves no record after its removal', async () => {
    const { records, chunkedStorage } = await storeValue();
    await chunkedStorage.removeItem('key');
    expect(records.size).toBe(0);
  });
});
