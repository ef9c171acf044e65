import type { Page } from '@playwright/test';
import {
  createUniqueEmail,
  setBillingFault,
  setNextSignInEmail,
  setOffline,
  setSubscription,
  signIn,
} from './support/account';
import {
  deleteAccount,
  openPaywallFromDraft,
  openPaywallFromSettings,
} from './support/accountScreens';
import { tapButton } from './support/actions';
import { expect, test } from './support/test';

function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

test('one tap takes a signed-out user to a trial and saves the draft', async ({ page }) => {
  await setNextSignInEmail(page, createUniqueEmail());
  await openPaywallFromDraft(page);
  const saveResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await tapButton(page, 'Continue with Google');
  expect((await saveResponse).status()).toBe(200);
  await expect(getHeading(page, 'Untitled job')).toBeVisible();
});

test('closing the paywall returns to the unsaved draft', async ({ page }) => {
  await page.goto('/');
  await openPaywallFromDraft(page);
  await tapButton(page, 'Close');
  await expect(page.getByRole('button', { name: /^Save job/ })).toBeVisible();
});

test('a signed-in user starts a trial of 14 days', async ({ page }) => {
  await signIn(page);
  await openPaywallFromSettings(page);
  await tapButton(page, 'Start 14-day free trial');
  await expect(page.getByText(/^14 days left\. Ends/)).toBeVisible();
});

test('a subscriber who signs in on the paywall returns with Pro', async ({ page }) => {
  const email = createUniqueEmail();
  await setSubscription(email, 'pro');
  await setNextSignInEmail(page, email);
  await openPaywallFromSettings(page);
  await tapButton(page, 'Continue with Google');
  await expect(getHeading(page, 'Pro')).toBeVisible();
});

test('an expired user subscribes and returns with Pro', async ({ page }) => {
  await signIn(page, { state: 'expired' });
  await openPaywallFromSettings(page);
  await tapButton(page, 'Subscribe');
  await expect(getHeading(page, 'Pro')).toBeVisible();
});

test('a deleted account gets no second trial', async ({ page }) => {
  await signIn(page, { state: 'trial' });
  await deleteAccount(page);
  await openPaywallFromSettings(page);
  await tapButton(page, 'Continue with Google');
  await expect(getHeading(page, 'Your free trial is used')).toBeVisible();
});

test('Retry starts a trial that failed offline', async ({ page }) => {
  await signIn(page);
  await setOffline(page, true);
  await openPaywallFromSettings(page);
  await tapButton(page, 'Start 14-day free trial');
  await expect(page.getByRole('alert')).toContainText('No connection.');
  await setOffline(page, false);
  await tapButton(page, 'Retry');
  await expect(getHeading(page, 'Pro trial')).toBeVisible();
});

for (const [fault, expectedMessage] of [
  ['failure', 'That didn’t go through.'],
  ['storeUnavailable', 'The store isn’t available right now.'],
] as const) {
  test(`a purchase with the fault ${fault} leaves the tier unchanged`, async ({ page }) => {
    await signIn(page, { state: 'expired' });
    await setBillingFault(page, fault);
    await openPaywallFromSettings(page);
    await tapButton(page, 'Subscribe');
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    await tapButton(page, 'Close');
    await expect(getHeading(page, 'Free')).toBeVisible();
  });
}

test('restoring without a purchase says that none was found', async ({ page }) => {
  await signIn(page, { state: 'expired' });
  await openPaywallFromSettings(page);
  await tapButton(page, 'Restore purchases');
  await expect(page.getByText('No subscription was found for this account.')).toBeVisible();
});
