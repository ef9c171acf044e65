import { tapButton } from './support/actions';
import { expect, test } from './support/test';

test('Settings opens the credits, which link the weather source with its license', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await tapButton(page, /^Credits/);
  await expect(page.getByRole('link', { name: /^Open-Meteo, CC BY 4\.0/ })).toBeVisible();
});
