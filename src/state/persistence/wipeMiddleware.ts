import type { AppMiddleware, AppThunk } from '../rootState';
import { selectUserId } from '../session/sessionSelectors';
import { accountDeleted } from '../session/sessionSlice';
import { clearQuarantine } from './quarantineRecords';
import { phoneWiped } from './wipeActions';

function wipePhone(userId: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const keptJobIds = Object.entries(getState().savedJobs)
      .filter(([ownerId]) => ownerId !== userId)
      .flatMap(([, { records, entries }]) => Object.keys({ ...records, ...entries }));
    // If another user has signed in since the request, the draft is that user's.
    const { draft } = getState().jobs;
    const isOtherUserSignedIn = selectUserId(getState()) !== null;
    if (draft && isOtherUserSignedIn) keptJobIds.push(draft.id);
    dispatch(phoneWiped({ userId, keptJobIds, isOtherUserSignedIn }));
    const reportError = (error: unknown): void => services.crashReporter.reportError(error);
    clearQuarantine(services.storage, userId).catch(reportError);
    services.share.removeSharedFile().catch(reportError);
  };
}

export const wipeMiddleware: AppMiddleware =
  ({ dispatch }) =>
  (next) =>
  (action) => {
    const result = next(action);
    if (accountDeleted.match(action)) dispatch(wipePhone(action.payload.userId));
    return result;
  };
