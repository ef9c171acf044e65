import { pressKeys, tapButton } from '../support/actions';
import { getFigure } from '../support/results';
import { expect, test } from '../support/test';

// 7.407 yd³ × 1.05 = 7.778 yd³, so an order of 7.75 would be short.
test('a 20 × 30 ft × 4 in slab with 5% waste orders 8.00 yd³', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Slab');
  await pressKeys(page, '2', '0', 'Next', '3', '0');
  await tapButton(page, 'Done');

  await expect(getFigure(page, 'Concrete to order')).toHaveAccessibleName(
    'Concrete to order: 8.00 yd³, 1 truck',
  );
  await expect(page.getByText('7.41 exact + 5% waste = 7.78, rounded up')).toBeVisible();
});
