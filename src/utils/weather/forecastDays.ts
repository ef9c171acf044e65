import type { Forecast, ForecastDay, PourDetails } from '../api/generated/types.gen';

export function hasDayEnded(day: ForecastDay, nowMs: number): boolean {
  return Date.parse(day.endsAt) <= nowMs;
}

/** Returns the days from the site's today onward, or only the first of them unless `isPaid`. */
export function listVisibleDays(forecast: Forecast, nowMs: number, isPaid: boolean): ForecastDay[] {
  const days = forecast.days.filter((day) => !hasDayEnded(day, nowMs));
  return isPaid ? days : days.slice(0, 1);
}

/** Returns the earliest pour date that is not before `todayDate`. Both are YYYY-MM-DD. */
export function findNextPourDate(
  pours: readonly PourDetails[],
  todayDate: string,
): string | undefined {
  return pours.flatMap(({ date }) => (date !== null && date >= todayDate ? [date] : [])).sort()[0];
}
