import { getPlaceData } from './placeData.js';
import type { Place } from './schemas.js';

const MAX_DISTANCE_KM = 80;
const KM_PER_DEGREE = 111.2;

/** Returns null if no town or ZIP code is within MAX_DISTANCE_KM. */
export function findNearestPlace(lat: number, lon: number): Place | null {
  const { towns, placesByZipCode } = getPlaceData();
  // ZIP codes cover the outskirts of a large city, where a suburb's center is nearer than its own.
  const places = [...towns.map((town) => town.place), ...placesByZipCode.values()];
  // An equirectangular projection is accurate enough at this distance.
  const lonScale = Math.cos((lat * Math.PI) / 180);

  let nearestPlace: Place | null = null;
  let nearestDistanceKm = MAX_DISTANCE_KM;
  for (const place of places) {
    const squaredDegrees = (place.lat - lat) ** 2 + ((place.lon - lon) * lonScale) ** 2;
    const distanceKm = Math.sqrt(squaredDegrees) * KM_PER_DEGREE;
    if (distanceKm < nearestDistanceKm) {
      nearestPlace = place;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearestPlace;
}
