import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { elementDraftChanged } from '../editor/editorSlice';
import {
  draftJobReplaced,
  elementCommitted,
  elementDeleted,
  elementDuplicated,
} from '../jobs/jobsSlice';
import { phoneWiped } from '../persistence/wipeActions';
import { pricesEdited } from '../priceBook/priceBookSlice';
import { jobDeleted } from '../savedJobs/savedJobsSlice';
import { sessionExpired, signedOut } from '../session/sessionSlice';
import type { UndoEntry, UndoState } from './undoEntry';

const initialState: UndoState = { entry: null };

export const undoSlice = createSlice({
  name: 'undo',
  initialState,
  reducers: {
    undoOffered(state, { payload }: PayloadAction<UndoEntry>) {
      state.entry = payload;
    },
    undoDismissed(state) {
      state.entry = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(draftJobReplaced, (state, { payload: { previous } }) => {
        if (previous) state.entry = { type: 'jobReplaced', snapshot: previous };
        else if (state.entry?.type !== 'jobReplaced') state.entry = null;
      })
      .addCase(elementDeleted, (state, { payload }) => {
        state.entry = { type: 'elementDeleted', deleted: payload };
      })
      .addCase(jobDeleted, (state, { payload: { snapshot } }) => {
        state.entry = { type: 'jobDeleted', snapshot };
      })
      // Restoring the item could otherwise give its material a second price.
      .addCase(pricesEdited, (state) => {
        if (state.entry?.type === 'priceItemDeleted') state.entry = null;
      })
      .addCase(phoneWiped, (state, { payload }) =>
        payload.isOtherUserSignedIn ? state : initialState,
      )
      .addMatcher(isAnyOf(signedOut, sessionExpired), () => initialState)
      // After these actions, restoring an element could exceed a job limit or overwrite newer text.
      .addMatcher(isAnyOf(elementCommitted, elementDuplicated, elementDraftChanged), (state) => {
        if (state.entry?.type !== 'jobReplaced') state.entry = null;
      });
  },
  selectors: {
    selectUndoEntry: (state) => state.entry,
  },
});

export const { undoOffered, undoDismissed } = undoSlice.actions;
export const { selectUndoEntry } = undoSlice.selectors;
