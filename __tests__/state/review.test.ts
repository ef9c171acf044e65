import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import type { AppStore } from '../../src/state/createStore';
import { selectPendingRead } from '../../src/state/describe/describeSelectors';
import {
  descriptionTextChanged,
  readDismissed,
  readSucceeded,
} from '../../src/state/describe/describeSlice';
import { selectReviewDrafts, selectUnfinishedDrafts } from '../../src/state/editor/editorSelectors';
import { elementDraftChanged, reviewSelectionChanged } from '../../src/state/editor/editorSlice';
import { addSelectedDrafts, startReview } from '../../src/state/editor/reviewThunks';
import { selectDraftJobWithContent } from '../../src/state/jobs/jobSelectors';
import { elementCommitted } from '../../src/state/jobs/jobsSlice';
import { phoneWiped } from '../../src/state/persistence/wipeActions';
import type { SpokenElement } from '../../src/utils/api/generated/types.gen';
import { setFieldInput } from '../../src/utils/job/forms/fieldPath';
import { createLength, SPOKEN_GARAGE, SPOKEN_PATIO, SPOKEN_PIERS } from '../fixtures/spokenDrafts';
import {
  createJobStore,
  createSlab,
  JOB_ID,
  listElementNames,
  openStore,
  PATIO_ID,
  waitForWrites,
} from './support/stateFixtures';

const SPOKEN_PATIO_WITHOUT_WIDTH = { ...SPOKEN_PATIO, width: null };

function openReview(elements: SpokenElement[], store = createJobStore()) {
  store.dispatch(descriptionTextChanged({ jobId: JOB_ID, text: 'Description' }));
  store.dispatch(readSucceeded({ jobId: JOB_ID, read: { transcript: 'Description', elements } }));
  store.dispatch(startReview(JOB_ID, (type) => type));
  return store;
}

function getFirstDraft(store: AppStore) {
  const [reviewDraft] = selectReviewDrafts(store.getState(), JOB_ID) ?? [];
  if (!reviewDraft) throw new Error('The job has no drafts under review.');
  return reviewDraft.draft;
}

function enterWidth(store: AppStore) {
  store.dispatch(elementDraftChanged(setFieldInput(getFirstDraft(store), 'form.size.width', 9)));
}

test('starting a review leaves the job unchanged', () => {
  expect(listElementNames(openReview([SPOKEN_GARAGE]))).toEqual([]);
});

test('an edited draft under review is not an unfinished element', () => {
  const store = openReview([SPOKEN_PATIO_WITHOUT_WIDTH]);
  enterWidth(store);
  expect(selectUnfinishedDrafts(store.getState(), JOB_ID)).toEqual([]);
});

test('a draft job under review has content, so a new job does not drop it', () => {
  expect(selectDraftJobWithContent(openReview([SPOKEN_GARAGE]).getState())?.id).toBe(JOB_ID);
});

test('only the selected drafts are added', () => {
  const store = openReview([SPOKEN_GARAGE, SPOKEN_PIERS]);
  store.dispatch(
    reviewSelectionChanged({
      jobId: JOB_ID,
      elementId: getFirstDraft(store).id,
      isSelected: false,
    }),
  );
  store.dispatch(addSelectedDrafts(JOB_ID));
  expect(listElementNames(store)).toEqual(['pier']);
});

test('adding dismisses the read', () => {
  const store = openReview([SPOKEN_GARAGE]);
  store.dispatch(addSelectedDrafts(JOB_ID));
  expect(selectPendingRead(store.getState(), JOB_ID)).toBeNull();
});

test('a draft with the name of an element is appended under a new name', () => {
  const store = openReview([SPOKEN_PATIO], createJobStore([createSlab(PATIO_ID, 'Patio')]));
  store.dispatch(addSelectedDrafts(JOB_ID));
  expect(listElementNames(store)).toEqual(['Patio', 'Patio 2']);
});

test('an element that already has the ID of a draft is not overwritten', () => {
  const store = openReview([SPOKEN_GARAGE]);
  store.dispatch(
    elementCommitted({ jobId: JOB_ID, element: createSlab(getFirstDraft(store).id, 'Renamed') }),
  );
  store.dispatch(addSelectedDrafts(JOB_ID));
  expect(listElementNames(store)).toEqual(['Renamed']);
});

test.each([
  ['a thickness of 30 in', { ...SPOKEN_PATIO, thickness: createLength(30, 'in') }],
  ['a missing width', SPOKEN_PATIO_WITHOUT_WIDTH],
])('nothing is added while a selected draft has %s', (_, invalidElement) => {
  const store = openReview([SPOKEN_PIERS, invalidElement]);
  expect(store.dispatch(addSelectedDrafts(JOB_ID))).toEqual({ status: 'invalid' });
  expect(listElementNames(store)).toEqual([]);
});

test('nothing is added beyond 100 elements', () => {
  const store = openReview(
    Array(100).fill(SPOKEN_PATIO),
    createJobStore([createSlab(PATIO_ID, 'Walk')]),
  );
  expect(store.dispatch(addSelectedDrafts(JOB_ID))).toMatchObject({
    issue: { code: 'tooManyElements' },
  });
  expect(listElementNames(store)).toEqual(['Walk']);
});

test('nothing is added beyond the bar limit', () => {
  const size = { length: createLength(900, 'ft'), width: createLength(900, 'ft') };
  const store = openReview(
    Array(20).fill({ ...SPOKEN_GARAGE, ...size, barSpacing: createLength(6, 'in') }),
  );
  expect(store.dispatch(addSelectedDrafts(JOB_ID))).toMatchObject({
    issue: { code: 'tooManyBars' },
  });
});

test('a corrected draft survives a restart', async () => {
  const storage = createMemoryStorage();
  enterWidth(openReview([SPOKEN_PATIO_WITHOUT_WIDTH], createJobStore([], storage)));
  await waitForWrites();
  const store = await openStore(storage);
  store.dispatch(startReview(JOB_ID, (type) => type));
  store.dispatch(addSelectedDrafts(JOB_ID));
  expect(listElementNames(store)).toEqual(['Patio']);
});

test('dismissing the read removes its drafts', () => {
  const store = openReview([SPOKEN_GARAGE]);
  store.dispatch(readDismissed({ jobId: JOB_ID }));
  expect(selectReviewDrafts(store.getState(), JOB_ID)).toBeUndefined();
});

test('wiping the phone removes the drafts', () => {
  const store = openReview([SPOKEN_GARAGE]);
  store.dispatch(phoneWiped({ keptJobIds: [] }));
  expect(selectReviewDrafts(store.getState(), JOB_ID)).toBeUndefined();
});
