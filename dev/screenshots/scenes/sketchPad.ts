import type { Page } from '@playwright/test';
import { pressKeys, tapButton } from '../../../__tests__/e2e/support/actions';
import {
  drawRoughL,
  drawStroke,
  getDimension,
  openSketchPad,
  sketchExactL,
  startBowDrag,
  startCrossingDrag,
} from '../../../__tests__/e2e/support/sketchPad';

export async function showEmpty(page: Page): Promise<void> {
  await openSketchPad(page);
}

export async function showFailedStroke(page: Page): Promise<void> {
  await openSketchPad(page);
  await drawStroke(page, { x: 60, y: 300 }, { x: 280, y: 310 });
}

export async function showFreshStroke(page: Page): Promise<void> {
  await openSketchPad(page);
  await drawRoughL(page);
}

export async function showKeypad(page: Page): Promise<void> {
  await showFreshStroke(page);
  await getDimension(page, 1).tap();
  await pressKeys(page, '2', '0');
}

export async function showBowDrag(page: Page): Promise<void> {
  await openSketchPad(page);
  await sketchExactL(page);
  await startBowDrag(page);
}

export async function showInvalidDrag(page: Page): Promise<void> {
  await openSketchPad(page);
  await sketchExactL(page);
  await startCrossingDrag(page);
}

export async function showList(page: Page): Promise<void> {
  await openSketchPad(page, { lengthFt: 20, widthFt: 10 });
  await tapButton(page, 'Sides and corners');
}
