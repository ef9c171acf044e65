import type { Page } from '@playwright/test';
import { setOffline } from '../../../__tests__/e2e/support/account';
import { tapButton } from '../../../__tests__/e2e/support/actions';
import {
  choosePlace,
  openNewJobLocation,
  setGeolocationResult,
  typeLocationQuery,
} from '../../../__tests__/e2e/support/location';
import { getJobRow, signInWithJobs } from '../../../__tests__/e2e/support/savedJobs';

async function enterQuery(page: Page, query: string): Promise<void> {
  await openNewJobLocation(page);
  await typeLocationQuery(page, query);
}

export async function showEmpty(page: Page): Promise<void> {
  await openNewJobLocation(page);
}

export async function showSearching(page: Page): Promise<void> {
  await page.route('**/places?*', () => undefined);
  await enterQuery(page, 'springfield');
}

export async function showMatches(page: Page): Promise<void> {
  await enterQuery(page, 'springfield');
  await page.getByText('Springfield, MO').waitFor();
}

export async function showNoMatch(page: Page): Promise<void> {
  await enterQuery(page, 'zzqqxx');
  await page.getByText('No town by that name').waitFor();
}

export async function showSearchFailed(page: Page): Promise<void> {
  await page.route('**/places?*', (route) => route.abort());
  await enterQuery(page, 'boise');
  await page.getByRole('alert').waitFor();
}

export async function showSearchOffline(page: Page): Promise<void> {
  await setOffline(page, true);
  await enterQuery(page, 'boise');
}

export async function showCoordinates(page: Page): Promise<void> {
  await enterQuery(page, `43°36'54"N 116°12'09"W`);
}

export async function showInvalidCoordinates(page: Page): Promise<void> {
  await enterQuery(page, '-116.2, 43.6');
}

export async function showLocating(page: Page): Promise<void> {
  await page.route('**/places/nearest?*', () => undefined);
  await openNewJobLocation(page);
  await tapButton(page, 'Use current position');
}

export async function showDenied(page: Page): Promise<void> {
  await setGeolocationResult(page, 'denied');
  await openNewJobLocation(page);
  await tapButton(page, 'Use current position');
}

export async function showSite(page: Page): Promise<void> {
  await openNewJobLocation(page);
  await choosePlace(page, 'boise', 'Boise, ID');
  await page.getByLabel(/^Seismic design category [A-F]$/).waitFor();
}

export async function showSeismicPending(page: Page): Promise<void> {
  await page.route('**/seismic?*', () => undefined);
  await openNewJobLocation(page);
  await choosePlace(page, 'boise', 'Boise, ID');
  await page.getByText('Looking it up…').waitFor();
}

export async function showOfflineSite(page: Page): Promise<void> {
  await setOffline(page, true);
  await openNewJobLocation(page);
  await tapButton(page, 'Use current position');
}

export async function showRemoved(page: Page): Promise<void> {
  await showSite(page);
  await tapButton(page, 'Remove location');
}

export async function showReadOnly(page: Page): Promise<void> {
  await signInWithJobs(page, 'expired');
  await getJobRow(page, 'Driveway').tap();
  await tapButton(page, /^Job details/);
  await tapButton(page, /^Location/);
}

export async function showRiskInJobEditor(page: Page): Promise<void> {
  await showSite(page);
  await tapButton(page, 'Done');
  await page.getByText('Pour risk today').waitFor();
}

export async function showOfflineInJobEditor(page: Page): Promise<void> {
  await showOfflineSite(page);
  await tapButton(page, 'Done');
}
