import { ApiFailure } from '../../utils/api/apiFailure';
import { createApiClient } from '../../utils/api/createApiClient';
import type { Forecast } from '../../utils/api/generated/types.gen';
import { type Coordinates, getSiteKey } from '../../utils/weather/coordinates';
import { hasDayEnded } from '../../utils/weather/forecastDays';
import type { AppThunk } from '../rootState';
import { selectIsPaid, selectUserId } from '../session/sessionSelectors';
import { readUserToken } from '../session/sessionToken';
import {
  selectCachedCategory,
  selectCachedForecast,
  selectForecastRequest,
} from './forecastSelectors';
import { forecastReceived, seismicCategoryReceived } from './forecastSlice';
import type { CachedForecast, ForecastFailureReason } from './forecastState';
import {
  forecastFailed,
  forecastRequested,
  seismicCategoryFailed,
  seismicCategoryRequested,
} from './forecastStatusSlice';

const FORECAST_MAX_AGE_MS = 30 * 60_000;

function isForecastStale(cached: CachedForecast, nowMs: number, isPaid: boolean): boolean {
  const { forecast, receivedAtMs } = cached;
  return (
    Math.abs(nowMs - receivedAtMs) >= FORECAST_MAX_AGE_MS ||
    forecast.days.some((day) => hasDayEnded(day, nowMs)) ||
    (isPaid && !forecast.isComplete)
  );
}

function getFailureReason(error: unknown): ForecastFailureReason {
  const kind = error instanceof ApiFailure ? error.kind : null;
  return kind === 'offline' || kind === 'timeout' ? kind : 'unavailable';
}

/** Does not use `callApi`: the route is public, so no failure of it may affect the session. */
function requestForecast(coordinates: Coordinates): AppThunk<Promise<Forecast>> {
  return async (_dispatch, getState, { services }) => {
    const paidUserId = selectIsPaid(getState()) ? selectUserId(getState()) : null;
    const token = paidUserId === null ? null : await readUserToken(services.tokenStore, paidUserId);
    return createApiClient(services.http, async () => token?.value ?? null).getForecast(
      coordinates,
    );
  };
}

/** Never rejects. Does nothing while a request for the same site and tier is pending. */
export function fetchForecast(coordinates: Coordinates): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const isPaid = selectIsPaid(getState());
    const previousRequest = selectForecastRequest(getState(), coordinates);
    if (previousRequest?.status === 'pending' && previousRequest.isPaid === isPaid) return;

    const siteKey = getSiteKey(coordinates);
    const requestId = services.generateId();
    // False after a request for another tier, or an account deletion, has superseded this one.
    function isRequestCurrent(): boolean {
      const request = selectForecastRequest(getState(), coordinates);
      return request?.status === 'pending' && request.requestId === requestId;
    }

    dispatch(forecastRequested({ siteKey, requestId, isPaid }));
    try {
      const forecast = await dispatch(requestForecast(coordinates));
      const receivedAtMs = services.clock.getTimeMs();
      if (isRequestCurrent()) dispatch(forecastReceived({ siteKey, forecast, receivedAtMs }));
    } catch (error) {
      if (!(error instanceof ApiFailure)) services.crashReporter.reportError(error);
      if (isRequestCurrent())
        dispatch(forecastFailed({ siteKey, reason: getFailureReason(error) }));
    }
  };
}

export function fetchForecastIfStale(coordinates: Coordinates): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const cached = selectCachedForecast(state, coordinates);
    if (!cached || isForecastStale(cached, services.clock.getTimeMs(), selectIsPaid(state))) {
      await dispatch(fetchForecast(coordinates));
    }
  };
}

/** Fills the cache and edits no job. A failure caches nothing, so the next call retries. */
export function fetchSeismicCategoryIfMissing(coordinates: Coordinates): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services }) => {
    const siteKey = getSiteKey(coordinates);
    const isPending = (): boolean =>
      getState().forecastStatus.pendingSeismicSiteKeys.includes(siteKey);
    if (isPending() || selectCachedCategory(getState(), coordinates)) return;

    dispatch(seismicCategoryRequested({ siteKey }));
    try {
      const { category } = await api.getSeismic(coordinates);
      // An account deletion clears the pending keys, which discards the reply.
      if (isPending()) dispatch(seismicCategoryReceived({ siteKey, category }));
    } catch (error) {
      if (!(error instanceof ApiFailure)) services.crashReporter.reportError(error);
      dispatch(seismicCategoryFailed({ siteKey }));
    }
  };
}
