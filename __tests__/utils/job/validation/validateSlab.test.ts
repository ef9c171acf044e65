import type { Cutout, SlabElement } from '../../../../src/utils/api/generated/types.gen';
import { createCircleContour, createRectangleContour } from '../../../../src/utils/geometry/shapes';
import { validateElement } from '../../../../src/utils/job/validation/validateElement';
import { createPolygonSlab, createRectangleSlab } from '../../../fixtures/elements';

function listCodes(slab: SlabElement): string[] {
  return validateElement(slab).map((issue) => issue.code);
}

function createSquare(x: number, y: number, sizeFt: number): Cutout {
  return createRectangleContour({ x, y }, sizeFt, sizeFt);
}

function createRound(x: number, y: number, diameterFt: number): Cutout {
  return createCircleContour({ x, y }, diameterFt);
}

function createRegularPolygon(pointCount: number): SlabElement {
  const points = Array.from({ length: pointCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / pointCount;
    return `${50 * Math.cos(angleRad)},${50 * Math.sin(angleRad)}`;
  });
  return createPolygonSlab(points.join(' '));
}

describe('ranges', () => {
  test('names the minimum thickness', () => {
    expect(validateElement(createRectangleSlab(10, 10, { thicknessIn: 0 }))).toEqual([
      { code: 'tooSmall', path: ['thicknessIn'], limit: 2, isInclusive: true },
    ]);
  });

  test('names the maximum spacing', () => {
    expect(validateElement(createRectangleSlab(10, 10, { barSpacingXIn: 145 }))).toEqual([
      { code: 'tooLarge', path: ['barSpacingXIn'], limit: 144 },
    ]);
  });

  test('refuses a value that is not a number', () => {
    expect(listCodes(createRectangleSlab(10, 10, { thicknessIn: NaN }))).toEqual(['invalidValue']);
  });

  test('accepts 200 points', () => {
    expect(listCodes(createRegularPolygon(200))).toEqual([]);
  });

  test('refuses 201 points', () => {
    expect(validateElement(createRegularPolygon(201))).toEqual([
      { code: 'tooManyEntries', path: ['outline'], limit: 200 },
    ]);
  });

  test('accepts a circle of 1,000 ft', () => {
    expect(listCodes(createRectangleSlab(1, 1, createRound(500, 500, 1000)))).toEqual([]);
  });

  test('includes arcs in the plan extent', () => {
    const slab = createRectangleSlab(1000, 10, { arcs: [{ edgeIndex: 1, bulge: 0.5 }] });
    expect(validateElement(slab)).toEqual([
      { code: 'planTooLarge', path: ['outline'], limitFt: 1000 },
    ]);
  });
});

describe('outline', () => {
  test.each([
    ['clockwise points', '0,0 0,10 10,10 10,0'],
    ['a point within a straight side', '0,0 5,0 10,0 10,10'],
  ])('accepts %s', (_, points) => {
    expect(listCodes(createPolygonSlab(points))).toEqual([]);
  });

  test.each([
    ['two points', '0,0 10,0', 'tooFewPoints'],
    ['two distinct points', '0,0 10,0 10,0', 'tooFewPoints'],
    ['a repeated point', '0,0 10,0 10,0 10,10', 'duplicatePoint'],
    ['crossing sides', '0,0 10,10 10,0 0,10', 'selfIntersection'],
    ['a corner that touches a side', '0,0 10,0 10,10 5,0 0,10', 'selfIntersection'],
    ['a side that reverses along the one before', '0,0 10,0 5,0 5,5', 'selfIntersection'],
    ['collinear points', '0,0 5,0 10,0', 'selfIntersection'],
  ])('refuses %s', (_, points, expectedCode) => {
    expect(listCodes(createPolygonSlab(points))).toEqual([expectedCode]);
  });

  test('accepts half circles that are tangent to their neighbors', () => {
    const arcs = [1, 3].map((edgeIndex) => ({ edgeIndex, bulge: 1 }));
    expect(listCodes(createRectangleSlab(20.3, 10.7, { arcs }))).toEqual([]);
  });

  test('refuses an arc that crosses the opposite side', () => {
    const arcs = [{ edgeIndex: 0, bulge: -0.5 }];
    expect(listCodes(createRectangleSlab(20, 4, { arcs }))).toEqual(['selfIntersection']);
  });

  test('refuses neighboring arcs that cross', () => {
    const arcs = [0, 1].map((edgeIndex) => ({ edgeIndex, bulge: -0.6 }));
    expect(listCodes(createRectangleSlab(10, 10, { arcs }))).toEqual(['selfIntersection']);
  });

  test('refuses an inward arc that encloses the other sides', () => {
    const slab = createPolygonSlab('0,0 10,0 5,1', { arcs: [{ edgeIndex: 0, bulge: -1 }] });
    expect(listCodes(slab)).toEqual(['noArea']);
  });
});

describe('thickened edges', () => {
  const thickEdge = { edgeIndex: 0, widthIn: 12, depthIn: 12 };

  test('refuses a depth equal to the thickness', () => {
    const thickEdges = [{ ...thickEdge, depthIn: 4 }];
    expect(validateElement(createRectangleSlab(10, 10, { thickEdges }))).toEqual([
      { code: 'thickEdgeTooShallow', path: ['thickEdges', 0, 'depthIn'], thicknessIn: 4 },
    ]);
  });

  test.each([
    ['an edge that does not exist', [{ ...thickEdge, edgeIndex: 4 }]],
    ['the same edge twice', [thickEdge, thickEdge]],
  ])('refuses %s', (_, thickEdges) => {
    expect(listCodes(createRectangleSlab(10, 10, { thickEdges }))).toEqual(['invalidValue']);
  });
});

describe('cutouts in a 20 ft square', () => {
  test('accepts cutouts that are inside and apart', () => {
    const cutouts = [createSquare(1, 1, 4), createRound(10, 10, 6)];
    expect(listCodes(createRectangleSlab(20, 20, { cutouts }))).toEqual([]);
  });

  test.each([
    ['outside the outline', createSquare(30, 30, 2)],
    ['across the outline', createSquare(19, 5, 2)],
    ['on the outline', createSquare(0, 5, 2)],
    ['tangent to the outline', createRound(17, 10, 6)],
    ['around the outline', createSquare(-1, -1, 22)],
  ])('refuses a cutout %s', (_, cutout) => {
    expect(validateElement(createRectangleSlab(20, 20, { cutouts: [cutout] }))).toEqual([
      { code: 'cutoutOutside', path: ['cutouts', 0] },
    ]);
  });

  test.each([
    ['overlaps', createRound(13, 11, 6)],
    ['touches', createRound(13, 14, 4)],
    ['equals', createRound(10, 10, 6)],
    ['is inside', createSquare(9, 9, 1)],
  ])('refuses a cutout that %s another', (_, cutout) => {
    const cutouts = [createRound(10, 10, 6), cutout];
    expect(validateElement(createRectangleSlab(20, 20, { cutouts }))).toEqual([
      { code: 'cutoutsOverlap', path: ['cutouts', 1] },
    ]);
  });
});
