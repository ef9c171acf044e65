import { expect, it } from '@jest/globals';
import { createFormatter } from '../../../src/utils/i18n/createFormatter';
import { createI18n } from '../../../src/utils/i18n/createI18n';
import { formatWithWaste } from '../../../src/utils/takeoff/formatWithWaste';

const formatter = createFormatter(createI18n().t, 'imperial');

it.each([
  [11.252, 11.5, '11.26'],
  [11.25, 11.25, '11.25'],
  [11.312, 11.5, '11.31'],
])('shows %s yd³ under an order of %s as %s', (withWasteYd, orderedYd, expected) => {
  const quantity = { exactYd: withWasteYd, withWasteYd, orderedYd };
  expect(formatWithWaste(quantity, formatter).value).toBe(expected);
});
