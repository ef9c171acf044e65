import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectUserPriceBook } from '../../../state/priceBook/priceBookSelectors';
import { EMPTY_PRICE_BOOK } from '../../../state/priceBook/priceBookState';
import { selectIsOnline, selectUserId } from '../../../state/session/sessionSelectors';
import { syncInBackground } from '../../../state/sync/syncThunks';

/** If this phone stores no price book for the user, requests a sync cycle and is true until it ends. */
export function useIsPriceBookLoading(): boolean {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const isOnline = useAppSelector(selectIsOnline);
  const isStored = useAppSelector((state) => selectUserPriceBook(state) !== EMPTY_PRICE_BOOK);
  const [syncedUserId, setSyncedUserId] = useState<string | null>(null);
  const isLoading = userId !== null && userId !== syncedUserId && isOnline && !isStored;

  useEffect(() => {
    if (isLoading) void dispatch(syncInBackground()).then(() => setSyncedUserId(userId));
  }, [dispatch, isLoading, userId]);

  return isLoading;
}
