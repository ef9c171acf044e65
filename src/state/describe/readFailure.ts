import type { ApiFailure } from '../../utils/api/apiFailure';

export type ReadFailure =
  | 'offline'
  | 'timeout'
  | 'nothingUnderstood'
  | 'limitReached'
  | 'tooManyFailures'
  | 'inProgress'
  /** The recording is unreadable, or the server refuses the input. Retrying cannot succeed. */
  | 'inputRejected'
  | 'notPaid'
  | 'unavailable';

const FAILURES_BY_CODE: Partial<Record<string, ReadFailure>> = {
  ai_limit_reached: 'limitReached',
  ai_failure_limit: 'tooManyFailures',
  nothing_understood: 'nothingUnderstood',
  read_in_progress: 'inProgress',
  subscription_required: 'notPaid',
};

export function getReadFailure({ kind, status, code = '' }: ApiFailure): ReadFailure {
  const failure = FAILURES_BY_CODE[code];
  if (failure) return failure;
  if (kind === 'offline') return 'offline';
  if (kind === 'timeout' || status === 504) return 'timeout';
  if (kind === 'unauthenticated') return 'notPaid';
  return kind === 'rejected' ? 'inputRejected' : 'unavailable';
}
