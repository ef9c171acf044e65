import type { Page } from '@playwright/test';
import { setSubscription, signIn } from './support/account';
import { pressKeys, tapButton } from './support/actions';
import { getJobRow, listServerJobs } from './support/savedJobs';
import {
  drawRoughL,
  drawStroke,
  getAreaLabel,
  getDimension,
  getTopSideMidpoint,
  openSketchPad,
  selectTool,
  sketchExactL,
  startBowDrag,
  startCrossingDrag,
  startTouch,
} from './support/sketchPad';
import { enterSlab, getOrderBar } from './support/slabEditor';
import { expect, test } from './support/test';

const RECTANGLE = { lengthFt: 20, widthFt: 10 };
/** The scale at which the pad shows RECTANGLE. */
const POINTS_PER_FOOT = 13.9;

async function getTopRightCorner(page: Page) {
  const { x, y } = await getTopSideMidpoint(page, 3);
  return { x: x + 10 * POINTS_PER_FOOT, y };
}

/** Ends in the slab editor with the L of 3.67 yd³, and returns the subscriber's email address. */
async function sketchBowedL(page: Page) {
  await page.goto('/');
  const { email } = await signIn(page, { state: 'pro' });
  await pressKeys(page, 'Slab', 'Sketch');
  await page.getByRole('img', { name: 'Sketch of the slab' }).waitFor();
  await sketchExactL(page);
  const touch = await startBowDrag(page);
  await touch.release();
  await tapButton(page, 'Done');
  await getOrderBar(page).waitFor();
  return email;
}

test('a drawn L with typed lengths and one bowed side is 3.67 yd³', async ({ page }) => {
  await openSketchPad(page);
  await sketchExactL(page);
  const touch = await startBowDrag(page);
  await expect(page.getByText(`Bow 3'-0" · 13'-11" long`)).toBeVisible();
  await touch.release();

  await expect(getAreaLabel(page)).toContainText('3.67 yd³');
  await tapButton(page, 'Done');
  await expect(getOrderBar(page)).toContainText('3.67');
});

test('the first length after a stroke scales the whole sketch', async ({ page }) => {
  await openSketchPad(page);
  await drawRoughL(page);
  await getDimension(page, 1).tap();

  await expect(page.getByRole('radio', { name: 'Scale all' })).toBeChecked();
});

test('a drag is one undo step and one redo step', async ({ page }) => {
  await openSketchPad(page, RECTANGLE);
  const start = await getTopSideMidpoint(page, 3);
  await drawStroke(page, start, { x: start.x, y: start.y - 69.5 });
  await expect(getAreaLabel(page)).toContainText('300 sq ft');

  await tapButton(page, 'Undo');
  await expect(getAreaLabel(page)).toContainText('200 sq ft');
  await tapButton(page, 'Redo');
  await expect(getAreaLabel(page)).toContainText('300 sq ft');
});

test('a drag that crosses the outline is refused', async ({ page }) => {
  await openSketchPad(page);
  await sketchExactL(page);
  const touch = await startCrossingDrag(page);
  await touch.release();

  await expect(page.getByRole('alert')).toContainText('would cross the outline');
  await expect(getAreaLabel(page)).toContainText('272 sq ft');
});

test('a straight stroke explains how to draw', async ({ page }) => {
  await openSketchPad(page);
  await drawStroke(page, { x: 60, y: 300 }, { x: 300, y: 310 });

  await expect(page.getByRole('alert')).toContainText('Draw one loop');
});

test('a pinch zooms without editing the sketch', async ({ page }) => {
  await openSketchPad(page, RECTANGLE);
  const { x, y } = await getTopSideMidpoint(page, 3);
  const touch = await startTouch(page, { x: x - 30, y }, { x: x + 30, y });
  await touch.moveTo({ x: x - 120, y: y + 40 }, { x: x + 120, y: y + 40 });
  await touch.release();

  await expect(page.getByRole('button', { name: 'Fit to screen' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('the Corner tool splits a tapped side', async ({ page }) => {
  await openSketchPad(page, RECTANGLE);
  await selectTool(page, 'Corner');
  const { x, y } = await getTopSideMidpoint(page, 3);
  await page.touchscreen.tap(x, y);

  await expect(getDimension(page, 5)).toBeVisible();
});

test('the list removes a corner without a gesture', async ({ page }) => {
  await openSketchPad(page, RECTANGLE);
  await tapButton(page, 'Sides and corners');
  await tapButton(page, 'Remove corner 3');

  await expect(getAreaLabel(page)).toContainText('100 sq ft');
});

test('closing with the keypad open keeps a typed bow', async ({ page }) => {
  await openSketchPad(page, RECTANGLE);
  await getDimension(page, 2).tap();
  await page.getByRole('radio', { name: 'Bow' }).tap();
  await pressKeys(page, '5');
  await tapButton(page, 'Close');

  await expect(getOrderBar(page)).toContainText('239 sq ft');
});

test('a dragged corner moves alone', async ({ page }) => {
  await openSketchPad(page, RECTANGLE);
  const corner = await getTopRightCorner(page);
  await drawStroke(page, corner, { x: corner.x, y: corner.y - 5 * POINTS_PER_FOOT });

  await expect(getAreaLabel(page)).toContainText('250 sq ft');
});

test('the Remove tool removes a tapped corner', async ({ page }) => {
  await openSketchPad(page, RECTANGLE);
  await selectTool(page, 'Remove');
  const { x, y } = await getTopRightCorner(page);
  await page.touchscreen.tap(x, y);

  await expect(getAreaLabel(page)).toContainText('100 sq ft');
});

test('Sketch opens the paywall for a free user', async ({ page }) => {
  await page.goto('/');
  await enterSlab(page, 20, 10);
  await tapButton(page, /^Sketch/);

  await expect(page.getByText('Draw it with a finger')).toBeVisible();
});

test.describe('a sketched slab with an arc, after expiry', () => {
  test.beforeEach(async ({ page }) => {
    const email = await sketchBowedL(page);
    await tapButton(page, 'Done');
    await expect.poll(async () => (await listServerJobs(email))[0]?.job.elements.length).toBe(1);
    await tapButton(page, 'Back');
    await setSubscription(email, 'expired');
    await page.reload();
    await getJobRow(page, `20' × 19' slab`).tap();
    await page.getByRole('button', { name: 'Copy to draft' }).waitFor();
  });

  test('keeps its volume in Results', async ({ page }) => {
    await tapButton(page, 'Results');

    await expect(page.getByText(/3\.67 exact/).filter({ visible: true })).toBeVisible();
  });

  test('keeps its volume in the slab editor of a draft copy', async ({ page }) => {
    await tapButton(page, 'Copy to draft');
    await tapButton(page, /^Slab.*, /);

    await expect(getOrderBar(page)).toContainText('3.67');
  });
});
