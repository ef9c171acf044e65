/** `job` is the version that the server confirmed, and `queue` is the job's unconfirmed changes. */
export type JobKeyKind = 'job' | 'queue';

export function getJobKey(kind: JobKeyKind, userId: string, jobId: string): string {
  return `${kind}:${userId}:${jobId}`;
}

export function isJobKey(key: string): boolean {
  return key.startsWith('job:') || key.startsWith('queue:');
}

export function parseJobKey(key: string): { kind: JobKeyKind; userId: string; jobId: string } {
  const [kind, userId = '', jobId = ''] = key.split(':');
  return { kind: kind === 'queue' ? 'queue' : 'job', userId, jobId };
}
