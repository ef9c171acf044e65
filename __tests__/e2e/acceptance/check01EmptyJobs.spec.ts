import { tapButton } from '../support/actions';
import { expect, test } from '../support/test';

test('the empty Jobs list leads to the job editor', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No jobs yet – start a takeoff')).toBeVisible();
  await tapButton(page, 'New job');
  await expect(page.getByRole('heading', { name: 'Untitled job' })).toBeVisible();
});
