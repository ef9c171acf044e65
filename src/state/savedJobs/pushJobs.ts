import { ApiFailure } from '../../utils/api/apiFailure';
import { createI18n } from '../../utils/i18n/createI18n';
import { selectUserJobs } from '../jobs/jobSelectors';
import type { AppThunk, RootState } from '../rootState';
import { selectIsPaid, selectUserId } from '../session/sessionSelectors';
import { callApiAsUser } from '../sync/syncStep';
import { parseConflict, resolveConflict } from './resolveConflict';
import { mutationConfirmed, mutationRefused, mutationStarted } from './savedJobsSlice';

function selectNextJobId(state: RootState, skippedJobIds: Set<string>): string | undefined {
  const [next] = Object.entries(selectUserJobs(state).entries)
    .filter(([jobId]) => !skippedJobIds.has(jobId))
    .filter(
      ([, { failure }]) =>
        !failure || (failure.type === 'needsSubscription' && selectIsPaid(state)),
    )
    .sort(([, first], [, second]) => first.sequence - second.sequence);
  return next?.[0];
}

function describeRejection({ status }: ApiFailure): string {
  return createI18n().t(status === 413 ? 'sync.tooLarge' : 'sync.rejected');
}

/** Applies a refusal that concerns one job. Rethrows any other `error`, which keeps the entry. */
function handleRefusal(userId: string, jobId: string, error: unknown): AppThunk {
  return (dispatch, getState) => {
    if (!(error instanceof ApiFailure)) throw error;
    const change = selectUserJobs(getState()).entries[jobId]?.sent?.change;
    const conflict = error.kind === 'conflict' ? parseConflict(jobId, error.details) : null;

    if (conflict) {
      dispatch(resolveConflict(userId, conflict));
    } else if (error.status === 404 && change?.type === 'delete') {
      dispatch(resolveConflict(userId, { jobId, revision: 0, record: null }));
    } else if (error.kind === 'forbidden') {
      dispatch(mutationRefused({ userId, jobId, failure: { type: 'needsSubscription' } }));
    } else if (error.kind === 'rejected' || error.kind === 'conflict') {
      dispatch(
        mutationRefused({
          userId,
          jobId,
          failure: { type: 'rejected', reason: describeRejection(error) },
        }),
      );
    } else {
      throw error;
    }
  };
}

function sendMutation(userId: string, jobId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(mutationStarted({ userId, jobId, mutationId: services.generateId() }));
    const entry = selectUserJobs(getState()).entries[jobId];
    if (!entry?.sent) throw new Error('The queue entry has neither sent nor unsent.');
    const { mutationId, change } = entry.sent;
    const { baseRevision } = entry;
    try {
      const { revision } = await dispatch(
        callApiAsUser(userId, (api) =>
          change.type === 'save'
            ? api.saveJob({ mutationId, baseRevision, job: change.job })
            : api.deleteJob({ id: jobId, mutationId, baseRevision }),
        ),
      );
      dispatch(mutationConfirmed({ userId, jobId, revision }));
    } catch (error) {
      dispatch(handleRefusal(userId, jobId, error));
    }
  };
}

/** Replays the user's queue in order, one request at a time. */
export function pushJobs(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const refusedJobIds = new Set<string>();
    while (selectUserId(getState()) === userId) {
      const jobId = selectNextJobId(getState(), refusedJobIds);
      if (jobId === undefined) return;
      await dispatch(sendMutation(userId, jobId));
      const entry = selectUserJobs(getState()).entries[jobId];
      // `sent` remains after a 403 or a deferred conflict.
      if (entry?.failure || entry?.sent) refusedJobIds.add(jobId);
    }
  };
}
