import { createSelector } from '@reduxjs/toolkit';
import type { ElementDraft } from '../../utils/job/forms/elementDraft';
import type { RootState } from '../rootState';
import type { InvalidJobText } from './editorState';

const NO_INVALID_TEXT: InvalidJobText = {};

export function selectElementDraft(state: RootState, elementId: string): ElementDraft | undefined {
  return state.editor.elementDrafts.find(({ id }) => id === elementId);
}

/** Drafts of new elements, and uncommitted edits of elements that are in the job. */
export const selectUnfinishedDrafts = createSelector(
  [(state: RootState) => state.editor.elementDrafts, (_state: RootState, jobId: string) => jobId],
  (drafts, jobId) => drafts.filter((draft) => draft.jobId === jobId),
);

export function selectInvalidJobText(state: RootState, jobId: string): InvalidJobText {
  return state.editor.invalidTextByJobId[jobId] ?? NO_INVALID_TEXT;
}
