import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createJob } from '../../src/utils/job/createJob';
import { createRectangleSlab } from '../fixtures/elements';
import { openSecondPhone, setOffline, setSubscription, signIn } from './support/account';
import { tapButton } from './support/actions';
import { createSlabJob } from './support/jobActions';
import {
  chooseJobAction,
  createAccountWithJobs,
  createUserHttp,
  getJobRow,
  listServerJobNames,
  listServerJobs,
  stubJobsReply,
  searchJobs,
  signInWithJobs,
} from './support/savedJobs';
import { expect, test } from './support/test';

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

test.beforeEach(({ page }) => page.goto('/'));

test.describe('a free draft', () => {
  test('is saved through the paywall without retyping', async ({ page }) => {
    const { email } = await signIn(page);
    await createSlabJob(page);
    await tapButton(page, 'Save job');
    await tapButton(page, 'Start 14-day free trial');
    await expect.poll(async () => (await listServerJobs(email))[0]?.job.elements.length).toBe(1);
  });

  test('opens on Results from Share first', async ({ page }) => {
    await createSlabJob(page);
    await tapButton(page, 'Back');
    await tapButton(page, 'New job');
    await tapButton(page, 'Share first');
    await expect(getVisibleText(page, 'Estimate only. Verify quantities')).toBeVisible();
  });

  test('is saved by Keep before a new job starts', async ({ page }) => {
    const { email } = await signIn(page);
    await createSlabJob(page);
    await tapButton(page, 'Back');
    await tapButton(page, 'New job');
    await tapButton(page, 'Keep it: start free trial');
    await tapButton(page, 'Start 14-day free trial');
    await expect(page.getByText('What are you pouring?')).toBeVisible();
    await expect.poll(() => listServerJobNames(email)).toEqual(['Untitled job']);
  });
});

test('a job saved offline reaches a second phone', async ({ page, browser }) => {
  const { email } = await signIn(page, { state: 'trial' });
  await setOffline(page, true);
  await createSlabJob(page);
  await tapButton(page, 'Back');
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await setOffline(page, false);
  await expect(page.getByText('Saved on this phone')).toBeHidden();

  const secondPhone = await openSecondPhone(browser);
  await signIn(secondPhone, { email });
  await expect(getJobRow(secondPhone, 'Untitled job')).toContainText('8.00');
});

test('a subscriber starts a second job without a question', async ({ page }) => {
  await signIn(page, { state: 'pro' });
  await createSlabJob(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'New job');
  await expect(page.getByText('What are you pouring?')).toBeVisible();
});

test('search finds a job by its customer', async ({ page }) => {
  await signInWithJobs(page);
  await searchJobs(page, "o'brien");
  await expect(page.getByRole('button', { name: /yd³$/ })).toHaveText([/^Driveway/]);
});

test('Duplicate saves a numbered copy', async ({ page }) => {
  const email = await signInWithJobs(page);
  await chooseJobAction(page, 'Driveway', 'Duplicate');
  await expect.poll(() => listServerJobNames(email)).toContain('Driveway 2');
});

test('Undo restores a job that the server has already deleted', async ({ page }) => {
  const email = await signInWithJobs(page);
  await chooseJobAction(page, 'Driveway', 'Delete');
  await expect.poll(() => listServerJobNames(email)).not.toContain('Driveway');
  await tapButton(page, 'Undo');
  await expect(getJobRow(page, 'Driveway')).toBeVisible();
  await expect.poll(() => listServerJobNames(email)).toContain('Driveway');
});

test('Retry loads the jobs after a failed refresh', async ({ page }) => {
  const email = await createAccountWithJobs();
  await stubJobsReply(page, 'GET', 503, {});
  await signIn(page, { email });
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await page.unrouteAll();
  await tapButton(page, 'Retry');
  await expect(getJobRow(page, 'Driveway')).toBeVisible();
});

test('Jobs says when a trial is about to end', async ({ page }) => {
  await signIn(page, { state: 'trialEnding' });
  await expect(getVisibleText(page, /^Your trial ends/)).toBeVisible();
});

test('a job that another phone deletes closes with a notice', async ({ page }) => {
  const email = await signInWithJobs(page);
  await getJobRow(page, 'Driveway').tap();
  await setOffline(page, true);
  const savedJob = (await listServerJobs(email)).find(({ job }) => job.name === 'Driveway');
  const http = await createUserHttp(email);
  await http.delete(`/jobs/${savedJob?.job.id}`, {
    params: { mutationId: randomUUID(), baseRevision: savedJob?.revision },
  });
  await setOffline(page, false);
  await expect(page.getByText('“Driveway” was deleted on another phone.')).toBeVisible();
});

test('an open job closes when the session expires', async ({ page }) => {
  await signInWithJobs(page);
  await getJobRow(page, 'Driveway').tap();
  await tapButton(page, /^Patio, /);
  await setOffline(page, true);
  await stubJobsReply(page, 'GET', 401, { code: 'unauthenticated', message: 'Sign in.' });
  await setOffline(page, false);
  await expect(page.getByRole('button', { name: 'Sign in again' })).toBeVisible();
});

test.describe('when the server refuses a save for the subscription', () => {
  test('a save just made opens the paywall', async ({ page }) => {
    const email = await signInWithJobs(page);
    await setSubscription(email, 'expired');
    await chooseJobAction(page, 'Driveway', 'Duplicate');
    await expect(page.getByText('Keep every job')).toBeVisible();
  });

  test('a replayed save stays on the phone without the paywall', async ({ page }) => {
    const email = await signInWithJobs(page);
    await setOffline(page, true);
    await chooseJobAction(page, 'Driveway', 'Duplicate');
    await setSubscription(email, 'expired');
    await setOffline(page, false);
    await getJobRow(page, 'Driveway 2').tap();
    await expect(getVisibleText(page, /You can read this job/)).toBeVisible();
    await expect(page.getByText('Keep every job')).toBeHidden();
  });
});

test.describe('after expiry', () => {
  test('a job can be deleted', async ({ page }) => {
    const email = await signInWithJobs(page, 'expired');
    await chooseJobAction(page, 'Driveway', 'Delete');
    await expect.poll(() => listServerJobNames(email)).not.toContain('Driveway');
  });

  test.describe('an open job', () => {
    test.beforeEach(async ({ page }) => {
      await signInWithJobs(page, 'expired');
      await getJobRow(page, 'Driveway').tap();
    });

    test('shows its notes', async ({ page }) => {
      await tapButton(page, /^Job details/);
      await expect(page.getByText('Gate code 4417')).toBeVisible();
    });

    test('shows its results', async ({ page }) => {
      await tapButton(page, 'Results');
      await expect(getVisibleText(page, /7\.41 exact \+ 5% waste/)).toBeVisible();
    });

    test('opens the paywall for an edit', async ({ page }) => {
      await tapButton(page, /^Patio, /);
      await expect(page.getByText('Keep every job')).toBeVisible();
    });

    test('can be copied to an editable draft', async ({ page }) => {
      await tapButton(page, 'Copy to draft');
      await tapButton(page, /^Patio, /);
      await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
    });
  });
});

test('2,000 jobs load and scroll to the oldest', async ({ page }) => {
  test.slow();
  const elements = [createRectangleSlab(30, 20)];
  const jobs = Array.from({ length: 2000 }, (_, index) =>
    createJob(randomUUID(), `Lot ${index + 1}`, { elements }),
  );
  await signIn(page, { email: await createAccountWithJobs(jobs) });
  await getJobRow(page, 'Lot 2000').hover({ timeout: 60_000 });
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(getJobRow(page, 'Lot 1')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await page.getByRole('button', { name: /^Lot \d+, / }).count()).toBeLessThan(60);
});
