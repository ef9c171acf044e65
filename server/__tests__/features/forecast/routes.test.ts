import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { forecastSchema } from '../../../src/features/forecast/schemas.js';
import { createTestApp } from '../../support/createTestApp.js';
import { createAuthorizedClient, signIn } from '../../support/signIn.js';
import { createWeather, type DayOverrides } from './support/createWeather.js';

const BOISE = { lat: 43.61, lon: -116.2 };

async function getForecast(client: supertest.Agent, coordinates = BOISE) {
  const response = await client.get('/forecast').query(coordinates).expect(200);
  return forecastSchema.parse(response.body);
}

async function setUpForecast(days?: DayOverrides[]) {
  const testApp = await createTestApp();
  const fetchWeather = vi.spyOn(testApp.providers.weatherProvider, 'fetchWeather');
  if (days) {
    fetchWeather.mockResolvedValue(createWeather(days));
  }
  const { client: paidClient } = await signIn(testApp.app, 'paid@example.com', 'pro');
  return { ...testApp, fetchWeather, paidClient, publicClient: supertest.agent(testApp.app) };
}

describe('access', () => {
  it.each([
    ['trial', 16],
    ['pro', 16],
    ['free', 1],
    ['expired', 1],
  ] as const)('gives a %s account %i days', async (state, expectedDayCount) => {
    const { app } = await createTestApp();
    const { client } = await signIn(app, 'dana@example.com', state);
    expect((await getForecast(client)).days).toHaveLength(expectedDayCount);
  });

  it('treats an invalid token as none', async () => {
    const { app } = await createTestApp();
    expect((await getForecast(createAuthorizedClient(app, 'invalid'))).days).toHaveLength(1);
  });

  it('reveals only the advisory of later days to a signed-out caller', async () => {
    const { publicClient } = await setUpForecast([{}, { tMinF: 20 }, {}]);
    expect(await getForecast(publicClient)).toMatchObject({
      isComplete: false,
      bestDate: null,
      days: [{ addOns: [], advisories: [{ code: 'coldAhead', value: 20, date: '2027-01-11' }] }],
    });
  });
});

describe('the best day', () => {
  it('is the earliest Low day without an advisory', async () => {
    const days = [{}, { tMinF: 30 }, { windMph: 15 }, {}, {}, {}, {}, {}];
    const { paidClient } = await setUpForecast(days);
    expect((await getForecast(paidClient)).bestDate).toBe('2027-01-13');
  });

  it('can be the last day that has three later days', async () => {
    const { paidClient } = await setUpForecast([{ windMph: 15 }, {}, {}, {}, {}]);
    expect((await getForecast(paidClient)).bestDate).toBe('2027-01-11');
  });

  it('is never one of the last three days', async () => {
    const { paidClient } = await setUpForecast([{ windMph: 15 }, {}, {}, {}]);
    expect((await getForecast(paidClient)).bestDate).toBeNull();
  });

  it('is null without a Low day', async () => {
    const { paidClient } = await setUpForecast(Array<DayOverrides>(4).fill({ windMph: 15 }));
    expect((await getForecast(paidClient)).bestDate).toBeNull();
  });
});

describe('today', () => {
  it("is the site's date when UTC is on the next", async () => {
    const { publicClient, clock } = await setUpForecast();
    clock.setNow('2027-01-11T06:59:59Z');
    expect(await getForecast(publicClient)).toMatchObject({
      timeZone: 'America/Boise',
      days: [{ date: '2027-01-10', endsAt: '2027-01-11T07:00:00.000Z' }],
    });
  });

  it("advances at the site's midnight within a cached forecast", async () => {
    const { publicClient, clock } = await setUpForecast();
    clock.setNow('2027-01-11T06:45:00Z');
    await getForecast(publicClient);
    clock.setNow('2027-01-11T07:00:00Z');
    expect(await getForecast(publicClient)).toMatchObject({
      fetchedAt: '2027-01-11T06:45:00.000Z',
      days: [{ date: '2027-01-11' }],
    });
  });
});

describe('during a provider outage', () => {
  async function setUpOutage() {
    const context = await setUpForecast([{}, {}]);
    await getForecast(context.publicClient);
    context.fetchWeather.mockRejectedValue(new Error('Outage.'));
    return context;
  }

  it('serves the remaining days of the last forecast, with its age', async () => {
    const { paidClient, clock } = await setUpOutage();
    clock.setNow('2027-01-11T12:00:00Z');
    expect(await getForecast(paidClient)).toMatchObject({
      fetchedAt: '2027-01-10T12:00:00.000Z',
      bestDate: null,
      days: [{ date: '2027-01-11' }],
    });
  });

  it('answers 502 when the last forecast has no day left', async () => {
    const { paidClient, clock } = await setUpOutage();
    clock.setNow('2027-01-12T12:00:00Z');
    await paidClient.get('/forecast').query(BOISE).expect(502);
  });
});

it.each(['lat=91&lon=0', 'lat=0&lon=-181', 'lat=&lon=0', 'lat=north&lon=0', 'lat=0'])(
  'rejects the query %s',
  async (query) => {
    const { app } = await createTestApp();
    await supertest(app).get(`/forecast?${query}`).expect(400);
  },
);

describe('the dev provider', () => {
  it('shows every rating, add-on and advisory in Boise', async () => {
    const { days } = await getForecast((await setUpForecast()).paidClient);
    expect({
      ratingCount: new Set(days.map((day) => day.rating)).size,
      addOnCount: new Set(days.flatMap((day) => day.addOns)).size,
      advisoryCount: new Set(days.flatMap((day) => day.advisories).map(({ code }) => code)).size,
    }).toEqual({ ratingCount: 3, addOnCount: 6, advisoryCount: 2 });
  });

  it.each([
    ['Boise', 'moderate', '2027-01-12', BOISE],
    ['San Diego', 'low', '2027-01-10', { lat: 32.72, lon: -117.16 }],
    ['Phoenix', 'high', null, { lat: 33.45, lon: -112.07 }],
    ['Butte', 'moderate', null, { lat: 46, lon: -112.53 }],
  ])('rates today in %s %s, with the best day %s', async (_name, rating, bestDate, coordinates) => {
    const forecast = await getForecast((await setUpForecast()).paidClient, coordinates);
    expect([forecast.days[0]?.rating, forecast.bestDate]).toEqual([rating, bestDate]);
  });
});
