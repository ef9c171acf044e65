import type { Page } from '@playwright/test';
import { createSlabJob } from '../../../__tests__/e2e/support/jobActions';
import { seedStorage, setStorageFault } from '../../../__tests__/e2e/support/storage';

export async function showLoading(page: Page): Promise<void> {
  await setStorageFault(page, 'slowRead');
  await page.reload();
}

export async function showReadFailure(page: Page): Promise<void> {
  await setStorageFault(page, 'failRead');
  await page.reload();
}

export async function showCorruptData(page: Page): Promise<void> {
  await seedStorage(page, { 'persist:jobs': '{"formatVer' });
}

export async function showNewerVersion(page: Page): Promise<void> {
  await seedStorage(page, { 'persist:jobs': '{"formatVersion":"2"}' });
}

export async function showWriteFailure(page: Page): Promise<void> {
  await setStorageFault(page, 'failWrite');
  await createSlabJob(page);
}
