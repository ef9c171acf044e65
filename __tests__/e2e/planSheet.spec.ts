import type { Page } from '@playwright/test';
import { createUniqueEmail, setNextSignInEmail } from './support/account';
import { tapButton } from './support/actions';
import { setShareResult } from './support/files';
import { getPlanSheet, openSlabResults, readPngSize, shareFile } from './support/planSheet';
import { seedRanch } from './support/pours';
import { expect, test } from './support/test';

/** Sends one touch gesture. Each frame lists the viewport x coordinate of every finger. */
async function sendTouches(page: Page, frames: number[][]) {
  const session = await page.context().newCDPSession(page);
  for (const [index, frame] of frames.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: frame.map((x, id) => ({ x, y: 350, id })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.describe('a free user', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await seedRanch(page, 'Results');
    await tapButton(page, 'Plan sheet');
    await getPlanSheet(page).waitFor();
  });

  test('pages to the next element', async ({ page }) => {
    await tapButton(page, 'Next sheet');
    await expect(getPlanSheet(page)).toHaveAccessibleName(/Garage/);
  });

  test('zooms with the button', async ({ page }) => {
    await tapButton(page, 'Zoom in');
    await expect(page.getByText('200%')).toBeVisible();
  });

  test('zooms with a double tap', async ({ page }) => {
    await getPlanSheet(page).dblclick();
    await expect(page.getByText('400%')).toBeVisible();
  });

  test('zooms with a pinch', async ({ page }) => {
    await sendTouches(
      page,
      [20, 40, 60, 90, 130, 170].map((offset) => [195 - offset, 195 + offset]),
    );
    await expect(page.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  });

  test('pans a zoomed sheet', async ({ page }) => {
    await tapButton(page, 'Zoom in');
    const detail = getPlanSheet(page).locator('svg').nth(1);
    const initialViewBox = (await detail.getAttribute('viewBox')) ?? '';
    await sendTouches(page, [[300], [260], [220], [180]]);
    await expect(detail).not.toHaveAttribute('viewBox', initialViewBox);
  });

  test('switches to white paper', async ({ page }) => {
    await page.getByRole('radio', { name: 'White' }).tap();
    await expect(getPlanSheet(page).locator('rect').first()).toHaveAttribute('fill', '#FFFFFF');
  });

  test('shares a PNG of 200 dpi', async ({ page }) => {
    const { bytes } = await shareFile(page, 'Share image');
    expect(readPngSize(bytes)).toEqual({ width: 3400, height: 2200 });
  });

  test('shares a Letter sheet in the proportions of Letter', async ({ page }) => {
    await page.getByRole('radio', { name: 'Letter' }).tap();
    const { width, height } = readPngSize((await shareFile(page, 'Share image')).bytes);
    expect(width / height).toBeCloseTo(11 / 8.5, 2);
  });

  test('retries the image after a full disk', async ({ page }) => {
    await setShareResult(page, 'diskFull');
    await tapButton(page, 'Share image');
    await expect(page.getByRole('alert')).toContainText('out of storage');
    await setShareResult(page, 'shared');
    expect((await shareFile(page, 'Retry')).fileName).toBe('Alder St. ranch - sheet 1.png');
  });

  test('gets the PDF on return from starting a trial', async ({ page }) => {
    await setNextSignInEmail(page, createUniqueEmail());
    await tapButton(page, 'PDF, needs Pro');
    const { bytes } = await shareFile(page, 'Continue with Google');
    expect(bytes.toString('latin1', 0, 5)).toBe('%PDF-');
  });
});

test('a subscriber’s sheet has no watermark', async ({ page }) => {
  await openSlabResults(page, 'pro');
  await tapButton(page, 'Plan sheet');
  await expect(getPlanSheet(page)).not.toContainText(/quarteryard/i);
});
