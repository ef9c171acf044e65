import { DocumentDirectoryPath, exists, readFile, unlink, writeFile } from 'react-native-fs';
import { decodeBase64, encodeBase64 } from './base64';
import type { FileStore } from './services';

function getPath(name: string): string {
  return `${DocumentDirectoryPath}/${name}`;
}

export function createNativeFileStore(): FileStore {
  return {
    writeFile: (name, bytes) => writeFile(getPath(name), encodeBase64(bytes), 'base64'),
    readFile: async (name) => decodeBase64(await readFile(getPath(name), 'base64')),
    removeFile: async (name) => {
      if (await exists(getPath(name))) await unlink(getPath(name));
    },
    getUri: (name) => `file://${getPath(encodeURIComponent(name))}`,
  };
}
