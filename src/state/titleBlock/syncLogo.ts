import { ApiFailure } from '../../utils/api/apiFailure';
import type { Logo } from '../../utils/api/generated/types.gen';
import { decodeBase64, encodeBase64 } from '../../utils/platform/base64';
import type { AppThunk } from '../rootState';
import { selectIsPaid, selectUserId } from '../session/sessionSelectors';
import { callApiAsUser, getRefusal, SyncInterruption } from '../sync/syncStep';
import { writeLogoFile } from './logoFiles';
import { selectUserTitleBlock } from './titleBlockSelectors';
import { logoReceived, logoRejected } from './titleBlockSlice';
import type { LogoChange } from './titleBlockState';

function receiveLogo(userId: string, logo: Logo, changeId: string | null): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const image = { bytes: decodeBase64(logo.base64), mimeType: logo.mimeType };
    const file = await dispatch(writeLogoFile(userId, image));
    if (!file) throw new SyncInterruption('The logo file was not written.');
    dispatch(logoReceived({ userId, logo: { version: logo.logoVersion, file }, changeId }));
  };
}

function sendLogoChange(userId: string, { id, file }: LogoChange): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    if (!file) {
      await dispatch(callApiAsUser(userId, (api) => api.deleteLogo()));
      dispatch(logoReceived({ userId, logo: null, changeId: id }));
      return;
    }
    const bytes = await services.fileStore.readFile(file.fileName).catch(() => null);
    if (!bytes) {
      dispatch(logoRejected({ userId, changeId: id }));
      return;
    }
    const request = { base64: encodeBase64(bytes) };
    const logo = await dispatch(callApiAsUser(userId, (api) => api.saveLogo(request)));
    // The server's re-encoded image replaces the picked one, so that every phone prints the same.
    await dispatch(receiveLogo(userId, logo, id));
  };
}

export function pushLogo(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    while (selectUserId(getState()) === userId && selectIsPaid(getState())) {
      const { logoChange } = selectUserTitleBlock(getState());
      if (!logoChange) return;
      try {
        await dispatch(sendLogoChange(userId, logoChange));
      } catch (error) {
        if (getRefusal(error) === 'needsSubscription') return;
        dispatch(logoRejected({ userId, changeId: logoChange.id }));
      }
    }
  };
}

/** Downloads the logo unless the phone has `logoVersion`. Null means that the server has none. */
export function pullLogo(userId: string, logoVersion: string | null): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { confirmedLogo } = selectUserTitleBlock(getState());
    if (logoVersion === (confirmedLogo?.version ?? null)) return;
    if (logoVersion === null) {
      dispatch(logoReceived({ userId, logo: null, changeId: null }));
      return;
    }
    try {
      const logo = await dispatch(callApiAsUser(userId, (api) => api.getLogo()));
      await dispatch(receiveLogo(userId, logo, null));
    } catch (error) {
      // A 404 means that another phone has just removed the logo, which the next pull reports.
      if (!(error instanceof ApiFailure && error.status === 404)) throw error;
    }
  };
}
