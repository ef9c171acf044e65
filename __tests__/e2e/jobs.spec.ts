import { tapButton } from './support/actions';
import { createSlabJob, openStoredJob } from './support/jobActions';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => page.goto('/'));

test('lists the draft with its yards to order', async ({ page }) => {
  await createSlabJob(page);
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Untitled job.*8\.00 yd³$/ })).toBeVisible();
});

test('keeps no draft after a shortcut is left untouched', async ({ page }) => {
  await tapButton(page, 'Slab');
  await tapButton(page, 'Back');
  await expect(page.getByText('No jobs yet – start a takeoff')).toBeVisible();
});

test.describe('over a draft', () => {
  test.beforeEach(async ({ page }) => {
    await openStoredJob(page);
    await tapButton(page, 'Back');
  });

  test('declining to replace keeps the draft', async ({ page }) => {
    await tapButton(page, 'New job');
    await tapButton(page, 'Close');
    await expect(page.getByRole('button', { name: /^Alder St\. ranch/ })).toBeVisible();
  });

  test('Undo restores a draft that New job replaced', async ({ page }) => {
    await tapButton(page, 'New job');
    await tapButton(page, 'Replace');
    await tapButton(page, 'Undo');
    await expect(page.getByRole('button', { name: /^Alder St\. ranch.*11\.25/ })).toBeVisible();
  });

  test('Undo restores a draft that a shortcut replaced', async ({ page }) => {
    await tapButton(page, 'Slab');
    await tapButton(page, 'Replace');
    await tapButton(page, 'Back');
    await tapButton(page, 'Undo');
    await expect(page.getByRole('button', { name: /^Alder St\. ranch.*11\.25/ })).toBeVisible();
  });

  test('a new job reuses the mix', async ({ page }) => {
    await tapButton(page, 'New job');
    await tapButton(page, 'Replace');
    await expect(page.getByRole('button', { name: 'Mix, 3,500' })).toBeVisible();
  });
});
