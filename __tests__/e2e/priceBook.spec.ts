import { createPriceItem } from '../fixtures/priceItems';
import { setOffline } from './support/account';
import { tapButton } from './support/actions';
import {
  enterPrice,
  getPriceField,
  listServerPrices,
  openPricedResults,
  saveServerPrices,
  signInWithPrices,
} from './support/priceBook';
import { createSlab, seedResults } from './support/results';
import { expect, getApiUrl, test } from './support/test';

const CONCRETE = createPriceItem('concrete_yd', '165', 'yd3');
const DRIVEWAY = createSlab('Driveway', 30, 20);

test.beforeEach(({ page }) => page.goto('/'));

test('a typed price reaches the server', async ({ page }) => {
  const email = await signInWithPrices(page, []);
  await enterPrice(page, /^Short-load fee: Not priced/, '$1,250.50');
  await expect.poll(() => listServerPrices(email)).toEqual(['short_load_fee 1250.5 shortLoad']);
});

test('an ambiguous price gets a message', async ({ page }) => {
  await signInWithPrices(page, []);
  await enterPrice(page, /^Concrete:/, '1.250,50');
  await expect(page.getByText('That can be read two ways')).toBeVisible();
});

test('closing the editor asks before it discards a typed price', async ({ page }) => {
  await signInWithPrices(page, []);
  await tapButton(page, /^Concrete:/);
  await getPriceField(page).fill('165');
  await tapButton(page, 'Close');
  await tapButton(page, 'Keep editing');
  await expect(getPriceField(page)).toHaveValue('165');
});

test('Undo restores a deleted price', async ({ page }) => {
  await signInWithPrices(page, [CONCRETE]);
  await tapButton(page, /^Concrete:/);
  await tapButton(page, 'Delete price');
  await page.getByRole('button', { name: /^Concrete: Not priced/ }).waitFor();
  await tapButton(page, 'Undo');
  await expect(page.getByRole('button', { name: 'Concrete: $165.00' })).toBeVisible();
});

test('a material priced on two phones lists both items', async ({ page }) => {
  const email = await signInWithPrices(page, []);
  await setOffline(page, true);
  await enterPrice(page, /^Concrete:/, '160');
  await saveServerPrices(email, [CONCRETE]);
  await setOffline(page, false);
  await expect(page.getByRole('button', { name: 'Concrete: $160.00' })).toContainText('Not used');
});

test('an expired subscriber who taps a price gets the paywall', async ({ page }) => {
  await signInWithPrices(page, [CONCRETE], 'expired');
  await tapButton(page, /^Concrete: \$165\.00/);
  await expect(page.getByRole('button', { name: /^Restore/ })).toBeVisible();
});

test('a price added from the budget enters its total', async ({ page }) => {
  await openPricedResults(page, DRIVEWAY, [CONCRETE]);
  await enterPrice(page, /^Stakes: Not priced/, '1.25');
  await expect(
    page.getByRole('group', {
      name: 'Total so far: $1,367.50. Leaves out 1 item that is not priced: form board.',
    }),
  ).toBeVisible();
});

test('the locked budget opens the paywall', async ({ page }) => {
  await seedResults(page, { elements: [DRIVEWAY] });
  await tapButton(page, 'Unlock the budget');
  await expect(page.getByText(/14-day free trial/).first()).toBeVisible();
});

test('the price book shows a skeleton until its first sync ends', async ({ page }) => {
  await page.route(`${getApiUrl()}/pricebook`, () => undefined);
  await signInWithPrices(page, []);
  await expect(page.getByRole('progressbar', { name: 'Loading your prices' })).toBeVisible();
});
