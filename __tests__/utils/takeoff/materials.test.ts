import type { JobElement } from '../../../src/utils/api/generated/types.gen';
import { createCircleContour, createRectangleContour } from '../../../src/utils/geometry/shapes';
import { calculateTakeoff } from '../../../src/utils/takeoff/calculateTakeoff';
import { layOutControlJoints } from '../../../src/utils/takeoff/slab/controlJoints';
import { listDiagonals } from '../../../src/utils/takeoff/slab/diagonals';
import type { Takeoff } from '../../../src/utils/takeoff/takeoff';
import {
  createFoundation,
  createJobWith,
  createPolygonSlab,
  createRectangleSlab,
} from '../../fixtures/elements';

const L_SHAPE = '0,0 20,0 20,10 10,10 10,20 0,20';

function calculateFor(...elements: JobElement[]): Takeoff {
  return calculateTakeoff(createJobWith(elements));
}

describe('forms', () => {
  test.each([
    [4, '2x4', 40],
    [4.5, '2x6', 40],
    [8, '2x8', 40],
    [10, '2x10', 40],
    [12, '2x12', 40],
    [13, '2x12', 80],
  ])('forms a 10 ft square, %d in thick, with %s, %d ft', (thicknessIn, boardName, lengthFt) => {
    expect(calculateFor(createRectangleSlab(10, 10, { thicknessIn })).formBoards).toEqual([
      { boardName, lengthFt },
    ]);
  });

  test('forms a thickened edge with its own board', () => {
    const thickEdges = [{ edgeIndex: 0, widthIn: 12, depthIn: 10 }];
    expect(calculateFor(createRectangleSlab(30, 20, { thickEdges })).formBoards).toEqual([
      { boardName: '2x4', lengthFt: 70 },
      { boardName: '2x10', lengthFt: 30 },
    ]);
  });

  test('adds up the same board across elements', () => {
    const slab = createRectangleSlab(10, 10, { thicknessIn: 8 });
    expect(calculateFor(slab, createFoundation()).formBoards).toEqual([
      { boardName: '2x8', lengthFt: 312 },
    ]);
  });

  test('counts a stake per 3 ft and one per edge', () => {
    expect(calculateFor(createRectangleSlab(30, 20)).stakeCount).toBe(38);
  });

  test('counts no stakes for an unformed edge', () => {
    expect(calculateFor(createRectangleSlab(30, 20, { unformedEdgeIndexes: [0] })).stakeCount).toBe(
      27,
    );
  });

  test('stands wall panels upright where that takes fewer', () => {
    const segments = [{ lengthFt: 10, angleDeg: 0, pops: [] }];
    const wall = createFoundation({ segments, isClosed: false, wallHeightIn: 96 });
    expect(calculateFor(wall).panelCount).toBe(10);
  });
});

describe('materials by area, for 600 ft²', () => {
  test('lists none for a plain slab', () => {
    expect(calculateFor(createRectangleSlab(30, 20))).toMatchObject({
      chairCount: 0,
      meshSheetCount: 0,
      vaporBarrierSqFt: 0,
      gravelYd: 0,
    });
  });

  test.each([{ barSize: '#4' as const }, { hasWireMesh: true }])(
    'counts 67 chairs for %j',
    (steel) => {
      expect(calculateFor(createRectangleSlab(30, 20, steel)).chairCount).toBe(67);
    },
  );

  test('counts 15 sheets of mesh', () => {
    expect(calculateFor(createRectangleSlab(30, 20, { hasWireMesh: true })).meshSheetCount).toBe(
      15,
    );
  });

  test('adds 10% to the vapor barrier', () => {
    const slab = createRectangleSlab(30, 20, { hasVaporBarrier: true });
    expect(calculateFor(slab).vaporBarrierSqFt).toBe(660);
  });

  test('weighs gravel with 20% for compaction', () => {
    expect(calculateFor(createRectangleSlab(30, 20, { gravelDepthIn: 5.4 }))).toMatchObject({
      gravelYd: 10,
      gravelTons: 18,
    });
  });
});

describe('bolts', () => {
  test('counts only thickened edges', () => {
    const thickEdges = [{ edgeIndex: 0, widthIn: 12, depthIn: 12 }];
    expect(
      calculateFor(createRectangleSlab(30, 20, { thickEdges, boltSpacingIn: 72 })).boltCount,
    ).toBe(7);
  });

  test('counts none without a thickened edge', () => {
    expect(calculateFor(createRectangleSlab(30, 20, { boltSpacingIn: 72 })).boltCount).toBe(0);
  });
});

describe('control joints', () => {
  test('divides a 4 in slab into panels of at most 10 ft', () => {
    expect(layOutControlJoints(createRectangleSlab(30, 16).params).summary).toEqual({
      maxSpacingFt: 10,
      columnCount: 3,
      rowCount: 2,
      panelLengthFt: 10,
      panelWidthFt: 8,
      sawCutFt: 62,
      cutDepthIn: 1,
    });
  });

  test('limits the panels of a thick slab to 15 ft', () => {
    const { params } = createRectangleSlab(30, 20, { thicknessIn: 12 });
    expect(layOutControlJoints(params).summary.maxSpacingFt).toBe(15);
  });

  test('cuts no joint in a single panel', () => {
    expect(layOutControlJoints(createRectangleSlab(10, 10).params).segments).toEqual([]);
  });

  test('cuts no joint along an edge', () => {
    expect(calculateFor(createPolygonSlab(L_SHAPE)).sawCutFt).toBe(20);
  });

  test('stops a joint at a cutout', () => {
    const cutouts = [createRectangleContour({ x: 8, y: 3 }, 4, 4)];
    expect(calculateFor(createRectangleSlab(20, 10, { cutouts })).sawCutFt).toBe(6);
  });
});

describe('diagonals', () => {
  test('rounds the diagonal of 30 × 20 ft to 36 ft 11/16 in', () => {
    expect(listDiagonals(createRectangleSlab(30, 20).params)).toEqual([
      { cornerIndex: 2, spanXFt: 30, spanYFt: 20, lengthFt: 6923 / 192 },
    ]);
  });

  test('measures to every corner but the neighbors of the first', () => {
    const diagonals = listDiagonals(createPolygonSlab(L_SHAPE).params);
    expect(diagonals.map((diagonal) => diagonal.cornerIndex)).toEqual([2, 3, 4]);
  });

  test('lists none for a circle', () => {
    const circle = { shape: 'circle' as const, ...createCircleContour({ x: 6, y: 6 }, 12) };
    expect(listDiagonals(createRectangleSlab(12, 12, circle).params)).toEqual([]);
  });
});
