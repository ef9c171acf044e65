import { EIGHTH_GLYPHS } from './eighthGlyphs';
import type { FieldKind } from './fieldKind';
import { formatDecimal } from './formatDecimal';
import { CUBIC_METERS_PER_CUBIC_YARD, NM_PER_METER, NM_PER_MILLIMETER } from './metricFactors';
import {
  convertFeetToNm,
  convertInchesToNm,
  convertNmToInches,
  NM_PER_FOOT,
  NM_PER_INCH,
} from './nanometers';
import type { UnitSystem } from './unitSystem';

// The decimal counts that identify a length to the nanometer.
const METER_DECIMAL_COUNT = 9;
const MILLIMETER_DECIMAL_COUNT = 6;
const INCH_DECIMAL_COUNT = 8;

const NUMBER_DECIMAL_COUNT = 6;
const NM_PER_EIGHTH = NM_PER_INCH / 8;

/**
 * Formats a stored value as the text that the keypad edits. A length names its unit and parses back
 * to the same nanometer in either unit system. Other kinds are rounded to six decimals.
 */
export function formatFieldText(value: number, kind: FieldKind, unitSystem: UnitSystem): string {
  const isMetric = unitSystem === 'metric';
  switch (kind) {
    case 'planLength':
    case 'coordinate': {
      const lengthNm = convertFeetToNm(value);
      return isMetric
        ? `${formatDecimal(lengthNm / NM_PER_METER, METER_DECIMAL_COUNT)} m`
        : `${lengthNm < 0 ? '-' : ''}${formatExactFeetInches(Math.abs(lengthNm))}`;
    }
    case 'sectionLength': {
      const lengthNm = convertInchesToNm(value);
      return isMetric
        ? `${formatDecimal(lengthNm / NM_PER_MILLIMETER, MILLIMETER_DECIMAL_COUNT)} mm`
        : formatExactInches(lengthNm);
    }
    case 'volume':
      return formatDecimal(
        isMetric ? value * CUBIC_METERS_PER_CUBIC_YARD : value,
        NUMBER_DECIMAL_COUNT,
      );
    case 'count':
    case 'angle':
    case 'percent':
      return formatDecimal(value, NUMBER_DECIMAL_COUNT);
  }
}

function formatExactFeetInches(lengthNm: number): string {
  const wholeFeet = Math.floor(lengthNm / NM_PER_FOOT);
  const remainderNm = lengthNm % NM_PER_FOOT;
  if (remainderNm === 0) {
    return `${wholeFeet}'`;
  }
  const inchesText = formatExactInches(remainderNm);
  return wholeFeet === 0 ? inchesText : `${wholeFeet}' ${inchesText}`;
}

/** Uses a glyph where the fraction is a whole number of eighths (6⅜"), else decimals (6.2"). */
function formatExactInches(lengthNm: number): string {
  const eighthCount = (lengthNm % NM_PER_INCH) / NM_PER_EIGHTH;
  const glyph = Number.isInteger(eighthCount) ? EIGHTH_GLYPHS[eighthCount - 1] : undefined;
  if (glyph === undefined) {
    return `${formatDecimal(convertNmToInches(lengthNm), INCH_DECIMAL_COUNT)}"`;
  }
  const wholeInches = Math.floor(lengthNm / NM_PER_INCH);
  return wholeInches === 0 ? `${glyph}"` : `${wholeInches}${glyph}"`;
}
