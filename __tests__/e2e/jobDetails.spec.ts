import { pressKeys, tapButton } from './support/actions';
import { createSlabJob } from './support/jobActions';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createSlabJob(page);
});

test('10% waste raises the order to 8.25 yd³', async ({ page }) => {
  await tapButton(page, 'Waste, 5%');
  await pressKeys(page, '1', '0');
  await tapButton(page, 'Done');
  await expect(page.getByText('8.25 yd³').filter({ visible: true })).toBeVisible();
});

test('45% waste leaves the job at 5%, not at the prefix 4%', async ({ page }) => {
  await tapButton(page, 'Waste, 5%');
  await pressKeys(page, '4', '5');
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Waste, 5%' })).toBeVisible();
});

test('45% waste stays as typed, with its error, over a restart', async ({ page }) => {
  await tapButton(page, 'Waste, 5%');
  await pressKeys(page, '4', '5');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Waste, 45%' })).toBeVisible();
  await expect(page.getByText('Waste: enter 0% to 30%.')).toBeVisible();
});

test('an empty name leaves the job its name', async ({ page }) => {
  await tapButton(page, /^Job details/);
  await page.getByRole('textbox', { name: 'Job name' }).fill('');
  await tapButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Untitled job' })).toBeVisible();
});

test('an 81-character name stays as typed, with its error, over a restart', async ({ page }) => {
  const nameField = page.getByRole('textbox', { name: 'Job name' });
  await tapButton(page, /^Job details/);
  await nameField.fill('x'.repeat(81));
  await page.reload();
  await expect(nameField).toHaveValue('x'.repeat(81));
  await expect(page.getByText('Enter up to 80 characters.')).toBeVisible();
});

test('an invalid name blocks Done', async ({ page }) => {
  await tapButton(page, /^Job details/);
  await page.getByRole('textbox', { name: 'Job name' }).fill('');
  await tapButton(page, 'Done');
  await expect(page.getByText('Enter a name.')).toBeVisible();
});

test('Mix opens the details at the strength note', async ({ page }) => {
  await tapButton(page, /^Mix/);
  await expect(page.getByRole('textbox', { name: 'Mix and strength' })).toBeFocused();
});

test('one tap applies the IRC lap of 38 in to #5 bars', async ({ page }) => {
  await tapButton(page, /^Rebar/);
  await page.getByRole('checkbox', { name: 'Use IRC laps' }).tap();
  await expect(page.getByRole('button', { name: '#5 lap, 38"' })).toBeVisible();
});

test('Grade 40 laps #4 bars by 20 in', async ({ page }) => {
  await tapButton(page, /^Rebar/);
  await page.getByRole('radio', { name: 'Grade 40' }).tap();
  await expect(page.getByRole('button', { name: '#4 lap, 20"' })).toBeVisible();
});
