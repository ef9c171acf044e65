import type { Page } from '@playwright/test';
import { pressKeys, tapButton } from '../../../__tests__/e2e/support/actions';
import { enterPiers } from '../../../__tests__/e2e/support/stepsAndPiers';

export async function showEmpty(page: Page): Promise<void> {
  await tapButton(page, 'Piers');
}

export async function showRound(page: Page): Promise<void> {
  await enterPiers(page, 6, 4);
  await pressKeys(page, 'Hide keypad');
}

export async function showSquare(page: Page): Promise<void> {
  await enterPiers(page, 4, 6);
  await page.getByRole('radio', { name: 'Square' }).tap();
  await pressKeys(page, 'Next', '1', '8', 'Next', '8');
}

export async function showWithoutRebar(page: Page): Promise<void> {
  await enterPiers(page, 6, 3);
  await pressKeys(page, 'Hide keypad');
  await page.getByRole('radio', { name: 'None' }).tap();
}

export async function showTooNarrow(page: Page): Promise<void> {
  await enterPiers(page, 6, 4);
  await pressKeys(page, 'Next', '6', 'Done');
}
