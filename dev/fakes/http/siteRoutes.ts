import type { Forecast, ForecastDay, Place } from '../../../src/utils/api/generated/types.gen';
import type { FakeReply } from './fakeReply';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

export const BOISE: Place = { label: 'Boise, ID', lat: 43.61, lon: -116.2 };
export const LOS_ANGELES: Place = { label: 'Los Angeles, CA', lat: 34.05, lon: -118.24 };
const PLACES = [BOISE, LOS_ANGELES];

interface Caller {
  nowMs: number;
  isPaid: boolean;
}

/** Every site is at UTC-6. Day 0 is High for wind, and all later days are Low. */
function createDay(nowMs: number, dayIndex: number): ForecastDay {
  const date = new Date(nowMs - 6 * HOUR_MS + dayIndex * DAY_MS).toISOString().slice(0, 10);
  const startsAtMs = Date.parse(`${date}T00:00:00-06:00`);
  const isWindy = dayIndex === 0;
  const conditions = { precipPct: 10, windMph: isWindy ? 22 : 5, evaporationRate: 0.05 };
  return {
    date,
    startsAt: new Date(startsAtMs).toISOString(),
    endsAt: new Date(startsAtMs + DAY_MS).toISOString(),
    tMinF: 55,
    tMaxF: 72,
    ...conditions,
    rating: isWindy ? 'high' : 'low',
    reasons: isWindy ? [{ code: 'wind', level: 'high', value: 22 }] : [],
    advisories: [],
    startTime: '07:00',
    addOns: isWindy ? ['windbreak'] : [],
    hours: Array.from({ length: 24 }, (_, hour) => ({ hour, tempF: 64, ...conditions })),
  };
}

function createForecast({ nowMs, isPaid }: Caller): Forecast {
  const days = Array.from({ length: isPaid ? 16 : 1 }, (_, index) => createDay(nowMs, index));
  return {
    days,
    fetchedAt: new Date(nowMs).toISOString(),
    timeZone: 'America/Regina',
    bestDate: days[1]?.date ?? null,
    isComplete: isPaid,
  };
}

function findPlace({ lat, lon }: Record<string, unknown>): Place | null {
  const isNear = (place: Place): boolean =>
    Math.hypot(place.lat - Number(lat), place.lon - Number(lon)) < 1;
  return PLACES.find(isNear) ?? null;
}

function getCategory(place: Place | null): 'C' | 'D' | null {
  if (!place) return null;
  return place === LOS_ANGELES ? 'D' : 'C';
}

/** Answers the public forecast, place and seismic routes. Returns null for any other `route`. */
export function routeSiteRequest(
  route: string,
  parameters: Record<string, unknown>,
  caller: Caller,
): FakeReply | null {
  switch (route) {
    case 'GET /forecast':
      return { status: 200, data: createForecast(caller) };
    case 'GET /places': {
      const query = String(parameters.query).toLowerCase();
      const places = PLACES.filter(({ label }) => label.toLowerCase().includes(query));
      return { status: 200, data: { places } };
    }
    case 'GET /places/nearest':
      return { status: 200, data: { place: findPlace(parameters) } };
    case 'GET /seismic':
      return { status: 200, data: { category: getCategory(findPlace(parameters)) } };
    default:
      return null;
  }
}
