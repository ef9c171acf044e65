import type { Page } from '@playwright/test';
import { RENDER_FAULT_KEY } from '../../../dev/preview/storageKeys';
import { tapButton } from './actions';
import { seedRanch } from './pours';

/** Opens a pour of "Alder St. ranch" and makes its date picker throw during render. */
export async function crashPourScreen(page: Page): Promise<void> {
  await seedRanch(page, 'Results');
  await page.evaluate((key) => localStorage.setItem(key, 'datePicker'), RENDER_FAULT_KEY);
  await tapButton(page, /^Edit Pour 2/);
  await tapButton(page, /^Pour date/);
}
