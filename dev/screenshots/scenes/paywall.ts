import type { Page } from '@playwright/test';
import { setBillingFault, signIn } from '../../../__tests__/e2e/support/account';
import {
  deleteAccount,
  openPaywallFromSettings,
  stallRequests,
} from '../../../__tests__/e2e/support/accountScreens';
import { tapButton } from '../../../__tests__/e2e/support/actions';

export async function showSignedOut(page: Page): Promise<void> {
  await openPaywallFromSettings(page);
}

export async function showTrialAvailable(page: Page): Promise<void> {
  await signIn(page);
  await openPaywallFromSettings(page);
}

export async function showWorking(page: Page): Promise<void> {
  await stallRequests(page, '/subscription/trial');
  await showTrialAvailable(page);
  await tapButton(page, 'Start 14-day free trial');
}

export async function showTrialEnding(page: Page): Promise<void> {
  await signIn(page, { state: 'trialEnding' });
  await openPaywallFromSettings(page);
}

export async function showTrialUsed(page: Page): Promise<void> {
  await signIn(page, { state: 'trial' });
  await deleteAccount(page);
  await openPaywallFromSettings(page);
  await tapButton(page, 'Continue with Google');
  await page.getByText('Your free trial is used').waitFor();
}

export async function showExpired(page: Page): Promise<void> {
  await signIn(page, { state: 'expired' });
  await openPaywallFromSettings(page);
}

export async function showFailedPurchase(page: Page): Promise<void> {
  await setBillingFault(page, 'failure');
  await showExpired(page);
  await tapButton(page, 'Subscribe');
  await page.getByRole('alert').waitFor();
}

export async function showStoreUnavailable(page: Page): Promise<void> {
  await setBillingFault(page, 'storeUnavailable');
  await showExpired(page);
  await tapButton(page, 'Subscribe');
}

export async function showExports(page: Page): Promise<void> {
  await tapButton(page, 'Import a job');
}

export async function showPlanSheets(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await tapButton(page, /^Title block/);
}

export async function showBudget(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Price book' }).tap();
  await tapButton(page, 'Unlock the price book');
}

export async function showDescribeJob(page: Page): Promise<void> {
  await tapButton(page, 'New job');
  await tapButton(page, 'Describe job');
}
