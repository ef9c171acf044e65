import { ApiFailure } from '../../utils/api/apiFailure';
import type { Billing } from '../../utils/api/billing';
import { createApiClient } from '../../utils/api/createApiClient';
import type { AppThunk } from '../rootState';
import { callApi, receiveAccount } from './callApi';
import { captureResult, type SessionResult } from './sessionResult';
import { selectIsPaid, selectUserId } from './sessionSelectors';
import { signedIn, signedOut } from './sessionSlice';
import { clearToken, removeDeletedAccount } from './sessionToken';

type SessionThunk = AppThunk<Promise<SessionResult>>;

export function signIn(): SessionThunk {
  return async (dispatch, _getState, { services, api }) => {
    const googleResult = await services.googleSignIn.requestIdToken();
    if (googleResult.status === 'cancelled') return { status: 'cancelled' };
    if (googleResult.status === 'unavailable') {
      return { status: 'failed', reason: 'signInUnavailable' };
    }
    return captureResult(services.crashReporter, async () => {
      const { token, account } = await api.signInWithGoogle({ idToken: googleResult.idToken });
      await services.tokenStore.setToken(token);
      dispatch(signedIn({ account, deviceTimeMs: services.clock.getTimeMs() }));
    });
  };
}

/** Needs no network. Unsent changes stay on the phone for the same user's next sign-in. */
export function signOut(): SessionThunk {
  return async (dispatch, _getState, { services }) => {
    const token = await services.tokenStore.getToken().catch(() => null);
    dispatch(signedOut());
    await Promise.all([dispatch(clearToken()), services.googleSignIn.signOut()]);
    if (token !== null) {
      // Revocation is best effort and is not awaited: the phone no longer holds the token.
      const api = createApiClient(services.http, async () => token);
      void captureResult(services.crashReporter, () => api.deleteSession());
    }
    return { status: 'succeeded' };
  };
}

/** The stored account changes only with the server's reply, so a failure leaves the tier as it is. */
function callBilling(operation: keyof Billing): SessionThunk {
  return (dispatch, _getState, { services, billing }) =>
    captureResult(services.crashReporter, async () => {
      const account = await dispatch(callApi(() => billing[operation]()));
      dispatch(receiveAccount(account));
    });
}

export function refreshAccount(): SessionThunk {
  return callBilling('getStatus');
}

export function startTrial(): SessionThunk {
  return async (dispatch, getState) => {
    const result = await dispatch(callBilling('startTrial'));
    if (result.status !== 'failed' || result.reason !== 'trialUsed') return result;
    // The trial can be running already: started on another phone, or by a call whose reply was lost.
    await dispatch(refreshAccount());
    return selectIsPaid(getState()) ? { status: 'succeeded' } : result;
  };
}

export function purchaseSubscription(): SessionThunk {
  return callBilling('purchaseSubscription');
}

export function restorePurchases(): SessionThunk {
  return callBilling('restorePurchases');
}

export function deleteAccount(): SessionThunk {
  return async (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    if (userId === null) return { status: 'failed', reason: 'unavailable' };
    return captureResult(services.crashReporter, async () => {
      try {
        await dispatch(callApi((api) => api.deleteAccount()));
      } catch (error) {
        // A retry after a lost reply finds the account deleted, and callApi has removed it.
        if (error instanceof ApiFailure && error.code === 'account_deleted') return;
        throw error;
      }
      await dispatch(removeDeletedAccount(userId));
    });
  };
}
