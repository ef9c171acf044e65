import { pressKeys, tapButton } from '../support/actions';
import { getFigure } from '../support/results';
import { expect, test } from '../support/test';

test('a 20 × 30 ft × 4 in slab with no waste is 7.41 exact, 7.50 ordered, 1 truck', async ({
  page,
}) => {
  await page.goto('/');
  await tapButton(page, 'Slab');
  await pressKeys(page, '2', '0', 'Next', '3', '0');
  await tapButton(page, 'Done');
  await tapButton(page, /Change waste$/);
  await pressKeys(page, '0');
  await tapButton(page, 'Done');

  await expect(getFigure(page, 'Concrete to order')).toHaveAccessibleName(
    'Concrete to order: 7.50 yd³, 1 truck',
  );
  await expect(page.getByText('7.41 exact + 0% waste = 7.41, rounded up')).toBeVisible();
  await expect(page.getByText('7.50 of 10 yd³')).toBeVisible();
});
