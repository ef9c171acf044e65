import { addDays } from '../../addDays.js';

export interface SiteTime {
  /** Returns the site's wall-clock time at `instant`, as the UTC fields of a Date. */
  convertToWallClock(instant: Date): Date;
  /** Returns the first instant of `date` (YYYY-MM-DD) at the site. */
  getStartOfDay(date: string): Date;
}

const OFFSET_PATTERN = /GMT([+-])(\d{2}):(\d{2})/;

/** Returns the UTC date as YYYY-MM-DD. */
export function formatDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** Throws a RangeError unless `timeZone` is an IANA time zone. */
export function createSiteTime(timeZone: string): SiteTime {
  const offsetFormat = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });

  function getOffsetMs(instant: Date): number {
    // An offset of zero is formatted as "GMT", without digits.
    const [, sign, hours = 0, minutes = 0] =
      OFFSET_PATTERN.exec(offsetFormat.format(instant)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * 60_000;
  }

  function convertToWallClock(instant: Date): Date {
    return new Date(instant.getTime() + getOffsetMs(instant));
  }

  function getStartOfDay(date: string): Date {
    const utcMidnight = new Date(date);
    // The two offsets differ around a daylight-saving change, which can skip or repeat midnight.
    const candidatesMs = [-1, 1]
      .map((dayCount) => utcMidnight.getTime() - getOffsetMs(addDays(utcMidnight, dayCount)))
      .filter((timeMs) => formatDate(convertToWallClock(new Date(timeMs))) === date);
    return new Date(Math.min(...candidatesMs));
  }

  return { convertToWallClock, getStartOfDay };
}
