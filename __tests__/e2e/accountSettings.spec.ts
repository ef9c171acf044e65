import { openSecondPhone, setOffline, setSubscription, signIn } from './support/account';
import { EMPTY_STATE_TITLE, readStoredText, signInAndSaveJob } from './support/accountData';
import { deleteAccount, openDeletionSheet, openTab } from './support/accountScreens';
import { tapButton } from './support/actions';
import { createSlabJob } from './support/jobActions';
import { expect, test } from './support/test';

test('restores a subscription that was bought on another phone', async ({ page }) => {
  const { email } = await signIn(page);
  await openTab(page, 'Settings');
  await setSubscription(email, 'pro');
  await tapButton(page, 'Restore purchases');
  await expect(page.getByText('Your subscription is restored.')).toBeVisible();
});

test('signing out warns of an unsent change and keeps it for the same user', async ({ page }) => {
  const { email } = await signIn(page, { state: 'trial' });
  await setOffline(page, true);
  await createSlabJob(page);
  await tapButton(page, 'Back');
  await openTab(page, 'Settings');
  await tapButton(page, 'Sign out');
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('1 change is not sent yet.');
  await dialog.getByRole('button', { name: 'Sign out' }).tap();
  await setOffline(page, false);
  await signIn(page, { email });
  await expect(page.getByRole('button', { name: /^Untitled job.*8\.00 yd³$/ })).toBeVisible();
});

test('deletion is disabled offline', async ({ page }) => {
  await signIn(page);
  await setOffline(page, true);
  await openDeletionSheet(page);
  await expect(page.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('deletion wipes a second phone at its next request', async ({ page, browser }) => {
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
