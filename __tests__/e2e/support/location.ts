import type { Page } from '@playwright/test';
import type { GeolocationOutcome } from '../../../dev/fakes/createGeolocationFake';
import { GEOLOCATION_OUTCOME_KEY } from '../../../dev/preview/storageKeys';
import { setDevValue } from './account';
import { tapButton } from './actions';

/** Sets what "Use current position" returns. `located` is a site in Boise, ID. */
export async function setGeolocationResult(page: Page, outcome: GeolocationOutcome): Promise<void> {
  await setDevValue(page, GEOLOCATION_OUTCOME_KEY, outcome);
}

/** Starts on Jobs, and opens the Location screen of a new job. */
export async function openNewJobLocation(page: Page): Promise<void> {
  await tapButton(page, 'New job');
  await tapButton(page, /^Set location/);
}

export async function typeLocationQuery(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Town, ZIP or coordinates' }).fill(query);
}

/** Starts and ends on the Location screen. */
export async function choosePlace(page: Page, query: string, label: string): Promise<void> {
  await typeLocationQuery(page, query);
  await page.getByRole('button', { name: label, exact: true }).first().tap();
}
