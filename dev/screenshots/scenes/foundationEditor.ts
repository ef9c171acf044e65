import type { Page } from '@playwright/test';
import { pressKeys, tapButton } from '../../../__tests__/e2e/support/actions';
import {
  addPop,
  chooseOption,
  enterFoundation,
  enterHouseFoundation,
  enterWalls,
} from '../../../__tests__/e2e/support/foundationEditor';

export async function showEmpty(page: Page): Promise<void> {
  await tapButton(page, 'Foundation');
}

export async function showRectangle(page: Page): Promise<void> {
  await enterFoundation(page, 40, 28);
  await pressKeys(page, 'Hide keypad');
}

export async function showHouse(page: Page): Promise<void> {
  await enterHouseFoundation(page);
  await tapButton(page, /^Wall 2,/);
}

export async function showWalls(page: Page): Promise<void> {
  await enterWalls(page, [40, 28, 22]);
}

export async function showGap(page: Page): Promise<void> {
  await enterWalls(page, [40, 28, 40]);
  await pressKeys(page, 'Hide keypad');
}

export async function showCrossingOutline(page: Page): Promise<void> {
  await enterWalls(page, [24, 14, 16, 20]);
  await tapButton(page, 'Leave open');
  await tapButton(page, 'Done');
}

export async function showOverlappingPops(page: Page): Promise<void> {
  await enterFoundation(page, 40, 28);
  await addPop(page, 10, 2);
  await addPop(page, 6, 4);
  await tapButton(page, 'Done');
}

export async function showSection(page: Page): Promise<void> {
  await enterFoundation(page, 40, 28);
  await chooseOption(page, 'Section');
}

export async function showNarrowFooting(page: Page): Promise<void> {
  await showSection(page);
  await tapButton(page, /^Wall thickness,/);
  await pressKeys(page, '1', '8');
  await tapButton(page, 'Done');
}

export async function showSteel(page: Page): Promise<void> {
  await enterFoundation(page, 40, 28);
  await chooseOption(page, 'Steel');
}
