import type { AppMiddleware, AppThunk } from '../rootState';
import { selectUserId } from '../session/sessionSelectors';
import { logoFileDiscarded, logoFileRemoved } from './titleBlockSlice';
import type { LogoFile } from './titleBlockState';

const FILE_EXTENSIONS = { 'image/png': 'png', 'image/jpeg': 'jpg' } as const;

/**
 * Writes `bytes` under a new name. Resolves to null, and discards the file, if the write fails or
 * `userId` is no longer signed in when it ends.
 */
export function writeLogoFile(
  userId: string,
  { bytes, mimeType }: { bytes: Uint8Array; mimeType: LogoFile['mimeType'] },
): AppThunk<Promise<LogoFile | null>> {
  return async (dispatch, getState, { services }) => {
    const fileName = `logo-${services.generateId()}.${FILE_EXTENSIONS[mimeType]}`;
    const isWritten = await services.fileStore.writeFile(fileName, bytes).then(
      () => true,
      () => false,
    );
    if (isWritten && selectUserId(getState()) === userId) return { fileName, mimeType };
    dispatch(logoFileDiscarded({ fileName, mimeType }));
    return null;
  };
}

/** A failed removal is repeated at the next launch. */
export function removeObsoleteLogoFiles(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, flushWrites }) => {
    const { obsoleteFileNames } = getState().titleBlock;
    // Until the flush, the state in storage may still reference these files.
    if (obsoleteFileNames.length === 0 || !(await flushWrites())) return;
    for (const fileName of obsoleteFileNames) {
      await services.fileStore.removeFile(fileName).then(
        () => dispatch(logoFileRemoved(fileName)),
        (error: unknown) => services.crashReporter.reportError(error),
      );
    }
  };
}

export const logoFilesMiddleware: AppMiddleware =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const previousCount = getState().titleBlock.obsoleteFileNames.length;
    const result = next(action);
    if (getState().titleBlock.obsoleteFileNames.length > previousCount) {
      void dispatch(removeObsoleteLogoFiles());
    }
    return result;
  };
