import { decodeBase64, encodeBase64 } from '../../src/utils/platform/base64';
import type { FileStore } from '../../src/utils/platform/services';
import { getStorageFault } from './devControls';
import { FILE_KEY_PREFIX } from './storageKeys';

export const browserFileStore: FileStore = {
  writeFile: async (name, bytes) => {
    if (getStorageFault() === 'failWrite') throw new Error(`Injected write fault for "${name}".`);
    localStorage.setItem(FILE_KEY_PREFIX + name, encodeBase64(bytes));
  },
  readFile: async (name) => {
    const base64 = localStorage.getItem(FILE_KEY_PREFIX + name);
    if (base64 === null) throw new Error(`File "${name}" does not exist.`);
    return decodeBase64(base64);
  },
  removeFile: async (name) => localStorage.removeItem(FILE_KEY_PREFIX + name),
  // The browser detects a raster image's format from its bytes, whatever type the URI declares.
  getUri: (name) => `data:image/png;base64,${localStorage.getItem(FILE_KEY_PREFIX + name) ?? ''}`,
};
