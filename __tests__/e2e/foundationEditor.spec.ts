import type { Page } from '@playwright/test';
import { pressKeys, tapButton } from './support/actions';
import { addPop, chooseOption, enterFoundation, enterWalls } from './support/foundationEditor';
import { getOrderBar } from './support/slabEditor';
import { expect, test } from './support/test';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test('a length and a width give the order', async ({ page }) => {
  await enterFoundation(page, 40, 28);
  await expect(getOrderBar(page)).toContainText('12.00');
});

test('overlapping pops get a message and keep their sizes', async ({ page }) => {
  await enterFoundation(page, 40, 28);
  await addPop(page, 10, 2);
  await addPop(page, 6, 4);
  await tapButton(page, 'Done');

  await expect(page.getByText('Pop 2 position: it touches another pop.')).toBeInViewport({
    ratio: 0.9,
  });
  await expect(getButton(page, `Pop 1 width, 10'-0"`)).toBeVisible();
  await expect(getButton(page, `Pop 2 width, 6'-0"`)).toBeVisible();
});

test('a crossing outline gets a message and keeps its walls', async ({ page }) => {
  await enterWalls(page, [24, 14, 16, 20]);
  await tapButton(page, 'Leave open');
  await tapButton(page, 'Done');

  await expect(page.getByText('Outline: it crosses itself.')).toBeInViewport({ ratio: 0.9 });
  await expect(getButton(page, /^Wall \d, \d+'/)).toHaveCount(4);
});

test('a wall wider than its footing gets a message on the Section tab', async ({ page }) => {
  await enterFoundation(page, 40, 28);
  await chooseOption(page, 'Section');
  await tapButton(page, /^Wall thickness,/);
  await pressKeys(page, '1', '8');
  await chooseOption(page, 'Layout');
  await tapButton(page, 'Done');

  await expect(page.getByText('Footing width: enter at least the 18" thickness')).toBeInViewport({
    ratio: 0.9,
  });
  await expect(getButton(page, 'Wall thickness, 18"')).toBeVisible();
});

test('Done shows the gap of an outline that does not close', async ({ page }) => {
  await enterWalls(page, [40, 28, 40]);
  await tapButton(page, 'Done');
  await expect(page.getByText(`The last wall ends 28'-0" from the start.`)).toBeInViewport({
    ratio: 0.9,
  });
});

test('"Add closing wall" closes the outline', async ({ page }) => {
  await enterWalls(page, [40, 28, 40]);
  await tapButton(page, 'Add closing wall');
  await expect(page.getByText(`136' of wall · 4 corners`)).toBeVisible();
});

test('"Leave open" counts only the entered walls', async ({ page }) => {
  await enterWalls(page, [40, 28, 40]);
  await tapButton(page, 'Leave open');
  await expect(page.getByText(`108' of wall · 2 corners`)).toBeVisible();
});

test('tapping a wall on the plan selects it', async ({ page }) => {
  await enterFoundation(page, 40, 28);
  await pressKeys(page, 'Hide keypad');
  await page.getByTestId('drawing-touch-area').tap({ position: { x: 180, y: 30 } });
  await expect(getButton(page, 'Add pop to Wall 3')).toBeVisible();
});

test('a removed pop comes back with Undo', async ({ page }) => {
  await enterFoundation(page, 40, 28);
  await addPop(page, 10, 2);
  await tapButton(page, 'Remove Pop 1');
  await tapButton(page, 'Undo');
  await expect(page.getByText(`140' of wall · 8 corners`)).toBeVisible();
});
