import { pressKeys, tapButton } from './support/actions';
import { createSlabJob } from './support/jobActions';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => page.goto('/'));

test('metric shows an order of 8.00 yd³ as 6.12 m³', async ({ page }) => {
  await createSlabJob(page);
  await tapButton(page, 'Back');
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('radio', { name: 'Metric' }).tap();
  await page.getByRole('tab', { name: 'Jobs' }).tap();
  await expect(page.getByRole('button', { name: /^Untitled job.*6\.12 m³$/ })).toBeVisible();
});

test('keeps the short-load size over a restart', async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await tapButton(page, /^Short-load size/);
  await pressKeys(page, '3');
  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByRole('button', { name: 'Short-load size, 3 yd³' })).toBeVisible();
});
