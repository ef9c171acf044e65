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
  function throwIfActive(fault: StorageFault): void {
    if (getFault() === fault) {
      throw new Error(`Injected storage fault "${fault}".`);
    }
  }

  async function runRead<Result>(read: () => Promise<Result>): Promise<Result> {
    throwIfActive('failRead');
    if (getFault() === 'slowRead') {
      await new Promise<void>((resolve) => setTimeout(resolve, SLOW_READ_DELAY_MS));
    }
    return read();
  }

  async function runWrite(write: () => Promise<void>): Promise<void> {
    throwIfActive('failWrite');
    await write();
  }

  return {
    getItem: (key) => runRead(() => storage.getItem(key)),
    getAllKeys: () => runRead(() => storage.getAllKeys()),
    getMany: (keys) => runRead(() => storage.getMany(keys)),
    setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
    removeItem: (key) => runWrite(() => storage.removeItem(key)),
    clear: () => runWrite(() => storage.clear()),
  };
}
