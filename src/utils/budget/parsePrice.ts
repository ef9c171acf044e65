import { MAX_PRICE_DECIMAL_COUNT } from './money';

export type PriceError = 'empty' | 'notANumber' | 'ambiguous' | 'tooPrecise' | 'tooLarge';

export type ParsedPrice = { price: string; error?: never } | { price?: never; error: PriceError };

const MAX_DOLLAR_DIGIT_COUNT = 6;
const DIGITS_AND_SEPARATORS = /^[\d.,]*\d[\d.,]*$/;
const PLAIN_DECIMAL = /^\d*(\.\d*)?$/;
const GROUPED_DECIMAL = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
/** The decimal keypad of some regions has a comma and no point. */
const COMMA_DECIMAL = /^(\d+,\d{2}|0,\d+)$/;
/** "1.250" is 1250 where a point groups thousands, and an unusual way to write 1.25. */
const POINT_GROUPED = /^[1-9]\d{0,2}\.\d\d0$/;

/** Returns `text` with a decimal point and no grouping, or null if it has no single reading. */
function normalizeSeparators(text: string): string | null {
  if (POINT_GROUPED.test(text)) return null;
  if (PLAIN_DECIMAL.test(text)) return text;
  if (GROUPED_DECIMAL.test(text)) return text.replace(/,/g, '');
  return COMMA_DECIMAL.test(text) ? text.replace(',', '.') : null;
}

/** Parses typed text such as "$1,250.50" into a decimal string without redundant zeros. */
export function parsePrice(text: string): ParsedPrice {
  const numberText = text.trim().replace(/^\$\s*/, '');
  if (numberText === '') return { error: 'empty' };
  if (!DIGITS_AND_SEPARATORS.test(numberText)) return { error: 'notANumber' };
  const decimalText = normalizeSeparators(numberText);
  if (decimalText === null) return { error: 'ambiguous' };

  const [integerText = '', fractionText = ''] = decimalText.split('.');
  const dollars = integerText.replace(/^0+/, '') || '0';
  const decimals = fractionText.replace(/0+$/, '');
  if (dollars.length > MAX_DOLLAR_DIGIT_COUNT) return { error: 'tooLarge' };
  if (decimals.length > MAX_PRICE_DECIMAL_COUNT) return { error: 'tooPrecise' };
  return { price: decimals ? `${dollars}.${decimals}` : dollars };
}
