import fc from 'fast-check';

import { convertSqNmToSqFeet, measureRegionAreaSqNm } from '../../../src/utils/geometry/area';
import { getContourBounds } from '../../../src/utils/geometry/bounds';
import { createLineClipper, sumIntervalsNm } from '../../../src/utils/geometry/clipping';
import { listEdges, type Contour } from '../../../src/utils/geometry/contour';
import type { Point } from '../../../src/utils/geometry/point';
import { createCircleContour, createRectangleContour } from '../../../src/utils/geometry/shapes';
import { convertFeetToNm, convertNmToFeet } from '../../../src/utils/units/nanometers';

const ORIGIN = { x: 0, y: 0 };
const SQUARE = createRectangleContour(ORIGIN, 10, 10);

/** Points at equal angles around the origin, on whole inches, joined by shallow arcs or lines. */
const contourArbitrary = fc
  .array(fc.tuple(fc.integer({ min: 240, max: 480 }), fc.integer({ min: -1, max: 2 })), {
    minLength: 4,
    maxLength: 10,
  })
  .map((vertices): Contour => ({
    outline: vertices.map(([radiusIn], index) => ({
      x: Math.round(radiusIn * Math.cos((2 * Math.PI * index) / vertices.length)) / 12,
      y: Math.round(radiusIn * Math.sin((2 * Math.PI * index) / vertices.length)) / 12,
    })),
    arcs: vertices.map(([, tenths], edgeIndex) => ({ edgeIndex, bulge: tenths / 10 })),
  }));

function measureAreaSqFt(contour: Contour, cutouts: Contour[] = []): number {
  return convertSqNmToSqFeet(measureRegionAreaSqNm({ ...contour, cutouts }));
}

function transformContour(contour: Contour, transformPoint: (point: Point) => Point): Contour {
  return { ...contour, outline: contour.outline.map(transformPoint) };
}

test('measures a circle of radius 6 ft', () => {
  expect(measureAreaSqFt(createCircleContour(ORIGIN, 12))).toBeCloseTo(113.097336, 6);
});

test.each([
  [1, 139.2699],
  [-1, 60.7301],
])('a half circle of bulge %d makes a 10 ft square %d ft²', (bulge, expectedSqFt) => {
  expect(measureAreaSqFt({ ...SQUARE, arcs: [{ edgeIndex: 0, bulge }] })).toBeCloseTo(
    expectedSqFt,
    4,
  );
});

test('subtracts cutouts', () => {
  expect(measureAreaSqFt(SQUARE, [createRectangleContour({ x: 1, y: 1 }, 2, 3)])).toBe(94);
});

test('does not change under translation', () => {
  const offsetIn = fc.integer({ min: -10_000, max: 10_000 });
  fc.assert(
    fc.property(contourArbitrary, offsetIn, offsetIn, (contour, xIn, yIn) => {
      const moved = transformContour(contour, ({ x, y }) => ({ x: x + xIn / 12, y: y + yIn / 12 }));
      expect(measureAreaSqFt(moved)).toBeCloseTo(measureAreaSqFt(contour), 8);
    }),
    { seed: 1 },
  );
});

test('does not change under rotation', () => {
  fc.assert(
    fc.property(contourArbitrary, fc.integer({ min: 0, max: 359 }), (contour, angleDeg) => {
      const cos = Math.cos((angleDeg * Math.PI) / 180);
      const sin = Math.sin((angleDeg * Math.PI) / 180);
      const rotated = transformContour(contour, ({ x, y }) => ({
        x: x * cos - y * sin,
        y: x * sin + y * cos,
      }));
      expect(measureAreaSqFt(rotated)).toBeCloseTo(measureAreaSqFt(contour), 5);
    }),
    { seed: 1 },
  );
});

test('equals the integral of the clipped lines', () => {
  const lineCount = 1000;
  fc.assert(
    fc.property(contourArbitrary, (contour) => {
      const { minY, maxY } = getContourBounds(contour);
      const clipLine = createLineClipper(listEdges(contour), 'x');
      const stepFt = (maxY - minY) / lineCount;
      let integralSqFt = 0;
      for (let index = 0; index < lineCount; index += 1) {
        const { above } = clipLine(convertFeetToNm(minY + (index + 0.5) * stepFt));
        integralSqFt += convertNmToFeet(sumIntervalsNm(above)) * stepFt;
      }
      expect(integralSqFt / measureAreaSqFt(contour)).toBeCloseTo(1, 3);
    }),
    { seed: 1, numRuns: 40 },
  );
});
