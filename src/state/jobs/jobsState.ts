import { z } from 'zod';
import type { Job } from '../../utils/api/generated/types.gen';
import { zJob } from '../../utils/api/generated/zod.gen';
import { FORMAT_VERSION } from '../persistence/storageFormat';

export interface JobsState {
  formatVersion: typeof FORMAT_VERSION;
  /** The one job that is kept without an account. */
  draft: Job | null;
  /** False until `draft` differs from the job that was started. */
  isDraftEdited: boolean;
}

export const jobsStateSchema: z.ZodType<JobsState> = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  draft: zJob.nullable(),
  isDraftEdited: z.boolean(),
});
