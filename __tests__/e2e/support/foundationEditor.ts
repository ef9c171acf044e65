import type { Page } from '@playwright/test';
import { pressKeys, tapButton } from './actions';

export async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).tap();
}

/** Starts a rectangular foundation from a shortcut. The width field keeps the focus. */
export async function enterFoundation(page: Page, lengthFt: number, widthFt: number) {
  await tapButton(page, 'Foundation');
  await pressKeys(page, ...String(lengthFt), 'Next', ...String(widthFt));
}

/** Starts a foundation from a shortcut and types its walls, turning left by 90° after each. */
export async function enterWalls(page: Page, lengthsFt: number[]) {
  await tapButton(page, 'Foundation');
  await chooseOption(page, 'Wall by wall');
  for (const [index, lengthFt] of lengthsFt.entries()) {
    if (index > 0) await tapButton(page, 'Add next wall');
    await pressKeys(page, ...String(lengthFt));
  }
}

/** Adds a centered pop-out to the selected wall. */
export async function addPop(page: Page, widthFt: number, depthFt: number) {
  await tapButton(page, /^Add pop to/);
  await pressKeys(page, ...String(widthFt), 'Next', ...String(depthFt));
}

/** Enters 40 × 28 ft with a pop-out, a pop-in, an interior footing and a separate wall pour. */
export async function enterHouseFoundation(page: Page) {
  await enterFoundation(page, 40, 28);
  await addPop(page, 10, 2);
  await tapButton(page, /^Wall 3,/);
  await addPop(page, 6, 4);
  await chooseOption(page, 'Pop-in');
  await tapButton(page, 'Add interior footing');
  await pressKeys(page, '4', '0', 'Hide keypad');
  await chooseOption(page, 'Wall poured later');
}
