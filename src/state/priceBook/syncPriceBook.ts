import type { AppThunk } from '../rootState';
import { selectIsPaid, selectUserId } from '../session/sessionSelectors';
import { callApiAsUser, getRefusal } from '../sync/syncStep';
import { selectUnsentPriceCount, selectUserPriceBook } from './priceBookSelectors';
import {
  priceItemsPulled,
  priceMutationConfirmed,
  priceMutationRejected,
  priceMutationStarted,
} from './priceBookSlice';

/** Sends mutations until none is left or the server refuses one. */
export function pushPriceBook(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    while (selectUserId(getState()) === userId && selectIsPaid(getState())) {
      if (selectUnsentPriceCount(getState()) === 0) return;
      if (selectUserPriceBook(getState()).isRejected) return;
      dispatch(priceMutationStarted({ userId, mutationId: services.generateId() }));
      const { sent } = selectUserPriceBook(getState());
      if (!sent) throw new Error('priceMutationStarted left sent null.');
      try {
        const { items } = await dispatch(callApiAsUser(userId, (api) => api.savePriceBook(sent)));
        dispatch(priceMutationConfirmed({ userId, items }));
      } catch (error) {
        if (getRefusal(error) === 'needsSubscription') return;
        dispatch(priceMutationRejected({ userId }));
      }
    }
  };
}

export function pullPriceBook(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { items } = await dispatch(callApiAsUser(userId, (api) => api.getPriceBook()));
    const { confirmedItems } = selectUserPriceBook(getState());
    // An unchanged book is neither written to storage nor rendered again.
    if (JSON.stringify(items) !== JSON.stringify(confirmedItems)) {
      dispatch(priceItemsPulled({ userId, items }));
    }
  };
}
