import { ApiFailure } from '../../utils/api/apiFailure';
import { type DecodedToken, decodeToken } from '../../utils/api/decodeToken';
import type { TokenStore } from '../../utils/platform/services';
import type { AppThunk } from '../rootState';
import { accountDeleted, sessionExpired } from './sessionSlice';

/**
 * Returns the stored token if it belongs to `userId`. A failed read is transient, as on a locked
 * phone, so it is thrown as an `unavailable` failure and does not count as a missing token.
 */
export async function readUserToken(
  tokenStore: TokenStore,
  userId: string,
): Promise<DecodedToken | null> {
  const value = await tokenStore.getToken().catch(() => {
    throw new ApiFailure({ kind: 'unavailable', code: 'token_unreadable' });
  });
  const token = value === null ? null : decodeToken(value);
  return token?.userId === userId ? token : null;
}

/** Never rejects: a token that stays behind is unused once the state names no user. */
export function clearToken(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services }) =>
    services.tokenStore
      .clearToken()
      .catch((error: unknown) => services.crashReporter.reportError(error));
}

/** Ends the session of `token`, unless a renewal or a later sign-in has replaced that token. */
export function expireSession(token: DecodedToken): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const storedToken = await readUserToken(services.tokenStore, token.userId);
    if (storedToken?.value !== token.value) return false;
    dispatch(sessionExpired({ userId: token.userId }));
    return true;
  };
}

/** Removes the deleted account `userId` from the phone. Another user's session is not affected. */
export function removeDeletedAccount(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(accountDeleted({ userId }));
    const token = await readUserToken(services.tokenStore, userId).catch(() => null);
    if (token) await Promise.all([dispatch(clearToken()), services.googleSignIn.signOut()]);
  };
}
