import { createSelector } from '@reduxjs/toolkit';
import type { Job } from '../../utils/api/generated/types.gen';
import { createJob } from '../../utils/job/createJob';
import type { RootState } from '../rootState';
import {
  getCurrentJob,
  isReadableJob,
  NO_USER_JOBS,
  type UserJobs,
} from '../savedJobs/savedJobsState';
import { selectIsPaid, selectUserId } from '../session/sessionSelectors';

export type SavedJobItem = { updatedAtMs: number; failureReason?: string } & (
  | { job: Job; syncStatus: 'synced' | 'pending' | 'needsSubscription' | 'failed' }
  | { job: Pick<Job, 'id' | 'name'>; syncStatus: 'needsUpdate' }
);

const DEFAULT_JOB = createJob('', '');

/** The signed-in user's jobs. Nothing else reads those of other users. */
export function selectUserJobs(state: RootState): UserJobs {
  const userId = selectUserId(state);
  return (userId === null ? undefined : state.savedJobs[userId]) ?? NO_USER_JOBS;
}

export function selectIsDraftJob(state: RootState, jobId: string): boolean {
  return state.jobs.draft?.id === jobId;
}

export function selectJob(state: RootState, jobId: string): Job | undefined {
  const { draft } = state.jobs;
  if (draft?.id === jobId) return draft;
  const job = getCurrentJob(selectUserJobs(state), jobId);
  return job && isReadableJob(job) ? job : undefined;
}

export function selectIsJobEditable(state: RootState, jobId: string): boolean {
  return selectIsDraftJob(state, jobId) || (selectIsPaid(state) && !!selectJob(state, jobId));
}

function createSavedJobItem(userJobs: UserJobs, jobId: string): SavedJobItem | null {
  const entry = userJobs.entries[jobId];
  const record = userJobs.records[jobId];
  // A job whose deletion was rejected is listed again, with the reason.
  const job = getCurrentJob(userJobs, jobId) ?? (entry?.failure ? record?.job : null);
  if (!job) return null;
  const updatedAtMs = (entry ?? record)?.updatedAtMs ?? 0;
  if (!isReadableJob(job)) return { job, updatedAtMs, syncStatus: 'needsUpdate' };
  if (entry?.failure?.type === 'rejected') {
    return { job, updatedAtMs, syncStatus: 'failed', failureReason: entry.failure.reason };
  }
  return { job, updatedAtMs, syncStatus: entry ? (entry.failure?.type ?? 'pending') : 'synced' };
}

/** The signed-in user's jobs, newest first. */
export const selectSavedJobs = createSelector([selectUserJobs], (userJobs): SavedJobItem[] =>
  Object.keys({ ...userJobs.records, ...userJobs.entries })
    .flatMap((jobId) => createSavedJobItem(userJobs, jobId) ?? [])
    .sort(
      (first, second) =>
        second.updatedAtMs - first.updatedAtMs || (first.job.id < second.job.id ? 1 : -1),
    ),
);

/** Returns the draft job unless it is untouched, in which case replacing it loses nothing. */
export function selectDraftJobWithContent(state: RootState): Job | undefined {
  const { draft, isDraftEdited } = state.jobs;
  if (!draft) return undefined;
  const hasElementDrafts = state.editor.elementDrafts.some(
    ({ jobId, isEdited }) => jobId === draft.id && isEdited,
  );
  const hasDescription = draft.id in state.describe.byJobId;
  return isDraftEdited || hasElementDrafts || hasDescription ? draft : undefined;
}

/** The waste, truck size and mix of the last job, or the defaults before the first one. */
export function selectLastJobSettings(
  state: RootState,
): Pick<Job, 'wastePct' | 'truckCapacityYd' | 'strengthNote'> {
  if (state.jobs.draft) return state.jobs.draft;
  const [newest] = selectSavedJobs(state);
  return newest && newest.syncStatus !== 'needsUpdate' ? newest.job : DEFAULT_JOB;
}
