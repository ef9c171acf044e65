import { signIn } from '../support/account';
import {
  EMPTY_STATE_TITLE,
  readStoredText,
  requestJobs,
  signInAndSaveJob,
} from '../support/accountData';
import { deleteAccount, openTab } from '../support/accountScreens';
import { expect, test } from '../support/test';

test('deleting the account signs out and removes its jobs from the phone and the server', async ({
  page,
}) => {
  const { email, token } = await signInAndSaveJob(page);

  await deleteAccount(page);

  await expect(page.getByRole('button', { name: /^Sign in, / })).toBeVisible();
  await openTab(page, 'Jobs');
  await expect(page.getByText(EMPTY_STATE_TITLE)).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toContain('Untitled job');
  expect(await requestJobs(page, token)).toMatchObject({ code: 'account_deleted' });
  const newSession = await signIn(page, { email });
  expect(await requestJobs(page, newSession.token)).toMatchObject({ jobs: [], deletions: [] });
});
