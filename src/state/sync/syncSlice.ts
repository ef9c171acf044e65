import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FORMAT_VERSION } from '../persistence/storageFormat';
import { phoneWiped } from '../persistence/wipeActions';
import type { SyncState } from './syncState';

const initialState: SyncState = { formatVersion: FORMAT_VERSION, jobCursorsByUserId: {} };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    jobCursorChanged(state, { payload }: PayloadAction<{ userId: string; cursor: number }>) {
      state.jobCursorsByUserId[payload.userId] = payload.cursor;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(phoneWiped, (state, { payload }) => {
      delete state.jobCursorsByUserId[payload.userId];
    });
  },
});

export const { jobCursorChanged } = syncSlice.actions;
