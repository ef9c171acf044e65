import type { DecodedToken } from '../../utils/api/decodeToken';
import type { AppThunk, RootState } from '../rootState';
import { callApi, callApiWithToken, receiveAccount, updateClock } from './callApi';
import { captureResult, type SessionResult } from './sessionResult';
import { selectEstimatedServerTimeMs, selectExpiredUserId, selectUserId } from './sessionSelectors';
import { sessionExpired, signedIn } from './sessionSlice';
import { readUserToken } from './sessionToken';

/** A token lasts 60 days, so a phone in regular use can always stay offline for 45. */
const RENEWAL_MARGIN_MS = 45 * 86_400_000;

function selectSessionUserId(state: RootState): string | null {
  return selectUserId(state) ?? selectExpiredUserId(state);
}

function renewSession(token: DecodedToken): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { tokenStore, clock } }) => {
    const session = await dispatch(callApiWithToken(token, (api) => api.refreshSession()));
    // The user can sign out, or in as someone else, during each await.
    const storedToken = await readUserToken(tokenStore, token.userId);
    if (storedToken?.value !== token.value) return;
    if (selectSessionUserId(getState()) !== token.userId) return;
    await tokenStore.setToken(session.token);
    if (selectExpiredUserId(getState()) === token.userId) {
      dispatch(signedIn({ account: session.account, deviceTimeMs: clock.getTimeMs() }));
    } else {
      dispatch(receiveAccount(session.account));
    }
  };
}

/**
 * Brings the session up to date with the server: refreshes the account, renews an aging token, and
 * resumes a session that only the device clock had expired.
 */
export function checkSession(): AppThunk<Promise<SessionResult>> {
  return (dispatch, getState, { services, billing }) =>
    captureResult(services.crashReporter, async () => {
      dispatch(updateClock());
      const userId = selectSessionUserId(getState());
      if (userId === null) return;
      const token = await readUserToken(services.tokenStore, userId);
      if (!token) {
        dispatch(sessionExpired({ userId }));
        return;
      }
      const remainingMs = token.expiresAtMs - selectEstimatedServerTimeMs(getState());
      if (remainingMs < RENEWAL_MARGIN_MS) await dispatch(renewSession(token));
      else dispatch(receiveAccount(await dispatch(callApi(() => billing.getStatus()))));
    });
}
