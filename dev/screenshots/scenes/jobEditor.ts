import type { Page } from '@playwright/test';
import { tapButton } from '../../../__tests__/e2e/support/actions';
import {
  chooseElementAction,
  openFullJob,
  openStoredJob,
} from '../../../__tests__/e2e/support/jobActions';
import { getJobRow, signInWithJobs } from '../../../__tests__/e2e/support/savedJobs';

const LONG_NAME = 'Whitaker-Montgomery residence, detached three-car garage and the north RV apron';

export async function showEmpty(page: Page): Promise<void> {
  await tapButton(page, 'New job');
}

export async function showElements(page: Page): Promise<void> {
  await openStoredJob(page);
}

export async function showPicker(page: Page): Promise<void> {
  await openStoredJob(page);
  await tapButton(page, 'Add element');
}

export async function showMenu(page: Page): Promise<void> {
  await openStoredJob(page);
  await tapButton(page, 'More for Patio');
}

export async function showRename(page: Page): Promise<void> {
  await openStoredJob(page);
  await chooseElementAction(page, 'Patio', 'Rename');
}

export async function showLongNameAndUndo(page: Page): Promise<void> {
  await showRename(page);
  await page.getByRole('textbox', { name: 'Element name' }).fill(LONG_NAME);
  await tapButton(page, 'Save name');
  await tapButton(page, 'Discard Walkway');
}

export async function showLimit(page: Page): Promise<void> {
  await openFullJob(page);
  await tapButton(page, 'Add element');
}

export async function showSaved(page: Page): Promise<void> {
  await signInWithJobs(page);
  await getJobRow(page, 'Alder St. ranch').tap();
}

export async function showReadOnly(page: Page): Promise<void> {
  await signInWithJobs(page, 'expired');
  await getJobRow(page, 'Driveway').tap();
}

export async function showReadOnlyDetails(page: Page): Promise<void> {
  await showReadOnly(page);
  await tapButton(page, /^Job details/);
}

export async function showReadOnlyResults(page: Page): Promise<void> {
  await showReadOnly(page);
  await tapButton(page, 'Results');
}
