import { addDays } from '../../../../src/addDays.js';
import { formatDate } from '../../../../src/features/forecast/siteTime.js';
import type { Weather, WeatherDay, WeatherHour } from '../../../../src/providers/providers.js';

/** The hourly values apply to every hour of the day. */
export type DayOverrides = Partial<WeatherDay> & { hourly?: Partial<WeatherHour> };

const FIRST_MIDNIGHT = new Date('2027-01-10T00:00-07:00');

function addHours(time: Date, hourCount: number): Date {
  return new Date(time.getTime() + hourCount * 3_600_000);
}

/** One Low day per entry, in Boise from 2027-01-10, with daylight from 08:15 to 17:30. */
export function createWeather(overridesByDay: DayOverrides[]): Weather {
  const weather: Weather = { timeZone: 'America/Boise', days: [], hours: [] };
  overridesByDay.forEach(({ hourly, ...overrides }, index) => {
    const midnight = addDays(FIRST_MIDNIGHT, index);
    weather.days.push({
      date: formatDate(midnight),
      tMinF: 55,
      tMaxF: 70,
      precipPct: 10,
      windMph: 5,
      sunrise: addHours(midnight, 8.25),
      sunset: addHours(midnight, 17.5),
      ...overrides,
    });
    for (let hour = 0; hour < 24; hour++) {
      const time = addHours(midnight, hour);
      weather.hours.push({
        time,
        tempF: 60,
        humidityPct: 50,
        precipPct: 10,
        windMph: 5,
        ...hourly,
      });
    }
  });
  return weather;
}
