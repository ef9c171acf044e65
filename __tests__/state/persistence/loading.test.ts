import { createFaultyStorage } from '../../../dev/fakes/createFaultyStorage';
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { selectUnfinishedDrafts } from '../../../src/state/editor/editorSelectors';
import { selectRestorableRoutes } from '../../../src/state/navigation/navigationSlice';
import { LOAD_TIMEOUT_MS, loadStoredSlices } from '../../../src/state/persistence/loadStoredSlices';
import { quarantineRecords } from '../../../src/state/persistence/quarantineRecords';
import { calculateOrder } from '../../../src/utils/takeoff/calculateOrder';
import storedStateV1 from '../../fixtures/storedStateV1.json';
import { openStore } from '../support/stateFixtures';

const storedJobs = storedStateV1['persist:jobs'];

function createRecords(overrides: Record<string, string> = {}) {
  return new Map(Object.entries({ ...storedStateV1, ...overrides }));
}

/** Returns the fixture's `jobs` record with `changes` applied to its job. */
function changeStoredJob(changes: object) {
  const fields = JSON.parse(storedJobs);
  const draft = JSON.stringify({ ...JSON.parse(fields.draft), ...changes });
  return JSON.stringify({ ...fields, draft });
}

describe('stored state at format version 1', () => {
  async function openFixture() {
    const state = (await openStore(createMemoryStorage(createRecords()))).getState();
    if (!state.jobs.draft) throw new Error('The fixture has no draft job.');
    return { state, job: state.jobs.draft };
  }

  it('opens with an order of 11.25 yd³', async () => {
    const { job } = await openFixture();
    expect(calculateOrder(job).orderedYd).toBe(11.25);
  });

  it('opens with its unfinished slab', async () => {
    const { state, job } = await openFixture();
    expect(selectUnfinishedDrafts(state, job.id).map(({ name }) => name)).toEqual(['Walkway']);
  });

  it('opens in the element editor', async () => {
    const { state } = await openFixture();
    expect(selectRestorableRoutes(state).map(({ name }) => name)).toEqual([
      'JobEditor',
      'ElementEditor',
    ]);
  });
});

describe('loadStoredSlices', () => {
  afterEach(() => jest.useRealTimers());

  it('loads no slices at first launch', async () => {
    expect(await loadStoredSlices(createMemoryStorage())).toEqual({
      status: 'loaded',
      slices: { savedJobs: {} },
    });
  });

  it('reports a rejected read', async () => {
    const storage = createFaultyStorage(createMemoryStorage(createRecords()), () => 'failRead');
    expect(await loadStoredSlices(storage)).toEqual({ status: 'readFailed' });
  });

  it('reports a read that exceeds the timeout', async () => {
    jest.useFakeTimers();
    const storage = { ...createMemoryStorage(), getItem: () => new Promise<null>(() => {}) };
    const result = loadStoredSlices(storage);
    jest.advanceTimersByTime(LOAD_TIMEOUT_MS);
    expect(await result).toEqual({ status: 'readFailed' });
  });

  it.each([
    ['truncated JSON', storedJobs.slice(0, 200)],
    ['an empty record', ''],
    ['a record without fields', '{}'],
    ['a job with 99% waste', changeStoredJob({ wastePct: 99 })],
  ])('reports %s as corrupt', async (_title, text) => {
    const storage = createMemoryStorage(createRecords({ 'persist:jobs': text }));
    expect(await loadStoredSlices(storage)).toEqual({ status: 'corrupt', keys: ['persist:jobs'] });
  });

  it.each([
    ['slice', '{"formatVersion":"2","jobsById":"{}"}'],
    ['job', changeStoredJob({ formatVersion: 2 })],
  ])('reports a %s at format version 2 as newer', async (_title, text) => {
    const storage = createMemoryStorage(createRecords({ 'persist:jobs': text }));
    expect(await loadStoredSlices(storage)).toEqual({ status: 'newerVersion' });
  });
});

describe('quarantineRecords', () => {
  it('keeps a copy of the corrupt record', async () => {
    const records = createRecords({ 'persist:editor': '{"formatVer' });
    await quarantineRecords(createMemoryStorage(records), ['persist:editor'], 'backup-1');
    expect(records.get('quarantine:persist:editor:backup-1')).toBe('{"formatVer');
  });

  it('lets the intact slices load', async () => {
    const storage = createMemoryStorage(createRecords({ 'persist:editor': '{"formatVer' }));
    await quarantineRecords(storage, ['persist:editor'], 'backup-1');
    expect((await openStore(storage)).getState().jobs.draft?.name).toBe('Alder St. ranch');
  });
});
