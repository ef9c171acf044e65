import type { Page } from '@playwright/test';
import { pressKeys, tapButton } from '../../../__tests__/e2e/support/actions';

export async function showDefaults(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).tap();
}

export async function showInvalidShortLoad(page: Page): Promise<void> {
  await showDefaults(page);
  await page.getByRole('radio', { name: 'Metric' }).tap();
  await tapButton(page, /^Short-load size/);
  await pressKeys(page, '2', '0');
}
