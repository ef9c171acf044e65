import { convertSqNmToSqFeet, measureSignedAreaSqNm } from '../../../src/utils/geometry/area';
import { listEdges, type Contour } from '../../../src/utils/geometry/contour';
import type { Point } from '../../../src/utils/geometry/point';
import { fitOutline } from '../../../src/utils/sketch/fitOutline';
import { createStroke, SHAPES } from '../../support/syntheticStrokes';

const SEEDS = Array.from({ length: 12 }, (_, seed) => seed);

function requireFit(stroke: Point[]): Contour {
  const contour = fitOutline(stroke);
  if (!contour) throw new Error('stroke must fit a contour.');
  return contour;
}

function listFits(shapeName: keyof typeof SHAPES): Contour[] {
  return SEEDS.map((seed) => requireFit(createStroke(SHAPES[shapeName], seed)));
}

function measureAreaSqFt(contour: Contour): number {
  return convertSqNmToSqFeet(measureSignedAreaSqNm(contour));
}

describe('fitOutline', () => {
  it.each([
    ['rectangle', 4, 0],
    ['square', 4, 0],
    ['walkway', 4, 0],
    ['triangle', 3, 0],
    ['trapezoid', 4, 0],
    ['lShape', 6, 0],
    ['notchedRectangle', 6, 0],
    ['uShape', 8, 0],
    ['chamferedPatio', 6, 0],
    ['dShape', 4, 1],
    ['semicircle', 3, 2],
    ['bowedPatio', 4, 1],
    ['circle', 4, 4],
  ] as const)('fits a %s with %i edges and %i arcs', (shapeName, edgeCount, arcCount) => {
    for (const { outline, arcs } of listFits(shapeName)) {
      expect([outline.length, arcs.length]).toEqual([edgeCount, arcCount]);
    }
  });

  it.each([
    ['rectangle', 240],
    ['walkway', 96],
    ['triangle', 150],
    ['lShape', 272],
    ['uShape', 312],
    ['dShape', 217],
    ['semicircle', 157],
    ['roundedPatio', 293],
    ['kidney', 227],
    ['circle', 154],
  ] as const)('fits a %s counter-clockwise within 5%% of %i ft²', (shapeName, areaSqFt) => {
    for (const contour of listFits(shapeName)) {
      expect(Math.abs(measureAreaSqFt(contour) / areaSqFt - 1)).toBeLessThan(0.05);
    }
  });

  it.each(['roundedPatio', 'kidney'] as const)('fits a %s with arcs and few edges', (shapeName) => {
    for (const { outline, arcs } of listFits(shapeName)) {
      expect(arcs.length).toBeGreaterThan(0);
      expect(outline.length).toBeLessThanOrEqual(6);
    }
  });

  it('makes a nearly level shape exactly level', () => {
    const edges = listFits('lShape').flatMap(listEdges);

    expect(edges.filter(({ start, end }) => start.x !== end.x && start.y !== end.y)).toEqual([]);
  });

  it('squares a rectangle that is rotated by 30° without leveling it', () => {
    const outline = [
      { x: 0, y: 0 },
      { x: 17.3, y: 10 },
      { x: 11.3, y: 20.4 },
      { x: -6, y: 10.4 },
    ];

    const edges = listEdges(requireFit(createStroke({ outline, arcs: [] }, 1)));

    const axesDeg = edges.map(
      ({ start, end }) =>
        ((Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI + 360) % 90,
    );
    expect(Math.max(...axesDeg) - Math.min(...axesDeg)).toBeCloseTo(0, 9);
    expect(Math.min(...axesDeg)).toBeCloseTo(30, -1);
  });

  it('fits a circle with four bulges of tan 22.5°', () => {
    const { arcs } = requireFit(createStroke(SHAPES.circle, 1));

    expect(arcs.map(({ bulge }) => bulge)).toEqual(Array(4).fill(Math.tan(Math.PI / 8)));
  });

  it.each([0.1, 30])('scales the fit with a stroke scaled by %d', (scale) => {
    const stroke = createStroke(SHAPES.dShape, 1);

    const scaledFit = requireFit(stroke.map(({ x, y }) => ({ x: x * scale, y: y * scale })));

    expect(measureAreaSqFt(scaledFit) / scale ** 2).toBeCloseTo(
      measureAreaSqFt(requireFit(stroke)),
    );
  });

  it('closes a stroke that omits a short side', () => {
    const contour = requireFit(SHAPES.walkway.outline);

    expect(contour.outline).toHaveLength(4);
  });

  it.each([
    ['an empty stroke', []],
    ['a single point', [{ x: 3, y: 4 }]],
    [
      'a dot with tremor',
      SEEDS.map((index) => ({ x: Math.cos(index) / 20, y: Math.sin(index) / 20 })),
    ],
    ['a straight line', SEEDS.map((index) => ({ x: index, y: index / 2 + Math.sin(index) / 10 }))],
    [
      'a retraced line',
      SEEDS.map((index) => ({ x: Math.abs(index - 6), y: Math.sin(index) / 20 })),
    ],
    ['a coordinate that is not a number', [...SHAPES.square.outline, { x: NaN, y: 0 }]],
  ])('returns null for %s', (_, stroke) => {
    expect(fitOutline(stroke)).toBeNull();
  });

  it('returns null for a figure eight', () => {
    for (const seed of SEEDS) {
      expect(fitOutline(createStroke(SHAPES.figureEight, seed))).toBeNull();
    }
  });
});
