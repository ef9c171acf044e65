import { openSecondPhone, setOffline, signIn } from './support/account';
import { tapButton } from './support/actions';
import { setPickedFile } from './support/files';
import { expect, test } from './support/test';
import {
  addLogo,
  addRejectedLogo,
  fillTitleBlock,
  getPreview,
  openTitleBlock,
} from './support/titleBlock';

test('a free user reaches the title block by starting the trial', async ({ page }) => {
  await signIn(page);
  await openTitleBlock(page);
  await page.getByRole('button', { name: /^Start.*trial/ }).tap();
  await expect(page.getByLabel('Company name')).toBeVisible();
});

test('a title block entered offline survives a restart and reaches a second phone', async ({
  page,
  browser,
}) => {
  const { email } = await signIn(page, { state: 'trial' });
  await setOffline(page, true);
  await openTitleBlock(page);
  await fillTitleBlock(page);
  await addLogo(page);
  await expect(page.getByRole('button', { name: 'Replace logo' })).toBeVisible();
  await page.reload();
  await openTitleBlock(page);
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await setOffline(page, false);
  await expect(page.getByText('Saved to your account')).toBeVisible();

  const secondPage = await openSecondPhone(browser);
  await signIn(secondPage, { email });
  await openTitleBlock(secondPage);
  await expect(getPreview(secondPage)).toContainText('Peña & Sons Concrete');
  await expect(secondPage.getByLabel('Your logo')).toBeVisible();
});

test('removes the logo after a confirmation', async ({ page }) => {
  await signIn(page, { state: 'trial' });
  await openTitleBlock(page);
  await addLogo(page);
  await tapButton(page, 'Remove logo');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove logo' }).tap();
  await expect(page.getByRole('button', { name: /^Add a logo/ })).toBeVisible();
});

test('explains a denied photo permission', async ({ page }) => {
  await signIn(page, { state: 'trial' });
  await openTitleBlock(page);
  await setPickedFile(page, 'denied');
  await tapButton(page, /^Add a logo/);
  await expect(page.getByText(/Allow photo access/)).toBeVisible();
});

test('reports a logo that the server rejects', async ({ page }) => {
  await signIn(page, { state: 'trial' });
  await openTitleBlock(page);
  await addRejectedLogo(page);
  await expect(page.getByRole('alert')).toContainText('can’t be used as a logo');
});
