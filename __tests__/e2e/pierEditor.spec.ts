import { pressKeys } from './support/actions';
import { getOrderBar } from './support/slabEditor';
import { enterPiers, tapDrawingLabel } from './support/stepsAndPiers';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await enterPiers(page, 6, 4);
});

test('orders round piers from their count and depth', async ({ page }) => {
  await expect(getOrderBar(page)).toContainText('0.75 yd³ to order');
});

test('orders more for square piers', async ({ page }) => {
  await page.getByRole('radio', { name: 'Square' }).tap();
  await expect(getOrderBar(page)).toContainText('1.00 yd³ to order');
});

test('edits the tie spacing that is tapped on the drawing', async ({ page }) => {
  await tapDrawingLabel(page, '(5) #3 ties at 12"');
  await pressKeys(page, '6');
  await expect(page.getByText('(8) #3 ties at 6"')).toBeVisible();
});

test('refuses a pier too narrow for its bars', async ({ page }) => {
  await pressKeys(page, 'Next', '6', 'Done');
  await expect(page.getByText('Diameter: enter at least 8".')).toBeVisible();
});
