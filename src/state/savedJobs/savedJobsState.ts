import { z } from 'zod';
import type { Job } from '../../utils/api/generated/types.gen';
import { zJob } from '../../utils/api/generated/zod.gen';
import { FORMAT_VERSION } from '../persistence/storageFormat';

/** A job that a newer app wrote. Its other fields are stored as received and never read. */
export interface NewerJob {
  formatVersion: number;
  id: string;
  name: string;
}

/** The last version of a job that the server confirmed. */
export interface JobRecord {
  /** Null when the stored record is damaged. The next pull replaces it. */
  job: Job | NewerJob | null;
  revision: number;
  /** For display and list order only. */
  updatedAtMs: number;
}

/** A job's state on the server. A null `record` is a deleted job. */
export interface ServerVersion {
  jobId: string;
  revision: number;
  record: JobRecord | null;
}

export type JobChange = { type: 'save'; job: Job } | { type: 'delete' };

export interface Mutation {
  mutationId: string;
  change: JobChange;
}

export type EntryFailure = { type: 'needsSubscription' } | { type: 'rejected'; reason: string };

/** The unconfirmed changes of one job. At least one of `sent` and `unsent` is set. */
export interface QueueEntry {
  /** Entries replay in ascending order. */
  sequence: number;
  /** The revision that the first change applies to. 0 creates the job. */
  baseRevision: number;
  /** May have reached the server, so it is repeated unchanged until the server answers. */
  sent: Mutation | null;
  /** Has never left the phone, so a later change replaces it. */
  unsent: JobChange | null;
  failure: EntryFailure | null;
  /** For display and list order only. */
  updatedAtMs: number;
}

/** Both maps are keyed by job ID. */
export interface UserJobs {
  records: Record<string, JobRecord>;
  entries: Record<string, QueueEntry>;
}

/** Keyed by user ID. */
export type SavedJobsState = Record<string, UserJobs>;

export const NO_USER_JOBS: UserJobs = { records: {}, entries: {} };

const jobChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('save'), job: zJob }),
  z.object({ type: z.literal('delete') }),
]);

export const queueEntrySchema: z.ZodType<QueueEntry> = z.object({
  sequence: z.number(),
  baseRevision: z.number(),
  sent: z.object({ mutationId: z.string(), change: jobChangeSchema }).nullable(),
  unsent: jobChangeSchema.nullable(),
  failure: z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('needsSubscription') }),
      z.object({ type: z.literal('rejected'), reason: z.string() }),
    ])
    .nullable(),
  updatedAtMs: z.number(),
});

export function isReadableJob(job: Job | NewerJob): job is Job {
  return job.formatVersion === FORMAT_VERSION;
}

export function getLatestChange(entry: QueueEntry | undefined): JobChange | undefined {
  return entry?.unsent ?? entry?.sent?.change;
}

/** Returns the job that the user sees: the latest queued change, or else the confirmed version. */
export function getCurrentJob(
  { records, entries }: UserJobs,
  jobId: string,
): Job | NewerJob | null {
  const change = getLatestChange(entries[jobId]);
  if (!change) return records[jobId]?.job ?? null;
  return change.type === 'save' ? change.job : null;
}
