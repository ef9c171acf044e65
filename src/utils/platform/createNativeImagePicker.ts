import { type ImageLibraryOptions, launchImageLibrary } from 'react-native-image-picker';
import { decodeBase64 } from './base64';
import type { ImageMimeType, ImagePicker } from './services';

const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: 600,
  maxHeight: 600,
  // A quality below 1 makes iOS re-encode a HEIC photo as JPEG even if it needs no scaling.
  quality: 0.9,
  includeBase64: true,
};

/** The asset's `type` is unreliable: iOS reports image/jpg, and Android re-encodes WebP as JPEG. */
function detectMimeType(bytes: Uint8Array): ImageMimeType | null {
  if (bytes[0] === 0xff && bytes[1] === 0xd8) return 'image/jpeg';
  if (bytes[0] === 0x89 && bytes[1] === 0x50) return 'image/png';
  return null;
}

export function createNativeImagePicker(): ImagePicker {
  return {
    pickImage: async () => {
      const response = await launchImageLibrary(PICKER_OPTIONS).catch(() => null);
      if (response?.didCancel) return { status: 'cancelled' };
      if (response?.errorCode === 'permission') return { status: 'denied' };
      const bytes = decodeBase64(response?.assets?.[0]?.base64 ?? '');
      const mimeType = detectMimeType(bytes);
      return mimeType === null ? { status: 'failed' } : { status: 'picked', bytes, mimeType };
    },
  };
}
