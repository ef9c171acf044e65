import { describe, expect, it } from 'vitest';
import { assessForecast } from '../../src/features/forecast/assessForecast.js';
import { createOpenMeteoProvider } from '../../src/providers/createOpenMeteoProvider.js';
import { startProviderServer } from '../support/startProviderServer.js';

const NOVEMBER_1 = 1793512800;
const NOVEMBER_2 = 1793599200;
const HOUR_TIMES = Array.from({ length: 48 }, (_, hour) => NOVEMBER_1 + hour * 3600);

/** Boise leaves daylight-saving time on 2026-11-01, but the reply keeps one offset. */
const REPLY = {
  timezone: 'America/Boise',
  utc_offset_seconds: -21600,
  daily: {
    time: [NOVEMBER_1, NOVEMBER_2],
    temperature_2m_min: [48.2, 35.1],
    temperature_2m_max: [66.4, 52],
    precipitation_probability_max: [12, 30],
    wind_speed_10m_max: [9.3, 11],
    sunrise: [1793542800, 1793629260],
    sunset: [1793579760, 1793666100],
  },
  hourly: {
    time: HOUR_TIMES,
    temperature_2m: HOUR_TIMES.map(() => 50.4),
    relative_humidity_2m: HOUR_TIMES.map(() => 61),
    wind_speed_10m: HOUR_TIMES.map(() => 4.5),
    precipitation_probability: HOUR_TIMES.map(() => 8),
  },
};

async function fetchWeather(reply: object) {
  const { url, requests } = await startProviderServer((response) => response.json(reply));
  const provider = createOpenMeteoProvider({ openMeteoUrl: url, openMeteoApiKey: 'weather-key' });
  return {
    weather: await provider.fetchWeather({ lat: 43.61, lon: -116.2 }),
    request: requests[0],
  };
}

it('sends the documented query', async () => {
  expect((await fetchWeather(REPLY)).request?.query).toEqual({
    latitude: '43.61',
    longitude: '-116.2',
    forecast_days: '16',
    timezone: 'auto',
    timeformat: 'unixtime',
    temperature_unit: 'fahrenheit',
    wind_speed_unit: 'mph',
    daily:
      'temperature_2m_min,temperature_2m_max,precipitation_probability_max,wind_speed_10m_max,sunrise,sunset',
    hourly: 'temperature_2m,relative_humidity_2m,wind_speed_10m,precipitation_probability',
  });
});

it('sends the API key in a header', async () => {
  expect((await fetchWeather(REPLY)).request?.get('X-Api-Key')).toBe('weather-key');
});

it('reads a day', async () => {
  expect((await fetchWeather(REPLY)).weather.days[0]).toEqual({
    date: '2026-11-01',
    tMinF: 48.2,
    tMaxF: 66.4,
    precipPct: 12,
    windMph: 9.3,
    sunrise: new Date('2026-11-01T14:20Z'),
    sunset: new Date('2026-11-02T00:36Z'),
  });
});

it('reads an hour', async () => {
  expect((await fetchWeather(REPLY)).weather.hours[0]).toEqual({
    time: new Date('2026-11-01T06:00Z'),
    tempF: 50.4,
    humidityPct: 61,
    precipPct: 8,
    windMph: 4.5,
  });
});

it.each([
  ['daily', 'temperature_2m_min', 'days.0.tMinF'],
  ['daily', 'temperature_2m_max', 'days.0.tMaxF'],
  ['daily', 'precipitation_probability_max', 'days.0.precipPct'],
  ['daily', 'wind_speed_10m_max', 'days.0.windMph'],
  ['daily', 'sunrise', 'days.0.sunrise'],
  ['daily', 'sunset', 'days.0.sunset'],
  ['hourly', 'temperature_2m', 'hours.0.tempF'],
  ['hourly', 'relative_humidity_2m', 'hours.0.humidityPct'],
  ['hourly', 'wind_speed_10m', 'hours.0.windMph'],
  ['hourly', 'precipitation_probability', 'hours.0.precipPct'],
] as const)('keeps a null in %s.%s', async (section, field, path) => {
  const nulls = REPLY[section].time.map(() => null);
  const { weather } = await fetchWeather({
    ...REPLY,
    [section]: { ...REPLY[section], [field]: nulls },
  });
  expect(weather).toHaveProperty(path, null);
});

it('reads the midnight sunrise of a polar day or night as none', async () => {
  const { weather } = await fetchWeather({
    ...REPLY,
    daily: { ...REPLY.daily, sunrise: REPLY.daily.time },
  });
  expect(weather.days[0]?.sunrise).toBeNull();
});

describe('across a daylight-saving change', () => {
  async function assessDays() {
    return assessForecast((await fetchWeather(REPLY)).weather).days;
  }

  it('has consecutive dates, the first of 25 hours', async () => {
    expect(await assessDays()).toMatchObject([
      {
        date: '2026-11-01',
        startsAt: '2026-11-01T06:00:00.000Z',
        endsAt: '2026-11-02T07:00:00.000Z',
      },
      {
        date: '2026-11-02',
        startsAt: '2026-11-02T07:00:00.000Z',
        endsAt: '2026-11-03T07:00:00.000Z',
      },
    ]);
  });

  it('formats the start time in standard time', async () => {
    expect((await assessDays())[1]?.startTime).toBe('09:21');
  });

  it('lists each clock hour once', async () => {
    expect((await assessDays())[0]?.hours.map(({ hour }) => hour)).toEqual([...Array(24).keys()]);
  });
});
