import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectIsOnline } from '../../../state/session/sessionSelectors';
import type { Place } from '../../../utils/api/generated/types.gen';

const DEBOUNCE_MS = 200;

export type PlaceSearch =
  | { status: 'searching' | 'offline' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; places: Place[] };

interface SearchReply {
  query: string;
  /** Null if the request failed. */
  places: Place[] | null;
}

/** Searches for a non-empty `query`. The previous matches remain until the next reply arrives. */
export function usePlaceSearch(query: string): PlaceSearch {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [reply, setReply] = useState<SearchReply | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isOnline) return;
    let isStale = false;
    const timer = setTimeout(async () => {
      const places = await dispatch((_dispatch, _getState, { api }) =>
        api.searchPlaces({ query }),
      ).then(
        (body) => body.places,
        () => null,
      );
      if (!isStale) setReply({ query, places });
    }, DEBOUNCE_MS);
    return () => {
      isStale = true;
      clearTimeout(timer);
    };
  }, [dispatch, isOnline, query, retryCount]);

  function retrySearch(): void {
    setReply(null);
    setRetryCount(retryCount + 1);
  }

  if (!isOnline) return { status: 'offline' };
  if (reply?.places?.length) return { status: 'ready', places: reply.places };
  if (reply?.query !== query) return { status: 'searching' };
  return reply.places ? { status: 'ready', places: [] } : { status: 'failed', retry: retrySearch };
}
