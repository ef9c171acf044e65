import { createSelector } from '@reduxjs/toolkit';
import type { PriceItem } from '../../utils/api/generated/types.gen';
import type { RootState } from '../rootState';
import { selectUserId } from '../session/sessionSelectors';
import {
  EMPTY_PRICE_BOOK,
  NO_PRICE_CHANGES,
  type PriceChanges,
  type UserPriceBook,
} from './priceBookState';
import { applyPriceChanges, countPriceChanges, mergePriceChanges } from './priceChanges';

/** The signed-in user's price book. Nothing else reads those of other users. */
export function selectUserPriceBook(state: RootState): UserPriceBook {
  const userId = selectUserId(state);
  return (userId === null ? undefined : state.priceBook.byUserId[userId]) ?? EMPTY_PRICE_BOOK;
}

const selectUnconfirmedChanges = createSelector(
  [selectUserPriceBook],
  ({ sent, unsent }): PriceChanges => mergePriceChanges(sent ?? NO_PRICE_CHANGES, unsent),
);

/** The server's items with this phone's unconfirmed changes applied. */
export const selectPriceItems = createSelector(
  [selectUserPriceBook, selectUnconfirmedChanges],
  ({ confirmedItems }, changes): PriceItem[] => applyPriceChanges(confirmedItems, changes),
);

export function selectUnsentPriceCount(state: RootState): number {
  return countPriceChanges(selectUnconfirmedChanges(state));
}

export function selectIsPriceBookRejected(state: RootState): boolean {
  return selectUserPriceBook(state).isRejected;
}
