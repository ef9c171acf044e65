import { selectElementDraft } from '../../src/state/editor/editorSelectors';
import { elementDraftChanged } from '../../src/state/editor/editorSlice';
import { selectDraftJobWithContent, selectJob } from '../../src/state/jobs/jobSelectors';
import {
  elementCommitted,
  elementDuplicated,
  elementMoved,
  elementRenamed,
  jobChanged,
} from '../../src/state/jobs/jobsSlice';
import { startJob } from '../../src/state/jobs/jobThunks';
import {
  APRON_ID,
  createDraft,
  createJobStore,
  createSlab,
  JOB_ID,
  listElementNames,
  NEXT_JOB_ID,
  PATIO_ID,
  WALK_ID,
} from './support/stateFixtures';

const patio = createSlab(PATIO_ID, 'Patio');
const walk = createSlab(WALK_ID, 'Walk');

describe('starting a job', () => {
  it('reuses the last waste, truck and mix, and no other field', () => {
    const store = createJobStore([patio]);
    const changes = { wastePct: 8, truckCapacityYd: 9, strengthNote: '4,000', customerName: 'Ana' };
    store.dispatch(jobChanged({ jobId: JOB_ID, changes }));

    store.dispatch(startJob(NEXT_JOB_ID, 'Shop'));

    expect(selectJob(store.getState(), NEXT_JOB_ID)).toMatchObject({
      wastePct: 8,
      truckCapacityYd: 9,
      strengthNote: '4,000',
      customerName: '',
      elements: [],
    });
  });

  it('gives a job that has no content', () => {
    expect(selectDraftJobWithContent(createJobStore().getState())).toBeUndefined();
  });

  it('counts an unfinished element as content', () => {
    const store = createJobStore();
    store.dispatch(elementDraftChanged(createDraft(PATIO_ID, 'Patio')));
    expect(selectDraftJobWithContent(store.getState())?.id).toBe(JOB_ID);
  });
});

describe('editing a job', () => {
  it('ignores a change addressed to another job', () => {
    const store = createJobStore();
    store.dispatch(jobChanged({ jobId: NEXT_JOB_ID, changes: { name: 'Shop' } }));
    expect(selectJob(store.getState(), JOB_ID)?.name).toBe('Driveway');
  });

  it('commits an edited element at its existing index', () => {
    const store = createJobStore([patio, walk]);
    store.dispatch(elementCommitted({ jobId: JOB_ID, element: { ...patio, name: 'Porch' } }));
    expect(listElementNames(store)).toEqual(['Porch', 'Walk']);
  });

  it('removes the draft of a committed element', () => {
    const store = createJobStore();
    store.dispatch(elementDraftChanged(createDraft(PATIO_ID, 'Patio')));
    store.dispatch(elementCommitted({ jobId: JOB_ID, element: patio }));
    expect(selectElementDraft(store.getState(), PATIO_ID)).toBeUndefined();
  });

  it('renames the unfinished draft of a renamed element', () => {
    const store = createJobStore([patio]);
    store.dispatch(elementDraftChanged(createDraft(PATIO_ID, 'Patio')));
    store.dispatch(elementRenamed({ jobId: JOB_ID, elementId: PATIO_ID, name: 'Porch' }));
    expect(selectElementDraft(store.getState(), PATIO_ID)?.name).toBe('Porch');
  });

  it('inserts a copy after its source', () => {
    const store = createJobStore([patio, walk]);
    const copy = createSlab(APRON_ID, 'Patio 2');
    store.dispatch(elementDuplicated({ jobId: JOB_ID, sourceId: PATIO_ID, copy }));
    expect(listElementNames(store)).toEqual(['Patio', 'Patio 2', 'Walk']);
  });

  it('moves an element down by one', () => {
    const store = createJobStore([patio, walk]);
    store.dispatch(elementMoved({ jobId: JOB_ID, elementId: PATIO_ID, offset: 1 }));
    expect(listElementNames(store)).toEqual(['Walk', 'Patio']);
  });

  it('keeps the order when the first element is moved up', () => {
    const store = createJobStore([patio, walk]);
    store.dispatch(elementMoved({ jobId: JOB_ID, elementId: PATIO_ID, offset: -1 }));
    expect(listElementNames(store)).toEqual(['Patio', 'Walk']);
  });
});
