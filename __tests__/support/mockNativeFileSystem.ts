import { NativeModules } from 'react-native';

/** Replaces the native module of react-native-fs. Call it before the library loads. */
export function mockNativeFileSystem() {
  /** Base64 contents by path. */
  const files = new Map<string, string>();
  const listPaths = (path: string) => [...files.keys()].filter((key) => key.startsWith(path));
  function getContents(path: string) {
    const contents = files.get(path);
    if (contents === undefined) throw new Error(`ENOENT: no such file, open '${path}'`);
    return contents;
  }

  const nativeModule = {
    RNFSCachesDirectoryPath: '/cache',
    RNFSDocumentDirectoryPath: '/documents',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    mkdir: async () => undefined,
    exists: async (path: string) => listPaths(path).length > 0,
    stat: async (path: string) => ({ size: Buffer.from(getContents(path), 'base64').length }),
    readFile: async (path: string) => getContents(path),
    writeFile: jest.fn(async (path: string, contents: string) => {
      files.set(path, contents);
    }),
    unlink: async (path: string) => {
      if (listPaths(path).length === 0) throw new Error('File does not exist');
      listPaths(path).forEach((key) => files.delete(key));
    },
    getFSInfo: jest.fn(async () => ({ freeSpace: 8_000_000_000 })),
  };
  NativeModules.RNFSManager = nativeModule;
  beforeEach(() => files.clear());
  return { files, nativeModule };
}
