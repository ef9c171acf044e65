import { createSelector } from '@reduxjs/toolkit';
import type { ForecastDay, Job, RiskRating } from '../../utils/api/generated/types.gen';
import { getSiteKey, type JobLocation } from '../../utils/weather/coordinates';
import { findNextPourDate, listVisibleDays } from '../../utils/weather/forecastDays';
import type { RootState } from '../rootState';
import { selectIsPaid } from '../session/sessionSelectors';
import type { CachedCategory, CachedForecast, ForecastRequest } from './forecastState';

export interface VisibleForecast {
  /** From the site's today onward; today only unless the user is paid. Empty once all have ended. */
  days: ForecastDay[];
  /** The date of one of `days`. Null unless the user is paid. */
  bestDate: string | null;
  /** False for a free user, and for a reply cached before an upgrade, whose `addOns` are empty. */
  hasAddOns: boolean;
  fetchedAtMs: number;
}

export interface JobRisk {
  rating: RiskRating;
  date: string;
  isPourDate: boolean;
}

export function selectCachedForecast(
  state: RootState,
  location: JobLocation,
): CachedForecast | undefined {
  return state.forecast.forecasts.find(({ siteKey }) => siteKey === getSiteKey(location));
}

export function selectForecastRequest(
  state: RootState,
  location: JobLocation,
): ForecastRequest | undefined {
  return state.forecastStatus.requestsBySiteKey[getSiteKey(location)];
}

export const selectVisibleForecast = createSelector(
  [
    selectCachedForecast,
    selectIsPaid,
    (_state: RootState, _location: JobLocation, nowMs: number): number => nowMs,
  ],
  (cachedForecast, isPaid, nowMs): VisibleForecast | null => {
    if (!cachedForecast) return null;
    const { forecast } = cachedForecast;
    const days = listVisibleDays(forecast, nowMs, isPaid);
    const isBestDayVisible = isPaid && days.some(({ date }) => date === forecast.bestDate);
    return {
      days,
      bestDate: isBestDayVisible ? forecast.bestDate : null,
      hasAddOns: isPaid && forecast.isComplete,
      fetchedAtMs: Date.parse(forecast.fetchedAt),
    };
  },
);

/** The cached rating of the next pour date if that day is visible, and today's otherwise. */
export const selectJobRisk = createSelector(
  [selectVisibleForecast, (_state: RootState, job: Job): Job['pours'] => job.pours],
  (forecast, pours): JobRisk | null => {
    const today = forecast?.days[0];
    if (!today) return null;
    const pourDate = findNextPourDate(pours, today.date);
    const { rating, date } = forecast.days.find((day) => day.date === pourDate) ?? today;
    return { rating, date, isPourDate: date === pourDate };
  },
);

export function selectCachedCategory(
  state: RootState,
  location: JobLocation,
): CachedCategory | undefined {
  return state.forecast.seismicCategories.find(({ siteKey }) => siteKey === getSiteKey(location));
}

/** The job's own category, or the cached one of its site, which joins the job at its next save. */
export function selectSeismicCategory(state: RootState, job: Job): Job['seismicCategory'] {
  return job.seismicCategory ?? selectCachedCategory(state, job)?.category ?? null;
}
