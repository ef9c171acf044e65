import type { Page } from '@playwright/test';
import { pressKeys, tapButton } from './support/actions';
import { enterSides, enterSlab, getOrderBar, openSection, startShape } from './support/slabEditor';
import { expect, test } from './support/test';

function getField(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** The ratios are fractions of the drawing's width and height, from its top left corner. */
async function tapDrawing(page: Page, xRatio: number, yRatio: number) {
  const area = page.getByTestId('drawing-touch-area');
  const { width, height } = await area.evaluate((node) => node.getBoundingClientRect());
  await area.tap({ position: { x: width * xRatio, y: height * yRatio } });
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test('shows the order six taps after first launch', async ({ page }) => {
  await pressKeys(page, 'Slab', '3', '0', 'Next', '2', '0');
  await expect(getOrderBar(page)).toContainText('8.00 yd³ to order');
});

test('updates the order on each key', async ({ page }) => {
  await enterSlab(page, 30, 2);
  await expect(getOrderBar(page)).toContainText('1.00');
  await pressKeys(page, '0');
  await expect(getOrderBar(page)).toContainText('8.00');
});

for (const [keys, expectedText] of [
  [['1', '2', 'ft', '6', '⅜'], `12'-6 3/8"`],
  [['1', '2', 'ft', '6', 'in', '⅜'], `12'-6 3/8"`],
  [['1', '0', 'ft', '4', 'Plus', '8', 'ft', '8'], `19'-0"`],
  [['1', '2', 'Decimal point', '1', '0'], `12'-1 3/16"`],
] as const) {
  test(`reads the keys ${keys.join(' ')} as ${expectedText}`, async ({ page }) => {
    await pressKeys(page, 'Slab', ...keys, 'Next');
    await expect(getField(page, `Length, ${expectedText}`)).toBeVisible();
  });
}

test('replaces the default thickness with 3 1/2"', async ({ page }) => {
  await enterSlab(page, 30, 20);
  await pressKeys(page, 'Next', '3', '½', 'OK');
  await expect(getField(page, 'Thickness, 3 1/2"')).toBeVisible();
});

test('keeps a selected value when a unit key is pressed first', async ({ page }) => {
  await enterSlab(page, 30, 20);
  await pressKeys(page, 'Next', 'in');
  await expect(getField(page, 'Thickness, 4"')).toBeVisible();
});

test('names the limit as soon as a length passes it', async ({ page }) => {
  await pressKeys(page, 'Slab', '1', '2', '00');
  await expect(page.getByRole('alert')).toContainText('Length: enter more than 0, up to');
});

test('focuses the empty field on Done', async ({ page }) => {
  await pressKeys(page, 'Slab', '3', '0', 'Done');
  await expect(getField(page, 'Width')).toHaveAttribute('aria-expanded', 'true');
});

test('focuses the field of a dimension that is tapped', async ({ page }) => {
  await enterSlab(page, 30, 20);
  await tapDrawing(page, 0.55, 0.92);
  await expect(getField(page, `Length, 30'-0"`)).toHaveAttribute('aria-expanded', 'true');
});

test('thickens an edge that is tapped on the drawing', async ({ page }) => {
  await enterSlab(page, 30, 20);
  await openSection(page, 'Edges');
  await tapDrawing(page, 0.55, 0.07);
  await expect(page.getByRole('checkbox', { name: 'Top' })).toBeChecked();
});

test('takes the notch out of an L', async ({ page }) => {
  await startShape(page, 'L shape');
  await pressKeys(page, '2', '0', 'Next', '1', '6', 'Next', '8', 'Next', '6');
  await expect(getOrderBar(page)).toContainText('272 sq ft');
});

test('measures a circle by its diameter', async ({ page }) => {
  await startShape(page, 'Circle');
  await pressKeys(page, '1', '2');
  await expect(getOrderBar(page)).toContainText('1.40 exact');
});

test('gives the length of the side that closes an outline', async ({ page }) => {
  await enterSides(page, [3, 4]);
  await expect(page.getByText(`A last side of 5'-0"`)).toBeVisible();
});

test('blocks Done for a crossing outline and keeps its sides', async ({ page }) => {
  await enterSides(page, [24, 14, 16, 20]);
  await tapButton(page, 'Done');
  await expect(page.getByRole('alert')).toContainText('it crosses itself');
  await expect(getField(page, `Side 4, 20'-0"`)).toBeAttached();
});

test('subtracts a cutout', async ({ page }) => {
  await enterSlab(page, 44, 28);
  await openSection(page, 'Cutouts');
  await pressKeys(page, 'Add rectangle cutout', '3', '2', 'Next', '1', '6');
  await expect(getOrderBar(page)).toContainText('720 sq ft');
});

test('opens the collapsed section that holds an error on Done', async ({ page }) => {
  await enterSlab(page, 30, 20);
  await openSection(page, 'Cutouts');
  await tapButton(page, 'Add round cutout');
  await openSection(page, 'Rebar');
  await tapButton(page, 'Done');
  await expect(page.getByRole('alert')).toContainText('Cutout 1 diameter');
});

test('restores a removed cutout with Undo', async ({ page }) => {
  await enterSlab(page, 44, 28);
  await openSection(page, 'Cutouts');
  await pressKeys(page, 'Add rectangle cutout', '3', '2', 'Next', '1', '6', 'Remove Cutout 1');
  await tapButton(page, 'Undo');
  await expect(getOrderBar(page)).toContainText('720 sq ft');
});
