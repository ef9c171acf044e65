import { pressKeys, tapButton } from './support/actions';
import { createSlab, getFigure, seedResults } from './support/results';
import { expect, test } from './support/test';

const DRIVEWAY = createSlab('Driveway', 30, 20);
/** 38 × 24 ft × 4 in is 11.26 yd³, which orders 12.00 with 5% waste. */
const SHOP_FLOOR = createSlab('Shop floor', 38, 24);

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test('flags a last load under the short-load size', async ({ page }) => {
  await seedResults(page, { elements: [SHOP_FLOOR] });
  await expect(page.getByText('Loads of 10 + 2 yd³')).toBeVisible();
  await expect(page.getByText('Last load under 5 yd³')).toBeVisible();
});

test('splits the loads evenly on request', async ({ page }) => {
  await seedResults(page, { elements: [SHOP_FLOOR] });
  await tapButton(page, 'Split evenly: 6 + 6');
  await expect(page.getByText('Loads of 6 + 6 yd³')).toBeVisible();
  await expect(page.getByText('short-load fee')).toBeHidden();
});

test('returns from an even split to full trucks', async ({ page }) => {
  await seedResults(page, { elements: [SHOP_FLOOR] });
  await tapButton(page, 'Split evenly: 6 + 6');
  await tapButton(page, 'Fill trucks first: 10 + 2');
  await expect(page.getByText('Loads of 10 + 2 yd³')).toBeVisible();
});

test('counts 28 bags of 80 lb for 16 ft³ with 5% waste', async ({ page }) => {
  await seedResults(page, { elements: [createSlab('Shed pad', 8, 6)] });
  await expect(getFigure(page, '80 lb bags')).toHaveAccessibleName('80 lb bags: 28');
});

test('lists the form board', async ({ page }) => {
  await seedResults(page, { elements: [DRIVEWAY] });
  await expect(getFigure(page, 'Form board, 2×4')).toHaveAccessibleName('Form board, 2×4: 100 lf');
});

test('selects the stick count to buy', async ({ page }) => {
  await seedResults(page, { elements: [createSlab('Driveway', 30, 20, { barSize: '#4' })] });
  await page.getByRole('radio', { name: 'By length' }).tap();
  await expect(page.getByRole('radio', { name: 'By length' })).toBeChecked();
});

test('updates the order after a change of size', async ({ page }) => {
  await seedResults(page, { elements: [DRIVEWAY] });
  await tapButton(page, 'Change size');
  await tapButton(page, /^Length,/);
  await pressKeys(page, '6', '0');
  await tapButton(page, 'Done');
  await expect(getFigure(page, 'Concrete to order')).toHaveAccessibleName(/15\.75 yd³, 2 trucks/);
});

test('leaves unfinished changes out and says so', async ({ page }) => {
  await seedResults(page, { elements: [DRIVEWAY] });
  await tapButton(page, /^Driveway,/);
  await tapButton(page, /^Length,/);
  await pressKeys(page, '6', '0');
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Finish Driveway' })).toBeVisible();
  await expect(getFigure(page, 'Concrete to order')).toHaveAccessibleName(/8\.00 yd³/);
});

test('leads from an empty job to the job editor', async ({ page }) => {
  await seedResults(page, { elements: [] });
  await tapButton(page, 'Add an element');
  await expect(page.getByRole('button', { name: 'Waste, 5%' })).toBeVisible();
});
