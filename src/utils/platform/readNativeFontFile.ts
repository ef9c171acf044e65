import { Platform } from 'react-native';
import { MainBundlePath, readFile, readFileAssets } from 'react-native-fs';
import { decodeBase64 } from './base64';

/** Both builds package assets/fonts as `fonts`: in the APK's assets, and in the iOS main bundle. */
export async function readNativeFontFile(fileName: string): Promise<Uint8Array> {
  const base64 =
    Platform.OS === 'android'
      ? await readFileAssets(`fonts/${fileName}`, 'base64')
      : await readFile(`${MainBundlePath}/fonts/${fileName}`, 'base64');
  return decodeBase64(base64);
}
