import type { Page } from '@playwright/test';
import { pressKeys, tapButton } from './support/actions';
import { chooseOption, enterHouseFoundation } from './support/foundationEditor';
import { getFigure } from './support/results';
import { enterSlab, openSection } from './support/slabEditor';
import { enterPiers, enterSteps } from './support/stepsAndPiers';
import { expect, test } from './support/test';

async function enterGarageSlab(page: Page) {
  await enterSlab(page, 24, 24);
  await openSection(page, 'Rebar');
  await chooseOption(page, '#4');
  await openSection(page, 'Edges');
  await page.getByRole('checkbox', { name: 'All edges' }).tap();
  await openSection(page, 'Base and mesh');
  await page.getByRole('checkbox', { name: 'Vapor barrier' }).tap();
  await tapButton(page, /^Gravel depth/);
  await pressKeys(page, '4', 'Hide keypad');
}

test('"Alder St. ranch" orders 27.00 yd³ in 3 pours and 4 trucks', async ({ page }) => {
  test.slow();
  await page.goto('/');
  await tapButton(page, 'New job');
  await enterHouseFoundation(page);
  await expect(page.getByText(`148' of wall · 12 corners`)).toBeVisible();
  await tapButton(page, 'Done');

  await tapButton(page, 'Add element');
  await enterGarageSlab(page);
  await pressKeys(page, 'New pour', 'Done');

  await tapButton(page, 'Add element');
  await enterSteps(page, 5, 3);
  await pressKeys(page, 'Next', '3', 'Hide keypad');
  await chooseOption(page, 'Pour 3');
  await tapButton(page, 'Done');

  await tapButton(page, 'Add element');
  await enterPiers(page, 6, 4);
  await tapButton(page, 'Done');
  await tapButton(page, 'Results');

  await expect(page.getByRole('heading', { name: 'Concrete to order · 3 pours' })).toBeVisible();
  await expect(getFigure(page, 'Concrete to order')).toHaveAccessibleName(/27\.00 yd³, 4 trucks/);
});
