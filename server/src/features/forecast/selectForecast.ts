import type { CacheEntry } from '../providerCache/createProviderCache.js';
import type { AssessedForecast } from './assessForecast.js';
import type { Forecast } from './schemas.js';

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
  const bestDay = days.find((day) => day.rating === 'low' && day.advisories.length === 0);
  return { ...source, days, bestDate: bestDay?.date ?? null, isComplete: true };
}
