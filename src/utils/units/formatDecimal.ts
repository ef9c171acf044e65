/** Rounds `value` to `maxDecimalCount` decimals and drops trailing zeros: 9.144, 3.5, 10. */
export function formatDecimal(value: number, maxDecimalCount: number): string {
  const text = value.toFixed(maxDecimalCount);
  const trimmedText = maxDecimalCount > 0 ? text.replace(/\.?0+$/, '') : text;
  return trimmedText === '-0' ? '0' : trimmedText;
}

/** Inserts thousands separators into the integer part of `decimalText`: 1,266.50. */
export function groupThousands(decimalText: string): string {
  return decimalText.replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}
