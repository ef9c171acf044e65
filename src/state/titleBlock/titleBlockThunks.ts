import type { AppThunk } from '../rootState';
import { selectUserId } from '../session/sessionSelectors';
import { writeLogoFile } from './logoFiles';
import { fieldsEdited, logoEdited, logoRejectionDismissed } from './titleBlockSlice';
import type { TitleBlock } from './titleBlockState';

export interface PickLogoResult {
  status: 'saved' | 'cancelled' | 'denied' | 'failed' | 'writeFailed';
}

/** `changes` must satisfy `titleBlockSchema`. */
export function editTitleBlock(changes: Partial<TitleBlock>): AppThunk {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (userId !== null) dispatch(fieldsEdited({ userId, changes }));
  };
}

/** Opens the image picker. Any status but `saved` leaves the logo as it is. */
export function pickLogo(): AppThunk<Promise<PickLogoResult>> {
  return async (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    if (userId === null) return { status: 'cancelled' };
    const image = await services.imagePicker.pickImage();
    if (image.status !== 'picked') return { status: image.status };
    const file = await dispatch(writeLogoFile(userId, image));
    if (!file) return { status: 'writeFailed' };
    dispatch(logoEdited({ userId, change: { id: services.generateId(), file } }));
    return { status: 'saved' };
  };
}

export function removeLogo(): AppThunk {
  return (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    if (userId === null) return;
    dispatch(logoEdited({ userId, change: { id: services.generateId(), file: null } }));
  };
}

export function dismissLogoRejection(): AppThunk {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (userId !== null) dispatch(logoRejectionDismissed({ userId }));
  };
}
