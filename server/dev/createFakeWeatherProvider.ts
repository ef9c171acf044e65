import { addDays } from '../src/addDays.js';
import type { Clock } from '../src/dependencies.js';
import { createSiteTime, formatDate } from '../src/features/forecast/siteTime.js';
import type { WeatherHour, WeatherProvider } from '../src/providers/providers.js';
import { loadFakeSite, type DayProfile } from './fakeSites.js';

const DAY_COUNT = 16;
const SUNRISE_HOUR = 6.5;
const SUNSET_HOUR = 19;

function addHours(time: Date, hourCount: number): Date {
  return new Date(time.getTime() + hourCount * 3_600_000);
}

/** Returns 1 at `peakHour` and 0 twelve hours from it. */
function getDailyCycle(hour: number, peakHour: number): number {
  return (1 + Math.cos(((hour - peakHour) * Math.PI) / 12)) / 2;
}

function createHour(profile: DayProfile, midnight: Date, hour: number): WeatherHour {
  const { tMinF, tMaxF, humidityPct, precipPct, windMph } = profile;
  const warmth = getDailyCycle(hour, 16);
  return {
    time: addHours(midnight, hour),
    tempF: tMinF === null || tMaxF === null ? null : tMinF + (tMaxF - tMinF) * warmth,
    humidityPct: humidityPct === null ? null : Math.min(humidityPct + 30 * (1 - warmth), 100),
    precipPct: precipPct === null ? null : precipPct * getDailyCycle(hour, 13) ** 2,
    windMph: windMph === null ? null : windMph * (0.3 + 0.7 * getDailyCycle(hour, 15)),
  };
}

/** Dates the profiles of `loadFakeSite` from the site's today. */
export function createFakeWeatherProvider(clock: Clock): WeatherProvider {
  return {
    async fetchWeather(coordinates) {
      const site = await loadFakeSite(coordinates);
      const siteTime = createSiteTime(site.timeZone);
      const today = siteTime.convertToWallClock(clock.getNow());
      const profiles = Array.from({ length: DAY_COUNT }, () => site.days).flat();
      const datedProfiles = profiles.slice(0, DAY_COUNT).map((profile, index) => {
        const date = formatDate(addDays(today, index));
        return { profile, date, midnight: siteTime.getStartOfDay(date) };
      });
      return {
        timeZone: site.timeZone,
        days: datedProfiles.map(({ profile, date, midnight }) => ({
          ...profile,
          date,
          sunrise: addHours(midnight, SUNRISE_HOUR),
          sunset: addHours(midnight, SUNSET_HOUR),
        })),
        hours: datedProfiles.flatMap(({ profile, midnight }) =>
          Array.from({ length: 24 }, (_, hour) => createHour(profile, midnight, hour)),
        ),
      };
    },
  };
}
