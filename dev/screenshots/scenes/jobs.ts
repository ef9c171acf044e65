import type { Page } from '@playwright/test';
import { setOffline, signIn } from '../../../__tests__/e2e/support/account';
import { tapButton } from '../../../__tests__/e2e/support/actions';
import { setPickedFile } from '../../../__tests__/e2e/support/files';
import { openStoredJob } from '../../../__tests__/e2e/support/jobActions';
import {
  chooseJobAction,
  createSampleJobs,
  getJobRow,
  searchJobs,
  signInWithJobs,
  stubJobsReply,
} from '../../../__tests__/e2e/support/savedJobs';
import { getApiUrl } from '../../../__tests__/e2e/support/test';

const LONG_NAME = 'Whitaker-Montgomery residence, detached three-car garage and the north RV apron';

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

export async function showSaved(page: Page): Promise<void> {
  await signInWithJobs(page);
}

export async function showLoading(page: Page): Promise<void> {
  await page.route(`${getApiUrl()}/jobs*`, () => undefined);
  await signIn(page);
}

export async function showRefreshFailed(page: Page): Promise<void> {
  await signInWithJobs(page);
  await stubJobsReply(page, 'GET', 503, {});
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
}

export async function showNoMatch(page: Page): Promise<void> {
  await signInWithJobs(page);
  await searchJobs(page, 'basement');
}

export async function showOffline(page: Page): Promise<void> {
  await signInWithJobs(page);
  await setOffline(page, true);
  await chooseJobAction(page, 'Lakeview patio', 'Duplicate');
}

export async function showDeleted(page: Page): Promise<void> {
  await signInWithJobs(page, 'trialEnding');
  await chooseJobAction(page, 'Lakeview patio', 'Delete');
}

export async function showFailedAndNeedsUpdate(page: Page): Promise<void> {
  const [olderJob, newerJob] = createSampleJobs();
  const savedAt = '2026-10-02T12:00:00.000Z';
  const jobs = [
    { ...olderJob, name: LONG_NAME },
    { ...newerJob, formatVersion: 2 },
  ].map((job) => ({ job, revision: 1, createdAt: savedAt, updatedAt: savedAt }));
  await stubJobsReply(page, 'GET', 200, { jobs, deletions: [], cursor: 2, hasMore: false });
  await stubJobsReply(page, 'PUT', 413, {
    code: 'body_too_large',
    message: 'The body is too large.',
  });
  await signIn(page, { state: 'pro' });
  await chooseJobAction(page, LONG_NAME, 'Duplicate');
  await page.getByText('Not backed up').waitFor();
}

export async function showSessionExpired(page: Page): Promise<void> {
  await signInWithJobs(page);
  await stubJobsReply(page, 'GET', 401, { code: 'unauthenticated', message: 'Sign in.' });
  await page.reload();
  await getJobRow(page, 'Driveway').waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'Sign in again' }).waitFor();
}

export async function showExpiredMenu(page: Page): Promise<void> {
  await signInWithJobs(page, 'expired');
  await tapButton(page, 'More for Lakeview patio');
}

export async function showImportFailed(page: Page): Promise<void> {
  await showSaved(page);
  await setPickedFile(page, 'failed');
  await tapButton(page, 'Import a job');
  await page.getByRole('alert').waitFor();
}
