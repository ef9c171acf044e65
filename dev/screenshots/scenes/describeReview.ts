import type { Page } from '@playwright/test';
import { tapButton } from '../../../__tests__/e2e/support/actions';
import { getDraftCard, openReview } from '../../../__tests__/e2e/support/describeReview';

export async function showSlab(page: Page): Promise<void> {
  await openReview(page, 'slab');
}

export async function showFoundation(page: Page): Promise<void> {
  await openReview(page, 'allTypes');
  await getDraftCard(page, 'House').evaluate((card) => card.scrollIntoView());
}

export async function showStepsAndPiers(page: Page): Promise<void> {
  await openReview(page, 'allTypes');
  await page.getByRole('checkbox', { name: 'Piers' }).tap();
}

export async function showFieldsToFix(page: Page): Promise<void> {
  await openReview(page, 'incomplete');
  await getDraftCard(page, 'Garage').evaluate((card) => card.scrollIntoView());
}

export async function showDiscard(page: Page): Promise<void> {
  await openReview(page, 'slab');
  await tapButton(page, 'Discard');
}
