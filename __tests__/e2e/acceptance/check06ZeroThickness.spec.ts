import { pressKeys, tapButton } from '../support/actions';
import { enterSlab } from '../support/slabEditor';
import { expect, test } from '../support/test';

test('a thickness of 0 blocks Done with a field error', async ({ page }) => {
  await page.goto('/');
  await enterSlab(page, 30, 20);
  await pressKeys(page, 'Next', '0');

  await tapButton(page, 'Done');

  await expect(page.getByRole('alert')).toHaveText('Thickness: enter 2" to 24".');
  await expect(page.getByRole('button', { name: 'Thickness, 0"' })).toBeVisible();
});
