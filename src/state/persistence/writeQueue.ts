import type { KeyValueStorage } from '../../utils/platform/services';
import { createChunkedStorage } from './createChunkedStorage';
import { isJobKey, parseJobKey } from './jobKeys';
import { getStorageKey, PERSISTED_SLICE_NAMES } from './storageFormat';

interface WriteQueueOptions {
  storage: KeyValueStorage;
  onFailure(): void;
  onEmpty(): void;
}

export interface WriteQueue {
  /** Replaces the pending value of `key` and starts writing. A null `value` removes the key. */
  enqueue(key: string, value: string | null): void;
  /** Writes all pending values. Resolves to false after a failed write. */
  flushWrites(): Promise<boolean>;
}

interface Write {
  key: string;
  value: string | null;
  stage: string;
}

/**
 * A record that receives data precedes the record that gives it up: a confirmed job or a conflict
 * copy precedes the removal of its queue entry, and all jobs precede the draft and the cursor.
 */
const STAGES = [
  'set job',
  'set queue',
  'remove job',
  'remove queue',
  ...PERSISTED_SLICE_NAMES.map(getStorageKey),
];

function getStage(key: string, value: string | null): string {
  return isJobKey(key) ? `${value === null ? 'remove' : 'set'} ${parseJobKey(key).kind}` : key;
}

/**
 * Writes one value at a time, always of the first stage that has one pending. A failed value stays
 * pending and holds back the values after it.
 */
export function createWriteQueue({ storage, onFailure, onEmpty }: WriteQueueOptions): WriteQueue {
  const chunkedStorage = createChunkedStorage(storage);
  const pendingWrites = new Map<string, Write>();
  // Precedes the first write, whose chunks have no manifest yet. A failure is retried at the next launch.
  const orphanRemoval = chunkedStorage.removeOrphanChunks().catch(() => undefined);
  let activeFlush: Promise<boolean> | null = null;

  function findNextWrite(): Write | undefined {
    for (const stage of STAGES) {
      for (const write of pendingWrites.values()) {
        if (write.stage === stage) return write;
      }
    }
    return undefined;
  }

  async function writePendingValues(): Promise<boolean> {
    // Always yields, so that all values changed by the current action are pending before the first write.
    await orphanRemoval;
    try {
      for (let write = findNextWrite(); write; write = findNextWrite()) {
        if (write.value === null) await chunkedStorage.removeItem(write.key);
        else await chunkedStorage.setItem(write.key, write.value);
        if (pendingWrites.get(write.key) === write) pendingWrites.delete(write.key);
      }
    } catch {
      activeFlush = null;
      onFailure();
      return false;
    }
    activeFlush = null;
    onEmpty();
    return true;
  }

  function flushWrites(): Promise<boolean> {
    activeFlush ??= writePendingValues();
    return activeFlush;
  }

  return {
    enqueue(key, value) {
      pendingWrites.set(key, { key, value, stage: getStage(key, value) });
      void flushWrites();
    },
    flushWrites,
  };
}
