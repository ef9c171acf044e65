import { elementDraftChanged } from '../../../src/state/editor/editorSlice';
import { deleteJob, startJob } from '../../../src/state/jobs/jobThunks';
import { deleteAccount, refreshAccount, signOut } from '../../../src/state/session/sessionThunks';
import { selectIsPaywallRequested, selectUnsentCount } from '../../../src/state/sync/syncSelectors';
import { undoLastRemoval } from '../../../src/state/undo/undoThunks';
import { createDraft, JOB_ID, PATIO_ID, waitForWrites } from '../support/stateFixtures';
import {
  ANA_EMAIL,
  BEN_EMAIL,
  createPhone,
  createSyncedPhones,
  listServerNames,
} from '../support/syncFixtures';

describe('a 401 during replay', () => {
  async function expireSession() {
    const phone = await createPhone();
    phone.saveNewJob('Patio');
    phone.server.revokeSessions();
    await phone.runSync();
    return phone;
  }

  it('resumes when the same user returns', async () => {
    const phone = await expireSession();
    await phone.signInAs(ANA_EMAIL);
    await phone.runSync();
    expect(listServerNames(phone.server)).toEqual(['Patio']);
  });

  it('shows nothing to another user', async () => {
    const phone = await expireSession();
    await phone.signInAs(BEN_EMAIL);
    expect(phone.listNames()).toEqual([]);
  });

  it('sends nothing as another user', async () => {
    const phone = await expireSession();
    await phone.signInAs(BEN_EMAIL);
    await phone.runSync();
    expect(listServerNames(phone.server, BEN_EMAIL)).toEqual([]);
  });

  it('withdraws Undo, which would restore a job for another user', async () => {
    const { server, first, jobId } = await createSyncedPhones();
    first.store.dispatch(deleteJob(jobId));
    server.revokeSessions();
    await first.runSync();
    await first.signInAs(BEN_EMAIL);
    first.store.dispatch(undoLastRemoval());
    expect(first.listNames()).toEqual([]);
  });
});

describe('a 403', () => {
  async function refuseReplay() {
    const { server, first: phone, jobId } = await createSyncedPhones();
    const walkId = phone.saveNewJob('Walk');
    phone.store.dispatch(deleteJob(jobId));
    await phone.restartApp();
    server.setAccountState(ANA_EMAIL, 'expired');
    await phone.runSync();
    return { phone, walkId };
  }

  it('keeps the job on the phone', async () => {
    const { phone } = await refuseReplay();
    expect(phone.getStatusesByName()).toEqual({ Walk: 'needsSubscription' });
  });

  it('does not block the deletion behind it', async () => {
    const { phone } = await refuseReplay();
    expect(listServerNames(phone.server)).toEqual([]);
  });

  it('lets the refused job be deleted', async () => {
    const { phone, walkId } = await refuseReplay();
    phone.store.dispatch(deleteJob(walkId));
    await phone.runSync();
    expect(selectUnsentCount(phone.store.getState())).toBe(0);
  });

  it('is sent again once the user subscribes', async () => {
    const { phone } = await refuseReplay();
    phone.server.setAccountState(ANA_EMAIL, 'pro');
    await phone.store.dispatch(refreshAccount());
    await phone.runSync();
    expect(listServerNames(phone.server)).toEqual(['Walk']);
  });

  it('requests no paywall for background replay', async () => {
    const { phone } = await refuseReplay();
    expect(selectIsPaywallRequested(phone.store.getState())).toBe(false);
  });

  it('requests the paywall for a save that the user just made', async () => {
    const phone = await createPhone();
    phone.server.setAccountState(ANA_EMAIL, 'expired');
    phone.saveNewJob('Patio');
    await phone.runSync();
    expect(selectIsPaywallRequested(phone.store.getState())).toBe(true);
  });
});

describe('account deletion', () => {
  it('removes the jobs, the queue and the draft from storage', async () => {
    const { first } = await createSyncedPhones();
    first.saveNewJob('Patio 2');
    first.store.dispatch(startJob(JOB_ID, 'Patio 3'));
    first.store.dispatch(elementDraftChanged(createDraft(PATIO_ID, 'Patio 4')));
    first.records.set('quarantine:persist:jobs:1', 'Patio 5');
    await first.store.dispatch(deleteAccount());
    await waitForWrites();
    expect([...first.records.values()].join()).not.toMatch(/Patio|ana@/);
  });

  it('wipes a second phone at its next contact', async () => {
    const { first, second } = await createSyncedPhones();
    await first.store.dispatch(deleteAccount());
    await second.runSync();
    await waitForWrites();
    expect(second.listJobKeys()).toEqual([]);
  });

  it('keeps the unsent work of another user', async () => {
    const phone = await createPhone();
    phone.saveNewJob('Patio');
    await phone.store.dispatch(signOut());
    await phone.signInAs(BEN_EMAIL);
    await phone.store.dispatch(deleteAccount());
    await phone.restartApp();
    await phone.signInAs(ANA_EMAIL);
    expect(phone.listNames()).toEqual(['Patio']);
  });

  it.each(['PUT /jobs', 'GET /jobs'])('is not undone by a late reply to %s', async (route) => {
    const phone = await createPhone();
    phone.saveNewJob('Patio');
    const request = phone.server.holdRequest(route, 'afterCommit');
    const cycle = phone.runSync();
    await request.waitUntilHeld();
    await phone.store.dispatch(deleteAccount());
    request.release();
    await cycle;
    await waitForWrites();
    expect(phone.listJobKeys()).toEqual([]);
  });
});
