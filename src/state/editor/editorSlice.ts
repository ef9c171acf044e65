import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ElementDraft } from '../../utils/job/forms/elementDraft';
import type { FieldInput } from '../../utils/job/forms/fieldInput';
import {
  draftJobReplaced,
  elementCommitted,
  elementDeleted,
  elementPourChanged,
  elementRenamed,
  elementRestored,
} from '../jobs/jobsSlice';
import { FORMAT_VERSION } from '../persistence/storageFormat';
import type { EditorState } from './editorState';

const initialState: EditorState = {
  formatVersion: FORMAT_VERSION,
  elementDrafts: [],
  invalidInputsByJobId: {},
};

function upsertDraft(state: EditorState, draft: ElementDraft): void {
  const index = state.elementDrafts.findIndex(({ id }) => id === draft.id);
  if (index === -1) state.elementDrafts.push(draft);
  else state.elementDrafts[index] = draft;
}

function removeDraft(state: EditorState, elementId: string): void {
  const index = state.elementDrafts.findIndex(({ id }) => id === elementId);
  if (index !== -1) state.elementDrafts.splice(index, 1);
}

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    elementDraftChanged(state, { payload }: PayloadAction<ElementDraft>) {
      upsertDraft(state, payload);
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
      delete state.invalidInputsByJobId[payload.jobId]?.[payload.fieldName];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(draftJobReplaced, (state, { payload: { next } }) => {
        state.elementDrafts = next.elementDrafts;
        state.invalidInputsByJobId = { [next.job.id]: next.invalidInputs };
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
      });
  },
});

export const { elementDraftChanged, elementDraftDiscarded, jobInputRejected, jobInputAccepted } =
  editorSlice.actions;
