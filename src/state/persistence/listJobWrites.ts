import { NO_USER_JOBS, type SavedJobsState } from '../savedJobs/savedJobsState';
import { getJobKey, type JobKeyKind } from './jobKeys';
import { FORMAT_VERSION } from './storageFormat';

interface Write {
  key: string;
  /** Null removes the key. */
  value: string | null;
}

function listChangedValues(
  kind: JobKeyKind,
  userId: string,
  previous: Record<string, object>,
  current: Record<string, object>,
): Write[] {
  if (previous === current) return [];
  return Object.keys({ ...previous, ...current })
    .filter((jobId) => previous[jobId] !== current[jobId])
    .map((jobId) => ({
      key: getJobKey(kind, userId, jobId),
      value: current[jobId]
        ? JSON.stringify({ formatVersion: FORMAT_VERSION, ...current[jobId] })
        : null,
    }));
}

/** Returns one write per record or queue entry whose identity differs between the two states. */
export function listJobWrites(previous: SavedJobsState, current: SavedJobsState): Write[] {
  if (previous === current) return [];
  return Object.keys({ ...previous, ...current }).flatMap((userId) => {
    const previousJobs = previous[userId] ?? NO_USER_JOBS;
    const currentJobs = current[userId] ?? NO_USER_JOBS;
    return [
      ...listChangedValues('job', userId, previousJobs.records, currentJobs.records),
      ...listChangedValues('queue', userId, previousJobs.entries, currentJobs.entries),
    ];
  });
}
