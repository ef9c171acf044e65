import { parseQuery } from './parseQuery.js';
import { getPlaceData } from './placeData.js';
import { rankTowns } from './rankTowns.js';
import type { Place } from './schemas.js';

const MAX_RESULT_COUNT = 8;

function findZipCodePlaces(zipCodes: string[]): Place[] {
  return zipCodes.flatMap((zipCode) => {
    const place = getPlaceData().placesByZipCode.get(zipCode);
    return place ? [{ ...place, label: `${place.label} ${zipCode}` }] : [];
  });
}

function completeZipCode(prefix: string): string[] {
  const zipCodes = [...getPlaceData().placesByZipCode.keys()];
  return zipCodes.filter((zipCode) => zipCode.startsWith(prefix)).slice(0, MAX_RESULT_COUNT);
}

/** Returns the best match first. A known ZIP code at the end of `query` is the only result. */
export function searchPlaces(query: string): Place[] {
  const { zipCodePrefix, interpretations } = parseQuery(query);
  if (zipCodePrefix && getPlaceData().placesByZipCode.has(zipCodePrefix)) {
    return findZipCodePlaces([zipCodePrefix]);
  }
  if (zipCodePrefix === query.trim()) {
    return findZipCodePlaces(completeZipCode(zipCodePrefix));
  }
  return rankTowns(interpretations)
    .slice(0, MAX_RESULT_COUNT)
    .map((town) => town.place);
}
