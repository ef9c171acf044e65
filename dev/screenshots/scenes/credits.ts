import type { Page } from '@playwright/test';
import { tapButton } from '../../../__tests__/e2e/support/actions';

export async function showSources(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await tapButton(page, /^Credits/);
}

export async function showLibraries(page: Page): Promise<void> {
  await showSources(page);
  await page.getByText('Open-source libraries').evaluate((title) => title.scrollIntoView());
}
