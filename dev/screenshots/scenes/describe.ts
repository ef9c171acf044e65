import type { Page } from '@playwright/test';
import { setOffline } from '../../../__tests__/e2e/support/account';
import { tapButton } from '../../../__tests__/e2e/support/actions';
import {
  setAiOutcome,
  setAiReadsUsed,
  setMicrophoneResult,
} from '../../../__tests__/e2e/support/describe';
import {
  openDescribeScreen,
  readText,
  recordDescription,
  timeOutNextRead,
} from '../../../__tests__/e2e/support/describeScreen';

export async function showEmpty(page: Page): Promise<void> {
  await openDescribeScreen(page);
}

export async function showRecording(page: Page): Promise<void> {
  await openDescribeScreen(page);
  await tapButton(page, 'Start recording');
  await page.getByText('0:03').waitFor();
}

export async function showRecorded(page: Page): Promise<void> {
  await openDescribeScreen(page);
  await recordDescription(page);
}

export async function showReading(page: Page): Promise<void> {
  await openDescribeScreen(page);
  await setAiOutcome(page, 'slow');
  await readText(page);
}

export async function showMicrophoneDenied(page: Page): Promise<void> {
  await openDescribeScreen(page);
  await setMicrophoneResult(page, 'denied');
  await tapButton(page, 'Start recording');
}

export async function showOffline(page: Page): Promise<void> {
  await openDescribeScreen(page);
  await recordDescription(page);
  await setOffline(page, true);
  await tapButton(page, 'Read it');
  await page.getByRole('alert').waitFor();
}

export async function showTimeout(page: Page): Promise<void> {
  await openDescribeScreen(page);
  await timeOutNextRead(page);
  await readText(page);
  await page.getByRole('alert').waitFor();
}

export async function showNothingUnderstood(page: Page): Promise<void> {
  await openDescribeScreen(page);
  await setAiOutcome(page, 'nothingUnderstood');
  await readText(page, 'Call Pat about Tuesday');
  await page.getByRole('alert').waitFor();
}

export async function showLimitReached(page: Page): Promise<void> {
  await openDescribeScreen(page);
  await setAiReadsUsed(page, 70);
  await readText(page);
  await page.getByText('Monthly limit reached').waitFor();
}

export async function showPendingRead(page: Page): Promise<void> {
  await openDescribeScreen(page);
  await readText(page);
  await page.getByRole('heading', { name: 'Review', exact: true }).waitFor();
  await tapButton(page, 'Back');
  await tapButton(page, 'Describe job');
}
