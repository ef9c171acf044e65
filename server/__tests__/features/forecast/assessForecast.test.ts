import { describe, expect, it } from 'vitest';
import { assessForecast } from '../../../src/features/forecast/assessForecast.js';
import { calculateEvaporationRate } from '../../../src/features/forecast/calculateEvaporationRate.js';
import { createWeather, type DayOverrides } from './support/createWeather.js';

const RATE_0_19 = { tempF: 80, humidityPct: 13, windMph: 14 };
const RATE_0_20 = { tempF: 80, humidityPct: 8, windMph: 14 };
const NO_HUMIDITY = { humidityPct: null };

function assessFirstDay(...overridesByDay: DayOverrides[]) {
  return assessForecast(createWeather(overridesByDay)).days[0];
}

describe('the rating', () => {
  it.each([
    ['tMinF', 39, 'high'],
    ['tMinF', 40, 'moderate'],
    ['tMinF', 45, 'moderate'],
    ['tMinF', 46, 'low'],
    ['tMaxF', 84, 'low'],
    ['tMaxF', 85, 'moderate'],
    ['tMaxF', 90, 'moderate'],
    ['tMaxF', 91, 'high'],
    ['precipPct', 44, 'low'],
    ['precipPct', 45, 'moderate'],
    ['precipPct', 49, 'moderate'],
    ['precipPct', 50, 'high'],
    ['windMph', 14, 'low'],
    ['windMph', 15, 'moderate'],
    ['windMph', 19, 'moderate'],
    ['windMph', 20, 'high'],
  ])('of %s %i is %s', (field, value, expectedRating) => {
    expect(assessFirstDay({ [field]: value })?.rating).toBe(expectedRating);
  });

  it('uses the rounded value', () => {
    expect(assessFirstDay({ tMinF: 39.6 })).toMatchObject({ tMinF: 40, rating: 'moderate' });
  });

  it('follows the worst factor and lists every reason', () => {
    expect(assessFirstDay({ precipPct: 45, windMph: 22 })).toMatchObject({
      rating: 'high',
      reasons: [
        { code: 'rain', level: 'moderate', value: 45 },
        { code: 'wind', level: 'high', value: 22 },
      ],
    });
  });

  it.each([
    ['tMinF', 'missingLowTemperature'],
    ['tMaxF', 'missingHighTemperature'],
    ['precipPct', 'missingPrecipitation'],
    ['windMph', 'missingWind'],
  ])('is moderate without %s', (field, code) => {
    expect(assessFirstDay({ [field]: null })).toMatchObject({
      [field]: null,
      rating: 'moderate',
      reasons: [{ code, level: 'moderate', value: null }],
      addOns: [],
    });
  });

  it('stays high when another input is missing', () => {
    expect(assessFirstDay({ tMinF: null, precipPct: 80 })?.rating).toBe('high');
  });
});

it('treats a day both cold and hot as cold, without an admixture', () => {
  expect(assessFirstDay({ tMinF: 38, tMaxF: 92 })).toMatchObject({
    reasons: [{ code: 'cold' }, { code: 'heat' }],
    startTime: '10:15',
    addOns: ['blankets'],
  });
});

it.each<[DayOverrides, string]>([
  [{ tMinF: 39 }, '10:15'],
  [{ tMinF: 40 }, '07:00'],
  [{ tMaxF: 90 }, '07:00'],
  [{ tMaxF: 91 }, '08:15'],
  [{ tMinF: 39, sunrise: null }, '07:00'],
])('starts a day with %j at %s', (overrides, expectedStartTime) => {
  expect(assessFirstDay(overrides)?.startTime).toBe(expectedStartTime);
});

it.each<[DayOverrides[], string[]]>([
  [[{ tMinF: 39 }], ['blankets', 'accelerator']],
  [[{ tMinF: 40 }], []],
  [[{}, {}, {}, { tMinF: 39 }], ['blankets']],
  [[{}, {}, {}, {}, { tMinF: 39 }], []],
  [[{ tMinF: 42, tMaxF: 49 }], ['accelerator']],
  [[{ tMinF: 42, tMaxF: 50 }], []],
  [[{ tMinF: 39, tMaxF: 84 }], ['blankets', 'accelerator']],
  [[{ tMinF: 39, tMaxF: 85 }], ['blankets']],
  [[{ tMinF: 40, tMaxF: 85 }], ['retarder']],
  [[{ tMinF: 40, tMaxF: 84 }], []],
  [[{ hourly: RATE_0_20 }], ['evaporationRetarder']],
  [[{ hourly: RATE_0_19 }], []],
  [[{ tMaxF: 85, hourly: NO_HUMIDITY }], ['retarder', 'evaporationRetarder']],
  [[{ windMph: 15, hourly: NO_HUMIDITY }], ['evaporationRetarder', 'windbreak']],
  [[{ tMaxF: 84, windMph: 14, hourly: NO_HUMIDITY }], []],
  [[{ windMph: 15 }], ['windbreak']],
  [[{ windMph: 14 }], []],
  [[{ precipPct: 45 }], ['tenting']],
  [[{ precipPct: 44 }], []],
  [[{ tMinF: 24 }], ['blankets', 'accelerator', 'tenting']],
  [
    [{}, { tMinF: 24 }],
    ['blankets', 'tenting'],
  ],
  [[{}, { tMinF: 25 }], ['blankets']],
  [[{}, {}, { tMinF: 24 }], ['blankets']],
])('gives the first of the days %j the add-ons %j', (days, expectedAddOns) => {
  expect(assessFirstDay(...days)?.addOns).toEqual(expectedAddOns);
});

describe('advisories', () => {
  it('report a freeze on the night after a Low day', () => {
    expect(assessFirstDay({}, { tMinF: 28 })).toMatchObject({
      rating: 'low',
      advisories: [{ code: 'coldAhead', value: 28, date: '2027-01-11' }],
    });
  });

  it('report an evaporation rate of 0.20 without changing the rating', () => {
    expect(assessFirstDay({ hourly: RATE_0_20 })).toMatchObject({
      rating: 'low',
      advisories: [{ code: 'evaporation', value: 0.2, date: '2027-01-10' }],
    });
  });

  it.each<[string, DayOverrides[]]>([
    ['an evaporation rate of 0.19', [{ hourly: RATE_0_19 }]],
    ['a later low of 40 °F', [{}, { tMinF: 40 }]],
    ['a freeze four days later', [{}, {}, {}, {}, { tMinF: 28 }]],
  ])('omit %s', (_description, days) => {
    expect(assessFirstDay(...days)?.advisories).toEqual([]);
  });
});

describe('evaporation', () => {
  it('matches the ACI 305 example', () => {
    const inputs = { concreteTempF: 90, airTempF: 100, humidityPct: 56, windMph: 18 };
    expect(calculateEvaporationRate(inputs)).toBeCloseTo(0.171, 3);
  });

  it.each([
    [8, 0.03],
    [9, 0.2],
    [17, 0.2],
    [18, 0.03],
  ])('of a day whose hour %i is the driest is %d', (driestHour, expectedRate) => {
    const weather = createWeather([{}]);
    weather.hours = weather.hours.map((hour, index) =>
      index === driestHour ? { ...hour, ...RATE_0_20 } : hour,
    );
    expect(assessForecast(weather).days[0]?.evaporationRate).toBe(expectedRate);
  });

  it('is zero below 0 °F', () => {
    expect(assessFirstDay({ hourly: { tempF: -12 } })?.evaporationRate).toBe(0);
  });

  it.each(['tempF', 'humidityPct', 'windMph'])('is null without the hourly %s', (field) => {
    expect(assessFirstDay({ hourly: { [field]: null } })?.evaporationRate).toBeNull();
  });

  it.each(['sunrise', 'sunset'])('is available without a %s', (field) => {
    expect(assessFirstDay({ [field]: null })?.evaporationRate).toBe(0.03);
  });
});

it('keeps an hour whose precipitation is missing', () => {
  expect(assessFirstDay({ hourly: { precipPct: null } })?.hours[0]).toEqual({
    hour: 0,
    tempF: 60,
    precipPct: null,
    windMph: 5,
    evaporationRate: 0.03,
  });
});
