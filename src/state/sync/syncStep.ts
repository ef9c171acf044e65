import { ApiFailure } from '../../utils/api/apiFailure';
import type { ApiClient } from '../../utils/api/createApiClient';
import type { AppThunk } from '../rootState';
import { callApi } from '../session/callApi';
import { selectUserId } from '../session/sessionSelectors';

/** One part of a sync cycle. A rejection ends the cycle, which is then retried with backoff. */
export type SyncStep = (userId: string) => AppThunk<Promise<void>>;

/** Ends a cycle for an expected reason that is not an `ApiFailure`. */
export class SyncInterruption extends Error {}

/** Classifies a failure that concerns one change. Rethrows any other `error`, to end the cycle. */
export function getRefusal(error: unknown): 'needsSubscription' | 'rejected' {
  if (!(error instanceof ApiFailure)) throw error;
  if (error.kind === 'forbidden') return 'needsSubscription';
  if (error.kind === 'rejected' || error.kind === 'conflict') return 'rejected';
  throw error;
}

/**
 * Sends `request` once the current state is in storage. Throws `SyncInterruption` in place of the
 * request or its outcome if `userId` is no longer signed in.
 */
export function callApiAsUser<Reply>(
  userId: string,
  request: (api: ApiClient) => Promise<Reply>,
): AppThunk<Promise<Reply>> {
  return async (dispatch, getState, { flushWrites }) => {
    function assertSignedIn(): void {
      if (selectUserId(getState()) !== userId) {
        throw new SyncInterruption('The userId of the sync cycle is no longer signed in.');
      }
    }

    if (!(await flushWrites())) throw new SyncInterruption('A write to storage failed.');
    assertSignedIn();
    try {
      return await dispatch(callApi(request));
    } finally {
      assertSignedIn();
    }
  };
}
