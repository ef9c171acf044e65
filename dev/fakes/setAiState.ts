import type { AxiosInstance } from 'axios';

export const AI_OUTCOMES = [
  'slab',
  'allTypes',
  'incomplete',
  'nothingUnderstood',
  'failure',
  'slow',
] as const;
export type AiOutcome = (typeof AI_OUTCOMES)[number];

/** Sets what the dev server's fake reader returns to the account of `token`. */
export async function postAiOutcome(
  http: AxiosInstance,
  token: string,
  outcome: AiOutcome,
): Promise<void> {
  await http.post('/dev/ai', { outcome }, { headers: { Authorization: `Bearer ${token}` } });
}

/** Sets this month's read count of the account of `token`, and its subscription to `pro`. */
export async function postAiReadsUsed(
  http: AxiosInstance,
  token: string,
  aiReadsUsed: number,
): Promise<void> {
  await http.post(
    '/dev/account',
    { state: 'pro', aiReadsUsed },
    { headers: { Authorization: `Bearer ${token}` } },
  );
}
