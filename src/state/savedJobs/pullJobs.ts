import { selectUserJobs } from '../jobs/jobSelectors';
import type { AppThunk, RootState } from '../rootState';
import { jobCursorChanged } from '../sync/syncSlice';
import { callApiAsUser } from '../sync/syncStep';
import { hasDraftConflict } from './hasDraftConflict';
import { versionsPulled } from './savedJobsSlice';
import type { ServerVersion } from './savedJobsState';
import { parseServerVersion } from './serverVersions';

/**
 * A version waits for a later pull if it removes or changes what an element draft is based on. Done
 * then saves on the old revision, and the conflict keeps both versions.
 */
function shouldDeferVersion(state: RootState, version: ServerVersion): boolean {
  const { jobId, revision, record } = version;
  const { records, entries } = selectUserJobs(state);
  if (revision <= (records[jobId]?.revision ?? 0)) return false;
  // The repeated reply to a sent save would otherwise restore the record of a deleted job.
  if (!record && entries[jobId]?.sent) return true;
  return hasDraftConflict(state, version);
}

/** A damaged record is downloaded again by a pull from 0. */
function selectStartCursor(state: RootState, userId: string): number {
  const hasDamagedRecord = Object.values(selectUserJobs(state).records).some(({ job }) => !job);
  return hasDamagedRecord ? 0 : (state.sync.jobCursorsByUserId[userId] ?? 0);
}

/** Downloads the changes since the stored cursor, which never passes a deferred or invalid version. */
export function pullJobs(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let cursor = selectStartCursor(getState(), userId);
    let hasDeferredVersion = false;
    let hasMore = true;
    while (hasMore) {
      const page = await dispatch(callApiAsUser(userId, (api) => api.listJobs({ cursor })));
      const pageVersions = [
        ...page.jobs.map(parseServerVersion),
        ...page.deletions.map(({ id, revision }) => ({ jobId: id, revision, record: null })),
      ];
      const versions = pageVersions
        .filter((version) => version !== null)
        .filter((version) => !shouldDeferVersion(getState(), version));
      hasDeferredVersion ||= versions.length < pageVersions.length;
      dispatch(versionsPulled({ userId, versions }));
      if (!hasDeferredVersion) dispatch(jobCursorChanged({ userId, cursor: page.cursor }));
      ({ cursor, hasMore } = page);
    }
  };
}
