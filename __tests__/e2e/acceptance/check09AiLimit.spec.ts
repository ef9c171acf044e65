import { openDescribeScreen } from '../support/describeScreen';
import { expect, test } from '../support/test';

// Arizona is UTC-7 all year, so midnight UTC is 5 PM on the last day of the month.
test.use({ timezoneId: 'America/Phoenix' });

test('a paid user with 70 reads used sees the limit and its local reset date', async ({ page }) => {
  await openDescribeScreen(page, 70);
  const now = new Date();
  const lastDay = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, 0));
  const expectedDate = lastDay.toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });

  await expect(page.getByRole('heading', { name: 'Monthly limit reached' })).toBeVisible();
  await expect(page.getByText(`Resets ${expectedDate}, 5:00 PM`)).toBeVisible();
});
