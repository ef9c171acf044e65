import { selectUserJobs } from '../jobs/jobSelectors';
import type { RootState } from '../rootState';
import { selectUserId } from '../session/sessionSelectors';

/** The number of the signed-in user's jobs with changes that the server has not confirmed. */
export function selectUnsentCount(state: RootState): number {
  return Object.keys(selectUserJobs(state).entries).length;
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
