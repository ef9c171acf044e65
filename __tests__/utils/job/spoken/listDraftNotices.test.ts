import type { SpokenElement } from '../../../../src/utils/api/generated/types.gen';
import { readElementDraft } from '../../../../src/utils/job/forms/readElementDraft';
import { listDraftNotices } from '../../../../src/utils/job/spoken/listDraftNotices';
import { listDraftValues } from '../../../../src/utils/job/spoken/listDraftValues';
import { createReviewDraft, type ReviewDraft } from '../../../../src/utils/job/spoken/reviewDraft';
import {
  SPOKEN_FOUNDATION,
  SPOKEN_GARAGE,
  SPOKEN_PATIO,
  SPOKEN_PIERS,
} from '../../../fixtures/spokenDrafts';

const ID = '00000000-0000-4000-8000-000000000001';

function convertElement(element: SpokenElement) {
  return createReviewDraft(element, { id: ID, jobId: ID, name: 'Draft', unitSystem: 'imperial' });
}

function listNotices(reviewDraft: ReviewDraft) {
  const values = listDraftValues(reviewDraft, readElementDraft(reviewDraft.draft));
  return listDraftNotices(reviewDraft, values);
}

test.each([SPOKEN_GARAGE, SPOKEN_FOUNDATION, SPOKEN_PIERS])(
  'a #8 bar in a $type is reported as replaced',
  (element) => {
    expect(listNotices(convertElement({ ...element, hasRebar: true, barNumber: 8 }))).toEqual([
      { code: 'barSizeReplaced', barNumber: 8, barSize: '#4' },
    ]);
  },
);

test('an unsaid bar size has no notice', () => {
  expect(listNotices(convertElement({ ...SPOKEN_PATIO, hasRebar: true }))).toEqual([]);
});

test('changing the replaced bar size removes the notice', () => {
  const reviewDraft = convertElement({ ...SPOKEN_GARAGE, barNumber: 8 });
  if (reviewDraft.draft.type === 'slab') reviewDraft.draft.form.rebar.barSize = '#6';
  expect(listNotices(reviewDraft)).toEqual([]);
});

test('bolts on a slab without thickened edges are reported as omitted', () => {
  expect(listNotices(convertElement({ ...SPOKEN_PATIO, hasAnchorBolts: true }))).toEqual([
    { code: 'boltsOmitted' },
  ]);
});

test('bolts on a slab with thickened edges have no notice', () => {
  expect(listNotices(convertElement({ ...SPOKEN_GARAGE, hasAnchorBolts: true }))).toEqual([]);
});
