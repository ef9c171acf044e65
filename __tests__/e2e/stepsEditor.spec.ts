import { pressKeys, tapButton } from './support/actions';
import { getOrderBar } from './support/slabEditor';
import { enterSteps, tapDrawingLabel } from './support/stepsAndPiers';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await enterSteps(page, 6, 4);
});

test('orders a solid flight from its width and riser count', async ({ page }) => {
  await expect(getOrderBar(page)).toContainText('1.75 yd³ to order');
});

test('orders less for a flight on grade', async ({ page }) => {
  await page.getByRole('radio', { name: 'On grade' }).tap();
  await expect(getOrderBar(page)).toContainText('1.00 yd³ to order');
});

test('advises against a high riser that is tapped on the drawing', async ({ page }) => {
  await tapDrawingLabel(page, '7" riser');
  await pressKeys(page, '8');
  await expect(page.getByText('Risers are over 7 3/4"')).toBeVisible();
});

test('adds the rise of every flight', async ({ page }) => {
  await pressKeys(page, 'Add flight', '2');
  await expect(page.getByText(`3'-6"`, { exact: true })).toBeVisible();
});

test('restores a removed flight with Undo', async ({ page }) => {
  await pressKeys(page, 'Add flight', '2');
  await tapButton(page, 'Remove Flight 2');
  await tapButton(page, 'Undo');
  await expect(page.getByRole('button', { name: 'Risers, 2' })).toBeVisible();
});
