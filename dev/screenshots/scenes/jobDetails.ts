import type { Page } from '@playwright/test';
import { pressKeys, tapButton } from '../../../__tests__/e2e/support/actions';
import { openStoredJob } from '../../../__tests__/e2e/support/jobActions';

export async function showFilled(page: Page): Promise<void> {
  await openStoredJob(page);
  await tapButton(page, /^Job details/);
}

export async function showInvalidWaste(page: Page): Promise<void> {
  await tapButton(page, 'New job');
  await tapButton(page, /^Waste/);
  await pressKeys(page, '4', '5');
}

export async function showIrcLaps(page: Page): Promise<void> {
  await tapButton(page, 'New job');
  await tapButton(page, /^Rebar/);
  await page.getByRole('checkbox', { name: 'Use IRC laps' }).tap();
}
