import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createJob } from '../../src/utils/job/createJob';
import { signIn } from './support/account';
import { tapButton } from './support/actions';
import { setPickedFile } from './support/files';
import { listServerJobNames } from './support/savedJobs';
import { expect, test } from './support/test';

const JOB = createJob(randomUUID(), 'Peña "patio"');
const JOB_JSON = JSON.stringify(JOB);

function setPickedText(page: Page, text: string) {
  const buffer = Buffer.from(text);
  return setPickedFile(page, { name: 'job.json', mimeType: 'application/json', buffer });
}

test.beforeEach(({ page }) => page.goto('/'));

test('asks a free user to subscribe', async ({ page }) => {
  await tapButton(page, 'Import a job');
  await expect(page.getByRole('heading', { name: 'Send it to anyone' })).toBeVisible();
});

test('continues after the trial starts', async ({ page }) => {
  const { email } = await signIn(page);
  await setPickedText(page, JOB_JSON);
  await tapButton(page, 'Import a job');
  await tapButton(page, 'Start 14-day free trial');
  await expect.poll(() => listServerJobNames(email)).toEqual(['Peña "patio"']);
});

test('opens the imported job', async ({ page }) => {
  await signIn(page, { state: 'pro' });
  await setPickedText(page, JOB_JSON);
  await tapButton(page, 'Import a job');
  await expect(page.getByText('What are you pouring?')).toBeVisible();
});

const FAILURE_CASES = [
  { cause: 'wrong', text: 'Material,Quantity', expected: 'isn’t a Quarteryard job file' },
  { cause: 'truncated', text: JOB_JSON.slice(0, 80), expected: 'cut off or damaged' },
  { cause: 'oversized', text: ' '.repeat(3_000_000), expected: 'over 2 MB' },
  {
    cause: 'newer',
    text: JSON.stringify({ ...JOB, formatVersion: 2 }),
    expected: 'Update the app',
  },
];

for (const { cause, text, expected } of FAILURE_CASES) {
  test(`names the cause if the file is ${cause}`, async ({ page }) => {
    await signIn(page, { state: 'pro' });
    await setPickedText(page, text);
    await tapButton(page, 'Import a job');
    await expect(page.getByRole('alert')).toContainText(expected);
  });
}

test('names the cause if the file is unreadable', async ({ page }) => {
  await signIn(page, { state: 'pro' });
  await setPickedFile(page, 'failed');
  await tapButton(page, 'Import a job');
  await expect(page.getByRole('alert')).toContainText('couldn’t open that file');
});

test('shows no error after a cancelled pick', async ({ page }) => {
  await signIn(page, { state: 'pro' });
  await setPickedFile(page, 'cancelled');
  await tapButton(page, 'Import a job');
  await expect(page.getByRole('alert')).toHaveCount(0);
});
