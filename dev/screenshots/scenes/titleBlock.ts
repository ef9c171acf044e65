import type { Page } from '@playwright/test';
import { setOffline, signIn } from '../../../__tests__/e2e/support/account';
import { openTab } from '../../../__tests__/e2e/support/accountScreens';
import { tapButton } from '../../../__tests__/e2e/support/actions';
import { setPickedFile } from '../../../__tests__/e2e/support/files';
import {
  addLogo,
  addRejectedLogo,
  fillTitleBlock,
  openTitleBlock,
} from '../../../__tests__/e2e/support/titleBlock';

const LONG_COMPANY =
  'Willamette Valley Foundations, Flatwork and Decorative Concrete Contractors, LLC';

export async function showLockedRow(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Title block/ }).scrollIntoViewIfNeeded();
}

export async function showEmpty(page: Page): Promise<void> {
  await signIn(page, { state: 'trial' });
  await openTitleBlock(page);
}

export async function showFilled(page: Page): Promise<void> {
  await showEmpty(page);
  await fillTitleBlock(page);
  await addLogo(page);
  await page.getByLabel('Your logo').waitFor();
  await page.getByText('Saved to your account').waitFor();
}

export async function showLongNameOffline(page: Page): Promise<void> {
  await showEmpty(page);
  await setOffline(page, true);
  await addLogo(page);
  await fillTitleBlock(page, LONG_COMPANY);
}

export async function showDenied(page: Page): Promise<void> {
  await showEmpty(page);
  await setPickedFile(page, 'denied');
  await tapButton(page, /^Add a logo/);
}

export async function showRejectedLogo(page: Page): Promise<void> {
  await showEmpty(page);
  await fillTitleBlock(page);
  await addRejectedLogo(page);
  await page.getByRole('alert').waitFor();
}
