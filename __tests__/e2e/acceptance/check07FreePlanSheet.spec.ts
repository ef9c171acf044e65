import { tapButton } from '../support/actions';
import { getPlanSheet, openSlabResults, readPngSize, shareFile } from '../support/planSheet';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await openSlabResults(page);
  await tapButton(page, 'Plan sheet');
});

test('a free plan sheet has a watermark and is shared as a PNG of 200 dpi', async ({ page }) => {
  await expect(getPlanSheet(page)).toContainText(/quarteryard/i);
  const { bytes } = await shareFile(page, 'Share image');
  expect(readPngSize(bytes)).toEqual({ width: 3400, height: 2200 });
});

for (const format of ['PDF', 'DXF']) {
  test(`${format} opens the paywall for a free user`, async ({ page }) => {
    await tapButton(page, `${format}, needs Pro`);
    await expect(page.getByText('Sign in to start your 14-day free trial')).toBeVisible();
  });
}
