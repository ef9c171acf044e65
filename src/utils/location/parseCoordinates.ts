import type { Coordinates } from '../weather/coordinates';

export type CoordinatesParseResult =
  | { status: 'valid'; coordinates: Coordinates }
  | { status: 'outOfRange' }
  | { status: 'notCoordinates' };

interface Angle {
  /** NaN if the minutes or seconds are 60 or more. */
  degrees: number;
  hemisphere: string | undefined;
}

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Degrees, then optional minutes and seconds, after `normalizeText`. */
const MAGNITUDE = `[+-]?${NUMBER}(?: ${NUMBER}){0,2}`;

/** Each pattern captures the text of two angles. */
const PAIR_PATTERNS = [
  `(${MAGNITUDE} [NSEW])(?: ,)? (${MAGNITUDE} [NSEW])`,
  `([NSEW] ${MAGNITUDE})(?: ,)? ([NSEW] ${MAGNITUDE})`,
  `(${MAGNITUDE}) , (${MAGNITUDE})`,
  `(${MAGNITUDE}) (-${NUMBER}(?: ${NUMBER}){0,2})`,
  `([+-]?${NUMBER}) ([+-]?${NUMBER})`,
].map((pattern) => new RegExp(`^${pattern}$`));

/** Removes unit symbols and brackets, and separates the remaining tokens with single spaces. */
function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[°º˚'′‘’"″“”:()]/g, ' ')
    .replace(/[NSEW,]/g, ' $& ')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseAngle(text: string): Angle {
  const hemisphere = /[NSEW]/.exec(text)?.[0];
  const [degrees = 0, minutes = 0, seconds = 0] = (text.match(/[\d.]+/g) ?? []).map(Number);
  if (minutes >= 60 || seconds >= 60) return { degrees: NaN, hemisphere };
  const sign = /[-SW]/.test(text) ? -1 : 1;
  return {
    degrees: sign * Number((degrees + minutes / 60 + seconds / 3600).toFixed(6)),
    hemisphere,
  };
}

function isLongitude({ hemisphere }: Angle): boolean {
  return hemisphere === 'E' || hemisphere === 'W';
}

/**
 * Parses decimal degrees, degrees and minutes, or degrees, minutes and seconds, with signs or
 * hemisphere letters. Without letters, the latitude is first.
 */
export function parseCoordinates(text: string): CoordinatesParseResult {
  const normalizedText = normalizeText(text);
  const match = PAIR_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);
  const [first, second] = match?.slice(1).map(parseAngle) ?? [];
  if (!first || !second) return { status: 'notCoordinates' };

  const hasSameAxis = first.hemisphere !== undefined && isLongitude(first) === isLongitude(second);
  const [lat, lon] = isLongitude(first)
    ? [second.degrees, first.degrees]
    : [first.degrees, second.degrees];
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (hasSameAxis || !isInRange) return { status: 'outOfRange' };
  return { status: 'valid', coordinates: { lat, lon } };
}
