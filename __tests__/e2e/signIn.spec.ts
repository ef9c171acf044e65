import {
  createUniqueEmail,
  setNextSignInEmail,
  setOffline,
  setSignInOutcome,
} from './support/account';
import { openSignIn, openTab } from './support/accountScreens';
import { tapButton } from './support/actions';
import { expect, test } from './support/test';

test('signing in leads to Jobs, and Settings shows the account', async ({ page }) => {
  const email = createUniqueEmail();
  await setNextSignInEmail(page, email);
  await openSignIn(page);
  await tapButton(page, 'Sign in with Google');
  await expect(page.getByRole('tab', { name: 'Jobs', selected: true })).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByText(email)).toBeVisible();
});

test('a cancelled sign-in stays on the screen and says so', async ({ page }) => {
  await setSignInOutcome(page, 'cancelled');
  await openSignIn(page);
  await tapButton(page, 'Sign in with Google');
  await expect(page.getByText('Cancelled. Nothing has changed.')).toBeVisible();
});

test('Retry completes a sign-in that failed offline', async ({ page }) => {
  await setNextSignInEmail(page, createUniqueEmail());
  await setOffline(page, true);
  await openSignIn(page);
  await tapButton(page, 'Sign in with Google');
  await expect(page.getByRole('alert')).toContainText('No connection.');
  await setOffline(page, false);
  await tapButton(page, 'Retry');
  await expect(page.getByRole('tab', { name: 'Jobs', selected: true })).toBeVisible();
});
