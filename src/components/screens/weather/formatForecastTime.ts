import type { TFunction } from 'i18next';

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MAX_AGE_IN_HOURS = 47;

/** Returns an HH:mm `time` as fractional hours: 7.5 for 07:30. */
export function parseClockHours(time: string): number {
  return Number(time.slice(0, 2)) + Number(time.slice(3)) / MINUTES_PER_HOUR;
}

/** "7:00 AM". `time` is HH:mm at the site, so it is formatted without a time zone shift. */
export function formatClockTime(time: string, locale: string): string {
  return new Date(`1970-01-01T${time}:00Z`).toLocaleTimeString(locale, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
}

/** "Thu 7". */
export function formatShortDate(calendarDate: string, locale: string): string {
  const date = new Date(calendarDate);
  return `${date.toLocaleDateString(locale, { weekday: 'short', timeZone: 'UTC' })} ${date.getUTCDate()}`;
}

export function describeAge(ageMs: number, t: TFunction): string {
  const minuteCount = Math.floor(ageMs / MS_PER_MINUTE);
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  if (minuteCount < 1) return t('weather.age.now');
  if (hourCount < 1) return t('weather.age.minutes', { minuteCount });
  if (hourCount <= MAX_AGE_IN_HOURS) return t('weather.age.hours', { hourCount });
  return t('weather.age.days', { dayCount: Math.floor(hourCount / 24) });
}
