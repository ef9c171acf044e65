import { ApiFailure } from '../../utils/api/apiFailure';
import type { CrashReporter } from '../../utils/platform/services';

export type SessionFailureReason =
  'offline' | 'timeout' | 'storeUnavailable' | 'trialUsed' | 'signInUnavailable' | 'unavailable';

export type SessionResult =
  | { status: 'succeeded' }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: SessionFailureReason };

function getFailureReason({ kind, code }: ApiFailure): SessionFailureReason {
  if (code === 'store_unavailable') return 'storeUnavailable';
  if (code === 'trial_used') return 'trialUsed';
  return kind === 'offline' || kind === 'timeout' ? kind : 'unavailable';
}

/** Runs `operation` and never rejects. An error that is not an `ApiFailure` is also reported. */
export async function captureResult(
  crashReporter: CrashReporter,
  operation: () => Promise<void>,
): Promise<SessionResult> {
  try {
    await operation();
    return { status: 'succeeded' };
  } catch (error) {
    if (error instanceof ApiFailure) return { status: 'failed', reason: getFailureReason(error) };
    crashReporter.reportError(error);
    return { status: 'failed', reason: 'unavailable' };
  }
}
