import { randomUUID } from 'node:crypto';
import type { Browser, Page } from '@playwright/test';
import axios from 'axios';
import type { BillingFault } from '../../../dev/fakes/createBillingFake';
import { createDevIdToken } from '../../../dev/fakes/createGoogleSignInFake';
import { type AccountState, setAccountState } from '../../../dev/fakes/setAccountState';
import {
  BILLING_FAULT_KEY,
  NETWORK_CHANGE_EVENT,
  NETWORK_KEY,
  SIGN_IN_EMAIL_KEY,
  SIGN_IN_OUTCOME_KEY,
  TOKEN_KEY,
} from '../../../dev/preview/storageKeys';
import type { GoogleSignInResult } from '../../../src/utils/platform/services';
import { tapButton } from './actions';
import { adoptPage, expect, getApiUrl } from './test';

async function openAppIfClosed(page: Page) {
  if (page.url() === 'about:blank') await page.goto('/');
}

export async function setDevValue(page: Page, key: string, value: string): Promise<void> {
  await openAppIfClosed(page);
  await page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), { key, value });
}

export function readToken(page: Page): Promise<string | null> {
  return page.evaluate((key) => localStorage.getItem(key), TOKEN_KEY);
}

export function createUniqueEmail(): string {
  return `crew-${randomUUID().slice(0, 8)}@example.com`;
}

/** Sets the address that the fake Google sign-in returns. */
export async function setNextSignInEmail(page: Page, email: string): Promise<void> {
  await setDevValue(page, SIGN_IN_EMAIL_KEY, email);
}

export async function setSignInOutcome(
  page: Page,
  outcome: GoogleSignInResult['status'],
): Promise<void> {
  await setDevValue(page, SIGN_IN_OUTCOME_KEY, outcome);
}

export async function setBillingFault(page: Page, fault: BillingFault): Promise<void> {
  await setDevValue(page, BILLING_FAULT_KEY, fault);
}

/** Makes the API unreachable and tells the app. The preview still reloads, and stays offline. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await setDevValue(page, NETWORK_KEY, isOffline ? 'offline' : 'online');
  await page.evaluate((type) => dispatchEvent(new Event(type)), NETWORK_CHANGE_EVENT);
}

/** Creates the account of `email` if needed and sets its state. An open app learns it on reload. */
export async function setSubscription(email: string, state: AccountState): Promise<void> {
  const http = axios.create({ baseURL: getApiUrl(), proxy: false });
  const { data } = await http.post('/auth/google', { idToken: createDevIdToken(email) });
  await setAccountState(http, data.token, state);
}

/** Signs in through Settings and ends on Jobs. Without `state`, the subscription is unchanged. */
export async function signIn(
  page: Page,
  { email = createUniqueEmail(), state }: { email?: string; state?: AccountState } = {},
): Promise<{ email: string; token: string }> {
  if (state !== undefined) await setSubscription(email, state);
  await setNextSignInEmail(page, email);
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await tapButton(page, /^Sign in(?! with)/);
  await tapButton(page, /with Google$/);
  await expect.poll(() => readToken(page)).not.toBeNull();
  await page.getByRole('tab', { name: 'Jobs' }).tap();
  return { email, token: (await readToken(page)) ?? '' };
}

/** Opens the app with empty storage of its own. The page closes when the test ends. */
export async function openSecondPhone(browser: Browser): Promise<Page> {
  const context = await browser.newContext();
  const page = await context.newPage();
  await adoptPage(page);
  await page.goto('/');
  return page;
}
