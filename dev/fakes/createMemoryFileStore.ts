import type { FileStore } from '../../src/utils/platform/services';

export function createMemoryFileStore(): FileStore {
  const files = new Map<string, Uint8Array>();
  return {
    writeFile: async (name, bytes) => {
      files.set(name, bytes);
    },
    readFile: async (name) => {
      const bytes = files.get(name);
      if (bytes === undefined) throw new Error(`File "${name}" does not exist.`);
      return bytes;
    },
    removeFile: async (name) => {
      files.delete(name);
    },
    getUri: (name) => `file:///memory/${name}`,
  };
}
