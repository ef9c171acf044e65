import { createAction, createSlice } from '@reduxjs/toolkit';

export interface PersistenceState {
  hasWriteFailed: boolean;
}

const initialState: PersistenceState = { hasWriteFailed: false };

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState,
  reducers: {
    writeFailed(state) {
      state.hasWriteFailed = true;
    },
    writesCompleted(state) {
      state.hasWriteFailed = false;
    },
  },
  selectors: {
    selectHasWriteFailed: (state) => state.hasWriteFailed,
  },
});

export const writeRetryRequested = createAction('persistence/writeRetryRequested');
export const { writeFailed, writesCompleted } = persistenceSlice.actions;
export const { selectHasWriteFailed } = persistenceSlice.selectors;
