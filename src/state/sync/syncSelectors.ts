import { selectUserJobs } from '../jobs/jobSelectors';
import { selectUnsentPriceCount } from '../priceBook/priceBookSelectors';
import type { RootState } from '../rootState';
import { selectUserId } from '../session/sessionSelectors';
import { selectUnsentTitleBlockCount } from '../titleBlock/titleBlockSelectors';

/** The number of the signed-in user's unconfirmed changes: jobs, prices and the title block. */
export function selectUnsentCount(state: RootState): number {
  return (
    Object.keys(selectUserJobs(state).entries).length +
    selectUnsentPriceCount(state) +
    selectUnsentTitleBlockCount(state)
  );
}

export function selectHasPullFailed(state: RootState): boolean {
  return state.syncStatus.hasCycleFailed;
}

/** True from sign-in until the user's first page of jobs arrives or a sync cycle fails. */
export function selectIsFirstPullPending(state: RootState): boolean {
  const userId = selectUserId(state);
  return (
    userId !== null && !(userId in state.sync.jobCursorsByUserId) && !selectHasPullFailed(state)
  );
}

export function selectIsPaywallRequested(state: RootState): boolean {
  return state.syncStatus.isPaywallRequested;
}
