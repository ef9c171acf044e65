import { Platform } from 'react-native';
import { mockNativeFileSystem } from '../../support/mockNativeFileSystem';

const { files } = mockNativeFileSystem();
const { readNativeFontFile } = jest.requireActual('../../../src/utils/platform/readNativeFontFile');

it.each([
  ['ios', '/bundle/fonts/Font.ttf'],
  ['android', 'assets:fonts/Font.ttf'],
] as const)('on %s, reads %s', async (os, path) => {
  jest.replaceProperty(Platform, 'OS', os);
  files.set(path, 'AQID');
  expect(await readNativeFontFile('Font.ttf')).toEqual(Uint8Array.of(1, 2, 3));
});
