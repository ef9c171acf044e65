import { useEffect } from 'react';
import {
  selectForecastRequest,
  selectVisibleForecast,
  type VisibleForecast,
} from '../../state/forecast/forecastSelectors';
import type { ForecastFailureReason } from '../../state/forecast/forecastState';
import { fetchForecast, fetchForecastIfStale } from '../../state/forecast/forecastThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectIsOnline, selectIsPaid } from '../../state/session/sessionSelectors';
import type { JobLocation } from '../../utils/weather/coordinates';
import { useCurrentTimeMs } from './useCurrentTimeMs';

export interface ReadyForecast extends VisibleForecast {
  status: 'ready';
  isRefreshing: boolean;
  refreshFailure: ForecastFailureReason | null;
  retry: () => void;
}

export type ForecastResult =
  | { status: 'noLocation' }
  | { status: 'loading' }
  | { status: 'failed'; reason: ForecastFailureReason; retry: () => void }
  | ReadyForecast;

/** Returns the site's cached forecast, and fetches it when it is missing or stale. */
export function useForecast(job: JobLocation): ForecastResult {
  const { lat, lon } = job;
  const dispatch = useAppDispatch();
  const nowMs = useCurrentTimeMs();
  const isPaid = useAppSelector(selectIsPaid);
  const isOnline = useAppSelector(selectIsOnline);
  const forecast = useAppSelector((state) => selectVisibleForecast(state, job, nowMs));
  const request = useAppSelector((state) => selectForecastRequest(state, job));

  // A change of `isPaid`, `isOnline` or `nowMs` repeats the staleness check.
  useEffect(() => {
    if (lat !== null && lon !== null) void dispatch(fetchForecastIfStale({ lat, lon }));
  }, [dispatch, lat, lon, isPaid, isOnline, nowMs]);

  if (lat === null || lon === null) return { status: 'noLocation' };
  const retry = (): void => void dispatch(fetchForecast({ lat, lon }));
  const failureReason = request?.status === 'failed' ? request.reason : null;
  if (forecast) {
    const isRefreshing = request?.status === 'pending';
    return { status: 'ready', ...forecast, isRefreshing, refreshFailure: failureReason, retry };
  }
  return failureReason ? { status: 'failed', reason: failureReason, retry } : { status: 'loading' };
}
