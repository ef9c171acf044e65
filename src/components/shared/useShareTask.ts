import { useRef, useState } from 'react';
import type { ShareResult } from '../../utils/platform/services';
import { useServices } from './ServicesContext';

export interface ShareFailure {
  reason: 'diskFull' | 'failed';
  retry: () => void;
}

export interface ShareTask<Key> {
  /** The key of the task in progress. */
  activeKey: Key | null;
  failure: ShareFailure | null;
  /** Calls `task` after `activeKey` is painted. Ignored while another task is in progress. */
  startTask: (key: Key, task: () => Promise<ShareResult>) => void;
  clearFailure: () => void;
}

/** Resolves in the second animation frame, because the first one precedes the paint. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => requestAnimationFrame(() => resolve()));
  });
}

/** Tracks the progress and failure of creating and sharing content. Cancelling is no failure. */
export function useShareTask<Key>(): ShareTask<Key> {
  const { crashReporter } = useServices();
  const [activeKey, setActiveKey] = useState<Key | null>(null);
  const [failure, setFailure] = useState<ShareFailure | null>(null);
  const isRunningRef = useRef(false);

  async function runTask(key: Key, task: () => Promise<ShareResult>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setActiveKey(key);
    setFailure(null);
    await waitForPaint();
    const { status } = await task().catch((error: unknown): ShareResult => {
      crashReporter.reportError(error);
      return { status: 'failed' };
    });
    isRunningRef.current = false;
    setActiveKey(null);
    if (status === 'diskFull' || status === 'failed') {
      setFailure({ reason: status, retry: () => void runTask(key, task) });
    }
  }

  return {
    activeKey,
    failure,
    startTask: (key, task) => void runTask(key, task),
    clearFailure: () => setFailure(null),
  };
}
