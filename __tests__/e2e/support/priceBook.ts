import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import type { AccountState } from '../../../dev/fakes/setAccountState';
import type { JobElement, PriceBook, PriceItem } from '../../../src/utils/api/generated/types.gen';
import { createJob } from '../../../src/utils/job/createJob';
import { createUniqueEmail, setSubscription, signIn } from './account';
import { tapButton } from './actions';
import { createAccountWithJobs, createUserHttp, getJobRow } from './savedJobs';

export async function openPriceBook(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Price book' }).tap();
}

export async function saveServerPrices(email: string, changedItems: PriceItem[]): Promise<void> {
  const http = await createUserHttp(email);
  await http.put('/pricebook', { mutationId: randomUUID(), changedItems, deletedIds: [] });
}

export async function listServerPrices(email: string): Promise<string[]> {
  const http = await createUserHttp(email);
  const { items } = (await http.get<PriceBook>('/pricebook')).data;
  return items.map(({ material, price, unit }) => `${material} ${Number(price)} ${unit}`).sort();
}

/** Ends on the Price book tab with `items` listed, and returns the account's email address. */
export async function signInWithPrices(
  page: Page,
  items: PriceItem[],
  state: AccountState = 'pro',
): Promise<string> {
  const email = createUniqueEmail();
  await setSubscription(email, 'pro');
  if (items.length > 0) await saveServerPrices(email, items);
  await signIn(page, { email, state });
  await openPriceBook(page);
  if (items.length > 0) await page.getByRole('button', { name: /: \$/ }).first().waitFor();
  return email;
}

/** Ends on the Results screen of a subscriber's saved job that holds `element`. */
export async function openPricedResults(
  page: Page,
  element: JobElement,
  items: PriceItem[],
): Promise<void> {
  const job = createJob(randomUUID(), element.name, { elements: [element] });
  const email = await createAccountWithJobs([job]);
  await saveServerPrices(email, items);
  await signIn(page, { email });
  await getJobRow(page, job.name).tap();
  await tapButton(page, 'Results');
  await page.getByRole('group', { name: /^Total.*: \$/ }).waitFor();
}

export function getPriceField(page: Page): Locator {
  return page.getByRole('textbox', { name: /^Price/ });
}

/** Opens the row named `rowName`, types `priceText` and submits it. */
export async function enterPrice(page: Page, rowName: RegExp, priceText: string): Promise<void> {
  await tapButton(page, rowName);
  await getPriceField(page).fill(priceText);
  await tapButton(page, 'Save price');
}
