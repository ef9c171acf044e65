import type { Page } from '@playwright/test';

/** Taps the visible button whose accessible name is exactly `name`. */
export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).tap();
}

/** Taps keypad keys in order, by accessible name: `pressKeys(page, '3', '0', 'Next')`. */
export async function pressKeys(page: Page, ...keyNames: string[]): Promise<void> {
  for (const keyName of keyNames) {
    await tapButton(page, keyName);
  }
}
