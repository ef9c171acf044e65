import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { ElementDraft } from '../../utils/job/forms/elementDraft';
import type { FieldInput } from '../../utils/job/forms/fieldInput';
import type { ReviewDraft } from '../../utils/job/spoken/reviewDraft';
import { descriptionRemoved, readDismissed, readSucceeded } from '../describe/describeSlice';
import {
  draftJobReplaced,
  elementCommitted,
  elementDeleted,
  elementPourChanged,
  elementRenamed,
  elementRestored,
} from '../jobs/jobsSlice';
import { FORMAT_VERSION } from '../persistence/storageFormat';
import { phoneWiped } from '../persistence/wipeActions';
import { jobDeleted, jobRestored } from '../savedJobs/savedJobsSlice';
import type { JobSnapshot } from '../undo/undoEntry';
import type { EditorState } from './editorState';

const initialState: EditorState = {
  formatVersion: FORMAT_VERSION,
  elementDrafts: [],
  reviewDraftsByJobId: {},
  invalidInputsByJobId: {},
};

function upsertDraft(state: EditorState, draft: ElementDraft): void {
  const index = state.elementDrafts.findIndex(({ id }) => id === draft.id);
  if (index === -1) state.elementDrafts.push(draft);
  else state.elementDrafts[index] = draft;
}

function findReviewDraft(
  state: EditorState,
  jobId: string,
  elementId: string,
): ReviewDraft | undefined {
  return state.reviewDraftsByJobId[jobId]?.find(({ draft }) => draft.id === elementId);
}

function removeDraft(state: EditorState, elementId: string): void {
  const index = state.elementDrafts.findIndex(({ id }) => id === elementId);
  if (index !== -1) state.elementDrafts.splice(index, 1);
}

function removeJobInputs(state: EditorState, shouldRemove: (jobId: string) => boolean): void {
  state.elementDrafts = state.elementDrafts.filter(({ jobId }) => !shouldRemove(jobId));
  for (const jobId of Object.keys(state.invalidInputsByJobId).filter(shouldRemove)) {
    delete state.invalidInputsByJobId[jobId];
  }
}

function restoreJobInputs(state: EditorState, snapshot: JobSnapshot): void {
  snapshot.elementDrafts.forEach((draft) => upsertDraft(state, draft));
  if (Object.keys(snapshot.invalidInputs).length > 0) {
    state.invalidInputsByJobId[snapshot.job.id] = snapshot.invalidInputs;
  }
}

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    elementDraftChanged(state, { payload }: PayloadAction<ElementDraft>) {
      const reviewDraft = findReviewDraft(state, payload.jobId, payload.id);
      if (reviewDraft) reviewDraft.draft = payload;
      else upsertDraft(state, payload);
    },
    reviewStarted(
      state,
      { payload }: PayloadAction<{ jobId: string; reviewDrafts: ReviewDraft[] }>,
    ) {
      state.reviewDraftsByJobId[payload.jobId] = payload.reviewDrafts;
    },
    reviewSelectionChanged(
      state,
      { payload }: PayloadAction<{ jobId: string; elementId: string; isSelected: boolean }>,
    ) {
      const reviewDraft = findReviewDraft(state, payload.jobId, payload.elementId);
      if (reviewDraft) reviewDraft.isSelected = payload.isSelected;
    },
    elementDraftDiscarded(state, { payload: elementId }: PayloadAction<string>) {
      removeDraft(state, elementId);
    },
    jobInputRejected(
      state,
      { payload }: PayloadAction<{ jobId: string; fieldName: string; input: string | FieldInput }>,
    ) {
      const { jobId, fieldName, input } = payload;
      state.invalidInputsByJobId[jobId] = {
        ...state.invalidInputsByJobId[jobId],
        [fieldName]: input,
      };
    },
    jobInputAccepted(state, { payload }: PayloadAction<{ jobId: string; fieldName: string }>) {
      const inputs = state.invalidInputsByJobId[payload.jobId];
      if (!inputs) return;
      delete inputs[payload.fieldName];
      if (Object.keys(inputs).length === 0) delete state.invalidInputsByJobId[payload.jobId];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(draftJobReplaced, (state, { payload }) => {
        removeJobInputs(state, (jobId) => jobId === payload.previousJobId);
        restoreJobInputs(state, payload.next);
      })
      .addCase(jobDeleted, (state, { payload }) =>
        removeJobInputs(state, (jobId) => jobId === payload.snapshot.job.id),
      )
      .addCase(jobRestored, (state, { payload }) => restoreJobInputs(state, payload.snapshot))
      .addCase(phoneWiped, (state, { payload }) => {
        const isWiped = (jobId: string): boolean => !payload.keptJobIds.includes(jobId);
        removeJobInputs(state, isWiped);
        for (const jobId of Object.keys(state.reviewDraftsByJobId).filter(isWiped)) {
          delete state.reviewDraftsByJobId[jobId];
        }
      })
      .addCase(elementCommitted, (state, { payload }) => removeDraft(state, payload.element.id))
      .addCase(elementDeleted, (state, { payload }) => removeDraft(state, payload.element.id))
      .addCase(elementRestored, (state, { payload }) => {
        if (payload.draft) upsertDraft(state, payload.draft);
      })
      .addCase(elementPourChanged, (state, { payload }) => {
        const draft = state.elementDrafts.find(({ id }) => id === payload.elementId);
        if (!draft) return;
        if (draft.type === 'foundation' && draft.form.wallPourNumber === draft.pourNumber) {
          draft.form.wallPourNumber = null;
        }
        draft.pourNumber = payload.pourNumber;
      })
      .addCase(elementRenamed, (state, { payload }) => {
        const draft = state.elementDrafts.find(({ id }) => id === payload.elementId);
        if (draft) draft.name = payload.name;
      })
      .addMatcher(
        isAnyOf(readSucceeded, readDismissed, descriptionRemoved),
        (state, { payload }) => {
          delete state.reviewDraftsByJobId[payload.jobId];
        },
      );
  },
});

export const {
  elementDraftChanged,
  elementDraftDiscarded,
  reviewStarted,
  reviewSelectionChanged,
  jobInputRejected,
  jobInputAccepted,
} = editorSlice.actions;
