import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import {
  descriptionTextChanged,
  readFailed,
  readStarted,
  readSucceeded,
  recordingChanged,
} from './describeSlice';
import type { ReadFailure } from './readFailure';

export type ReadStatus = 'idle' | 'reading' | ReadFailure;

/** By job ID. Not persisted: no request outlives the process. */
export type ReadStatusState = Record<string, ReadStatus>;

const initialState: ReadStatusState = {};

export const readStatusSlice = createSlice({
  name: 'readStatus',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(readStarted, (state, { payload }) => {
        state[payload.jobId] = 'reading';
      })
      .addCase(readFailed, (state, { payload }) => {
        state[payload.jobId] = payload.failure;
      })
      .addMatcher(
        isAnyOf(readSucceeded, descriptionTextChanged, recordingChanged),
        (state, { payload }) => {
          delete state[payload.jobId];
        },
      );
  },
});
