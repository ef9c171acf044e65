import { pressKeys, tapButton } from './support/actions';
import { createSlabJob } from './support/jobActions';
import { setStorageFault } from './support/storage';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => page.goto('/'));

test('reopens the element editor with the last keystroke', async ({ page }) => {
  await tapButton(page, 'Slab');
  await pressKeys(page, '3', '0', 'Next', '2');
  await page.reload();
  await expect(page.getByRole('button', { name: `Width, 2'-0"` })).toBeVisible();
});

test('Back from a reopened editor leads to its job', async ({ page }) => {
  await tapButton(page, 'New job');
  await tapButton(page, 'Slab');
  await pressKeys(page, '3');
  await page.reload();
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Discard Slab' })).toBeVisible();
});

test('Retry after a failed read opens the untouched draft', async ({ page }) => {
  await createSlabJob(page);
  await setStorageFault(page, 'failRead');
  await page.reload();
  await expect(page.getByText('Couldn’t open your jobs')).toBeVisible();
  await setStorageFault(page, 'none');
  await tapButton(page, 'Retry');
  await expect(page.getByRole('button', { name: /^Slab, 30' × 20' × 4"/ })).toBeVisible();
});

test('Retry after a failed write stores the edits', async ({ page }) => {
  await setStorageFault(page, 'failWrite');
  await createSlabJob(page);
  await setStorageFault(page, 'none');
  await tapButton(page, 'Retry');
  await page.reload();
  await expect(page.getByRole('button', { name: /^Slab, 30' × 20' × 4"/ })).toBeVisible();
});
