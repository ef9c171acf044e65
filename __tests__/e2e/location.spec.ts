import type { Page } from '@playwright/test';
import { setOffline } from './support/account';
import { tapButton } from './support/actions';
import {
  choosePlace,
  openNewJobLocation,
  setGeolocationResult,
  typeLocationQuery,
} from './support/location';
import { getJobRow, signInWithJobs } from './support/savedJobs';
import { expect, test } from './support/test';

function getMap(page: Page, placeName: string) {
  return page.getByRole('img', { name: `Map of ${placeName}` });
}

test.describe('a new job', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await openNewJobLocation(page);
  });

  test('labels the current position with the nearest place', async ({ page }) => {
    await tapButton(page, 'Use current position');

    await expect(getMap(page, 'Boise, ID')).toBeVisible();
    await expect(page.getByText('43.6187° N, 116.2146° W')).toBeVisible();
  });

  test('keeps an offline position without a label', async ({ page }) => {
    await setOffline(page, true);
    await tapButton(page, 'Use current position');

    await expect(getMap(page, '43.6187° N, 116.2146° W')).toBeVisible();
  });

  test('focuses the query field after a position timeout', async ({ page }) => {
    await setGeolocationResult(page, 'timedOut');
    await tapButton(page, 'Use current position');

    await expect(page.getByText('took too long')).toBeVisible();
    await expect(page.getByRole('searchbox')).toBeFocused();
  });

  test('accepts typed coordinates offline', async ({ page }) => {
    await setOffline(page, true);
    await typeLocationQuery(page, `43°36'54"N 116°12'09"W`);
    await tapButton(page, /^Use these coordinates/);

    await expect(getMap(page, '43.6150° N, 116.2025° W')).toBeVisible();
  });

  test('rejects a latitude above 90', async ({ page }) => {
    await typeLocationQuery(page, '116.2, 43.6');

    await expect(page.getByRole('alert')).toContainText('Enter latitude (up to 90)');
  });

  test('resumes an offline search on reconnect', async ({ page }) => {
    await setOffline(page, true);
    await typeLocationQuery(page, 'pheonix');
    await expect(page.getByText('No signal, so search is off')).toBeVisible();

    await setOffline(page, false);

    await expect(page.getByRole('button', { name: 'Phoenix, AZ' })).toBeVisible();
  });

  test('retries a failed search', async ({ page }) => {
    await page.route('**/places?*', (route) => route.abort(), { times: 1 });
    await typeLocationQuery(page, 'pheonix');

    await tapButton(page, 'Retry');

    await expect(page.getByRole('button', { name: 'Phoenix, AZ' })).toBeVisible();
  });

  test('ignores the reply to an earlier query', async ({ page }) => {
    const phoenixButton = page.getByRole('button', { name: 'Phoenix, AZ' });
    const staleRoute = new Promise<{ continue(): Promise<void> }>((resolve) => {
      void page.route('**/places?query=boise', resolve);
    });
    await typeLocationQuery(page, 'boise');
    await staleRoute;
    await typeLocationQuery(page, 'pheonix');
    await phoenixButton.waitFor();

    await Promise.all([page.waitForEvent('requestfinished'), (await staleRoute).continue()]);
    await phoenixButton.tap();

    await expect(getMap(page, 'Phoenix, AZ')).toBeVisible();
  });

  test('shows the seismic category after an offline restart', async ({ page }) => {
    const category = page.getByLabel(/^Seismic design category [A-F]$/);
    await choosePlace(page, 'boise', 'Boise, ID');
    await category.waitFor();
    await tapButton(page, 'Done');
    await setOffline(page, true);

    await page.reload();
    await tapButton(page, /^Job details/);
    await tapButton(page, 'Location, Boise, ID');

    await expect(category).toBeVisible();
  });

  test('prompts again after the location is removed', async ({ page }) => {
    await choosePlace(page, 'boise', 'Boise, ID');

    await tapButton(page, 'Remove location');
    await tapButton(page, 'Back');

    await expect(page.getByRole('button', { name: /^Set location/ })).toBeVisible();
  });

  test('restores a removed location with Undo', async ({ page }) => {
    await choosePlace(page, 'boise', 'Boise, ID');

    await tapButton(page, 'Remove location');
    await tapButton(page, 'Undo');

    await expect(getMap(page, 'Boise, ID')).toBeVisible();
  });
});

test('a read-only job opens the paywall instead of changing its location', async ({ page }) => {
  await signInWithJobs(page, 'expired');
  await getJobRow(page, 'Driveway').tap();
  await tapButton(page, /^Job details/);
  await tapButton(page, /^Location/);

  await tapButton(page, 'Use current position');

  await expect(page.getByRole('button', { name: /^Restore/ })).toBeVisible();
});
