import { ApiFailure } from '../../utils/api/apiFailure';
import { type ApiClient, createApiClient } from '../../utils/api/createApiClient';
import type { DecodedToken } from '../../utils/api/decodeToken';
import type { Account } from '../../utils/api/generated/types.gen';
import type { AppThunk } from '../rootState';
import { selectEstimatedServerTimeMs, selectUserId } from './sessionSelectors';
import { accountReceived, clockTicked, sessionExpired } from './sessionSlice';
import { clearToken, expireSession, readUserToken, removeDeletedAccount } from './sessionToken';

type ApiCall<Reply> = (api: ApiClient) => Promise<Reply>;

export function updateClock(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(clockTicked({ deviceTimeMs: services.clock.getTimeMs() }));
  };
}

export function receiveAccount(account: Account): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(accountReceived({ account, deviceTimeMs: services.clock.getTimeMs() }));
  };
}

function handleFailure(failure: ApiFailure, token: DecodedToken): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (failure.code === 'account_deleted') {
      await dispatch(removeDeletedAccount(token.userId));
    } else if (failure.kind === 'unauthenticated') {
      if (await dispatch(expireSession(token))) await dispatch(clearToken());
    } else if (failure.code === 'subscription_required') {
      // The caller reports the 403 whether or not this refresh succeeds.
      await dispatch(callApiWithToken(token, (api) => api.getAccount())).then(
        (account) => dispatch(receiveAccount(account)),
        () => undefined,
      );
    } else if (failure.kind === 'offline' || failure.kind === 'timeout') {
      dispatch(updateClock());
      // The token is kept: if only the device clock is wrong, the server still accepts it later.
      const isExpired = token.expiresAtMs <= selectEstimatedServerTimeMs(getState());
      if (isExpired) await dispatch(expireSession(token));
    }
  };
}

/** Sends `call` with exactly `token`, so that a failure is attributed to the session that caused it. */
export function callApiWithToken<Reply>(
  token: DecodedToken,
  call: ApiCall<Reply>,
): AppThunk<Promise<Reply>> {
  return async (dispatch, _getState, { services }) => {
    try {
      return await call(createApiClient(services.http, async () => token.value));
    } catch (error) {
      if (error instanceof ApiFailure) await dispatch(handleFailure(error, token));
      throw error;
    }
  };
}

/**
 * Makes an authenticated call as the user who is signed in at dispatch, and never as another. It
 * applies a failure's effect on the session, then rethrows the `ApiFailure`.
 */
export function callApi<Reply>(call: ApiCall<Reply>): AppThunk<Promise<Reply>> {
  return async (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    if (userId === null) throw new ApiFailure({ kind: 'unauthenticated' });
    const token = await readUserToken(services.tokenStore, userId);
    if (token) return dispatch(callApiWithToken(token, call));
    dispatch(sessionExpired({ userId }));
    throw new ApiFailure({ kind: 'unauthenticated' });
  };
}
