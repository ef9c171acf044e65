import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { readFile, stat, unlink } from 'react-native-fs';
import type { DocumentPicker, DocumentPickerResult } from './services';

/** Copies the file at `uri`, which can be remote or a content URI, and returns the copy's path. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  return decodeURIComponent(copy.localUri.replace('file://', ''));
}

/** Reads invalid UTF-8 as Latin-1, so that the caller can reject a binary file by its content. */
function readText(path: string): Promise<string> {
  return readFile(path, 'utf8').catch(() => readFile(path, 'ascii'));
}

async function pickAndRead(maxBytes: number): Promise<DocumentPickerResult> {
  // No type filter: mail and chat apps on Android often save JSON as application/octet-stream.
  const [{ uri, size }] = await pick();
  if (size !== null && size > maxBytes) return { status: 'tooLarge' };

  const path = await copyToCache(uri);
  try {
    if ((await stat(path)).size > maxBytes) return { status: 'tooLarge' };
    return { status: 'picked', text: await readText(path) };
  } finally {
    await unlink(path);
  }
}

export function createNativeDocumentPicker(): DocumentPicker {
  return {
    pickTextFile: (maxBytes) =>
      pickAndRead(maxBytes).catch((error: unknown) => {
        const isCancelled = isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
        return { status: isCancelled ? 'cancelled' : 'failed' };
      }),
  };
}
