import type { Page } from '@playwright/test';
import { pressKeys, tapButton } from '../../../__tests__/e2e/support/actions';
import {
  enterSides,
  enterSlab,
  openSection,
  startShape,
} from '../../../__tests__/e2e/support/slabEditor';

export async function showEmpty(page: Page): Promise<void> {
  await tapButton(page, 'Slab');
}

export async function showRectangle(page: Page): Promise<void> {
  await enterSlab(page, 30, 20);
}

export async function showKeypadHidden(page: Page): Promise<void> {
  await enterSlab(page, 30, 20);
  await pressKeys(page, 'Hide keypad');
}

export async function showEcho(page: Page): Promise<void> {
  await tapButton(page, 'Slab');
  await pressKeys(page, '1', '2', 'ft', '6', '⅜', 'Next', '1', '0', 'ft', '4', 'Plus', '8');
}

export async function showInvalidThickness(page: Page): Promise<void> {
  await enterSlab(page, 30, 20);
  await pressKeys(page, 'Next', '0');
  await tapButton(page, 'Done');
}

export async function showLShape(page: Page): Promise<void> {
  await startShape(page, 'L shape');
  await pressKeys(page, '2', '0', 'Next', '1', '6', 'Next', '8', 'Next', '6');
}

export async function showCircle(page: Page): Promise<void> {
  await startShape(page, 'Circle');
  await pressKeys(page, '1', '2');
}

export async function showSides(page: Page): Promise<void> {
  await enterSides(page, [24, 14, 16]);
  await pressKeys(page, 'Hide keypad');
}

export async function showSidesIncomplete(page: Page): Promise<void> {
  await enterSides(page, [24, 14]);
  await tapButton(page, 'Add side');
}

export async function showCorners(page: Page): Promise<void> {
  await enterSides(page, [24, 14, 16]);
  await page.getByRole('radio', { name: 'Corner positions' }).tap();
}

export async function showCrossingOutline(page: Page): Promise<void> {
  await enterSides(page, [24, 14, 16, 20]);
  await tapButton(page, 'Done');
}

export async function showRebar(page: Page): Promise<void> {
  await enterSlab(page, 30, 20);
  await openSection(page, 'Rebar');
  await page.getByRole('radio', { name: '#4' }).tap();
}

export async function showEdges(page: Page): Promise<void> {
  await enterSlab(page, 24, 24);
  await openSection(page, 'Edges');
  for (const name of ['Bottom', 'Right', 'Left']) await page.getByRole('checkbox', { name }).tap();
}

export async function showCutout(page: Page): Promise<void> {
  await enterSlab(page, 44, 28);
  await openSection(page, 'Cutouts');
  await tapButton(page, 'Add rectangle cutout');
  await pressKeys(page, '3', '2', 'Next', '1', '6', 'Hide keypad');
}

export async function showBase(page: Page): Promise<void> {
  await enterSlab(page, 30, 20);
  await openSection(page, 'Base and mesh');
  await page.getByRole('checkbox', { name: 'Vapor barrier' }).tap();
}
