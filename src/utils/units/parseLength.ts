import { NM_PER_CENTIMETER, NM_PER_METER, NM_PER_MILLIMETER } from './metricFactors';
import { convertNmToInches, NM_PER_FOOT, NM_PER_INCH } from './nanometers';
import { normalizeLengthText } from './normalizeLengthText';
import { parseDecimal } from './parseDecimal';

/** The unit of a number that is typed without one. */
export type LengthUnit = 'ft' | 'in' | 'm' | 'mm';

type TermUnit = LengthUnit | 'cm';

/** Longer text is refused before any pattern runs. */
export const MAX_LENGTH_TEXT_LENGTH = 100;

export const NM_PER_UNIT: Record<TermUnit, number> = {
  ft: NM_PER_FOOT,
  in: NM_PER_INCH,
  m: NM_PER_METER,
  cm: NM_PER_CENTIMETER,
  mm: NM_PER_MILLIMETER,
};

const UNITS_BY_SYMBOL: Partial<Record<string, TermUnit>> = {
  "'": 'ft',
  '"': 'in',
  m: 'm',
  cm: 'cm',
  mm: 'mm',
};

const AMOUNT_AND_SYMBOL = /^([\d.,/ -]+)('|"|mm|cm|m)?$/;
const MIXED_NUMBER = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;
const FEET_AND_INCHES = /^([\d,]+)'-?([^'m]+)$/;
const UNMARKED_FEET_AND_INCHES = /^(\d+)[ -]([^'m]+)$/;
const METERS_AND_REMAINDER = /^(\d+)m([\d.,]+(?:cm|mm)?)$/;

/**
 * Parses a typed length, or a sum of lengths joined by "+", into inches snapped to whole
 * nanometers. An explicit unit overrides `defaultUnit`. Returns null unless all of `text` parses.
 */
export function parseLengthInches(text: string, defaultUnit: LengthUnit): number | null {
  if (text.length > MAX_LENGTH_TEXT_LENGTH) {
    return null;
  }
  let totalNm = 0;
  for (const term of normalizeLengthText(text).split('+')) {
    const termNm = parseSimpleTermNm(term, defaultUnit) ?? parseCompoundTermNm(term, defaultUnit);
    if (termNm === null) {
      return null;
    }
    totalNm += termNm;
  }
  return convertNmToInches(totalNm);
}

/** One amount with at most one unit: 12.5', 6 1/2", 381cm or 12. */
function parseSimpleTermNm(term: string, defaultUnit: TermUnit): number | null {
  const [, amountText = '', symbol = ''] = AMOUNT_AND_SYMBOL.exec(term) ?? [];
  const unit = UNITS_BY_SYMBOL[symbol] ?? defaultUnit;
  // In meters a comma is always decimal: 3,810 is 3.81 m.
  const amount = parseAmount(unit === 'm' ? amountText.replace(',', '.') : amountText);
  return amount === null ? null : Math.round(amount * NM_PER_UNIT[unit]);
}

/** Whole feet or meters and a remainder: 12'6", 3m81cm, or 12-6 when `defaultUnit` is feet. */
function parseCompoundTermNm(term: string, defaultUnit: LengthUnit): number | null {
  const feetMatch =
    FEET_AND_INCHES.exec(term) ??
    (defaultUnit === 'ft' ? UNMARKED_FEET_AND_INCHES.exec(term) : null);
  if (feetMatch) {
    return sumCompoundPartsNm(feetMatch, 'ft', 'in');
  }
  const metersMatch = METERS_AND_REMAINDER.exec(term);
  return metersMatch ? sumCompoundPartsNm(metersMatch, 'm', 'cm') : null;
}

/** Returns null when the remainder reaches one `wholeUnit`, as in 12'14". */
function sumCompoundPartsNm(
  [, wholeText = '', remainderText = '']: RegExpExecArray,
  wholeUnit: TermUnit,
  remainderUnit: TermUnit,
): number | null {
  const wholeCount = parseDecimal(wholeText);
  const remainderNm = parseSimpleTermNm(remainderText, remainderUnit);
  if (wholeCount === null || !Number.isInteger(wholeCount) || remainderNm === null) {
    return null;
  }
  const nmPerWholeUnit = NM_PER_UNIT[wholeUnit];
  return remainderNm < nmPerWholeUnit ? wholeCount * nmPerWholeUnit + remainderNm : null;
}

/** A decimal, a proper fraction or a mixed number. "61/2" is refused as a mistyped "6 1/2". */
function parseAmount(text: string): number | null {
  const match = MIXED_NUMBER.exec(text);
  if (!match) {
    return parseDecimal(text);
  }
  const [, whole = '0', numerator, denominator] = match;
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1 ? Number(whole) + fraction : null;
}
