import type { Page } from '@playwright/test';
import { tapButton } from './support/actions';
import { chooseElementAction, openFullJob, openStoredJob } from './support/jobActions';
import { expect, test } from './support/test';

async function expectElementNames(page: Page, expectedNames: string[]) {
  const menuButtons = page.getByRole('button', { name: /^More for / });
  await expect
    .poll(() => menuButtons.evaluateAll((buttons) => buttons.map(({ ariaLabel }) => ariaLabel)))
    .toEqual(expectedNames.map((name) => `More for ${name}`));
}

test.beforeEach(({ page }) => page.goto('/'));

test.describe('element actions', () => {
  test.beforeEach(({ page }) => openStoredJob(page));

  test('renames an element', async ({ page }) => {
    await chooseElementAction(page, 'Patio', 'Rename');
    await page.getByRole('textbox', { name: 'Element name' }).fill(' Porch ');
    await tapButton(page, 'Save name');
    await expectElementNames(page, ['Garage slab', 'Porch']);
  });

  test('refuses an empty name', async ({ page }) => {
    await chooseElementAction(page, 'Patio', 'Rename');
    await page.getByRole('textbox', { name: 'Element name' }).fill(' ');
    await tapButton(page, 'Save name');
    await expect(page.getByText('Enter a name.')).toBeVisible();
  });

  test('duplicates an element', async ({ page }) => {
    await chooseElementAction(page, 'Garage slab', 'Duplicate');
    await expectElementNames(page, ['Garage slab', 'Garage slab 2', 'Patio']);
  });

  test('moves an element up', async ({ page }) => {
    await chooseElementAction(page, 'Patio', 'Move up');
    await expectElementNames(page, ['Patio', 'Garage slab']);
  });

  test('deletes an element', async ({ page }) => {
    await chooseElementAction(page, 'Garage slab', 'Delete');
    await expectElementNames(page, ['Patio']);
  });

  test('Undo restores a deleted element', async ({ page }) => {
    await chooseElementAction(page, 'Garage slab', 'Delete');
    await tapButton(page, 'Undo');
    await expectElementNames(page, ['Garage slab', 'Patio']);
  });

  test('the total mentions an unfinished element until it is discarded', async ({ page }) => {
    const notice = page.getByText('1 unfinished, left out').filter({ visible: true });
    await expect(notice).toBeVisible();
    await tapButton(page, 'Discard Walkway');
    await expect(notice).toBeHidden();
  });
});

test.describe('with 100 elements', () => {
  const LIMIT_MESSAGE = 'A job holds up to 100 elements. Delete one to add another.';
  test.beforeEach(({ page }) => openFullJob(page));

  test('refuses a new element', async ({ page }) => {
    await tapButton(page, 'Add element');
    await expect(page.getByText(LIMIT_MESSAGE)).toBeVisible();
  });

  test('refuses a copy', async ({ page }) => {
    await chooseElementAction(page, 'Pad 1', 'Duplicate');
    await expect(page.getByText(LIMIT_MESSAGE)).toBeVisible();
  });
});
