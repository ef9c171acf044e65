import type { Page } from '@playwright/test';
import { pressKeys, tapButton } from './actions';

/** Starts a slab from Jobs and types its size. The width field keeps the focus. */
export async function enterSlab(page: Page, lengthFt: number, widthFt: number) {
  await tapButton(page, 'Slab');
  await pressKeys(page, ...String(lengthFt), 'Next', ...String(widthFt));
}

export async function startShape(page: Page, shapeName: string) {
  await tapButton(page, 'Slab');
  await page.getByRole('radio', { name: shapeName }).tap();
}

/** Starts a polygon from Jobs and types its sides, turning left by 90° after each. */
export async function enterSides(page: Page, lengthsFt: number[]) {
  await startShape(page, 'Points');
  for (const [index, lengthFt] of lengthsFt.entries()) {
    if (index > 0) await tapButton(page, index === 1 ? 'Next' : 'Add side');
    await pressKeys(page, ...String(lengthFt));
  }
}

export async function openSection(page: Page, title: string) {
  await tapButton(page, new RegExp(`^${title},`));
}

export function getOrderBar(page: Page) {
  return page.getByRole('status').filter({ hasText: /yd³|m³/ });
}
