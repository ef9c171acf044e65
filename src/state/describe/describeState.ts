import { z } from 'zod';
import type { AiRead } from '../../utils/api/generated/types.gen';
import { zAiRead } from '../../utils/api/generated/zod.gen';
import type { Recording } from '../../utils/platform/services';
import { FORMAT_VERSION } from '../persistence/storageFormat';

/** A counted read that the user has not finished reviewing. */
export type PendingRead = Pick<AiRead, 'transcript' | 'elements'>;

export interface JobDescription {
  text: string;
  /** If present, it is sent instead of `text`. */
  recording: Recording | null;
  /** Identifies the current input to the server. Null until that input is first sent. */
  requestId: string | null;
  pendingRead: PendingRead | null;
}

export interface DescribeState {
  formatVersion: typeof FORMAT_VERSION;
  byJobId: Record<string, JobDescription>;
  /** Recordings that no description references and whose files are not yet removed. */
  obsoleteRecordings: Recording[];
}

const recordingSchema = z.object({ fileName: z.string(), durationMs: z.number() });

export const describeStateSchema: z.ZodType<DescribeState> = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  byJobId: z.record(
    z.string(),
    z.object({
      text: z.string(),
      recording: recordingSchema.nullable(),
      requestId: z.string().nullable(),
      pendingRead: zAiRead.pick({ transcript: true, elements: true }).nullable(),
    }),
  ),
  obsoleteRecordings: z.array(recordingSchema),
});
