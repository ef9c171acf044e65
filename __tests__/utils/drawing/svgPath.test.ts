import { createContourPath, createLineSetPath } from '../../../src/utils/drawing/svgPath';

const frame = { bounds: { minX: 0, minY: 0, maxX: 10, maxY: 10 }, pointsPerFoot: 10 };
const start = { x: 2, y: 4 };
const end = { x: 8, y: 4 };

test('scales feet to points and flips y', () => {
  expect(createLineSetPath([{ start, end }], frame)).toBe('M20 60L80 60');
});

test('closes a closed contour', () => {
  const outline = [start, end, { x: 8, y: 9 }];
  expect(createContourPath({ outline, arcs: [] }, true, frame)).toBe('M20 60L80 60L80 10L20 60Z');
});

test.each([
  [1, 'M20 60A30 30 0 0 0 80 60'],
  [-1, 'M20 60A30 30 0 0 1 80 60'],
  [2, 'M20 60A37.5 37.5 0 1 0 80 60'],
])('writes bulge %d as an arc command', (bulge, expectedPath) => {
  expect(
    createContourPath({ outline: [start, end], arcs: [{ edgeIndex: 0, bulge }] }, false, frame),
  ).toBe(expectedPath);
});
