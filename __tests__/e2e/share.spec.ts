import { createUniqueEmail, setNextSignInEmail } from './support/account';
import { pressKeys, tapButton } from './support/actions';
import { getSharedText, setShareResult } from './support/files';
import { openSlabResults, readPngSize, shareFile } from './support/planSheet';
import { seedRanch } from './support/pours';
import { expect, test } from './support/test';

test('one tap shares the order as text', async ({ page }) => {
  await openSlabResults(page);
  await tapButton(page, /^Text order to dispatch/);
  expect(await getSharedText(page)).toContain('8.00');
});

test('each pour has its own order text', async ({ page }) => {
  await page.goto('/');
  await seedRanch(page, 'Results');
  await page
    .getByRole('button', { name: /^Text order to dispatch/ })
    .nth(1)
    .tap();
  expect(await getSharedText(page)).toContain('7.75');
});

test('the order text waits for an unfinished element and names it', async ({ page }) => {
  await openSlabResults(page);
  await tapButton(page, 'Change size');
  await tapButton(page, /^Length,/);
  await pressKeys(page, '4');
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Text order/ })).toBeDisabled();
  await expect(page.getByText('Finish Slab first, so the order isn’t short.')).toBeVisible();
});

test('the summary card is shared as a PNG 1080 px wide', async ({ page }) => {
  await openSlabResults(page);
  await tapButton(page, 'Share card');
  expect(readPngSize((await shareFile(page, 'Share image')).bytes).width).toBe(1080);
});

test('an export that the paywall interrupted continues in the trial', async ({ page }) => {
  await openSlabResults(page);
  await setNextSignInEmail(page, createUniqueEmail());
  await tapButton(page, 'Export');
  await tapButton(page, 'Spreadsheet, CSV, needs Pro');
  expect((await shareFile(page, 'Continue with Google')).fileName).toMatch(/\.csv$/);
});

test.describe('a subscriber', () => {
  test.beforeEach(async ({ page }) => {
    await openSlabResults(page, 'pro');
    await tapButton(page, 'Export');
  });

  for (const [title, fileName] of Object.entries({
    'Plan sheets': `30' × 20' slab - plan.pdf`,
    'CAD drawing': `30' × 20' slab - plan.dxf`,
    Report: `30' × 20' slab - takeoff.pdf`,
    Spreadsheet: `30' × 20' slab - takeoff.csv`,
    'Job file': `30' × 20' slab - job.json`,
  })) {
    test(`exports ${fileName}`, async ({ page }) => {
      expect((await shareFile(page, new RegExp(`^${title},`))).fileName).toBe(fileName);
    });
  }

  test('retries an export after a full disk', async ({ page }) => {
    await setShareResult(page, 'diskFull');
    await tapButton(page, /^Job file/);
    await expect(page.getByRole('alert')).toContainText('out of storage');
    await setShareResult(page, 'shared');
    await shareFile(page, 'Retry');
    await expect(page.getByRole('alert')).toBeHidden();
  });
});
