import type { SeismicCategory } from '../src/features/seismic/schemas.js';
import type { Coordinates, WeatherDay } from '../src/providers/providers.js';

export type DayProfile = Omit<WeatherDay, 'date' | 'sunrise' | 'sunset'> & {
  /** In the afternoon. */
  humidityPct: number | null;
};

interface FakeSite {
  timeZone: string;
  /** From today. A list shorter than the forecast repeats. */
  days: DayProfile[];
  category: SeismicCategory | null;
}

const MILD = { tMinF: 52, tMaxF: 72, precipPct: 5, windMph: 7, humidityPct: 50 };
const CLOUDY = { tMinF: 49, tMaxF: 66, precipPct: 25, windMph: 10, humidityPct: 60 };
const BREEZY = { tMinF: 51, tMaxF: 74, precipPct: 10, windMph: 17, humidityPct: 45 };
const GUSTY = { tMinF: 47, tMaxF: 63, precipPct: 20, windMph: 26, humidityPct: 40 };
const SHOWERY = { tMinF: 50, tMaxF: 64, precipPct: 45, windMph: 9, humidityPct: 70 };
const RAINY = { tMinF: 48, tMaxF: 58, precipPct: 80, windMph: 13, humidityPct: 85 };
const WARM = { tMinF: 60, tMaxF: 87, precipPct: 0, windMph: 8, humidityPct: 35 };
const HOT = { tMinF: 68, tMaxF: 97, precipPct: 0, windMph: 14, humidityPct: 15 };
const DRY = { tMinF: 56, tMaxF: 84, precipPct: 0, windMph: 14, humidityPct: 10 };
const COOL = { tMinF: 43, tMaxF: 57, precipPct: 15, windMph: 8, humidityPct: 55 };
const COLD = { tMinF: 34, tMaxF: 48, precipPct: 10, windMph: 6, humidityPct: 60 };
const FREEZING = { tMinF: 22, tMaxF: 38, precipPct: 30, windMph: 11, humidityPct: 65 };
const UNKNOWN = { tMinF: null, tMaxF: null, precipPct: null, windMph: null, humidityPct: null };

// prettier-ignore
const VARIED_DAYS: DayProfile[] = [
  BREEZY, RAINY, MILD, CLOUDY, WARM, HOT, DRY, SHOWERY,
  GUSTY, CLOUDY, COOL, COLD, FREEZING, COOL, MILD, { ...CLOUDY, precipPct: null },
];

const INCOMPLETE_DAYS: DayProfile[] = [
  { ...MILD, precipPct: null, windMph: null },
  { ...MILD, tMinF: null },
  { ...MILD, tMaxF: null },
  { ...WARM, humidityPct: null },
  UNKNOWN,
];

const NAMED_SITES: Record<string, Coordinates & FakeSite> = {
  boise: { lat: 43.61, lon: -116.2, timeZone: 'America/Boise', days: VARIED_DAYS, category: 'C' },
  sanDiego: {
    lat: 32.72,
    lon: -117.16,
    timeZone: 'America/Los_Angeles',
    days: [MILD, CLOUDY],
    category: 'D',
  },
  phoenix: {
    lat: 33.45,
    lon: -112.07,
    timeZone: 'America/Phoenix',
    days: [HOT, HOT, WARM],
    category: 'B',
  },
  fargo: {
    lat: 46.88,
    lon: -96.79,
    timeZone: 'America/Chicago',
    days: [FREEZING, COLD],
    category: 'A',
  },
  denver: {
    lat: 39.74,
    lon: -104.98,
    timeZone: 'America/Denver',
    days: [MILD, FREEZING, ...VARIED_DAYS],
    category: 'B',
  },
  butte: {
    lat: 46,
    lon: -112.53,
    timeZone: 'America/Denver',
    days: INCOMPLETE_DAYS,
    category: null,
  },
};

const KEY_WEST = { lat: 24.56, lon: -81.78 };
const SITE_RADIUS_DEG = 0.25;

function isNear(site: Coordinates, { lat, lon }: Coordinates): boolean {
  return Math.hypot(site.lat - lat, site.lon - lon) <= SITE_RADIUS_DEG;
}

function createUnnamedSite({ lat, lon }: Coordinates): FakeSite {
  const firstIndex = Math.round(Math.abs(lat) + Math.abs(lon)) % VARIED_DAYS.length;
  // The sign in the name of an Etc/GMT zone is positive west of Greenwich.
  const hoursWest = Math.round(-lon / 15);
  return {
    timeZone: `Etc/GMT${hoursWest < 0 ? '-' : '+'}${Math.abs(hoursWest)}`,
    days: [...VARIED_DAYS.slice(firstIndex), ...VARIED_DAYS.slice(0, firstIndex)],
    category: lat > 0 && lon < 0 ? 'D' : null,
  };
}

/** Rejects near Key West, FL, to simulate a provider outage. */
export function loadFakeSite(coordinates: Coordinates): Promise<FakeSite> {
  if (isNear(KEY_WEST, coordinates)) {
    return Promise.reject(new Error('Simulated provider outage.'));
  }
  const namedSite = Object.values(NAMED_SITES).find((site) => isNear(site, coordinates));
  return Promise.resolve(namedSite ?? createUnnamedSite(coordinates));
}
