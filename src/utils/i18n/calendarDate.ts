const NOON_HOUR = 12;

const DATE_FORMAT: Intl.DateTimeFormatOptions = {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
};

/** Returns the YYYY-MM-DD day that contains `time` in the device's time zone. */
export function getCalendarDate(time: Date): string {
  const utcTimeMs = Date.UTC(time.getFullYear(), time.getMonth(), time.getDate());
  return new Date(utcTimeMs).toISOString().slice(0, 10);
}

/** Returns noon of a YYYY-MM-DD day in the device's time zone. Some days have no local midnight. */
export function getLocalNoon(calendarDate: string): Date {
  const utcDate = new Date(calendarDate);
  return new Date(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate(), NOON_HOUR);
}

export function addDays(calendarDate: string, dayCount: number): string {
  const time = getLocalNoon(calendarDate);
  time.setDate(time.getDate() + dayCount);
  return getCalendarDate(time);
}

/** "Wed, Oct 6". `calendarDate` is parsed and formatted in UTC, so no time zone can shift it. */
export function formatCalendarDate(calendarDate: string, locale: string): string {
  return new Date(calendarDate).toLocaleDateString(locale, DATE_FORMAT);
}
