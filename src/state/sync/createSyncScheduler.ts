import type { SyncResult } from './syncState';

/** Keystrokes within this time of the first one share a request. */
export const EDIT_DELAY_MS = 1000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface SyncScheduler {
  /** Runs a cycle now and restarts the backoff. */
  syncNow(): void;
  /** Runs a cycle after EDIT_DELAY_MS, unless one is already scheduled. */
  syncSoon(): void;
  stop(): void;
}

/** Decides when `runCycle` runs. A failed cycle is retried with capped backoff, without limit. */
export function createSyncScheduler(runCycle: () => Promise<SyncResult>): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | null = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;

  function cancelTimer(): void {
    if (timer !== null) clearTimeout(timer);
    timer = null;
  }

  function scheduleCycle(delayMs: number): void {
    cancelTimer();
    if (!isStopped) timer = setTimeout(() => void runScheduledCycle(), delayMs);
  }

  async function runScheduledCycle(): Promise<void> {
    cancelTimer();
    if ((await runCycle()).status === 'succeeded') {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      return;
    }
    scheduleCycle(retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  return {
    syncNow() {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      void runScheduledCycle();
    },
    syncSoon() {
      if (timer === null) scheduleCycle(EDIT_DELAY_MS);
    },
    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
