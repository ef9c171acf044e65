import type { Geolocation } from '../../src/utils/platform/services';

export const GEOLOCATION_OUTCOMES = ['located', 'denied', 'timedOut', 'unavailable'] as const;

export type GeolocationOutcome = (typeof GEOLOCATION_OUTCOMES)[number];

const BOISE_COORDINATES = { lat: 43.6187, lon: -116.2146 };

export function createGeolocationFake(
  getOutcome: () => GeolocationOutcome = () => 'located',
): Geolocation {
  return {
    getPosition: async () => {
      const status = getOutcome();
      return status === 'located' ? { status, ...BOISE_COORDINATES } : { status };
    },
  };
}
