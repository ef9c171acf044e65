import { ApiFailure } from '../../utils/api/apiFailure';
import type { AppThunk } from '../rootState';
import { pullJobs } from '../savedJobs/pullJobs';
import { pushJobs } from '../savedJobs/pushJobs';
import { rejectionsCleared } from '../savedJobs/savedJobsSlice';
import { selectUserId } from '../session/sessionSelectors';
import type { SyncResult } from './syncState';
import { cycleEnded } from './syncStatusSlice';
import { SyncInterruption, type SyncStep } from './syncStep';

const SYNC_STEPS: SyncStep[] = [pushJobs, pullJobs];

/** Call this through `requestSyncCycle`, which keeps cycles from overlapping. */
export function runSyncCycle(): AppThunk<Promise<SyncResult>> {
  return async (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    if (userId === null) return { status: 'succeeded' };
    let result: SyncResult = { status: 'succeeded' };
    try {
      for (const step of SYNC_STEPS) await dispatch(step(userId));
    } catch (error) {
      result = { status: 'failed' };
      const isExpected = error instanceof ApiFailure || error instanceof SyncInterruption;
      if (!isExpected) services.crashReporter.reportError(error);
    }
    if (selectUserId(getState()) === userId) dispatch(cycleEnded(result));
    return result;
  };
}

export function syncInBackground(): AppThunk<Promise<SyncResult>> {
  return (_dispatch, _getState, { requestSyncCycle }) => requestSyncCycle();
}

/** Syncs at the user's request, which also repeats changes that the server rejected. */
export function syncJobs(): AppThunk<Promise<SyncResult>> {
  return (dispatch, getState, { requestSyncCycle }) => {
    const userId = selectUserId(getState());
    if (userId !== null) dispatch(rejectionsCleared(userId));
    return requestSyncCycle();
  };
}
