import type { Page } from '@playwright/test';
import { pressKeys, tapButton } from './support/actions';
import { enterFoundation } from './support/foundationEditor';
import { createSlab, seedResults } from './support/results';
import { enterSlab } from './support/slabEditor';
import { enterPiers, enterSteps } from './support/stepsAndPiers';
import { expect, test } from './support/test';

async function changeLengthTo40Ft(page: Page) {
  await tapButton(page, 'Change size');
  await tapButton(page, /^Length,/);
  await pressKeys(page, '4', '0', 'Done');
}

test.beforeEach(({ page }) => page.goto('/'));

for (const [expectedName, enterElement] of Object.entries({
  [`30' × 20' slab`]: (page: Page) => enterSlab(page, 30, 20),
  [`72' foundation`]: (page: Page) => enterFoundation(page, 20, 16),
  '3 steps': (page: Page) => enterSteps(page, 4, 3),
  '6 piers': (page: Page) => enterPiers(page, 6, 4),
})) {
  test(`a shortcut names its job ${expectedName}`, async ({ page }) => {
    await enterElement(page);
    await tapButton(page, 'Done');
    await expect(page.getByRole('heading', { name: expectedName })).toBeVisible();
  });
}

test('an automatic name follows a change of size', async ({ page }) => {
  await enterSlab(page, 30, 20);
  await tapButton(page, 'Done');
  await changeLengthTo40Ft(page);
  await expect(page.getByRole('heading', { name: `40' × 20' slab` })).toBeVisible();
});

test('a typed name stays after a change of size', async ({ page }) => {
  await seedResults(page, { name: 'Miller drive', elements: [createSlab('Slab', 30, 20)] });
  await changeLengthTo40Ft(page);
  await expect(page.getByRole('heading', { name: 'Miller drive' })).toBeVisible();
});
