const MAX_TEXT_LENGTH = 24;
const GROUPED_DECIMAL = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const PLAIN_DECIMAL = /^(\d+(\.\d*)?|\.\d+)$/;

/**
 * Parses an unsigned decimal, or returns null. A comma before three digits groups thousands
 * ("1,200"); any other comma is a decimal separator ("4,5", "0,125").
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const plainText = GROUPED_DECIMAL.test(trimmedText)
    ? trimmedText.replace(/,/g, '')
    : trimmedText.replace(',', '.');
  return PLAIN_DECIMAL.test(plainText) ? Number(plainText) : null;
}
