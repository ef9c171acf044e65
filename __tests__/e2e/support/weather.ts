import type { Locator, Page } from '@playwright/test';
import type { Forecast, ForecastDay } from '../../../src/utils/api/generated/types.gen';
import { addDays } from '../../../src/utils/i18n/calendarDate';
import { createUniqueEmail, setNextSignInEmail } from './account';
import { tapButton } from './actions';
import { createSlab, seedResults } from './results';
import { getApiUrl } from './test';

const HOUR_MS = 3_600_000;
export const BOISE = { lat: 43.61, lon: -116.2, placeLabel: 'Boise, ID' };

/** Wed, Oct 6 to Mon, Oct 11. The other ten days are Low. */
const DAY_OVERRIDES: Partial<ForecastDay>[] = [
  {
    windMph: 17,
    rating: 'moderate',
    reasons: [{ code: 'wind', level: 'moderate', value: 17 }],
    addOns: ['windbreak', 'evaporationRetarder'],
  },
  { tMinF: 51, tMaxF: 72 },
  { advisories: [{ code: 'coldAhead', value: 34, date: '2027-10-11' }], addOns: ['blankets'] },
  {
    tMinF: 46,
    tMaxF: 58,
    precipPct: 70,
    rating: 'high',
    reasons: [{ code: 'rain', level: 'high', value: 70 }],
    addOns: ['tenting'],
  },
  {
    windMph: null,
    rating: 'moderate',
    reasons: [{ code: 'missingWind', level: 'moderate', value: null }],
  },
  {
    tMinF: 34,
    tMaxF: 52,
    rating: 'high',
    reasons: [{ code: 'cold', level: 'high', value: 34 }],
    startTime: '09:53',
    addOns: ['blankets', 'accelerator'],
  },
];

function createDay(index: number, firstDayStartMs: number): ForecastDay {
  const startMs = firstDayStartMs + index * 24 * HOUR_MS;
  const day: Omit<ForecastDay, 'hours'> = {
    date: addDays('2027-10-06', index),
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(startMs + 24 * HOUR_MS).toISOString(),
    tMinF: 50,
    tMaxF: 68,
    precipPct: 10,
    windMph: 8,
    evaporationRate: 0.12,
    rating: 'low',
    reasons: [],
    advisories: [],
    startTime: '07:00',
    addOns: [],
    ...DAY_OVERRIDES[index],
  };
  const hours = Array.from({ length: 24 }, (_, hour) => {
    const peakFraction = (1 + Math.cos(((hour - 15) * Math.PI) / 12)) / 2;
    const interpolate = (min: number | null, max: number | null) =>
      min === null || max === null ? null : min + (max - min) * peakFraction;
    return {
      hour,
      tempF: interpolate(day.tMinF, day.tMaxF),
      precipPct: day.precipPct,
      windMph: interpolate(3, day.windMph),
      evaporationRate: hour >= 11 && hour <= 13 ? null : interpolate(0.02, day.evaporationRate),
    };
  });
  return { ...day, hours };
}

export function isForecastUrl(url: URL): boolean {
  return url.href.startsWith(`${getApiUrl()}/forecast`);
}

/** Answers with 16 fixed days. The first is labeled Wed, Oct 6 and contains the current time. */
export async function stubForecast(page: Page): Promise<void> {
  const nowMs = Date.now();
  const forecast: Forecast = {
    days: Array.from({ length: 16 }, (_, index) => createDay(index, nowMs - 12 * HOUR_MS)),
    fetchedAt: new Date(nowMs).toISOString(),
    timeZone: 'America/Boise',
    bestDate: '2027-10-07',
    isComplete: true,
  };
  await page.route(isForecastUrl, (route) => route.fulfill({ json: forecast }));
}

export async function failForecast(page: Page): Promise<void> {
  await page.route(isForecastUrl, (route) => route.fulfill({ status: 502, json: {} }));
}

/** Restarts the open app on Results of a 30 × 20 ft slab at `site`, and opens Weather. */
export async function openWeather(page: Page, site: Partial<typeof BOISE> = BOISE): Promise<void> {
  await seedResults(page, { ...site, elements: [createSlab('Driveway', 30, 20)] });
  await tapButton(page, 'Weather');
}

/** Starts a trial from the locked days of the Weather screen, and waits for all 16. */
export async function unlockForecast(page: Page): Promise<void> {
  await setNextSignInEmail(page, createUniqueEmail());
  await tapButton(page, 'Unlock 16 days');
  await tapButton(page, 'Continue with Google');
  await page.getByText('Next 15 days').waitFor();
}

/** Advances the clock by `hourCount` hours and one minute. Requires `page.clock.install()`. */
export async function advanceClock(page: Page, hourCount: number): Promise<void> {
  await page.clock.fastForward(hourCount * HOUR_MS + 60_000);
}

/** `dateText` is as in "Thu, Oct 7". */
export function getDayRow(page: Page, dateText: string): Locator {
  return page.getByRole('button', { name: `${dateText},` });
}
