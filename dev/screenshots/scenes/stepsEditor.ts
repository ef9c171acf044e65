import type { Page } from '@playwright/test';
import { pressKeys, tapButton } from '../../../__tests__/e2e/support/actions';
import { enterSteps } from '../../../__tests__/e2e/support/stepsAndPiers';

export async function showEmpty(page: Page): Promise<void> {
  await tapButton(page, 'Steps');
}

export async function showStoop(page: Page): Promise<void> {
  await enterSteps(page, 5, 3);
  await pressKeys(page, 'Next', '4');
}

export async function showOnGradeWithAdvice(page: Page): Promise<void> {
  await enterSteps(page, 4, 5);
  await pressKeys(page, 'Next', '3', 'Next', '8', 'Hide keypad');
  await page.getByRole('radio', { name: 'On grade' }).tap();
}

export async function showTwoFlights(page: Page): Promise<void> {
  await enterSteps(page, 4, 5);
  await pressKeys(page, 'Add flight', '8', 'Hide keypad');
}

export async function showInvalidRiserCount(page: Page): Promise<void> {
  await enterSteps(page, 4, 60);
}
