import type { Page } from '@playwright/test';
import { tapButton } from '../../../__tests__/e2e/support/actions';
import { openStoredJob } from '../../../__tests__/e2e/support/jobActions';

export async function showEmpty(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'New job' }).waitFor();
}

export async function showDraft(page: Page): Promise<void> {
  await openStoredJob(page);
  await tapButton(page, 'Back');
}

export async function showReplaceQuestion(page: Page): Promise<void> {
  await showDraft(page);
  await tapButton(page, 'Slab');
}

export async function showReplaced(page: Page): Promise<void> {
  await showReplaceQuestion(page);
  await tapButton(page, 'Replace');
  await tapButton(page, 'Back');
}
