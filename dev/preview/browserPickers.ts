import type { DocumentPicker, ImagePicker } from '../../src/utils/platform/services';
import { getPickerFault } from './devControls';

const MAX_IMAGE_SIDE_PX = 600;

/** Resolves to null if the dialog is cancelled. */
function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function resizeImage(file: File, mimeType: string): Promise<Uint8Array> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_IMAGE_SIDE_PX / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: mimeType });
  return new Uint8Array(await blob.arrayBuffer());
}

export const browserImagePicker: ImagePicker = {
  pickImage: async () => {
    const fault = getPickerFault();
    if (fault !== 'none') return { status: fault };
    const file = await chooseFile('image/*');
    if (file === null) return { status: 'cancelled' };
    const mimeType = file.type === 'image/png' ? 'image/png' : 'image/jpeg';
    try {
      return { status: 'picked', bytes: await resizeImage(file, mimeType), mimeType };
    } catch {
      return { status: 'failed' };
    }
  },
};

export const browserDocumentPicker: DocumentPicker = {
  pickTextFile: async (maxBytes) => {
    const fault = getPickerFault();
    if (fault !== 'none') return { status: fault === 'cancelled' ? 'cancelled' : 'failed' };
    const file = await chooseFile('*/*');
    if (file === null) return { status: 'cancelled' };
    if (file.size > maxBytes) return { status: 'tooLarge' };
    return { status: 'picked', text: await file.text() };
  },
};
