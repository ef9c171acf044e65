import { tapButton } from './support/actions';
import { crashPourScreen } from './support/crash';
import { expect, test } from './support/test';

test('returns from a crashed screen to Jobs with the job intact', async ({ page }) => {
  await page.goto('/');
  await crashPourScreen(page);

  await tapButton(page, 'Back to Jobs');

  await expect(page.getByRole('tab', { name: 'Jobs' })).toBeVisible();
  await expect(page.getByText('Alder St. ranch')).toBeVisible();
});
