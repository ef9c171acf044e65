import { z } from 'zod';
import { FORMAT_VERSION } from '../persistence/storageFormat';

export const syncStateSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  /** The server's change counter up to which a user's jobs are stored. Absent before a first pull. */
  jobCursorsByUserId: z.record(z.string(), z.number()),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export interface SyncStatusState {
  hasCycleFailed: boolean;
  /** The job that the user saved since the last cycle ended. Other entries are background replay. */
  justSavedJobId: string | null;
  isPaywallRequested: boolean;
}

export interface SyncResult {
  status: 'succeeded' | 'failed';
}
