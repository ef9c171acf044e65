import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Job } from '../../utils/api/generated/types.gen';
import { phoneWiped } from '../persistence/wipeActions';
import type { JobSnapshot } from '../undo/undoEntry';
import {
  type EntryFailure,
  getLatestChange,
  type JobChange,
  type SavedJobsState,
  type ServerVersion,
  type UserJobs,
} from './savedJobsState';
import { hasSameContent } from './serverVersions';

type UserAction<Fields> = PayloadAction<{ userId: string } & Fields>;
type EntryAction<Fields> = UserAction<{ jobId: string } & Fields>;

const initialState: SavedJobsState = {};

function getUserJobs(state: SavedJobsState, userId: string): UserJobs {
  state[userId] ??= { records: {}, entries: {} };
  return state[userId];
}

function enqueueChange(
  { records, entries }: UserJobs,
  jobId: string,
  change: JobChange,
  updatedAtMs: number,
): void {
  entries[jobId] ??= {
    sequence: Math.max(0, ...Object.values(entries).map(({ sequence }) => sequence)) + 1,
    baseRevision: records[jobId]?.revision ?? 0,
    sent: null,
    unsent: null,
    failure: null,
    updatedAtMs,
  };
  Object.assign(entries[jobId], { unsent: change, failure: null, updatedAtMs });
}

function storeServerVersion(
  { records }: UserJobs,
  { jobId, revision, record }: ServerVersion,
): void {
  if (revision <= (records[jobId]?.revision ?? 0)) return;
  if (record) records[jobId] = record;
  else delete records[jobId];
}

export const savedJobsSlice = createSlice({
  name: 'savedJobs',
  initialState,
  reducers: {
    jobSaved(state, { payload }: UserAction<{ job: Job; timeMs: number }>) {
      const { userId, job, timeMs } = payload;
      enqueueChange(getUserJobs(state, userId), job.id, { type: 'save', job }, timeMs);
    },
    jobDeleted(state, { payload }: UserAction<{ snapshot: JobSnapshot; timeMs: number }>) {
      const userJobs = getUserJobs(state, payload.userId);
      const jobId = payload.snapshot.job.id;
      const isOnlyOnPhone = !userJobs.records[jobId] && !userJobs.entries[jobId]?.sent;
      if (isOnlyOnPhone) delete userJobs.entries[jobId];
      else enqueueChange(userJobs, jobId, { type: 'delete' }, payload.timeMs);
    },
    jobRestored(state, { payload }: UserAction<{ snapshot: JobSnapshot; timeMs: number }>) {
      const userJobs = getUserJobs(state, payload.userId);
      const { job } = payload.snapshot;
      const confirmedJob = userJobs.records[job.id]?.job;
      const isUnchanged =
        !userJobs.entries[job.id]?.sent && confirmedJob && hasSameContent(confirmedJob, job);
      if (isUnchanged) delete userJobs.entries[job.id];
      else enqueueChange(userJobs, job.id, { type: 'save', job }, payload.timeMs);
    },
    mutationStarted(state, { payload }: EntryAction<{ mutationId: string }>) {
      const entry = state[payload.userId]?.entries[payload.jobId];
      if (!entry?.unsent || entry.sent) return;
      entry.sent = { mutationId: payload.mutationId, change: entry.unsent };
      entry.unsent = null;
    },
    mutationConfirmed(state, { payload }: EntryAction<{ revision: number }>) {
      const { userId, jobId, revision } = payload;
      const userJobs = getUserJobs(state, userId);
      const entry = userJobs.entries[jobId];
      if (!entry?.sent) return;
      const { change } = entry.sent;
      const record =
        change.type === 'save'
          ? { job: change.job, revision, updatedAtMs: entry.updatedAtMs }
          : null;
      storeServerVersion(userJobs, { jobId, revision, record });
      if (entry.unsent) Object.assign(entry, { baseRevision: revision, sent: null, failure: null });
      else delete userJobs.entries[jobId];
    },
    mutationRefused(state, { payload }: EntryAction<{ failure: EntryFailure }>) {
      const entry = state[payload.userId]?.entries[payload.jobId];
      if (!entry?.sent) return;
      const isRejected = payload.failure.type === 'rejected';
      if (entry.unsent && (isRejected || entry.unsent.type === 'delete')) {
        // The later change may be accepted: it has other content, or needs no subscription.
        entry.sent = null;
        return;
      }
      entry.failure = payload.failure;
      // A 403 keeps `sent`, because an earlier attempt may have been applied.
      if (isRejected) Object.assign(entry, { unsent: entry.sent.change, sent: null });
    },
    /** `copy` is the local version under a new ID, or null if the server's version loses nothing. */
    conflictResolved(state, { payload }: UserAction<{ server: ServerVersion; copy: Job | null }>) {
      const { userId, server, copy } = payload;
      const userJobs = getUserJobs(state, userId);
      const entry = userJobs.entries[server.jobId];
      if (!entry) return;
      const change = getLatestChange(entry);
      if (server.record) userJobs.records[server.jobId] = server.record;
      else delete userJobs.records[server.jobId];

      if (!server.record && change?.type === 'save') {
        // An edit against a deletion: the edit is sent again on top of the tombstone.
        Object.assign(entry, {
          baseRevision: server.revision,
          sent: null,
          unsent: change,
          failure: null,
        });
        return;
      }
      if (copy) enqueueChange(userJobs, copy.id, { type: 'save', job: copy }, entry.updatedAtMs);
      delete userJobs.entries[server.jobId];
    },
    rejectionsCleared(state, { payload: userId }: PayloadAction<string>) {
      for (const entry of Object.values(state[userId]?.entries ?? {})) {
        if (entry.failure?.type === 'rejected') entry.failure = null;
      }
    },
    /** Changes only `records`. A queue entry keeps its base revision, so its conflict is detected. */
    versionsPulled(state, { payload }: UserAction<{ versions: ServerVersion[] }>) {
      const userJobs = getUserJobs(state, payload.userId);
      payload.versions.forEach((version) => storeServerVersion(userJobs, version));
    },
  },
  extraReducers: (builder) => {
    builder.addCase(phoneWiped, (state, { payload }) => {
      delete state[payload.userId];
    });
  },
});

export const {
  jobSaved,
  jobDeleted,
  jobRestored,
  mutationStarted,
  mutationConfirmed,
  mutationRefused,
  conflictResolved,
  rejectionsCleared,
  versionsPulled,
} = savedJobsSlice.actions;
