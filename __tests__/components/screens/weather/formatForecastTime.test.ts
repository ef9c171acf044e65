import { expect, it } from '@jest/globals';
import {
  describeAge,
  formatClockTime,
} from '../../../../src/components/screens/weather/formatForecastTime';
import { createI18n } from '../../../../src/utils/i18n/createI18n';

const { t } = createI18n();

it.each([
  [-5, 'Updated just now'],
  [59, 'Updated 59 min ago'],
  [60, 'Updated 1 h ago'],
  [47 * 60, 'Updated 47 h ago'],
  [48 * 60, 'Updated 2 days ago'],
])('describes an age of %d minutes as "%s"', (minuteCount, expectedText) => {
  expect(describeAge(minuteCount * 60_000, t)).toBe(expectedText);
});

it('formats the clock time of the site unshifted', () => {
  expect(formatClockTime('09:53', 'en')).toMatch(/^9:53\sAM$/);
});
