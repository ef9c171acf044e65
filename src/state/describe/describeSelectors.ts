import { MONTHLY_READ_LIMIT } from '../../utils/api/readLimits';
import type { RootState } from '../rootState';
import { selectAccount, selectEstimatedServerTimeMs } from '../session/sessionSelectors';
import { EMPTY_DESCRIPTION } from './describeSlice';
import type { JobDescription, PendingRead } from './describeState';
import type { ReadStatus } from './readStatusSlice';

export function selectDescription(state: RootState, jobId: string): JobDescription {
  return state.describe.byJobId[jobId] ?? EMPTY_DESCRIPTION;
}

export function selectPendingRead(state: RootState, jobId: string): PendingRead | null {
  return selectDescription(state, jobId).pendingRead;
}

export function selectReadStatus(state: RootState, jobId: string): ReadStatus {
  return state.readStatus[jobId] ?? 'idle';
}

/** A count from an earlier month is ignored, so the limit also lifts without a network. */
export function selectReadsLeft(state: RootState): number {
  const account = selectAccount(state);
  if (!account || Date.parse(account.aiReadsResetAt) <= selectEstimatedServerTimeMs(state)) {
    return MONTHLY_READ_LIMIT;
  }
  return Math.max(0, MONTHLY_READ_LIMIT - account.aiReadsUsed);
}

/** Input that was already sent stays retryable: it can be the last read, with its reply lost. */
export function selectIsReadBlocked(state: RootState, jobId: string): boolean {
  return selectReadsLeft(state) === 0 && selectDescription(state, jobId).requestId === null;
}
