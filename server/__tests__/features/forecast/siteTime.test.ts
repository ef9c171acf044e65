import { expect, it } from 'vitest';
import { createSiteTime } from '../../../src/features/forecast/siteTime.js';

it.each([
  ['America/Boise', '2027-03-14', '2027-03-14T07:00:00.000Z'],
  ['America/Boise', '2027-03-15', '2027-03-15T06:00:00.000Z'],
  ['America/Havana', '2026-03-08', '2026-03-08T05:00:00.000Z'],
  ['America/Havana', '2026-11-01', '2026-11-01T04:00:00.000Z'],
  ['Asia/Kathmandu', '2027-01-10', '2027-01-09T18:15:00.000Z'],
  ['UTC', '2027-01-10', '2027-01-10T00:00:00.000Z'],
])('in %s, %s starts at %s', (timeZone, date, expectedInstant) => {
  expect(createSiteTime(timeZone).getStartOfDay(date).toISOString()).toBe(expectedInstant);
});
