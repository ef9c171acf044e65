import { pressKeys, tapButton } from '../support/actions';
import { expect, test } from '../support/test';

// 31 bars of 19.5 ft, and 21 bars of 29.5 ft with one 2 ft lap each, total 1,266 ft.
// 1,266 ft ÷ 20 ft rounds up to 64 sticks, and 1,266 ft × 0.668 lb/ft is 846 lb.
test('#4 Grade 60 bars at 12 in both ways lap 24 in, take 64 sticks and weigh 846 lb', async ({
  page,
}) => {
  await page.goto('/');
  await tapButton(page, 'Slab');
  await pressKeys(page, '2', '0', 'Next', '3', '0', 'Hide keypad');
  await tapButton(page, /^Rebar,/);
  await page.getByRole('radio', { name: '#4' }).tap();
  await tapButton(page, /^Spacing,/);
  await pressKeys(page, '1', '2');
  await tapButton(page, 'Done');

  await expect(page.getByText('1,266 lf · 846 lb · 24" lap')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'By length: 64 sticks' })).toBeVisible();
});
