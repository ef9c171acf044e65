import type { Page } from '@playwright/test';
import { createJobWith, createRectangleSlab } from '../fixtures/elements';
import { pressKeys, tapButton } from './support/actions';
import { getFigure } from './support/results';
import { seedJob } from './support/seedJob';
import { expect, test } from './support/test';

const JOB = createJobWith([createRectangleSlab(30, 20)], { wastePct: 10 });

/** 9 × 9 ft × 4 in is exactly 1 yd³. */
async function enterOneYard(page: Page): Promise<void> {
  await tapButton(page, 'Last truck');
  await pressKeys(page, '9', 'Next', '9', 'Next', '4');
}

function readStoredDraft(page: Page): Promise<unknown> {
  return page.evaluate(() => {
    const { draft } = JSON.parse(localStorage.getItem('persist:jobs') ?? '{}');
    return JSON.parse(draft);
  });
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test('rounds the yards to call in up to a quarter yard', async ({ page }) => {
  await enterOneYard(page);
  await expect(getFigure(page, 'Call in')).toHaveAccessibleName('Call in: 1.25 yd³, 1 truck');
});

test('starts with the waste of the last job', async ({ page }) => {
  await seedJob(page, JOB);
  await enterOneYard(page);
  await expect(page.getByText('1.00 exact + 10% waste = 1.10')).toBeVisible();
});

test('applies a changed waste', async ({ page }) => {
  await enterOneYard(page);
  await tapButton(page, /^Waste,/);
  await pressKeys(page, '0');
  await expect(getFigure(page, 'Call in')).toHaveAccessibleName('Call in: 1.00 yd³, 1 truck');
});

test('gives no figure for a depth above the range', async ({ page }) => {
  await enterOneYard(page);
  await pressKeys(page, '00');
  await expect(page.getByText('Fix the marked entry.')).toBeVisible();
  await expect(getFigure(page, 'Call in')).toBeHidden();
});

test('leaves the draft unchanged', async ({ page }) => {
  await seedJob(page, JOB);
  await enterOneYard(page);
  await tapButton(page, /^Waste,/);
  await pressKeys(page, '0', 'Back');
  expect(await readStoredDraft(page)).toEqual(JOB);
});
