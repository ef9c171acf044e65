import type { Page } from '@playwright/test';
import { setOffline, setSignInOutcome } from '../../../__tests__/e2e/support/account';
import { openSignIn, stallRequests } from '../../../__tests__/e2e/support/accountScreens';
import { tapButton } from '../../../__tests__/e2e/support/actions';

/** Longer than the API's request timeout. */
const ALERT_TIMEOUT_MS = 25_000;

async function requestSignIn(page: Page): Promise<void> {
  await openSignIn(page);
  await tapButton(page, 'Sign in with Google');
}

export async function showIdle(page: Page): Promise<void> {
  await openSignIn(page);
}

export async function showWorking(page: Page): Promise<void> {
  await stallRequests(page, '/auth/google');
  await requestSignIn(page);
}

export async function showCancelled(page: Page): Promise<void> {
  await setSignInOutcome(page, 'cancelled');
  await requestSignIn(page);
}

export async function showGoogleUnavailable(page: Page): Promise<void> {
  await setSignInOutcome(page, 'unavailable');
  await requestSignIn(page);
}

export async function showOffline(page: Page): Promise<void> {
  await setOffline(page, true);
  await requestSignIn(page);
}

export async function showTimeout(page: Page): Promise<void> {
  await showWorking(page);
  await page.getByRole('alert').waitFor({ timeout: ALERT_TIMEOUT_MS });
}
