import { describeSaveDate } from '../../../../src/components/screens/jobs/describeSaveDate';
import { createI18n } from '../../../../src/utils/i18n/createI18n';

const NOW = new Date(2026, 9, 6, 0, 5);

test.each([
  { savedAt: new Date(2026, 9, 6, 0, 0), expected: 'Today' },
  { savedAt: new Date(2026, 9, 5, 23, 59), expected: 'Yesterday' },
  { savedAt: new Date(2026, 9, 2), expected: 'Oct 2' },
  { savedAt: new Date(2025, 9, 6), expected: 'Oct 6, 2025' },
])('describes a save date as $expected', ({ savedAt, expected }) => {
  expect(describeSaveDate(savedAt, NOW, createI18n())).toBe(expected);
});
