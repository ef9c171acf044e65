import type { PriceItem } from '../../utils/api/generated/types.gen';
import type { AppThunk } from '../rootState';
import { selectUserId } from '../session/sessionSelectors';
import { undoOffered } from '../undo/undoSlice';
import { selectPriceItems } from './priceBookSelectors';
import { pricesEdited } from './priceBookSlice';

/** Adds `item`, or replaces the item with its ID. `item` must satisfy `zPriceItem`. */
export function savePriceItem(item: PriceItem): AppThunk {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (userId === null) return;
    dispatch(pricesEdited({ userId, changes: { changedItems: [item], deletedIds: [] } }));
  };
}

/** Deletes the item and offers Undo. */
export function deletePriceItem(id: string): AppThunk {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    const item = selectPriceItems(getState()).find((candidate) => candidate.id === id);
    if (userId === null || !item) return;
    dispatch(pricesEdited({ userId, changes: { changedItems: [], deletedIds: [id] } }));
    dispatch(undoOffered({ type: 'priceItemDeleted', item }));
  };
}
