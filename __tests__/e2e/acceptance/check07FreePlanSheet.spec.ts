import { tapButton } from '../support/actions';
import { getPlanSheet, openSlabResults, shareFile } from '../support/planSheet';
import { expect, test } from '../support/test';

test('a free user shares a watermarked PNG, and PDF and DXF open the paywall', async ({ page }) => {
  await openSlabResults(page);
  await tapButton(page, 'Plan sheet');

  await expect(getPlanSheet(page)).toContainText(/quarteryard/i);
  const { bytes } = await shareFile(page, 'Share image');
  expect(bytes.toString('latin1', 1, 4)).toBe('PNG');

  const paywallText = page.getByText('Sign in to start your 14-day free trial');
  await tapButton(page, 'PDF, needs Pro');
  await expect(paywallText).toBeVisible();
  await tapButton(page, 'Close');
  await expect(paywallText).toBeHidden();
  await tapButton(page, 'DXF, needs Pro');
  await expect(paywallText).toBeVisible();
});
