import { getCaseJob } from '../fixtures/caseJobs';
import { tapButton } from './support/actions';
import { getFigure, seedResults } from './support/results';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await seedResults(page, { elements: getCaseJob('Alder St. ranch').elements });
});

test('shows the working of the wall concrete', async ({ page }) => {
  await tapButton(page, /^Wall concrete: 7\.31 yd³/);
  await expect(page.getByText(`148' × 24" high × 8" thick`)).toBeVisible();
});

test('shows the working of a bar size', async ({ page }) => {
  await tapButton(page, /^#4 rebar/);
  await expect(getFigure(page, 'Sticks by length')).toHaveAccessibleName(
    /: 108, 2143'-3 1\/2" ÷ 20'/,
  );
});

test('says that the forms of steps are not included', async ({ page }) => {
  await expect(getFigure(page, 'Forms')).toHaveAccessibleName('Forms: Not included');
});

test('opens the cut list from a rebar card', async ({ page }) => {
  await tapButton(page, 'See the cuts for #3 rebar');
  await expect(page.getByRole('group', { name: '#3, 4 sticks: 7 ×' })).toBeVisible();
});
