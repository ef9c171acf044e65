import type { Page } from '@playwright/test';
import { tapButton } from './actions';
import { createSlabJob } from './jobActions';
import { expect, getApiUrl } from './test';

export async function openTab(page: Page, name: 'Jobs' | 'Settings'): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}

export async function openSignIn(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await tapButton(page, /^Sign in, /);
}

/** From Jobs, builds a draft and opens the paywall with its "Save job". */
export async function openPaywallFromDraft(page: Page): Promise<void> {
  await createSlabJob(page);
  await tapButton(page, /^Save job/);
}

export async function openPaywallFromSettings(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await tapButton(page, /^(Try Pro free for 14 days|Subscribe to Pro)$/);
}

export async function openDeletionSheet(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await tapButton(page, 'Delete account');
}

/** Ends in Settings, signed out. */
export async function deleteAccount(page: Page): Promise<void> {
  await openDeletionSheet(page);
  await tapButton(page, 'Delete everything');
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
}

/** Leaves every request to the API's `path` without a reply. */
export async function stallRequests(page: Page, path: string): Promise<void> {
  await page.route(`${getApiUrl()}${path}`, () => undefined);
}
