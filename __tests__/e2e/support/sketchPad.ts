import type { Locator, Page } from '@playwright/test';
import { signIn } from './account';
import { pressKeys, tapButton } from './actions';

interface Position {
  x: number;
  y: number;
}

interface Touch {
  /** Moves each finger in a straight line to its position. */
  moveTo: (...positions: Position[]) => Promise<void>;
  release: () => Promise<void>;
}

const STEP_COUNT = 10;
/** Chromium treats the release of a moving finger as a fling, and suppresses the next tap. */
const RELEASE_DELAY_MS = 150;
/** The distance from an edge to the center of the label on its dimension line. */
const DIMENSION_OFFSET_PT = 32;
const CANVAS_MARGIN_PT = 56;
const L_LENGTHS_FT = [20, 10, 8, 6, 12, 16];

/** Puts one finger on each of `startPositions`, with real touch events. */
export async function startTouch(page: Page, ...startPositions: Position[]): Promise<Touch> {
  const session = await page.context().newCDPSession(page);
  let currentPositions = startPositions;
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: startPositions,
  });
  return {
    async moveTo(...positions) {
      for (let step = 1; step <= STEP_COUNT; step += 1) {
        const touchPoints = positions.map((end, index) => {
          const start = currentPositions[index] ?? end;
          const ratio = step / STEP_COUNT;
          return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
        });
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
      }
      currentPositions = positions;
    },
    async release() {
      await page.waitForTimeout(RELEASE_DELAY_MS);
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function drawStroke(
  page: Page,
  start: Position,
  ...waypoints: Position[]
): Promise<void> {
  const touch = await startTouch(page, start);
  for (const waypoint of waypoints) await touch.moveTo(waypoint);
  await touch.release();
}

/** Opens the pad as a subscriber, on a slab of `size` in feet or on an empty one. */
export async function openSketchPad(
  page: Page,
  size?: { lengthFt: number; widthFt: number },
): Promise<void> {
  if (page.url() === 'about:blank') await page.goto('/');
  await signIn(page, { state: 'pro' });
  await tapButton(page, 'Slab');
  if (size) await pressKeys(page, ...String(size.lengthFt), 'Next', ...String(size.widthFt));
  await tapButton(page, 'Sketch');
  await page.getByRole('img', { name: 'Sketch of the slab' }).waitFor();
}

export function getDimension(page: Page, sideNumber: number): Locator {
  return page.getByRole('button', { name: new RegExp(`^Side ${sideNumber},`) });
}

export function getAreaLabel(page: Page): Locator {
  return page.getByRole('status').filter({ hasText: / at 4"/ });
}

export async function selectTool(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).tap();
}

/** The midpoint of a horizontal side that has its dimension line above it. */
export async function getTopSideMidpoint(page: Page, sideNumber: number): Promise<Position> {
  const box = await getDimension(page, sideNumber).boundingBox();
  if (!box) throw new Error(`The dimension of sideNumber ${sideNumber} is not visible.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 + DIMENSION_OFFSET_PT };
}

export async function drawRoughL(page: Page): Promise<void> {
  await drawStroke(
    page,
    { x: 42, y: 452 },
    { x: 288, y: 456 },
    { x: 285, y: 322 },
    { x: 186, y: 325 },
    { x: 189, y: 240 },
    { x: 40, y: 243 },
    { x: 44, y: 460 },
  );
  await getDimension(page, 6).waitFor();
}

/** Draws an L and types its lengths, counter-clockwise from the bottom side. */
export async function sketchExactL(page: Page): Promise<void> {
  await drawRoughL(page);
  await getDimension(page, 1).tap();
  for (const [index, lengthFt] of L_LENGTHS_FT.entries()) {
    await pressKeys(page, ...String(lengthFt), index < L_LENGTHS_FT.length - 1 ? 'Next' : 'OK');
  }
}

/** Drags the top side of the exact L up by 3 ft with the Curve tool, and keeps the finger down. */
export async function startBowDrag(page: Page): Promise<Touch> {
  await selectTool(page, 'Curve');
  const start = await getTopSideMidpoint(page, 5);
  const pointsPerFoot = ((page.viewportSize()?.width ?? 0) - 2 * CANVAS_MARGIN_PT) / 20;
  const touch = await startTouch(page, start);
  await touch.moveTo({ x: start.x, y: start.y - 3 * pointsPerFoot });
  return touch;
}

/** Drags the top side of the exact L below its bottom side, and keeps the finger down. */
export async function startCrossingDrag(page: Page): Promise<Touch> {
  const start = await getTopSideMidpoint(page, 5);
  const touch = await startTouch(page, start);
  await touch.moveTo({ x: start.x, y: start.y + 280 });
  return touch;
}
