import type { KeyValueStorage } from '../../src/utils/platform/services';

/** Returns a storage backed by `records`, which the caller may fill and inspect. */
export function createMemoryStorage(records = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => records.get(key) ?? null,
    setItem: async (key, value) => {
      records.set(key, value);
    },
    removeItem: async (key) => {
      records.delete(key);
    },
    getAllKeys: async () => [...records.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, records.get(key) ?? null])),
    clear: async () => records.clear(),
  };
}
