import { createFaultyStorage, type StorageFault } from '../../../dev/fakes/createFaultyStorage';
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { selectElementDraft } from '../../../src/state/editor/editorSelectors';
import { elementDraftChanged } from '../../../src/state/editor/editorSlice';
import { elementCommitted } from '../../../src/state/jobs/jobsSlice';
import {
  selectRestorableRoutes,
  stackChanged,
} from '../../../src/state/navigation/navigationSlice';
import {
  selectHasWriteFailed,
  writeRetryRequested,
} from '../../../src/state/persistence/persistenceSlice';
import {
  createDraft,
  createJobStore,
  createSlab,
  JOB_ID,
  listElementNames,
  openStore,
  PATIO_ID,
  waitForWrites,
} from '../support/stateFixtures';

const commitPatio = elementCommitted({ jobId: JOB_ID, element: createSlab(PATIO_ID, 'Patio') });

/** Returns a store whose editor is open on a stored draft, and `setItem`, which logs later writes. */
async function createEditingStore() {
  const records = new Map<string, string>();
  const faults: { active: StorageFault } = { active: 'none' };
  const storage = createFaultyStorage(createMemoryStorage(records), () => faults.active);
  const setItem = jest.spyOn(storage, 'setItem');
  const store = createJobStore([], storage);
  store.dispatch(elementDraftChanged(createDraft(PATIO_ID, 'Patio')));
  store.dispatch(
    stackChanged([
      { name: 'Tabs' },
      { name: 'JobEditor', params: { jobId: JOB_ID } },
      { name: 'ElementEditor', params: { elementId: PATIO_ID, isShortcut: false } },
    ]),
  );
  await waitForWrites();
  setItem.mockClear();
  const restart = () => openStore(createMemoryStorage(new Map(records)));
  return { store, faults, setItem, restart };
}

describe('writing', () => {
  it('writes only the editor key for a keystroke', async () => {
    const { store, setItem } = await createEditingStore();
    store.dispatch(elementDraftChanged(createDraft(PATIO_ID, 'Patio 2')));
    await waitForWrites();
    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['persist:editor']);
  });

  it('keeps the last of several keystrokes over a restart', async () => {
    const { store, restart } = await createEditingStore();
    for (const name of ['P', 'Po', 'Por']) {
      store.dispatch(elementDraftChanged(createDraft(PATIO_ID, name)));
      await Promise.resolve();
    }
    await waitForWrites();
    expect(selectElementDraft((await restart()).getState(), PATIO_ID)?.name).toBe('Por');
  });

  it('writes a committed element before it removes the draft', async () => {
    const { store, setItem } = await createEditingStore();
    store.dispatch(commitPatio);
    await waitForWrites();
    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['persist:jobs', 'persist:editor']);
  });

  it('keeps the draft when the app stops during the write of the job', async () => {
    const { store, setItem, restart } = await createEditingStore();
    setItem.mockImplementationOnce(() => new Promise(() => {}));
    store.dispatch(commitPatio);
    await waitForWrites();
    expect(selectElementDraft((await restart()).getState(), PATIO_ID)?.name).toBe('Patio');
  });
});

describe('a failed write', () => {
  it('is reported', async () => {
    const { store, faults } = await createEditingStore();
    faults.active = 'failWrite';
    store.dispatch(commitPatio);
    await waitForWrites();
    expect(selectHasWriteFailed(store.getState())).toBe(true);
  });

  it('holds back the removal of the draft', async () => {
    const { store, setItem, restart } = await createEditingStore();
    setItem.mockRejectedValueOnce(new Error('Disk is full.'));
    store.dispatch(commitPatio);
    await waitForWrites();
    expect(selectElementDraft((await restart()).getState(), PATIO_ID)?.name).toBe('Patio');
  });

  it('is written by Retry', async () => {
    const { store, setItem, restart } = await createEditingStore();
    setItem.mockRejectedValueOnce(new Error('Disk is full.'));
    store.dispatch(commitPatio);
    await waitForWrites();
    store.dispatch(writeRetryRequested());
    await waitForWrites();
    expect(listElementNames(await restart())).toEqual(['Patio']);
  });

  it('is no longer reported after a later edit is written', async () => {
    const { store, setItem } = await createEditingStore();
    setItem.mockRejectedValueOnce(new Error('Disk is full.'));
    store.dispatch(commitPatio);
    await waitForWrites();
    store.dispatch(elementDraftChanged(createDraft(PATIO_ID, 'Porch')));
    await waitForWrites();
    expect(selectHasWriteFailed(store.getState())).toBe(false);
  });
});

describe('the stack after a restart', () => {
  it('has the open editor above the job editor', async () => {
    const { restart } = await createEditingStore();
    const routes = selectRestorableRoutes((await restart()).getState());
    expect(routes.map(({ name }) => name)).toEqual(['JobEditor', 'ElementEditor']);
  });

  it('omits an editor whose draft was committed', async () => {
    const { store, restart } = await createEditingStore();
    store.dispatch(commitPatio);
    await waitForWrites();
    const routes = selectRestorableRoutes((await restart()).getState());
    expect(routes.map(({ name }) => name)).toEqual(['JobEditor']);
  });
});
