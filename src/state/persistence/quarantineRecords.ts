import type { KeyValueStorage } from '../../utils/platform/services';
import { createChunkedStorage } from './createChunkedStorage';
import { isJobKey, parseJobKey } from './jobKeys';

const KEY_PREFIX = 'quarantine:';

/** Moves corrupt records to keys that end in `backupId`. Each is removed only after it is copied. */
export async function quarantineRecords(
  storage: KeyValueStorage,
  keys: readonly string[],
  backupId: string,
): Promise<void> {
  const chunkedStorage = createChunkedStorage(storage);
  for (const key of keys) {
    const text = await chunkedStorage.getItem(key);
    if (text === null) continue;
    await chunkedStorage.setItem(`${KEY_PREFIX}${key}:${backupId}`, text);
    await chunkedStorage.removeItem(key);
  }
}

/** Removes all quarantined records except the queue entries of users other than `userId`. */
export async function clearQuarantine(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const chunkedStorage = createChunkedStorage(storage);
  for (const key of keys) {
    const originalKey = key.slice(KEY_PREFIX.length);
    if (!isJobKey(originalKey) || parseJobKey(originalKey).userId === userId)
      await chunkedStorage.removeItem(key);
  }
}
