import type { Page } from '@playwright/test';
import { setOffline } from '../../../__tests__/e2e/support/account';
import { tapButton } from '../../../__tests__/e2e/support/actions';
import {
  enterPrice,
  openPriceBook,
  openPricedResults,
  signInWithPrices,
} from '../../../__tests__/e2e/support/priceBook';
import { createSlab, seedResults } from '../../../__tests__/e2e/support/results';
import { getApiUrl } from '../../../__tests__/e2e/support/test';
import { createPriceItem } from '../../../__tests__/fixtures/priceItems';

const DRIVEWAY = createSlab('Driveway', 40, 22, { barSize: '#4' });
const PRICES = [
  createPriceItem('concrete_yd', '165', 'yd3'),
  createPriceItem('short_load_fee', '120', 'shortLoad'),
  createPriceItem('rebar_stick_4', '9.85', 'stick'),
  createPriceItem('form_lf', '0.92', 'ft'),
  createPriceItem('chair', '0.285', 'piece'),
  createPriceItem('other', '1250.5', 'reference', 'Boom pump'),
  createPriceItem('other', '18', 'truck', 'Fuel surcharge'),
];

async function scrollToBudget(page: Page): Promise<void> {
  await page
    .getByRole('heading', { name: 'Material budget' })
    .evaluate((heading) => heading.scrollIntoView());
}

export async function showLocked(page: Page): Promise<void> {
  await openPriceBook(page);
}

export async function showEmpty(page: Page): Promise<void> {
  await signInWithPrices(page, []);
}

export async function showOfflineDuplicate(page: Page): Promise<void> {
  await signInWithPrices(page, [...PRICES, createPriceItem('concrete_yd', '158', 'yd3')]);
  await setOffline(page, true);
}

export async function showExpired(page: Page): Promise<void> {
  await signInWithPrices(page, PRICES, 'expired');
}

export async function showAmbiguousPrice(page: Page): Promise<void> {
  await showEmpty(page);
  await enterPrice(page, /^Short-load fee:/, '1.250,50');
}

export async function showOtherItem(page: Page): Promise<void> {
  await signInWithPrices(page, PRICES);
  await tapButton(page, /^Fuel surcharge:/);
}

export async function showBudget(page: Page): Promise<void> {
  await openPricedResults(page, DRIVEWAY, PRICES);
  await scrollToBudget(page);
}

export async function showLockedBudget(page: Page): Promise<void> {
  await seedResults(page, { elements: [DRIVEWAY] });
  await scrollToBudget(page);
}

export async function showLoading(page: Page): Promise<void> {
  await page.route(`${getApiUrl()}/pricebook`, () => undefined);
  await signInWithPrices(page, []);
}
