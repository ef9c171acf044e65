import type { Page } from '@playwright/test';
import { setOffline } from './support/account';
import { tapButton } from './support/actions';
import { setAiOutcome, setAiReadsUsed, setMicrophoneResult } from './support/describe';
import {
  GARAGE_TEXT,
  getDescriptionField,
  openDescribeScreen,
  readText,
  recordDescription,
  timeOutNextRead,
} from './support/describeScreen';
import { expect, getApiUrl, test } from './support/test';

function getReviewHeading(page: Page) {
  return page.getByRole('heading', { name: 'Review', exact: true });
}

test.beforeEach(({ page }) => openDescribeScreen(page));

test('typed text opens Review', async ({ page }) => {
  await readText(page);
  await expect(getReviewHeading(page)).toBeVisible();
});

test('a recording survives a restart and opens Review', async ({ page }) => {
  await recordDescription(page);
  await page.getByText('Recorded', { exact: true }).waitFor();
  await page.reload();
  await tapButton(page, 'Read it');
  await expect(getReviewHeading(page)).toBeVisible();
});

test('an unreviewed read is offered again', async ({ page }) => {
  await readText(page);
  await getReviewHeading(page).waitFor();
  await tapButton(page, 'Back');
  await tapButton(page, 'Describe job');
  await expect(page.getByRole('heading', { name: '1 draft to check' })).toBeVisible();
});

test('Retry after a timeout counts one read', async ({ page }) => {
  await timeOutNextRead(page);
  await readText(page);
  await page.getByText('That took too long').waitFor();
  const response = page.waitForResponse(`${getApiUrl()}/ai/read`);
  await tapButton(page, 'Retry');
  expect(await (await response).json()).toMatchObject({ aiReadsUsed: 1 });
});

test('text that fails offline survives a restart', async ({ page }) => {
  await setOffline(page, true);
  await readText(page);
  await page.getByRole('alert').filter({ hasText: 'No signal' }).waitFor();
  await page.reload();
  await expect(getDescriptionField(page)).toHaveValue(GARAGE_TEXT);
});

test('a description that is not understood stays in the field', async ({ page }) => {
  await setAiOutcome(page, 'nothingUnderstood');
  await readText(page, 'Call Pat about Tuesday');
  await page.getByRole('alert').filter({ hasText: 'not counted' }).waitFor();
  await expect(getDescriptionField(page)).toHaveValue('Call Pat about Tuesday');
});

test('a limit reached on another phone keeps the text', async ({ page }) => {
  await setAiReadsUsed(page, 70);
  await readText(page);
  await page.getByRole('heading', { name: 'Monthly limit reached' }).waitFor();
  await expect(page.getByText(GARAGE_TEXT)).toBeVisible();
});

test('a denied microphone offers Settings', async ({ page }) => {
  await setMicrophoneResult(page, 'denied');
  await tapButton(page, 'Start recording');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('text over 4,000 characters shows an error', async ({ page }) => {
  await readText(page, 'a'.repeat(4001));
  await expect(page.getByText('That is 4,001 characters. Shorten it to 4,000.')).toBeVisible();
});

test('deleting the recording restores the text field', async ({ page }) => {
  await recordDescription(page);
  await tapButton(page, 'Delete recording');
  await tapButton(page, 'Delete');
  await expect(getDescriptionField(page)).toBeVisible();
});
