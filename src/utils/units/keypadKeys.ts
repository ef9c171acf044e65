import { EIGHTH_GLYPHS, type EighthGlyph } from './eighthGlyphs';

export type DigitKey = '0' | '00' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type UnitKey = 'ft' | 'in' | 'm' | 'cm' | 'mm';

/** A key that edits the field's text. */
export type KeypadKey = DigitKey | EighthGlyph | UnitKey | '.' | '+' | 'sign' | 'delete' | 'clear';

/** Room for a sum of four full readings such as 112' 10⅜". */
const MAX_TEXT_LENGTH = 48;
const TERM_SEPARATOR = ' + ';
const UNIT_SUFFIXES: Record<UnitKey, string> = { ft: "'", in: '"', m: ' m', cm: ' cm', mm: ' mm' };

const GLYPH = `[${EIGHTH_GLYPHS.join('')}]`;
const TRAILING_UNIT = /('|"| m| cm| mm)$/;
/** Feet or meters, which a remainder in a smaller unit may follow. */
const TRAILING_MAJOR_UNIT = /('| m)$/;
const TRAILING_AMOUNT = new RegExp(`(\\d\\.?|${GLYPH})$`);
const TRAILING_DECIMAL = /\.\d*"?$/;
const TRAILING_GLYPH = new RegExp(`${GLYPH}$`);
const TRAILING_GLYPH_AND_INCH_MARK = new RegExp(`${GLYPH}?("?)$`);
/** What one key adds to a term: a metric unit, or one character with its leading space. */
const LAST_KEY_TEXT = /( [cm]?m| ?.)$/;

/** Whether `key` continues the value of a newly focused field. Other keys replace that value. */
export function isAppendingKey(key: KeypadKey): boolean {
  return key === '+' || key === 'delete' || key === 'sign';
}

/** Returns the field's text after `key`. A key that has no meaning at that point changes nothing. */
export function applyKeypadKey(text: string, key: KeypadKey): string {
  if (key === 'clear') {
    return '';
  }
  const terms = text.split(TERM_SEPARATOR);
  const lastTerm = terms.pop() ?? '';
  if (key === 'delete' && lastTerm === '') {
    return terms.join(TERM_SEPARATOR);
  }
  const nextText = [...terms, editTerm(lastTerm, key)].join(TERM_SEPARATOR);
  return nextText.length > MAX_TEXT_LENGTH ? text : nextText;
}

function editTerm(term: string, key: Exclude<KeypadKey, 'clear'>): string {
  switch (key) {
    case 'delete':
      return term.replace(LAST_KEY_TEXT, '');
    case '+':
      return TRAILING_AMOUNT.test(term) || TRAILING_UNIT.test(term) ? term + TERM_SEPARATOR : term;
    case 'sign':
      return term.startsWith('-') ? term.slice(1) : `-${term}`;
    case '.':
      return appendPoint(term);
    case 'ft':
    case 'in':
    case 'm':
    case 'cm':
    case 'mm':
      return setUnit(term, UNIT_SUFFIXES[key]);
    default:
      return isEighthGlyph(key) ? setFraction(term, key) : appendDigits(term, key);
  }
}

function isEighthGlyph(key: KeypadKey): key is EighthGlyph {
  return EIGHTH_GLYPHS.some((glyph) => glyph === key);
}

function appendDigits(term: string, digits: string): string {
  if (TRAILING_MAJOR_UNIT.test(term)) {
    return `${term} ${digits}`;
  }
  return TRAILING_UNIT.test(term) || TRAILING_GLYPH.test(term) ? term : term + digits;
}

function appendPoint(term: string): string {
  if (TRAILING_DECIMAL.test(term)) {
    return term;
  }
  return /\d$/.test(term) ? `${term}.` : appendDigits(term, '0.');
}

/** Replaces an earlier fraction, and goes before an inch mark: 6" becomes 6⅜". */
function setFraction(term: string, glyph: EighthGlyph): string {
  if (TRAILING_DECIMAL.test(term)) {
    return term;
  }
  return TRAILING_MAJOR_UNIT.test(term)
    ? `${term} ${glyph}`
    : term.replace(TRAILING_GLYPH_AND_INCH_MARK, `${glyph}$1`);
}

/** Replaces the unit of the last amount. A term takes feet or meters only once. */
function setUnit(term: string, suffix: string): string {
  const unitlessTerm = term.replace(TRAILING_UNIT, '');
  const isRepeatedUnit = unitlessTerm.includes(suffix);
  return TRAILING_AMOUNT.test(unitlessTerm) && !isRepeatedUnit ? unitlessTerm + suffix : term;
}
