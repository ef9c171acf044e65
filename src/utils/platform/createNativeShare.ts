import { CachesDirectoryPath, exists, getFSInfo, mkdir, unlink, writeFile } from 'react-native-fs';
import NativeShare, { type ShareOptions } from 'react-native-share';
import { encodeBase64 } from './base64';
import type { CrashReporter, Share, SharedFile, ShareResult } from './services';

/** On Android, the library's FileProvider exposes no private directory other than the cache. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

/** Both systems refuse writes before the reported free space reaches zero. */
const RESERVED_BYTES = 50 * 1024 * 1024;

async function removeExport(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) await unlink(EXPORT_DIRECTORY);
}

/** Replaces the previous export, which outlives its share sheet because the target reads it later. */
async function writeExport({ fileName, bytes }: SharedFile): Promise<void> {
  await removeExport();
  await mkdir(EXPORT_DIRECTORY);
  await writeFile(`${EXPORT_DIRECTORY}/${fileName}`, encodeBase64(bytes), 'base64');
}

/** On iOS, react-native-fs reports every failed write as ENOENT, so the free space decides. */
async function isDiskFull(writeError: unknown, byteCount: number): Promise<boolean> {
  if (String(writeError).includes('ENOSPC')) return true;
  const info = await getFSInfo().catch(() => null);
  return info !== null && info.freeSpace < byteCount + RESERVED_BYTES;
}

export function createNativeShare(crashReporter: CrashReporter): Share {
  function reportFailure(error: unknown): ShareResult {
    crashReporter.reportError(error);
    return { status: 'failed' };
  }

  async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
    try {
      const { success } = await NativeShare.open({ ...options, failOnCancel: false });
      return { status: success ? 'shared' : 'cancelled' };
    } catch (error) {
      return reportFailure(error);
    }
  }

  return {
    shareFile: async (file) => {
      try {
        await writeExport(file);
      } catch (error) {
        if (await isDiskFull(error, file.bytes.length)) return { status: 'diskFull' };
        return reportFailure(error);
      }
      const url = `file://${EXPORT_DIRECTORY}/${encodeURIComponent(file.fileName)}`;
      return openShareSheet({ url, type: file.mimeType });
    },
    shareText: (text) => openShareSheet({ message: text }),
    removeSharedFile: removeExport,
  };
}
