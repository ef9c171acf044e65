import {
  addDays,
  formatCalendarDate,
  getCalendarDate,
  getLocalNoon,
} from '../../../src/utils/i18n/calendarDate';

test('formats a date with its weekday', () => {
  expect(formatCalendarDate('2027-10-06', 'en')).toBe('Wed, Oct 6');
});

test.each([0, 23])('returns the local day at hour %i', (hour) => {
  expect(getCalendarDate(new Date(2027, 9, 6, hour, 30))).toBe('2027-10-06');
});

test('keeps the day through a conversion to local time', () => {
  expect(getCalendarDate(getLocalNoon('2027-03-14'))).toBe('2027-03-14');
});

test('adds a day across the end of a year', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
});
