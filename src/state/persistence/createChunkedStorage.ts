import type { KeyValueStorage } from '../../utils/platform/services';

interface ChunkedStorage extends Pick<
  KeyValueStorage,
  'getItem' | 'getMany' | 'setItem' | 'removeItem'
> {
  /** Removes the chunks that no manifest lists, which an interrupted write or removal leaves. */
  removeOrphanChunks(): Promise<void>;
}

/** In UTF-16 code units, so at most 750 KB of UTF-8. Android reads about 2 MB per value. */
const MAX_VALUE_LENGTH = 250_000;
const CHUNK_KEY_PREFIX = 'chunk:';
/** Stored in place of a split value. All other values are JSON, so they cannot match. */
const MANIFEST_PATTERN = /^chunks:(\d+):(\d+)$/;

function getChunkKey(key: string, generation: number, index: number): string {
  return `${CHUNK_KEY_PREFIX}${key}#${generation}:${index}`;
}

function getRecordKey(chunkKey: string): string {
  return chunkKey.slice(CHUNK_KEY_PREFIX.length, chunkKey.lastIndexOf('#'));
}

/** Returns the chunk keys that `text`, the stored value of `key`, lists. Empty unless it is a manifest. */
function listChunkKeys(key: string, text: string | null): string[] {
  const manifest = text?.match(MANIFEST_PATTERN);
  if (!manifest) return [];
  return Array.from({ length: Number(manifest[2]) }, (_, index) =>
    getChunkKey(key, Number(manifest[1]), index),
  );
}

function splitValue(value: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < value.length) {
    let end = start + MAX_VALUE_LENGTH;
    // Half of a surrogate pair has no UTF-8 encoding.
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Splits values longer than MAX_VALUE_LENGTH. New chunks use an unused generation and the manifest
 * is written last, so a crash leaves the old value or the new one. Writes must not overlap.
 */
export function createChunkedStorage(storage: KeyValueStorage): ChunkedStorage {
  let cachedChunkKeys: Set<string> | null = null;

  async function loadChunkKeys(): Promise<Set<string>> {
    cachedChunkKeys ??= new Set(
      (await storage.getAllKeys()).filter((key) => key.startsWith(CHUNK_KEY_PREFIX)),
    );
    return cachedChunkKeys;
  }

  async function removeChunks(key: string, keptKeys: string[]): Promise<void> {
    const chunkKeys = await loadChunkKeys();
    for (const chunkKey of [...chunkKeys]) {
      if (!chunkKey.startsWith(`${CHUNK_KEY_PREFIX}${key}#`) || keptKeys.includes(chunkKey))
        continue;
      await storage.removeItem(chunkKey);
      chunkKeys.delete(chunkKey);
    }
  }

  /** Returns the keys of the written chunks. */
  async function writeChunks(key: string, value: string): Promise<string[]> {
    const chunkKeys = await loadChunkKeys();
    let generation = 0;
    while (chunkKeys.has(getChunkKey(key, generation, 0))) generation += 1;
    const writtenKeys: string[] = [];
    for (const [index, chunk] of splitValue(value).entries()) {
      const chunkKey = getChunkKey(key, generation, index);
      await storage.setItem(chunkKey, chunk);
      chunkKeys.add(chunkKey);
      writtenKeys.push(chunkKey);
    }
    await storage.setItem(key, `chunks:${generation}:${writtenKeys.length}`);
    return writtenKeys;
  }

  /** A missing chunk yields truncated JSON, which the caller reports as a damaged record. */
  async function joinChunks(key: string, text: string | null): Promise<string | null> {
    const manifest = text?.match(MANIFEST_PATTERN);
    if (!manifest) return text;
    let value = '';
    for (let index = 0; index < Number(manifest[2]); index += 1) {
      const chunk = await storage.getItem(getChunkKey(key, Number(manifest[1]), index));
      if (chunk === null) break;
      value += chunk;
    }
    return value;
  }

  return {
    getItem: async (key) => joinChunks(key, await storage.getItem(key)),
    async getMany(keys) {
      const textsByKey = { ...(await storage.getMany(keys)) };
      for (const [key, text] of Object.entries(textsByKey)) {
        if (text?.match(MANIFEST_PATTERN)) textsByKey[key] = await joinChunks(key, text);
      }
      return textsByKey;
    },
    async setItem(key, value) {
      let keptKeys: string[] = [];
      if (value.length > MAX_VALUE_LENGTH) keptKeys = await writeChunks(key, value);
      else await storage.setItem(key, value);
      await removeChunks(key, keptKeys);
    },
    async removeItem(key) {
      await storage.removeItem(key);
      await removeChunks(key, []);
    },
    async removeOrphanChunks() {
      for (const key of new Set([...(await loadChunkKeys())].map(getRecordKey))) {
        await removeChunks(key, listChunkKeys(key, await storage.getItem(key)));
      }
    },
  };
}
