import { useEffect } from 'react';
import { fetchSeismicCategoryIfMissing } from '../../state/forecast/forecastThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectIsOnline } from '../../state/session/sessionSelectors';
import type { Job } from '../../utils/api/generated/types.gen';
import { useCurrentTimeMs } from './useCurrentTimeMs';

/** Fetches the category that `selectSeismicCategory` returns, unless the job already has one. */
export function useSeismicLookup({ lat, lon, seismicCategory }: Job): void {
  const dispatch = useAppDispatch();
  const nowMs = useCurrentTimeMs();
  const isOnline = useAppSelector(selectIsOnline);

  // A change of `isOnline` or `nowMs` retries a failed request.
  useEffect(() => {
    if (lat === null || lon === null || seismicCategory !== null) return;
    void dispatch(fetchSeismicCategoryIfMissing({ lat, lon }));
  }, [dispatch, lat, lon, seismicCategory, isOnline, nowMs]);
}
