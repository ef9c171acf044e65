import { formatMoney, formatPrice, multiplyToCents } from '../../../src/utils/budget/money';

test.each([
  ['1', '1.005', 101],
  ['8.25', '165.50', 136538],
  ['660', '0.1234', 8144],
  ['3', '0.1', 30],
])('%s × $%s is %i cents', (quantity, price, expectedCents) => {
  expect(multiplyToCents(quantity, price)).toBe(expectedCents);
});

test.each([
  [0, '$0.00'],
  [5, '$0.05'],
  [10000, '$100.00'],
  [125050, '$1,250.50'],
])('formats %i cents as %s', (cents, expectedText) => {
  expect(formatMoney(cents)).toBe(expectedText);
});

test('a unit price keeps its fractions of a cent', () => {
  expect(formatPrice('0.1250')).toBe('$0.125');
});
