import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { phoneWiped } from '../persistence/wipeActions';
import { jobSaved, mutationRefused } from '../savedJobs/savedJobsSlice';
import { networkChanged, sessionExpired, signedOut } from '../session/sessionSlice';
import type { SyncResult, SyncStatusState } from './syncState';

const initialState: SyncStatusState = {
  hasCycleFailed: false,
  justSavedJobId: null,
  isPaywallRequested: false,
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    cycleEnded(state, { payload }: PayloadAction<SyncResult>) {
      state.hasCycleFailed = payload.status === 'failed';
      state.justSavedJobId = null;
    },
    paywallOpened(state) {
      state.isPaywallRequested = false;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(jobSaved, (state, { payload }) => {
        state.justSavedJobId = payload.job.id;
      })
      // A save that waited for the network is a replay.
      .addCase(networkChanged, (state) => {
        state.justSavedJobId = null;
      })
      .addCase(mutationRefused, (state, { payload: { jobId, failure } }) => {
        if (failure.type === 'needsSubscription' && jobId === state.justSavedJobId) {
          state.isPaywallRequested = true;
        }
      })
      .addMatcher(isAnyOf(signedOut, sessionExpired, phoneWiped), () => initialState);
  },
});

export const { cycleEnded, paywallOpened } = syncStatusSlice.actions;
