import type { Share, SharedFile } from '../../src/utils/platform/services';
import { getShareStatus } from './devControls';
import { SHARED_TEXT_KEY } from './storageKeys';

function downloadFile({ fileName, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads a file, and logs and stores a text. */
export const browserShare: Share = {
  shareFile: async (file) => {
    const status = getShareStatus();
    if (status === 'shared') downloadFile(file);
    return { status };
  },
  shareText: async (text) => {
    const status = getShareStatus();
    if (status === 'shared') {
      localStorage.setItem(SHARED_TEXT_KEY, text);
      console.info(`Shared text:\n${text}`);
    }
    return { status };
  },
  // A download leaves no copy in the app's storage.
  removeSharedFile: () => Promise.resolve(),
};
