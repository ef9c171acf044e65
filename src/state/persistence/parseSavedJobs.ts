import { z } from 'zod';
import { type JobRecord, queueEntrySchema, type SavedJobsState } from '../savedJobs/savedJobsState';
import { parseJobKey } from './jobKeys';
import { FORMAT_VERSION } from './storageFormat';

interface ParsedSavedJobs {
  savedJobs: SavedJobsState;
  /** Keys of unreadable queue entries. The server has no copy of their changes. */
  corruptKeys: string[];
  hasNewerEntry: boolean;
}

const DAMAGED_RECORD: JobRecord = { job: null, revision: 0, updatedAtMs: 0 };

const newerEntrySchema = z.object({ formatVersion: z.number().gt(FORMAT_VERSION) });

/**
 * Checks only the header of a job. The job passed `zJob` on the server, and repeating that for
 * thousands of records would delay every launch.
 */
const recordHeaderSchema = z.object({
  revision: z.number(),
  updatedAtMs: z.number(),
  job: z.union([
    z.object({
      formatVersion: z.literal(FORMAT_VERSION),
      id: z.string(),
      name: z.string(),
      elements: z.instanceof(Array),
    }),
    z.object({ formatVersion: z.number().gt(FORMAT_VERSION), id: z.string(), name: z.string() }),
  ]),
});

function isJobRecord(value: unknown): value is JobRecord {
  return recordHeaderSchema.safeParse(value).success;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function parseSavedJobs(textsByKey: Record<string, string | null>): ParsedSavedJobs {
  const result: ParsedSavedJobs = { savedJobs: {}, corruptKeys: [], hasNewerEntry: false };
  for (const [key, text] of Object.entries(textsByKey)) {
    if (text === null) continue;
    const { kind, userId, jobId } = parseJobKey(key);
    const { records, entries } = (result.savedJobs[userId] ??= { records: {}, entries: {} });
    const value = parseJson(text);
    if (kind === 'job') {
      records[jobId] = isJobRecord(value) ? value : DAMAGED_RECORD;
    } else if (newerEntrySchema.safeParse(value).success) {
      result.hasNewerEntry = true;
    } else {
      const entry = queueEntrySchema.safeParse(value).data;
      if (entry) entries[jobId] = entry;
      else result.corruptKeys.push(key);
    }
  }
  return result;
}
