import { z } from 'zod';
import type { JobElement } from '../../utils/api/generated/types.gen';
import { zJob } from '../../utils/api/generated/zod.gen';
import type { ReceivedJobChanges } from '../../utils/api/receivedJobChanges';
import { FORMAT_VERSION } from '../persistence/storageFormat';
import type { NewerJob, ServerVersion } from './savedJobsState';

const receivedJobSchema = z.union([
  zJob,
  z.looseObject({ formatVersion: z.number().gt(FORMAT_VERSION), id: z.string(), name: z.string() }),
]);

/** Returns null if the job is neither valid nor in a newer format. */
export function parseServerVersion(
  savedJob: ReceivedJobChanges['jobs'][number],
): ServerVersion | null {
  const { revision, updatedAt } = savedJob;
  const job = receivedJobSchema.safeParse(savedJob.job).data;
  if (!job) return null;
  return { jobId: job.id, revision, record: { job, revision, updatedAtMs: Date.parse(updatedAt) } };
}

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
  );
}

/** Compares by value. The server does not preserve the order of keys. */
export function hasSameContent<Value extends NewerJob | JobElement | undefined>(
  first: Value,
  second: Value,
): boolean {
  return JSON.stringify(first, sortKeys) === JSON.stringify(second, sortKeys);
}
