import {
  clampTransform,
  createZoomLayout,
  getViewBox,
  IDENTITY_TRANSFORM,
  scaleTransform,
} from '../../../../src/components/screens/planSheet/zoomTransform';

const PAGE = { width: 800, height: 400 };
const LAYOUT = createZoomLayout({ width: 416, height: 416 }, PAGE);
const CENTER = { x: 208, y: 208 };

test('fits the page inside the margin', () => {
  expect(LAYOUT.fittedPage).toEqual({ width: 400, height: 200 });
});

test('keeps the focus fixed while scaling', () => {
  expect(scaleTransform(IDENTITY_TRANSFORM, 4, { x: 308, y: 218 }, LAYOUT)).toEqual({
    scale: 4,
    x: -300,
    y: -30,
  });
});

test('limits the scale to 8', () => {
  expect(scaleTransform(IDENTITY_TRANSFORM, 50, CENTER, LAYOUT).scale).toBe(8);
});

test('stops a pan at the edge of the page', () => {
  expect(clampTransform({ scale: 2, x: 999, y: 999 }, LAYOUT)).toEqual({ scale: 2, x: 200, y: 0 });
});

test('converts the viewport to page points', () => {
  expect(getViewBox({ scale: 2, x: 100, y: 0 }, LAYOUT, PAGE)).toBe('92.00 -8.00 416.00 416.00');
});
