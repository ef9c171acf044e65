import { setOffline } from './support/account';
import { tapButton } from './support/actions';
import { seedRanch } from './support/pours';
import { getJobRow } from './support/savedJobs';
import { expect, test } from './support/test';
import {
  advanceClock,
  BOISE,
  failForecast,
  getDayRow,
  openWeather,
  stubForecast,
  unlockForecast,
} from './support/weather';

test.beforeEach(async ({ page }) => {
  await stubForecast(page);
  await page.clock.install();
  await page.goto('/');
});

test('a free user sees the rating and reason of today only', async ({ page }) => {
  await openWeather(page);

  await expect(page.getByRole('heading', { name: 'Moderate risk' })).toBeVisible();
  await expect(page.getByText('Wind reaches 17 mph.')).toBeVisible();
  await expect(getDayRow(page, 'Thu, Oct 7')).toHaveCount(0);
});

test('a trial started from the locked days shows them', async ({ page }) => {
  await openWeather(page);
  await unlockForecast(page);

  await expect(getDayRow(page, 'Thu, Oct 7')).toHaveAccessibleName(/Low risk, Best day/);
});

test('a job without a location leads to the Location screen', async ({ page }) => {
  await openWeather(page, {});
  await tapButton(page, 'Set location');

  await expect(page.getByRole('searchbox', { name: 'Town, ZIP or coordinates' })).toBeVisible();
});

test('Retry loads a forecast that failed', async ({ page }) => {
  await failForecast(page);
  await openWeather(page);
  await expect(page.getByText('Couldn’t get the forecast')).toBeVisible();
  await stubForecast(page);
  await tapButton(page, 'Retry');

  await expect(page.getByText('Moderate risk')).toBeVisible();
});

test('a cached forecast with no day left says so', async ({ page }) => {
  await openWeather(page);
  await page.getByText('Moderate risk').waitFor();
  await setOffline(page, true);
  await advanceClock(page, 17 * 24);

  await expect(page.getByText('This forecast has run out')).toBeVisible();
});

test('the Jobs list shows the place and the cached rating', async ({ page }) => {
  await openWeather(page);
  await page.getByText('Moderate risk').waitFor();
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');

  await expect(getJobRow(page, 'Alder St. ranch')).toContainText(/Boise, ID.*Moderate/);
});

test.describe('a subscriber', () => {
  test('switches the hourly chart of a day', async ({ page }) => {
    await openWeather(page);
    await unlockForecast(page);
    await getDayRow(page, 'Thu, Oct 7').tap();
    await page.getByRole('radio', { name: 'Drying' }).tap();

    await expect(
      page.getByRole('img', { name: 'Evaporation: 0.02 to 0.12 lb/ft²/h' }),
    ).toBeVisible();
  });

  test('sets the date of the only pour with one tap', async ({ page }) => {
    await openWeather(page);
    await unlockForecast(page);
    await getDayRow(page, 'Thu, Oct 7').tap();
    await tapButton(page, 'Pour this day');
    await tapButton(page, 'Done');

    await expect(getDayRow(page, 'Thu, Oct 7')).toContainText('Pour 1');
  });

  test('is asked which of several pours takes the date', async ({ page }) => {
    await seedRanch(page, 'Results', { ...BOISE, pours: [] });
    await tapButton(page, 'Weather');
    await unlockForecast(page);
    await getDayRow(page, 'Thu, Oct 7').tap();
    await tapButton(page, 'Pour this day');
    await tapButton(page, 'Pour 2, No date yet');

    await expect(page.getByText('Set for this day: Pour 2')).toBeVisible();
  });
});
