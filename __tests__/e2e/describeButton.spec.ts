import { createUniqueEmail, setNextSignInEmail } from './support/account';
import { tapButton } from './support/actions';
import { openStoredJob } from './support/jobActions';
import { expect, test } from './support/test';

test('Describe job opens the paywall for a free user', async ({ page }) => {
  await page.goto('/');
  await openStoredJob(page);
  await tapButton(page, 'Describe job');
  await expect(page.getByRole('heading', { name: 'Just say the job' })).toBeVisible();
});

test('starting a trial from an empty job continues to the Describe screen', async ({ page }) => {
  await setNextSignInEmail(page, createUniqueEmail());
  await tapButton(page, 'New job');
  await tapButton(page, 'Describe job');
  await tapButton(page, 'Continue with Google');
  await expect(page.getByRole('heading', { name: 'Describe job' })).toBeVisible();
});
