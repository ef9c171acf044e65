import { ApiFailure } from '../../utils/api/apiFailure';
import { pullPriceBook, pushPriceBook } from '../priceBook/syncPriceBook';
import type { AppThunk } from '../rootState';
import { pullJobs } from '../savedJobs/pullJobs';
import { pushJobs } from '../savedJobs/pushJobs';
import { rejectionsCleared } from '../savedJobs/savedJobsSlice';
import { selectUserId } from '../session/sessionSelectors';
import { pushLogo } from '../titleBlock/syncLogo';
import { pullTitleBlock, pushTitleBlock } from '../titleBlock/syncTitleBlock';
import type { SyncResult } from './syncState';
import { cycleEnded } from './syncStatusSlice';
import { SyncInterruption, type SyncStep } from './syncStep';

/** The logo is last, because a weak connection can time out on it in every cycle. */
const SYNC_STEPS: SyncStep[] = [
  pushJobs,
  pullJobs,
  pushPriceBook,
  pullPriceBook,
  pushTitleBlock,
  pullTitleBlock,
  pushLogo,
];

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
export function syncAccountData(): AppThunk<Promise<SyncResult>> {
  return (dispatch, getState, { requestSyncCycle }) => {
    const userId = selectUserId(getState());
    if (userId !== null) dispatch(rejectionsCleared(userId));
    return requestSyncCycle();
  };
}
