import type { Page } from '@playwright/test';
import type { StorageFault } from '../../../dev/fakes/createFaultyStorage';
import { STORAGE_FAULT_KEY } from '../../../dev/preview/storageKeys';

/** Applies `fault` from the next storage operation on. It persists across reloads. */
export async function setStorageFault(page: Page, fault: StorageFault): Promise<void> {
  await page.evaluate((entry) => localStorage.setItem(entry.key, entry.fault), {
    key: STORAGE_FAULT_KEY,
    fault,
  });
}

/** Replaces all stored data with `records` and restarts the app, which must be open. */
export async function seedStorage(page: Page, records: Record<string, string>): Promise<void> {
  // Writing on pagehide prevents the running app from overwriting the records.
  await page.evaluate((entries) => {
    addEventListener('pagehide', () => {
      localStorage.clear();
      entries.forEach(([key, value]) => localStorage.setItem(key, value));
    });
  }, Object.entries(records));
  await page.reload();
}
