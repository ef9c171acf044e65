import { startAtBottomLeft } from '../../../src/utils/sketch/startAtBottomLeft';

const CONTOUR = {
  outline: [
    { x: 10, y: 6 },
    { x: 0, y: 6 },
    { x: 0, y: 0 },
    { x: 10, y: 0 },
  ],
  arcs: [{ edgeIndex: 1, bulge: 0.5 }],
};

test('starts the outline at its bottom left corner', () => {
  expect(startAtBottomLeft(CONTOUR).outline[0]).toEqual({ x: 0, y: 0 });
});

test('keeps an arc on its edge', () => {
  expect(startAtBottomLeft(CONTOUR).arcs).toEqual([{ edgeIndex: 3, bulge: 0.5 }]);
});
