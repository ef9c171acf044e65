import fc from 'fast-check';

import { createCircleContour } from '../../../src/utils/geometry/shapes';
import { calculateTakeoff } from '../../../src/utils/takeoff/calculateTakeoff';
import { packPieces } from '../../../src/utils/takeoff/rebar/cutList';
import { layOutSlabGrid } from '../../../src/utils/takeoff/slab/slabGrid';
import { NM_PER_INCH } from '../../../src/utils/units/nanometers';
import { createJobWith, createPiers, createRectangleSlab } from '../../fixtures/elements';

const GRID_AT_12_IN = { barSize: '#4' as const, barSpacingXIn: 12, barSpacingYIn: 12 };

/** First-fit decreasing as defined, one piece at a time. Returns each stick's offcut. */
function packNaively(lengthsIn: number[]): number[] {
  const offcutsIn: number[] = [];
  for (const lengthIn of [...lengthsIn].sort((a, b) => b - a)) {
    const fittingIndex = offcutsIn.findIndex((offcutIn) => offcutIn >= lengthIn);
    const index = fittingIndex < 0 ? offcutsIn.length : fittingIndex;
    offcutsIn[index] = (offcutsIn[index] ?? 240) - lengthIn;
  }
  return offcutsIn;
}

function packInGroups(lengthsIn: number[]): number[] {
  const countsByLengthNm = new Map<number, number>();
  for (const lengthNm of lengthsIn.map((lengthIn) => lengthIn * NM_PER_INCH)) {
    countsByLengthNm.set(lengthNm, (countsByLengthNm.get(lengthNm) ?? 0) + 1);
  }
  return packPieces(countsByLengthNm).flatMap(({ stickCount, offcutFt }) =>
    Array<number>(stickCount).fill(Math.round(offcutFt * 12)),
  );
}

describe('grid', () => {
  test('keeps the first bar 3 in from the edges', () => {
    expect(layOutSlabGrid(createRectangleSlab(30, 20, GRID_AT_12_IN).params)[0]).toMatchObject({
      start: { x: 0.25, y: 0.25 },
      end: { x: 29.75, y: 0.25 },
    });
  });

  test('centers one bar in a span of 6 in', () => {
    expect(layOutSlabGrid(createRectangleSlab(10, 0.5, GRID_AT_12_IN).params)).toMatchObject([
      { start: { x: 0.25, y: 0.25 }, end: { x: 9.75, y: 0.25 } },
    ]);
  });

  test.each([
    [18, 11],
    [17, 0],
  ])('a strip %d in wide has %d cross bars', (widthIn, expectedCount) => {
    const bars = layOutSlabGrid(createRectangleSlab(10, widthIn / 12, GRID_AT_12_IN).params);
    expect(bars.filter((bar) => bar.axis === 'y')).toHaveLength(expectedCount);
  });

  test('runs a bar through two vertices of a circle in one piece', () => {
    const circle = createCircleContour({ x: 0, y: 0 }, 10.5);
    const { params } = createRectangleSlab(1, 1, { ...circle, ...GRID_AT_12_IN });
    expect(layOutSlabGrid(params).filter((bar) => bar.start.y === 0)).toMatchObject([
      { start: { x: -5 }, end: { x: 5 } },
    ]);
  });
});

describe('takeoff', () => {
  const slab = createRectangleSlab(30, 20, GRID_AT_12_IN);

  test('groups the bars of an element by role', () => {
    expect(calculateTakeoff(createJobWith([slab])).elements[0]?.barGroups).toMatchObject([
      { role: 'gridAlongX', barCount: 21, maxLengthFt: 29.5, lapCount: 21, totalLengthFt: 661.5 },
      { role: 'gridAlongY', barCount: 31, maxLengthFt: 19.5, lapCount: 0, totalLengthFt: 604.5 },
    ]);
  });

  test('lists whole sticks, then the cutting patterns', () => {
    expect(calculateTakeoff(createJobWith([slab])).rebar[0]?.cuttingPatterns).toEqual([
      { stickCount: 21, pieces: [{ lengthFt: 20, count: 1 }], offcutFt: 0 },
      { stickCount: 31, pieces: [{ lengthFt: 19.5, count: 1 }], offcutFt: 0.5 },
      { stickCount: 21, pieces: [{ lengthFt: 11.5, count: 1 }], offcutFt: 8.5 },
    ]);
  });

  test.each([
    ['cutList', 73],
    ['length', 64],
  ] as const)('orders by %s: %d sticks', (stickBasis, expectedCount) => {
    const { rebar } = calculateTakeoff(createJobWith([slab], { stickBasis }));
    expect(rebar[0]?.orderedStickCount).toBe(expectedCount);
  });

  test('applies a new lap to an element that was already calculated', () => {
    calculateTakeoff(createJobWith([slab]));
    const { rebar } = calculateTakeoff(createJobWith([slab], { lapOverridesIn: { '#4': 30 } }));
    expect(rebar[0]?.totalLengthFt).toBe(1276.5);
  });

  test('lengthens the legs of corner bars to a lap over 24 in', () => {
    const thickEdges = [3, 0].map((edgeIndex) => ({ edgeIndex, widthIn: 12, depthIn: 12 }));
    const job = createJobWith([createRectangleSlab(10, 10, { thickEdges })], {
      lapOverridesIn: { '#4': 30 },
    });
    expect(calculateTakeoff(job).elements[0]?.barGroups).toContainEqual(
      expect.objectContaining({ role: 'corner', barCount: 2, maxLengthFt: 5 }),
    );
  });

  test('counts no ties in a pier without verticals', () => {
    expect(calculateTakeoff(createJobWith([createPiers({ verticalBarCount: 0 })])).rebar).toEqual(
      [],
    );
  });

  test('counts a 1,000 ft square with bars at 2 in', () => {
    const grid = { ...GRID_AT_12_IN, barSpacingXIn: 2, barSpacingYIn: 2 };
    // 11,996 bars, each of 55 sticks and a 9.5 ft piece, of which a stick yields two.
    expect(
      calculateTakeoff(createJobWith([createRectangleSlab(1000, 1000, grid)])).rebar,
    ).toMatchObject([{ barCount: 11_996, totalLengthFt: 13_309_562, cutListStickCount: 665_778 }]);
  });
});

test('the cut list equals first-fit decreasing done piece by piece', () => {
  const equalPieces = fc.tuple(fc.integer({ min: 1, max: 240 }), fc.integer({ min: 1, max: 15 }));
  fc.assert(
    fc.property(fc.array(equalPieces, { maxLength: 25, size: 'max' }), (groups) => {
      const lengthsIn = groups.flatMap(([lengthIn, count]) => Array<number>(count).fill(lengthIn));
      expect(packInGroups(lengthsIn)).toEqual(packNaively(lengthsIn));
    }),
    { seed: 1 },
  );
});
