import { z } from 'zod';
import { zJob, zJobChanges, zSavedJob } from './generated/zod.gen';

/**
 * `JobChanges`, with only the id and name of each job required. A job in a newer format must not
 * fail the whole page, so the receiver validates each job on its own.
 */
export const receivedJobChangesSchema = zJobChanges.extend({
  jobs: z.array(zSavedJob.extend({ job: zJob.pick({ id: true, name: true }).loose() })),
});

export type ReceivedJobChanges = z.infer<typeof receivedJobChangesSchema>;
