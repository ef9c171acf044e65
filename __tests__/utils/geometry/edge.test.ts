import { convertHeightToBulge } from '../../../src/utils/geometry/arc';
import { getEdgeBounds } from '../../../src/utils/geometry/bounds';
import { createEdge, getEdgeMidpoint } from '../../../src/utils/geometry/edge';

const START = { x: 0, y: 0 };
const END = { x: 8, y: 0 };

test('an arc 2 ft high on an 8 ft chord has a radius of 5 ft', () => {
  expect(createEdge(START, END, convertHeightToBulge(2, 8)).arc).toMatchObject({
    center: { x: 4, y: 3 },
    radiusFt: 5,
  });
});

test('a half circle is π times its radius long', () => {
  expect(createEdge(START, END, 1).lengthFt).toBeCloseTo(12.56637, 5);
});

test('a positive bulge bows to the right of travel', () => {
  expect(getEdgeMidpoint(createEdge(START, END, 0.5)).y).toBeCloseTo(-2, 9);
});

test('an arc of negligible height is straight', () => {
  expect(createEdge(START, END, 1e-12).arc).toBeNull();
});

test('the bounds of a major arc extend past its ends', () => {
  expect(getEdgeBounds([createEdge(START, END, -2)])).toEqual({
    minX: -1,
    minY: 0,
    maxX: 9,
    maxY: 8,
  });
});
