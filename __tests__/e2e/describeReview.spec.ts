import type { Page } from '@playwright/test';
import { pressKeys, tapButton } from './support/actions';
import { getDraftCard, openReview } from './support/describeReview';
import { expect, test } from './support/test';

async function expectJobElements(page: Page, expectedNames: string[]) {
  await expect(page.getByRole('button', { name: 'Describe job' })).toBeVisible();
  const menuButtons = page.getByRole('button', { name: /^More for / });
  await expect
    .poll(() => menuButtons.evaluateAll((buttons) => buttons.map(({ ariaLabel }) => ariaLabel)))
    .toEqual(expectedNames.map((name) => `More for ${name}`));
}

async function fixWidth(page: Page) {
  await tapButton(page, 'Width is missing');
  await pressKeys(page, '1', '2', 'Done');
}

test('shows the yards and the assumed values of a draft', async ({ page }) => {
  await openReview(page, 'slab');
  await expect(getDraftCard(page, 'Garage')).toContainText('9.48 yd³');
  await expect(page.getByRole('group', { name: 'Edge bars, 2, assumed' })).toBeVisible();
});

test('adds only the checked drafts', async ({ page }) => {
  await openReview(page, 'allTypes');
  await page.getByRole('checkbox', { name: 'House' }).tap();
  await tapButton(page, 'Add 3 to job');
  await expectJobElements(page, ['Garage', 'Front steps', 'Piers']);
});

test('discards the drafts', async ({ page }) => {
  await openReview(page, 'slab');
  await tapButton(page, 'Discard');
  await tapButton(page, 'Discard drafts');
  await expectJobElements(page, []);
});

test.describe('with a thickness of 30 in and a missing width', () => {
  test.beforeEach(({ page }) => openReview(page, 'incomplete'));

  test('shows both as fields to fix, and offers no Add', async ({ page }) => {
    await expect(page.getByRole('button', { name: /^Thickness 30": enter/ })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Width is missing' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Add \d/ })).toHaveCount(0);
  });

  test('adds both after they are fixed in the editor', async ({ page }) => {
    await tapButton(page, 'Fix the sizes');
    await pressKeys(page, '4', 'Done');
    await fixWidth(page);
    await tapButton(page, 'Add 2 to job');
    await expectJobElements(page, ['Garage', 'Patio']);
  });

  test('keeps a fixed draft out of the job until it is added', async ({ page }) => {
    await fixWidth(page);
    await tapButton(page, 'Back');
    await expectJobElements(page, []);
    await expect(page.getByText('Unfinished')).toHaveCount(0);
  });

  test('keeps a fix and the selection across a restart', async ({ page }) => {
    await fixWidth(page);
    await page.getByRole('checkbox', { name: 'Garage' }).tap();
    await page.reload();
    await tapButton(page, 'Add 1 to job');
    await expectJobElements(page, ['Patio']);
  });
});
