import { pressKeys, tapButton } from './support/actions';
import { chooseElementAction, createSlabJob } from './support/jobActions';
import { seedRanch } from './support/pours';
import { createSlab, getFigure, seedResults } from './support/results';
import { expect, test } from './support/test';

test.use({ timezoneId: 'America/Boise' });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test('shows no pour controls for one slab', async ({ page }) => {
  await createSlabJob(page);
  await tapButton(page, 'More for Slab');
  await expect(page.getByRole('button', { name: 'Rename' })).toBeVisible();
  await expect(page.getByText(/\bpours?\b/i)).toHaveCount(0);
});

test('lists both pours of a foundation', async ({ page }) => {
  await seedRanch(page, 'JobEditor');
  await expect(page.getByText('· Pours 1, 2')).toBeVisible();
});

test('moves an element to a new pour', async ({ page }) => {
  await seedRanch(page, 'JobEditor');
  await chooseElementAction(page, 'Front steps', 'New pour');
  await expect(page.getByText('4 pours · 4 trucks')).toBeVisible();
});

test('moves an element to an existing pour', async ({ page }) => {
  await seedRanch(page, 'JobEditor');
  await tapButton(page, 'More for Front steps');
  await page.getByRole('radio', { name: 'Pour 2' }).tap();
  await expect(page.getByRole('button', { name: /^Front steps,.*Pour\s2/ })).toBeVisible();
});

test('keeps the new pour when an unfinished edit is committed', async ({ page }) => {
  await seedRanch(page, 'JobEditor');
  await tapButton(page, /^Garage slab,/);
  await tapButton(page, /^Length,/);
  await pressKeys(page, '3', '0', 'Back');
  await chooseElementAction(page, 'Garage slab', 'New pour');
  await tapButton(page, /^Garage slab,/);
  await tapButton(page, 'Done');
  await expect(page.getByRole('button', { name: /^Garage slab,.*Pour\s4/ })).toBeVisible();
});

test('shows the name, date and mix of a pour on Results', async ({ page }) => {
  await seedRanch(page, 'Results');
  await tapButton(page, /^Edit Pour 1,/);
  await page.getByLabel('Pour name').fill('Footings');
  await page.getByLabel('Mix and strength').fill('3,000 psi');
  await tapButton(page, /^Pour date/);
  await page.getByLabel('Choose a day', { exact: true }).fill('2027-10-06');
  await tapButton(page, 'Done');
  await expect(
    page.getByRole('button', { name: 'Edit Footings, Wed, Oct 6 · 3,000 psi' }),
  ).toBeVisible();
});

test('takes tomorrow from the local day late in the evening', async ({ page }) => {
  await page.clock.setFixedTime('2027-10-06T23:30:00-06:00');
  await seedRanch(page, 'Results');
  await tapButton(page, /^Edit Pour 1,/);
  await page.getByRole('checkbox', { name: 'Tomorrow' }).tap();
  await expect(page.getByRole('button', { name: 'Pour date, Thu, Oct 7' })).toBeVisible();
});

test('applies the waste of a pour to that pour only', async ({ page }) => {
  await seedRanch(page, 'Results');
  await tapButton(page, /^Edit Pour 3,/);
  await tapButton(page, /^Waste,/);
  await pressKeys(page, '0');
  await tapButton(page, 'Done');
  await expect(getFigure(page, 'Concrete to order')).toHaveAccessibleName(/26\.50 yd³/);
});

test('refuses a waste above the range', async ({ page }) => {
  await seedRanch(page, 'Results');
  await tapButton(page, /^Edit Pour 3,/);
  await tapButton(page, /^Waste,/);
  await pressKeys(page, '4', '5');
  await tapButton(page, 'Done');
  await expect(page.getByText(/^Waste:.*30%/)).toBeVisible();
});

test.describe('Back with a waste above the range', () => {
  test.beforeEach(async ({ page }) => {
    await seedRanch(page, 'Results');
    await tapButton(page, /^Edit Pour 3,/);
    await tapButton(page, /^Waste,/);
    await pressKeys(page, '4', '5', 'Back');
  });

  test('returns to the typed waste', async ({ page }) => {
    await tapButton(page, 'Fix the waste');
    await expect(page.getByText(/^Waste:.*30%/)).toBeVisible();
  });

  test('keeps the stored waste after confirmation', async ({ page }) => {
    await tapButton(page, 'Leave it at 5%');
    await expect(getFigure(page, 'Concrete to order')).toHaveAccessibleName(/27\.00 yd³/);
  });
});

test('splits the short load of one pour evenly', async ({ page }) => {
  await seedRanch(page, 'Results');
  await tapButton(page, 'Split evenly: 6 + 6');
  await expect(page.getByText('2 trucks · Loads of 6 + 6 yd³')).toBeVisible();
});

test('says that an element with an unfinished edit is still counted', async ({ page }) => {
  await seedResults(page, { elements: [createSlab('Driveway', 30, 20)] });
  await tapButton(page, 'Change size');
  await tapButton(page, /^Length,/);
  await pressKeys(page, '6', 'Back', 'Back');
  await expect(page.getByText('1 unfinished edit, earlier version counted')).toBeVisible();
});
