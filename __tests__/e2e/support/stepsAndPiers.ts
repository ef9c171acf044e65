import type { Page } from '@playwright/test';
import { pressKeys } from './actions';

/** Starts steps from Jobs. The riser count keeps the focus. */
export async function enterSteps(page: Page, widthFt: number, riserCount: number) {
  await pressKeys(page, 'Steps', ...String(widthFt), 'Next', ...String(riserCount));
}

/** Starts piers from Jobs. The depth keeps the focus. */
export async function enterPiers(page: Page, pierCount: number, depthFt: number) {
  await pressKeys(page, 'Piers', ...String(pierCount), 'Next', ...String(depthFt));
}

/** Taps the center of the drawing's label `text`, through the touch area that covers it. */
export async function tapDrawingLabel(page: Page, text: string) {
  const label = page.getByRole('img').getByText(text, { exact: true });
  const { x, y, width, height } = await label.evaluate((node) => node.getBoundingClientRect());
  await page.touchscreen.tap(x + width / 2, y + height / 2);
}
