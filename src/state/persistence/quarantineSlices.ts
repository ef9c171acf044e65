import type { KeyValueStorage } from '../../utils/platform/services';
import { getStorageKey, type PersistedSliceName } from './storageFormat';

/** Moves corrupt slices to keys that end in `backupId`. Each is removed only after it is copied. */
export async function quarantineSlices(
  storage: KeyValueStorage,
  sliceNames: readonly PersistedSliceName[],
  backupId: string,
): Promise<void> {
  for (const sliceName of sliceNames) {
    const key = getStorageKey(sliceName);
    const text = await storage.getItem(key);
    if (text === null) continue;
    await storage.setItem(`quarantine:${sliceName}:${backupId}`, text);
    await storage.removeItem(key);
  }
}
