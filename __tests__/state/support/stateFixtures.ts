import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { type AppStore, createStore } from '../../../src/state/createStore';
import { selectJob } from '../../../src/state/jobs/jobSelectors';
import { elementCommitted } from '../../../src/state/jobs/jobsSlice';
import { startJob } from '../../../src/state/jobs/jobThunks';
import { loadStoredSlices } from '../../../src/state/persistence/loadStoredSlices';
import type { JobElement } from '../../../src/utils/api/generated/types.gen';
import { DEFAULT_SLAB_PARAMS } from '../../../src/utils/job/defaults';
import { createEmptyDraft } from '../../../src/utils/job/forms/elementDraft';
import type { KeyValueStorage } from '../../../src/utils/platform/services';
import { createFakeServices } from '../../support/createFakeServices';

export const JOB_ID = '00000000-0000-4000-8000-0000000000a1';
export const NEXT_JOB_ID = '00000000-0000-4000-8000-0000000000a2';
export const PATIO_ID = '00000000-0000-4000-8000-0000000000b1';
export const WALK_ID = '00000000-0000-4000-8000-0000000000b2';
export const APRON_ID = '00000000-0000-4000-8000-0000000000b3';

export function createSlab(id: string, name: string): JobElement {
  const outline = [
    { x: 0, y: 0 },
    { x: 30, y: 0 },
    { x: 30, y: 20 },
    { x: 0, y: 20 },
  ];
  const params = { ...DEFAULT_SLAB_PARAMS, shape: 'rectangle' as const, outline };
  return { id, name, type: 'slab', pourNumber: 1, params };
}

export function createDraft(id: string, name: string) {
  const draft = createEmptyDraft({
    id,
    jobId: JOB_ID,
    name,
    type: 'slab',
    unitSystem: 'imperial',
  });
  return { ...draft, isEdited: true };
}

/** Returns a real store whose draft job has the id JOB_ID and holds `elements`. */
export function createJobStore(elements: JobElement[] = [], storage = createMemoryStorage()) {
  const store = createStore(createFakeServices({ storage }), {});
  store.dispatch(startJob(JOB_ID, 'Driveway'));
  elements.forEach((element) => store.dispatch(elementCommitted({ jobId: JOB_ID, element })));
  return store;
}

export function listElementNames(store: AppStore) {
  return selectJob(store.getState(), JOB_ID)?.elements.map(({ name }) => name);
}

/** Resolves after all pending microtasks, which is when an in-memory storage has been written. */
export function waitForWrites() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Opens `storage` as a launch of the app does. */
export async function openStore(storage: KeyValueStorage) {
  const result = await loadStoredSlices(storage);
  if (result.status !== 'loaded') throw new Error(`Expected a load, got "${result.status}".`);
  return createStore(createFakeServices({ storage }), result.slices);
}
