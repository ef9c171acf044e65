import { preventQuantityBreaks } from '../../../src/components/shared/preventQuantityBreaks';

test.each([
  ['Wed, Oct 6 · 3,000 psi', 'Wed, Oct 6 · 3,000\u00A0psi'],
  [`12'-6 3/8" × 4"`, `12'-\u20606\u00A03/8" × 4"`],
  ['5.5 m round × 100 mm', '5.5\u00A0m round × 100\u00A0mm'],
  ['272 sq ft', '272\u00A0sq\u00A0ft'],
])('joins the quantities of %s', (text, expectedText) => {
  expect(preventQuantityBreaks(text)).toBe(expectedText);
});

test('keeps the spaces of a number that has no unit', () => {
  expect(preventQuantityBreaks('12 maple street')).toBe('12 maple street');
});
