import { selectElementDraft, selectInvalidJobInputs } from '../../src/state/editor/editorSelectors';
import { elementDraftChanged, jobInputRejected } from '../../src/state/editor/editorSlice';
import { selectJob } from '../../src/state/jobs/jobSelectors';
import { elementCommitted, jobChanged } from '../../src/state/jobs/jobsSlice';
import { deleteElement, startJob } from '../../src/state/jobs/jobThunks';
import { selectUndoEntry } from '../../src/state/undo/undoSlice';
import { discardDraftWithUndo, undoLastRemoval } from '../../src/state/undo/undoThunks';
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

describe('undoing a deletion', () => {
  it('restores the element at its index', () => {
    const store = createJobStore([patio, walk]);
    store.dispatch(deleteElement(JOB_ID, PATIO_ID));
    store.dispatch(undoLastRemoval());
    expect(listElementNames(store)).toEqual(['Patio', 'Walk']);
  });

  it('restores the uncommitted edits of the element', () => {
    const store = createJobStore([patio]);
    store.dispatch(elementDraftChanged(createDraft(PATIO_ID, 'Edited patio')));
    store.dispatch(deleteElement(JOB_ID, PATIO_ID));
    store.dispatch(undoLastRemoval());
    expect(selectElementDraft(store.getState(), PATIO_ID)?.name).toBe('Edited patio');
  });

  it('is withdrawn once another element is committed', () => {
    const store = createJobStore([patio]);
    store.dispatch(deleteElement(JOB_ID, PATIO_ID));
    store.dispatch(elementCommitted({ jobId: JOB_ID, element: walk }));
    expect(selectUndoEntry(store.getState())).toBeNull();
  });

  it('restores a discarded draft', () => {
    const store = createJobStore();
    const draft = createDraft(PATIO_ID, 'Patio');
    store.dispatch(elementDraftChanged(draft));
    store.dispatch(discardDraftWithUndo(PATIO_ID));
    store.dispatch(undoLastRemoval());
    expect(selectElementDraft(store.getState(), PATIO_ID)?.name).toBe('Patio');
  });
});

describe('undoing a replacement', () => {
  it('restores the job', () => {
    const store = createJobStore([patio]);
    store.dispatch(startJob(NEXT_JOB_ID, 'Shop'));
    store.dispatch(undoLastRemoval());
    expect(listElementNames(store)).toEqual(['Patio']);
  });

  it('restores unfinished elements', () => {
    const store = createJobStore();
    store.dispatch(elementDraftChanged(createDraft(APRON_ID, 'Apron')));
    store.dispatch(startJob(NEXT_JOB_ID, 'Shop'));
    store.dispatch(undoLastRemoval());
    expect(selectElementDraft(store.getState(), APRON_ID)?.name).toBe('Apron');
  });

  it('restores invalid field text', () => {
    const store = createJobStore([patio]);
    store.dispatch(jobInputRejected({ jobId: JOB_ID, fieldName: 'name', input: ' ' }));
    store.dispatch(startJob(NEXT_JOB_ID, 'Shop'));
    store.dispatch(undoLastRemoval());
    expect(selectInvalidJobInputs(store.getState(), JOB_ID)).toEqual({ name: ' ' });
  });

  it('stays available after an untouched job is replaced in turn', () => {
    const store = createJobStore([patio]);
    store.dispatch(startJob(NEXT_JOB_ID, 'Shop'));
    store.dispatch(startJob('00000000-0000-4000-8000-0000000000a3', 'Barn'));
    store.dispatch(undoLastRemoval());
    expect(listElementNames(store)).toEqual(['Patio']);
  });

  it('can itself be undone when the newer job has content', () => {
    const store = createJobStore([patio]);
    store.dispatch(startJob(NEXT_JOB_ID, 'Shop'));
    store.dispatch(jobChanged({ jobId: NEXT_JOB_ID, changes: { notes: 'Gate code 4411' } }));
    store.dispatch(undoLastRemoval());
    store.dispatch(undoLastRemoval());
    expect(selectJob(store.getState(), NEXT_JOB_ID)?.notes).toBe('Gate code 4411');
  });
});
