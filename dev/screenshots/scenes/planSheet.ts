import type { Page } from '@playwright/test';
import { tapButton } from '../../../__tests__/e2e/support/actions';
import { setShareResult } from '../../../__tests__/e2e/support/files';
import { getPlanSheet, openSlabResults } from '../../../__tests__/e2e/support/planSheet';
import { seedRanch } from '../../../__tests__/e2e/support/pours';

export async function showFree(page: Page): Promise<void> {
  await seedRanch(page, 'Results');
  await tapButton(page, 'Plan sheet');
  await getPlanSheet(page).waitFor();
}

export async function showPaid(page: Page): Promise<void> {
  await openSlabResults(page, 'pro');
  await tapButton(page, 'Plan sheet');
  await getPlanSheet(page).waitFor();
}

export async function showZoomedWhitePaper(page: Page): Promise<void> {
  await showPaid(page);
  await page.getByRole('radio', { name: 'White' }).tap();
  await getPlanSheet(page).dblclick({ position: { x: 290, y: 200 } });
}

export async function showDiskFull(page: Page): Promise<void> {
  await showFree(page);
  await setShareResult(page, 'diskFull');
  await tapButton(page, 'Share image');
  await page.getByRole('alert').waitFor();
}
