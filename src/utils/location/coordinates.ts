import type { Job, Place } from '../api/generated/types.gen';
import type { Coordinates } from '../weather/coordinates';

/** "43.6187° N, 116.2146° W". Four decimals resolve about 11 m. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  const latitudeText = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitudeText = `${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latitudeText}, ${longitudeText}`;
}

export function getJobPlace({ lat, lon, placeLabel }: Job): Place | null {
  return lat === null || lon === null ? null : { label: placeLabel, lat, lon };
}

/** Returns the label of `place`, or its coordinates if the label is empty. */
export function getPlaceName(place: Place): string {
  return place.label || formatCoordinates(place);
}
