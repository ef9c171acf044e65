import type { Job } from '../../api/generated/types.gen';

export const EXPORT_FORMAT = 'quarteryard-job';

/** The version of the envelope. The job inside it has its own `formatVersion`. */
export const EXPORT_VERSION = 1;

export function writeJobJson(job: Job): string {
  return `${JSON.stringify({ format: EXPORT_FORMAT, formatVersion: EXPORT_VERSION, job })}\n`;
}
