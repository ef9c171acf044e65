import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { createJob } from '../../../src/utils/job/createJob';
import { signIn } from './account';
import { tapButton } from './actions';
import { setAiReadsUsed } from './describe';
import { createAccountWithJobs, getJobRow } from './savedJobs';
import { getApiUrl } from './test';

export const GARAGE_TEXT = '24 by 24 garage, 4 inches, number 4 bar at 18';

/** Signs a subscriber in and opens Describe job for an empty job. */
export async function openDescribeScreen(page: Page, aiReadsUsed = 0): Promise<void> {
  const email = await createAccountWithJobs([createJob(randomUUID(), 'Hale garage')]);
  await signIn(page, { email });
  if (aiReadsUsed > 0) {
    await setAiReadsUsed(page, aiReadsUsed);
    await page.reload();
  }
  await getJobRow(page, 'Hale garage').tap();
  await tapButton(page, 'Describe job');
  await page.getByRole('heading', { name: 'Describe job' }).waitFor();
}

export function getDescriptionField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Or type it' });
}

export async function readText(page: Page, text = GARAGE_TEXT): Promise<void> {
  await getDescriptionField(page).fill(text);
  await tapButton(page, 'Read it');
}

export async function recordDescription(page: Page): Promise<void> {
  await tapButton(page, 'Start recording');
  await page.getByRole('timer').filter({ hasNotText: '0:00' }).waitFor();
  await tapButton(page, 'Stop recording');
}

/** Lets the next read reach the server, then replaces its reply with a gateway timeout. */
export async function timeOutNextRead(page: Page): Promise<void> {
  await page.route(
    `${getApiUrl()}/ai/read`,
    async (route) => {
      const json = { code: 'ai_failed', message: 'The read timed out.' };
      await route.fulfill({ response: await route.fetch(), status: 504, json });
    },
    { times: 1 },
  );
}
