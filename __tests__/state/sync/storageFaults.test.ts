import { selectJob } from '../../../src/state/jobs/jobSelectors';
import { startJob } from '../../../src/state/jobs/jobThunks';
import { loadStoredSlices } from '../../../src/state/persistence/loadStoredSlices';
import { writeRetryRequested } from '../../../src/state/persistence/persistenceSlice';
import { selectUserId } from '../../../src/state/session/sessionSelectors';
import { JOB_ID, waitForWrites } from '../support/stateFixtures';
import {
  createPhone,
  createSyncedPhones,
  listSaveRequests,
  TestPhone,
} from '../support/syncFixtures';
import storedJobsV1 from '../../fixtures/storedJobsV1.json';

function findKey(phone: TestPhone, prefix: string) {
  return phone.listJobKeys().find((key) => key.startsWith(prefix)) ?? '';
}

describe('writing saved jobs', () => {
  it('writes only the queue entry of the edited job for a keystroke', async () => {
    const { first, jobId } = await createSyncedPhones();
    first.saveNewJob('Walk');
    await waitForWrites();
    const setItem = jest.spyOn(first.services.storage, 'setItem');
    first.editJob(jobId, { name: 'Patio 2' });
    await waitForWrites();
    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      `queue:${selectUserId(first.store.getState())}:${jobId}`,
    ]);
  });

  it('sends nothing before its queue entry is stored', async () => {
    const phone = await createPhone();
    jest.spyOn(phone.services.storage, 'setItem').mockRejectedValue(new Error('Disk is full.'));
    phone.saveNewJob('Patio');
    await phone.runSync();
    expect(listSaveRequests(phone.server)).toEqual([]);
  });

  it('stores a job on Retry after a failed write', async () => {
    const phone = await createPhone();
    await waitForWrites();
    const setItem = jest
      .spyOn(phone.services.storage, 'setItem')
      .mockRejectedValue(new Error('Disk is full.'));
    phone.saveNewJob('Patio');
    await waitForWrites();
    setItem.mockRestore();
    phone.store.dispatch(writeRetryRequested());
    await phone.restartApp();
    expect(phone.listNames()).toEqual(['Patio']);
  });

  function failJobRecordWrites({ services, records }: TestPhone) {
    jest.spyOn(services.storage, 'setItem').mockImplementation(async (key, value) => {
      if (key.startsWith('job:')) throw new Error('Disk is full.');
      records.set(key, value);
    });
  }

  it('keeps the queue entry until the confirmed job is stored', async () => {
    const phone = await createPhone();
    failJobRecordWrites(phone);
    phone.saveNewJob('Patio');
    await phone.runSync();
    await phone.restartApp();
    expect(phone.getStatusesByName()).toEqual({ Patio: 'pending' });
  });

  it('stores the cursor only after its jobs', async () => {
    const { first, second } = await createSyncedPhones();
    first.saveNewJob('Walk');
    await first.runSync();
    failJobRecordWrites(second);
    await second.runSync();
    await second.restartApp();
    await second.runSync();
    expect(second.listNames()).toEqual(['Patio', 'Walk']);
  });
});

describe('loading saved jobs', () => {
  async function damageRecord() {
    const { first } = await createSyncedPhones();
    first.saveNewJob('Walk');
    await first.runSync();
    await waitForWrites();
    first.records.set(findKey(first, 'job:'), '{"formatVersion":1,"job":{"na');
    await first.restartApp();
    return first;
  }

  it('opens the other jobs when one record is truncated', async () => {
    expect((await damageRecord()).listNames()).toEqual(['Walk']);
  });

  it('downloads a truncated record again', async () => {
    const phone = await damageRecord();
    await phone.runSync();
    expect(phone.listNames()).toEqual(['Patio', 'Walk']);
  });

  it.each([
    ['a truncated queue entry', '{"formatVersion":1,"se', 'corrupt'],
    ['a queue entry at format version 2', '{"formatVersion":2}', 'newerVersion'],
  ])('reports %s', async (_title, text, status) => {
    const phone = await createPhone();
    phone.records.set('queue:user:job', text);
    expect(await loadStoredSlices(phone.services.storage)).toMatchObject({ status });
  });

  it('reports a rejected read of the jobs', async () => {
    const { first } = await createSyncedPhones();
    jest.spyOn(first.services.storage, 'getMany').mockRejectedValue(new Error('Read failed.'));
    expect(await loadStoredSlices(first.services.storage)).toEqual({ status: 'readFailed' });
  });

  it('drops a draft whose save was stored before the app stopped', async () => {
    const phone = await createPhone();
    phone.store.dispatch(startJob(JOB_ID, 'New job'));
    await waitForWrites();
    const storedDraft = phone.records.get('persist:jobs') ?? '';
    phone.editJob(JOB_ID, { name: 'Patio' });
    await waitForWrites();
    phone.records.set('persist:jobs', storedDraft);
    await phone.restartApp();
    expect(selectJob(phone.store.getState(), JOB_ID)?.name).toBe('Patio');
  });
});

describe('a phone with saved jobs and a queue at format version 1', () => {
  async function openFixture() {
    const phone = await createPhone();
    await phone.restartApp(storedJobsV1);
    return phone;
  }

  it('opens with its confirmed and queued jobs', async () => {
    expect((await openFixture()).getStatusesByName()).toEqual({
      Patio: 'synced',
      'Walk, north': 'pending',
      Apron: 'pending',
    });
  });

  it('replays its sent save, the edit behind it and its unsent save', async () => {
    const phone = await openFixture();
    await phone.runSync();
    expect(listSaveRequests(phone.server)).toMatchObject([
      { baseRevision: 0, job: { name: 'Walk' } },
      { baseRevision: 1, job: { name: 'Walk, north' } },
      { baseRevision: 0, job: { name: 'Apron' } },
    ]);
  });

  it('replays its deletion', async () => {
    const phone = await openFixture();
    await phone.runSync();
    expect(
      phone.server.requests.filter(({ route }) => route === 'DELETE /jobs/{id}'),
    ).toMatchObject([{ parameters: { baseRevision: 1 } }]);
  });
});
