import { z } from 'zod';
import type { Config } from '../config.js';
import { formatDate } from '../features/forecast/siteTime.js';
import { fetchJson, PROVIDER_TIMEOUT_MS } from './fetchJson.js';
import type { WeatherDay, WeatherHour, WeatherProvider } from './providers.js';

const timesSchema = z.array(z.int()).min(1);
const valuesSchema = z.array(z.number().nullable());

/** Each property of `daily` and `hourly` is an array parallel to `time`, in Unix seconds. */
const replySchema = z.object({
  timezone: z.string(),
  utc_offset_seconds: z.int(),
  daily: z.object({
    time: timesSchema,
    temperature_2m_min: valuesSchema,
    temperature_2m_max: valuesSchema,
    precipitation_probability_max: valuesSchema,
    wind_speed_10m_max: valuesSchema,
    sunrise: valuesSchema,
    sunset: valuesSchema,
  }),
  hourly: z.object({
    time: timesSchema,
    temperature_2m: valuesSchema,
    relative_humidity_2m: valuesSchema,
    wind_speed_10m: valuesSchema,
    precipitation_probability: valuesSchema,
  }),
});

type Reply = z.infer<typeof replySchema>;

const FIXED_QUERY = {
  forecast_days: '16',
  timezone: 'auto',
  timeformat: 'unixtime',
  temperature_unit: 'fahrenheit',
  wind_speed_unit: 'mph',
  daily:
    'temperature_2m_min,temperature_2m_max,precipitation_probability_max,wind_speed_10m_max,sunrise,sunset',
  hourly: 'temperature_2m,relative_humidity_2m,wind_speed_10m,precipitation_probability',
};

function convertUnixTime(seconds: number): Date {
  return new Date(seconds * 1000);
}

function convertDays({ daily, utc_offset_seconds: offsetSeconds }: Reply): WeatherDay[] {
  return daily.time.map((midnight, index) => {
    const sunrise = daily.sunrise[index] ?? null;
    const sunset = daily.sunset[index] ?? null;
    return {
      // One offset applies to the whole reply, also after a daylight-saving change.
      date: formatDate(convertUnixTime(midnight + offsetSeconds)),
      tMinF: daily.temperature_2m_min[index] ?? null,
      tMaxF: daily.temperature_2m_max[index] ?? null,
      precipPct: daily.precipitation_probability_max[index] ?? null,
      windMph: daily.wind_speed_10m_max[index] ?? null,
      // In polar night and polar day, the reported sunrise is midnight.
      sunrise: sunrise === null || sunrise === midnight ? null : convertUnixTime(sunrise),
      sunset: sunset === null ? null : convertUnixTime(sunset),
    };
  });
}

function convertHours({ hourly }: Reply): WeatherHour[] {
  return hourly.time.map((time, index) => ({
    time: convertUnixTime(time),
    tempF: hourly.temperature_2m[index] ?? null,
    humidityPct: hourly.relative_humidity_2m[index] ?? null,
    precipPct: hourly.precipitation_probability[index] ?? null,
    windMph: hourly.wind_speed_10m[index] ?? null,
  }));
}

export function createOpenMeteoProvider(
  config: Pick<Config, 'openMeteoUrl' | 'openMeteoApiKey'>,
  timeoutMs = PROVIDER_TIMEOUT_MS,
): WeatherProvider {
  return {
    async fetchWeather({ lat, lon }) {
      const body = await fetchJson({
        url: config.openMeteoUrl,
        query: { latitude: String(lat), longitude: String(lon), ...FIXED_QUERY },
        headers: { 'X-Api-Key': config.openMeteoApiKey },
        timeoutMs,
      });
      const reply = replySchema.parse(body);
      return { timeZone: reply.timezone, days: convertDays(reply), hours: convertHours(reply) };
    },
  };
}
