import type { Page } from '@playwright/test';
import { tapButton } from '../../../__tests__/e2e/support/actions';
import { setShareResult } from '../../../__tests__/e2e/support/files';
import { openSlabResults } from '../../../__tests__/e2e/support/planSheet';
import { seedRanch } from '../../../__tests__/e2e/support/pours';
import { showOrder } from './results';

export async function showSlabCard(page: Page): Promise<void> {
  await showOrder(page);
  await tapButton(page, 'Share card');
}

export async function showHouseCard(page: Page): Promise<void> {
  await seedRanch(page, 'Results');
  await tapButton(page, 'Share card');
}

export async function showOrderTextFailure(page: Page): Promise<void> {
  await seedRanch(page, 'Results');
  await setShareResult(page, 'failed');
  await page
    .getByRole('button', { name: /^Text order/ })
    .first()
    .tap();
  await page.getByRole('alert').waitFor();
}

export async function showLockedExports(page: Page): Promise<void> {
  await showOrder(page);
  await tapButton(page, 'Export');
}

export async function showExportDiskFull(page: Page): Promise<void> {
  await openSlabResults(page, 'pro');
  await setShareResult(page, 'diskFull');
  await tapButton(page, 'Export');
  await tapButton(page, /^Spreadsheet/);
  await page.getByRole('alert').waitFor();
}
