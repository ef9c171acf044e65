import NativeGeolocation from '@react-native-community/geolocation';
import type { Geolocation, GeolocationFailure } from './services';

/** On iOS, `timeout` includes the time that the permission dialog is open. */
const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 20_000, maximumAge: 60_000 };

/** The keys are W3C GeolocationPositionError codes. */
const FAILURES_BY_CODE: Record<number, GeolocationFailure> = { 1: 'denied', 3: 'timedOut' };

export function createNativeGeolocation(): Geolocation {
  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    // The library defaults this option to true.
    enableBackgroundLocationUpdates: false,
  });

  return {
    getPosition: () =>
      new Promise((resolve) => {
        NativeGeolocation.getCurrentPosition(
          ({ coords }) =>
            resolve({ status: 'located', lat: coords.latitude, lon: coords.longitude }),
          ({ code }) => resolve({ status: FAILURES_BY_CODE[code] ?? 'unavailable' }),
          POSITION_OPTIONS,
        );
      }),
  };
}
