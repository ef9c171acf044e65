import data from './generated/places.json' with { type: 'json' };
import { createNameKey, splitWords } from './normalizeText.js';
import type { Place } from './schemas.js';

export interface Town {
  place: Place;
  nameKey: string;
  stateCode: string;
  /** 0 if unknown. */
  population: number;
}

interface PlaceData {
  /** In descending order of population. */
  towns: Town[];
  /** The labels omit the ZIP code. */
  placesByZipCode: Map<string, Place>;
}

export const STATE_NAMES: Record<string, string> = data.stateNames;

type Row = [name: string, stateCode: string, lat: string, lon: string, populationOrZipCode: string];

/** Rows are delimited strings because the compiler would infer a type for each nested array. */
function splitRow(row: string): Row {
  return row.split('|') as Row;
}

function convertToPlace([name, stateCode, lat, lon]: Row): Place {
  return { label: `${name}, ${stateCode}`, lat: Number(lat), lon: Number(lon) };
}

function convertToTown(row: Row): Town {
  const [name, stateCode, , , population] = row;
  return {
    place: convertToPlace(row),
    nameKey: createNameKey(splitWords(name)),
    stateCode,
    population: Number(population),
  };
}

function convertToZipCodeEntry(row: Row): [string, Place] {
  const [, , , , zipCode] = row;
  return [zipCode, convertToPlace(row)];
}

let placeData: PlaceData | undefined;

/** Parses the rows on the first call. */
export function getPlaceData(): PlaceData {
  placeData ??= {
    towns: data.towns.map(splitRow).map(convertToTown),
    placesByZipCode: new Map(data.zipCodes.map(splitRow).map(convertToZipCodeEntry)),
  };
  return placeData;
}
