import { expect, test } from '@playwright/test';
import { findLowContrastText, findSmallTargets, findUnlabeledControls } from './audits';

test('reports a button without a name', async ({ page }) => {
  await page.setContent('<div role="button" tabindex="0"></div>');

  expect(await findUnlabeledControls(page)).toEqual([expect.stringContaining('aria-command-name')]);
});

test('reports a target that is 47 pt high', async ({ page }) => {
  await page.setContent('<div role="button" style="width: 48px; height: 47px">Save</div>');

  expect(await findSmallTargets(page)).toEqual(['Save: 48 × 47 pt']);
});

test('reports large text with a contrast between 3:1 and 4.5:1', async ({ page }) => {
  await page.setContent('<p style="font-size: 40px; color: #888; background: #fff">Order</p>');

  expect(await findLowContrastText(page)).toEqual([expect.stringContaining('3.54')]);
});

test('reports SVG text with a low contrast against the rectangle under it', async ({ page }) => {
  await page.setContent(
    '<svg><rect width="200" height="80" fill="#333" /><text x="20" y="40" fill="#000">Width</text></svg>',
  );

  expect(await findLowContrastText(page)).toEqual(['Width: rgb(0, 0, 0) on rgb(51, 51, 51)']);
});
