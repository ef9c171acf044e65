import type { CacheEntry } from '../providerCache/createProviderCache.js';
import type { AssessedForecast } from './assessForecast.js';
import { CURING_DAY_COUNT } from './pourRules.js';
import type { Forecast, ForecastDay } from './schemas.js';

/** Excludes the days whose curing period ends after the forecast: their cold check is incomplete. */
function findBestDay(days: readonly ForecastDay[]): ForecastDay | undefined {
  return days
    .slice(0, -CURING_DAY_COUNT)
    .find((day) => day.rating === 'low' && day.advisories.length === 0);
}

/** Drops the days that have ended at the site, and the paid content unless `isPaid`. */
export function selectForecast(
  { value, fetchedAt }: CacheEntry<AssessedForecast>,
  now: Date,
  isPaid: boolean,
): Forecast {
  const days = value.days.filter((day) => new Date(day.endsAt) > now);
  const source = { fetchedAt: fetchedAt.toISOString(), timeZone: value.timeZone };
  if (!isPaid) {
    // Add-ons are paid content, and today's depend on the lows of later days.
    const today = days.slice(0, 1).map((day) => ({ ...day, addOns: [] }));
    return { ...source, days: today, bestDate: null, isComplete: false };
  }
  return { ...source, days, bestDate: findBestDay(days)?.date ?? null, isComplete: true };
}
