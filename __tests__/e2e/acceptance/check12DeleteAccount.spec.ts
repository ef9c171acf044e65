import type { Page } from '@playwright/test';
import { openSecondPhone, setOffline, signIn } from '../support/account';
import { deleteAccount, openTab } from '../support/accountScreens';
import { tapButton } from '../support/actions';
import { createSlabJob } from '../support/jobActions';
import { expect, getApiUrl, test } from '../support/test';

const EMPTY_STATE_TITLE = 'No jobs yet – start a takeoff';

async function requestJobs(page: Page, token: string) {
  const headers = { Authorization: `Bearer ${token}` };
  const response = await page.request.get(`${getApiUrl()}/jobs`, { headers });
  return response.json();
}

function readStoredText(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Ends on Jobs, with one job that the server has confirmed. */
async function signInAndSaveJob(page: Page) {
  const session = await signIn(page, { state: 'trial' });
  await createSlabJob(page);
  await tapButton(page, 'Back');
  await expect
    .poll(() => requestJobs(page, session.token))
    .toMatchObject({ jobs: [{ job: { elements: [{ type: 'slab' }] } }] });
  return session;
}

test('deleting the account signs out and removes the jobs from the phone', async ({ page }) => {
  await signInAndSaveJob(page);
  await deleteAccount(page);
  await expect(page.getByRole('button', { name: /^Sign in, / })).toBeVisible();
  await openTab(page, 'Jobs');
  await expect(page.getByText(EMPTY_STATE_TITLE)).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toContain('Untitled job');
});

test('the server returns no jobs for the deleted user', async ({ page }) => {
  const { email, token } = await signInAndSaveJob(page);
  await deleteAccount(page);
  expect(await requestJobs(page, token)).toMatchObject({ code: 'account_deleted' });
  const newSession = await signIn(page, { email });
  expect(await requestJobs(page, newSession.token)).toMatchObject({ jobs: [], deletions: [] });
});

test('a second phone is wiped at its next contact', async ({ page, browser }) => {
  const { email } = await signInAndSaveJob(page);
  const secondPhone = await openSecondPhone(browser);
  await signIn(secondPhone, { email });
  await expect.poll(() => readStoredText(secondPhone)).toContain('Untitled job');
  await setOffline(secondPhone, true);

  await deleteAccount(page);
  await setOffline(secondPhone, false);

  await expect(secondPhone.getByText(EMPTY_STATE_TITLE)).toBeVisible();
  await expect.poll(() => readStoredText(secondPhone)).not.toContain('Untitled job');
});
