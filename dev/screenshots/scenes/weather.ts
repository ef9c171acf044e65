import type { Page } from '@playwright/test';
import { setOffline } from '../../../__tests__/e2e/support/account';
import { tapButton } from '../../../__tests__/e2e/support/actions';
import { seedRanch } from '../../../__tests__/e2e/support/pours';
import {
  advanceClock,
  BOISE,
  failForecast,
  getDayRow,
  isForecastUrl,
  openWeather,
  stubForecast,
  unlockForecast,
} from '../../../__tests__/e2e/support/weather';

export async function showFree(page: Page): Promise<void> {
  await stubForecast(page);
  await openWeather(page);
  await page.getByText('Moderate risk').waitFor();
}

export async function showPaywall(page: Page): Promise<void> {
  await showFree(page);
  await tapButton(page, 'Unlock 16 days');
}

export async function showRatingInJobs(page: Page): Promise<void> {
  await showFree(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
}

export async function showPaid(page: Page): Promise<void> {
  await showFree(page);
  await unlockForecast(page);
}

export async function showMetric(page: Page): Promise<void> {
  await showPaid(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('radio', { name: 'Metric' }).tap();
  await page.getByRole('tab', { name: 'Jobs' }).tap();
  await tapButton(page, /^Alder St. ranch/);
  await tapButton(page, 'Results');
  await tapButton(page, 'Weather');
}

export async function showDayWithGaps(page: Page): Promise<void> {
  await showPaid(page);
  await getDayRow(page, 'Fri, Oct 8').tap();
  await page.getByRole('radio', { name: 'Drying' }).tap();
}

export async function showPourChoice(page: Page): Promise<void> {
  await stubForecast(page);
  await seedRanch(page, 'Results', BOISE);
  await tapButton(page, 'Weather');
  await unlockForecast(page);
  await getDayRow(page, 'Thu, Oct 7').tap();
  await tapButton(page, 'Pour this day');
}

export async function showNoLocation(page: Page): Promise<void> {
  await openWeather(page, {});
}

export async function showLoading(page: Page): Promise<void> {
  await page.route(isForecastUrl, () => undefined);
  await openWeather(page);
}

export async function showFailed(page: Page): Promise<void> {
  await failForecast(page);
  await openWeather(page);
}

export async function showOffline(page: Page): Promise<void> {
  await page.clock.install();
  await showPaid(page);
  await setOffline(page, true);
  await advanceClock(page, 3);
}

export async function showNoDayLeft(page: Page): Promise<void> {
  await showOffline(page);
  await advanceClock(page, 17 * 24);
}
