import { createSelector } from '@reduxjs/toolkit';
import type { ElementDraft } from '../../utils/job/forms/elementDraft';
import type { ReviewDraft } from '../../utils/job/spoken/reviewDraft';
import { selectJob } from '../jobs/jobSelectors';
import type { RootState } from '../rootState';
import type { InvalidJobInputs } from './editorState';

const NO_INVALID_INPUTS: InvalidJobInputs = {};

export function selectReviewDrafts(state: RootState, jobId: string): ReviewDraft[] | undefined {
  return state.editor.reviewDraftsByJobId[jobId];
}

function selectReviewDraft(state: RootState, elementId: string): ReviewDraft | undefined {
  return Object.values(state.editor.reviewDraftsByJobId)
    .flat()
    .find(({ draft }) => draft.id === elementId);
}

export function selectIsUnderReview(state: RootState, elementId: string): boolean {
  return selectReviewDraft(state, elementId) !== undefined;
}

/** The draft that the editor opens for `elementId`, whether or not it is under review. */
export function selectElementDraft(state: RootState, elementId: string): ElementDraft | undefined {
  return (
    selectReviewDraft(state, elementId)?.draft ??
    state.editor.elementDrafts.find(({ id }) => id === elementId)
  );
}

/** Edited drafts: of new elements, and of elements that are in the job. */
export const selectUnfinishedDrafts = createSelector(
  [(state: RootState) => state.editor.elementDrafts, (_state: RootState, jobId: string) => jobId],
  (drafts, jobId) => drafts.filter((draft) => draft.jobId === jobId && draft.isEdited),
);

/** `newCount` drafts are missing from the totals; `editedCount` are counted as last committed. */
export const selectUnfinishedCounts = createSelector(
  [selectJob, selectUnfinishedDrafts],
  (job, drafts) => {
    const editedCount = drafts.filter((draft) =>
      job?.elements.some(({ id }) => id === draft.id),
    ).length;
    return { newCount: drafts.length - editedCount, editedCount };
  },
);

export function selectInvalidJobInputs(state: RootState, jobId: string): InvalidJobInputs {
  return state.editor.invalidInputsByJobId[jobId] ?? NO_INVALID_INPUTS;
}

/** One name per element of the job, committed or not. */
export const selectElementNames = createSelector(
  [selectJob, selectUnfinishedDrafts],
  (job, drafts) => {
    const entries = [...(job?.elements ?? []), ...drafts];
    return [...new Map(entries.map(({ id, name }) => [id, name])).values()];
  },
);
