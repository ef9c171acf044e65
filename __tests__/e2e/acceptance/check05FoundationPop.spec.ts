import { tapButton } from '../support/actions';
import { addPop, enterFoundation } from '../support/foundationEditor';
import { expect, test } from '../support/test';

// A 16 × 8 in footing holds 4.48 yd³ over 136 ft, and 4.61 yd³ over 140 ft.
test('a pop-out 2 ft deep adds 4 ft of perimeter and raises the footing yards', async ({
  page,
}) => {
  const perimeter = page.getByLabel(/^Perimeter/);
  const footing = page.getByLabel(/^Footing concrete/);
  await page.goto('/');
  await enterFoundation(page, 40, 28);
  await tapButton(page, 'Done');
  await expect(perimeter).toContainText('136');
  await expect(footing).toContainText('4.48');

  await tapButton(page, 'Change size');
  await addPop(page, 10, 2);
  await tapButton(page, 'Done');

  await expect(perimeter).toContainText('140');
  await expect(footing).toContainText('4.61');
});
