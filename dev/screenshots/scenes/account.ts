import type { Page } from '@playwright/test';
import { setOffline, signIn } from '../../../__tests__/e2e/support/account';
import {
  deleteAccount,
  openDeletionSheet,
  openTab,
} from '../../../__tests__/e2e/support/accountScreens';
import { tapButton } from '../../../__tests__/e2e/support/actions';
import { createSlabJob } from '../../../__tests__/e2e/support/jobActions';

export async function showTrial(page: Page): Promise<void> {
  await signIn(page, { state: 'trial' });
  await openTab(page, 'Settings');
}

export async function showRestoredSubscription(page: Page): Promise<void> {
  await signIn(page, { state: 'pro' });
  await openTab(page, 'Settings');
  await tapButton(page, 'Restore purchases');
  await page.getByText('Your subscription is restored.').waitFor();
}

export async function showExpired(page: Page): Promise<void> {
  await signIn(page, { state: 'expired' });
  await openTab(page, 'Settings');
}

export async function showUnsentChanges(page: Page): Promise<void> {
  await signIn(page, { state: 'trial' });
  await setOffline(page, true);
  await createSlabJob(page);
  await tapButton(page, 'Back');
  await openTab(page, 'Settings');
  await tapButton(page, 'Sign out');
}

export async function showDeletion(page: Page): Promise<void> {
  await signIn(page, { state: 'pro' });
  await openDeletionSheet(page);
}

export async function showDeletionOffline(page: Page): Promise<void> {
  await signIn(page);
  await setOffline(page, true);
  await openDeletionSheet(page);
}

export async function showDeleted(page: Page): Promise<void> {
  await signIn(page);
  await deleteAccount(page);
}
