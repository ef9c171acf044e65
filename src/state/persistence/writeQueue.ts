import type { KeyValueStorage } from '../../utils/platform/services';

interface WriteQueueOptions {
  storage: KeyValueStorage;
  /** Every key that can be enqueued, in write order. */
  orderedKeys: readonly string[];
  onFailure(): void;
  onEmpty(): void;
}

export interface WriteQueue {
  /** Replaces the pending value of `key` and starts writing. */
  enqueue(key: string, value: string): void;
  /** Starts writing the values that a failure left pending. */
  resume(): void;
}

/**
 * Writes one value at a time, always the first pending key of `orderedKeys`. A failed value stays
 * pending and holds back the keys after it.
 */
export function createWriteQueue(options: WriteQueueOptions): WriteQueue {
  const { storage, orderedKeys, onFailure, onEmpty } = options;
  const pendingValues = new Map<string, string>();
  let isWriting = false;

  function findNextWrite(): { key: string; value: string } | undefined {
    for (const key of orderedKeys) {
      const value = pendingValues.get(key);
      if (value !== undefined) return { key, value };
    }
    return undefined;
  }

  async function writePendingValues(): Promise<void> {
    if (isWriting) return;
    isWriting = true;
    // Yields once, so that all slices changed by the current action are pending before the first write.
    await Promise.resolve();
    try {
      for (let write = findNextWrite(); write; write = findNextWrite()) {
        await storage.setItem(write.key, write.value);
        if (pendingValues.get(write.key) === write.value) pendingValues.delete(write.key);
      }
    } catch {
      isWriting = false;
      onFailure();
      return;
    }
    isWriting = false;
    onEmpty();
  }

  return {
    enqueue(key, value) {
      pendingValues.set(key, value);
      void writePendingValues();
    },
    resume() {
      void writePendingValues();
    },
  };
}
