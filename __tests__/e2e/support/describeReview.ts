import type { Locator, Page } from '@playwright/test';
import type { AiOutcome } from '../../../dev/fakes/setAiState';
import { setAiOutcome } from './describe';
import { openDescribeScreen, readText } from './describeScreen';

/** Reads a description into an empty job, and waits for its review. */
export async function openReview(page: Page, outcome: AiOutcome): Promise<void> {
  await openDescribeScreen(page);
  await setAiOutcome(page, outcome);
  await readText(page);
  await page.getByRole('heading', { name: 'Review', exact: true }).waitFor();
}

export function getDraftCard(page: Page, name: string): Locator {
  return page.getByRole('group', { name, exact: true });
}
