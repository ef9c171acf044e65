import type { KeyValueStorage } from '../../src/utils/platform/services';

export const STORAGE_FAULTS = ['none', 'failRead', 'slowRead', 'failWrite'] as const;
export type StorageFault = (typeof STORAGE_FAULTS)[number];

/** Longer than the 5 s after which redux-persist abandons a read by default. */
const SLOW_READ_DELAY_MS = 6000;

/** Wraps `storage`. `getFault` is called on every operation, so a fault can end at any time. */
export function createFaultyStorage(
  storage: KeyValueStorage,
  getFault: () => StorageFault,
): KeyValueStorage {
  function throwIfActive(fault: StorageFault, key: string): void {
    if (getFault() === fault) {
      throw new Error(`Injected storage fault "${fault}" for key "${key}".`);
    }
  }

  return {
    getItem: async (key) => {
      throwIfActive('failRead', key);
      if (getFault() === 'slowRead') {
        await new Promise<void>((resolve) => setTimeout(resolve, SLOW_READ_DELAY_MS));
      }
      return storage.getItem(key);
    },
    setItem: async (key, value) => {
      throwIfActive('failWrite', key);
      await storage.setItem(key, value);
    },
    removeItem: async (key) => {
      throwIfActive('failWrite', key);
      await storage.removeItem(key);
    },
  };
}
