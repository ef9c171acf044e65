import { addDays } from '../../addDays.js';
import type { Weather, WeatherDay, WeatherHour } from '../../providers/providers.js';
import { calculateEvaporationRate } from './calculateEvaporationRate.js';
import {
  getAdjustedStart,
  getRating,
  listAddOns,
  listAdvisories,
  listReasons,
  type DayConditions,
} from './pourRules.js';
import type { Forecast, ForecastHour } from './schemas.js';
import { createSiteTime, formatDate, type SiteTime } from './siteTime.js';

export type AssessedForecast = Pick<Forecast, 'days' | 'timeZone'>;

const DEFAULT_START_TIME = '07:00';

/** The forecast wind is at 10 m. */
const SURFACE_WIND_RATIO = 0.5;

function roundValue(value: number | null): number | null {
  return value === null ? null : Math.round(value);
}

/** Rounds to the two decimals that the app shows, so that the figure agrees with the advisory. */
function getEvaporationRate({ tempF, humidityPct, windMph }: WeatherHour): number | null {
  if (tempF === null || humidityPct === null || windMph === null) {
    return null;
  }
  const rate = calculateEvaporationRate({
    concreteTempF: Math.round(tempF),
    airTempF: Math.round(tempF),
    humidityPct: Math.round(humidityPct),
    windMph: Math.round(windMph) * SURFACE_WIND_RATIO,
  });
  return Math.round(rate * 100) / 100;
}

/** Without a sunrise or sunset, no hour is excluded on that side. */
function isDaylight({ time }: WeatherHour, { sunrise, sunset }: WeatherDay): boolean {
  return (sunrise === null || time >= sunrise) && (sunset === null || time < sunset);
}

function getConditions(day: WeatherDay, hours: readonly WeatherHour[]): DayConditions {
  const daylightRates = hours
    .filter((hour) => isDaylight(hour, day))
    .map(getEvaporationRate)
    .filter((rate) => rate !== null);
  return {
    date: day.date,
    tMinF: roundValue(day.tMinF),
    tMaxF: roundValue(day.tMaxF),
    precipPct: roundValue(day.precipPct),
    windMph: roundValue(day.windMph),
    evaporationRate: daylightRates.length > 0 ? Math.max(...daylightRates) : null,
  };
}

/** Has one entry per clock hour: of the hour that a daylight-saving change repeats, the first. */
function convertHours(hours: readonly WeatherHour[], siteTime: SiteTime): ForecastHour[] {
  return hours
    .map((hour) => ({
      hour: siteTime.convertToWallClock(hour.time).getUTCHours(),
      tempF: roundValue(hour.tempF),
      precipPct: roundValue(hour.precipPct),
      windMph: roundValue(hour.windMph),
      evaporationRate: getEvaporationRate(hour),
    }))
    .filter(({ hour }, index, convertedHours) => hour !== convertedHours[index - 1]?.hour);
}

function getStartTime(day: DayConditions, sunrise: Date | null, siteTime: SiteTime): string {
  const start = sunrise && getAdjustedStart(day, sunrise);
  return start
    ? siteTime.convertToWallClock(start).toISOString().slice(11, 16)
    : DEFAULT_START_TIME;
}

/** Applies the pour rules to every day. The result does not depend on the time of reading. */
export function assessForecast(weather: Weather): AssessedForecast {
  const siteTime = createSiteTime(weather.timeZone);
  const siteDays = weather.days.map((day) => {
    const startsAt = siteTime.getStartOfDay(day.date);
    const endsAt = siteTime.getStartOfDay(formatDate(addDays(new Date(day.date), 1)));
    const hours = weather.hours.filter(({ time }) => time >= startsAt && time < endsAt);
    return { startsAt, endsAt, hours, sunrise: day.sunrise, conditions: getConditions(day, hours) };
  });

  const days = siteDays.map(({ startsAt, endsAt, hours, sunrise, conditions }, index) => {
    const laterDays = siteDays.slice(index + 1).map((laterDay) => laterDay.conditions);
    const reasons = listReasons(conditions);
    return {
      ...conditions,
      startsAt: startsAt.toISOString(),
      endsAt: endsAt.toISOString(),
      rating: getRating(reasons),
      reasons,
      advisories: listAdvisories(conditions, laterDays),
      startTime: getStartTime(conditions, sunrise, siteTime),
      addOns: listAddOns(conditions, laterDays),
      hours: convertHours(hours, siteTime),
    };
  });
  return { timeZone: weather.timeZone, days };
}
