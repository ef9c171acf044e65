import { createSyncScheduler } from '../../../src/state/sync/createSyncScheduler';
import { startBackgroundSync } from '../../../src/state/sync/startBackgroundSync';
import { waitForWrites } from '../support/stateFixtures';
import { ANA_EMAIL, createSyncedPhones, TestPhone } from '../support/syncFixtures';

afterEach(() => jest.useRealTimers());

describe('createSyncScheduler', () => {
  it('doubles the retry delay up to 60 s', async () => {
    jest.useFakeTimers({ now: 0 });
    const startTimesS: number[] = [];
    const scheduler = createSyncScheduler(async () => {
      startTimesS.push(Date.now() / 1000);
      return { status: 'failed' };
    });
    scheduler.syncNow();
    await jest.advanceTimersByTimeAsync(200_000);
    expect(startTimesS).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });
});

describe('startBackgroundSync', () => {
  it('sends several keystrokes in one request', async () => {
    const { server, first, jobId } = await createSyncedPhones();
    jest.useFakeTimers();
    startBackgroundSync(first.store);
    await jest.advanceTimersByTimeAsync(10);
    ['P', 'Po', 'Porch'].forEach((name) => first.editJob(jobId, { name }));
    await jest.advanceTimersByTimeAsync(1000);
    expect(server.listSavedJobs(ANA_EMAIL)).toMatchObject([
      { revision: 2, job: { name: 'Porch' } },
    ]);
  });

  it('pulls at sign-in', async () => {
    const { server } = await createSyncedPhones();
    const phone = new TestPhone(server);
    const scheduler = startBackgroundSync(phone.store);
    await phone.signInAs(ANA_EMAIL);
    await waitForWrites();
    scheduler.stop();
    expect(phone.listNames()).toEqual(['Patio']);
  });
});
