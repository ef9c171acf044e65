import type { JobElement } from '../../utils/api/generated/types.gen';
import { createUniqueName } from '../../utils/job/createUniqueName';
import { readElementDraft } from '../../utils/job/forms/readElementDraft';
import { createReviewDraft, getSpokenName } from '../../utils/job/spoken/reviewDraft';
import {
  type JobLimitIssue,
  MAX_ELEMENT_COUNT,
  validateJobLimits,
} from '../../utils/takeoff/validateJobLimits';
import { selectPendingRead } from '../describe/describeSelectors';
import { readDismissed } from '../describe/describeSlice';
import { selectJob } from '../jobs/jobSelectors';
import { elementCommitted } from '../jobs/jobsSlice';
import type { AppThunk } from '../rootState';
import { selectUnitSystem } from '../settings/settingsSlice';
import { selectElementNames, selectReviewDrafts } from './editorSelectors';
import { reviewStarted } from './editorSlice';

export type AdditionResult =
  { status: 'added' | 'invalid' } | { status: 'overLimit'; issue: JobLimitIssue };

/** Creates the drafts of the job's pending read, unless they already exist. */
export function startReview(
  jobId: string,
  getDefaultName: (type: JobElement['type']) => string,
): AppThunk {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const read = selectPendingRead(state, jobId);
    if (!read || selectReviewDrafts(state, jobId)) return;
    const unitSystem = selectUnitSystem(state);
    const usedNames = [...selectElementNames(state, jobId)];
    const reviewDrafts = read.elements.map((element) => {
      const preferredName = getSpokenName(element) ?? getDefaultName(element.type);
      const name = createUniqueName(preferredName, usedNames);
      usedNames.push(name);
      return createReviewDraft(element, { id: services.generateId(), jobId, name, unitSystem });
    });
    dispatch(reviewStarted({ jobId, reviewDrafts }));
  };
}

/** Appends the selected drafts to the job and ends the review. It adds all of them or none. */
export function addSelectedDrafts(jobId: string): AppThunk<AdditionResult> {
  return (dispatch, getState) => {
    const state = getState();
    const job = selectJob(state, jobId);
    const reviewDrafts = selectReviewDrafts(state, jobId);
    if (!job || !reviewDrafts) return { status: 'invalid' };

    // After a crash between the two writes, the job can already hold a draft's element.
    const drafts = reviewDrafts
      .filter(
        ({ draft, isSelected }) => isSelected && !job.elements.some(({ id }) => id === draft.id),
      )
      .map(({ draft }) => draft);
    const elements = drafts.flatMap((draft) => readElementDraft(draft).element ?? []);
    if (elements.length < drafts.length) return { status: 'invalid' };

    // Unfinished elements count, so that each of them can still be committed.
    if (selectElementNames(state, jobId).length + elements.length > MAX_ELEMENT_COUNT) {
      return { status: 'overLimit', issue: { code: 'tooManyElements', limit: MAX_ELEMENT_COUNT } };
    }
    const [issue] = validateJobLimits({ ...job, elements: [...job.elements, ...elements] });
    if (issue) return { status: 'overLimit', issue };

    for (const element of elements) {
      const name = createUniqueName(element.name, selectElementNames(getState(), jobId));
      dispatch(elementCommitted({ jobId, element: { ...element, name } }));
    }
    dispatch(readDismissed({ jobId }));
    return { status: 'added' };
  };
}
