import fc from 'fast-check';

import type { Job, PourDetails } from '../../../src/utils/api/generated/types.gen';
import { calculateOrder } from '../../../src/utils/takeoff/calculateOrder';
import { hasShortLoad } from '../../../src/utils/takeoff/order/loads';
import type { PourOrder } from '../../../src/utils/takeoff/order/order';
import { createFoundation, createJobWith, createRectangleSlab } from '../../fixtures/elements';

const POUR_DETAILS: PourDetails = {
  pourNumber: 1,
  name: '',
  date: null,
  mixNote: null,
  wastePct: null,
  isSplitEvenly: false,
};

/** A strip 27 ft wide and 12 in thick holds one cubic yard per foot of length. */
function calculatePourOf(volumeYd: number, overrides: Partial<Job> = {}): PourOrder | undefined {
  const slab = createRectangleSlab(volumeYd, 27, { thicknessIn: 12 });
  return calculateOrder(createJobWith([slab], { wastePct: 0, ...overrides })).pours[0];
}

describe('rounding', () => {
  test('rounds 7.78 yd³ up to 8.00', () => {
    expect(calculateOrder(createJobWith([createRectangleSlab(30, 20)]))).toMatchObject({
      withWasteYd: expect.closeTo(7.7778, 4),
      orderedYd: 8,
    });
  });

  test('reads a waste of 1.1% as the decimal typed', () => {
    expect(calculatePourOf(250, { wastePct: 1.1 })?.orderedYd).toBe(252.75);
  });

  test('rounds once for all elements of a pour', () => {
    const pad = createRectangleSlab(2, 2);
    expect(calculateOrder(createJobWith([pad, pad, pad])).orderedYd).toBe(0.25);
  });

  test('rounds each pour separately', () => {
    const pad = createRectangleSlab(2, 2);
    expect(calculateOrder(createJobWith([pad, { ...pad, pourNumber: 2 }])).orderedYd).toBe(0.5);
  });

  test('orders at least the volume with waste, and less than a quarter yard more', () => {
    const sixteenths = fc.integer({ min: 1, max: 200 * 192 });
    const halfInches = fc.integer({ min: 4, max: 48 });
    const tenthsPct = fc.integer({ min: 0, max: 300 });
    // A quarter yard in units of (1/16 in)² × 1/2 in × 1/1000.
    const quarterYard = 11_664n * 256n * 2n * 1000n;
    fc.assert(
      fc.property(sixteenths, sixteenths, halfInches, tenthsPct, (length, width, depth, waste) => {
        const slab = createRectangleSlab(length / 192, width / 192, { thicknessIn: depth / 2 });
        const { orderedYd } = calculateOrder(createJobWith([slab], { wastePct: waste / 10 }));
        const needed = BigInt(length * width) * BigInt(depth * (1000 + waste));
        const surplus = BigInt(orderedYd * 4) * quarterYard - needed;
        return surplus >= 0n && surplus < quarterYard;
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('adds nothing to a volume that is exactly on a quarter yard', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 2000 }), (quarterCount) => {
        // Each 4 in of length, at 40'-6" wide and 6 in thick, is a quarter yard.
        const slab = createRectangleSlab(quarterCount / 3, 40.5, { thicknessIn: 6 });
        const { orderedYd } = calculateOrder(createJobWith([slab], { wastePct: 0 }));
        return orderedYd === quarterCount / 4;
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('pours', () => {
  test('orders nothing for a job without elements', () => {
    expect(calculateOrder(createJobWith([]))).toMatchObject({ orderedYd: 0, pours: [] });
  });

  test('omits the pour of a wall with no height', () => {
    const footing = createFoundation({ wallHeightIn: 0, wallPourNumber: 2 });
    expect(calculateOrder(createJobWith([footing])).pours).toHaveLength(1);
  });

  test('lets a pour override the waste with 0%', () => {
    const pours = [{ ...POUR_DETAILS, wastePct: 0 }];
    expect(calculatePourOf(4, { wastePct: 10, pours })?.orderedYd).toBe(4);
  });

  test('reports what half an inch more depth takes', () => {
    const order = calculateOrder(createJobWith([createRectangleSlab(30, 20)]));
    expect(order.extraHalfInchYd).toBeCloseTo(0.9259, 4);
  });

  test('lists thickened edges of one section as one term of the volume', () => {
    const thickEdges = [0, 1].map((edgeIndex) => ({ edgeIndex, widthIn: 12, depthIn: 16 }));
    const order = calculateOrder(createJobWith([createRectangleSlab(18, 9, { thickEdges })]));
    expect(order.elements[0]?.volumeParts).toMatchObject([
      { kind: 'slab', areaSqFt: 162, thicknessIn: 4, exactYd: 2 },
      { kind: 'thickEdge', lengthFt: 27, widthIn: 12, extraDepthIn: 12, exactYd: 1 },
    ]);
  });
});

describe('bags', () => {
  test('counts each bag size for a cubic yard', () => {
    expect(calculatePourOf(1)).toMatchObject({
      bagCount40Lb: 90,
      bagCount60Lb: 60,
      bagCount80Lb: 45,
    });
  });

  test.each([
    [2, true],
    [2.1, false],
  ])('for %d yd³, offering bags is %s', (volumeYd, expected) => {
    expect(calculatePourOf(volumeYd)?.isBagMixPractical).toBe(expected);
  });
});

describe('loads', () => {
  test('splits 12 yd³ into 10 and 2', () => {
    expect(calculatePourOf(12)?.loads).toEqual([
      { loadYd: 10, truckCount: 1 },
      { loadYd: 2, truckCount: 1 },
    ]);
  });

  test('fills five trucks of 8.2 yd³ with exactly 41 yd³', () => {
    expect(calculatePourOf(41, { truckCapacityYd: 8.2 })?.loads).toEqual([
      { loadYd: 8.2, truckCount: 5 },
    ]);
  });

  test('splits 12.25 yd³ evenly into 6.25 and 6', () => {
    const pours = [{ ...POUR_DETAILS, isSplitEvenly: true }];
    expect(calculatePourOf(12.25, { pours })?.loads).toEqual([
      { loadYd: 6.25, truckCount: 1 },
      { loadYd: 6, truckCount: 1 },
    ]);
  });

  test('keeps an even load within a capacity of 8.2 yd³', () => {
    expect(calculatePourOf(16.25, { truckCapacityYd: 8.2 })?.evenLoads).toEqual([
      { loadYd: 8.125, truckCount: 2 },
    ]);
  });

  test.each([
    [14.75, true],
    [15, false],
  ])('for %d yd³, a last load under 5 yd³ is %s', (volumeYd, expected) => {
    expect(hasShortLoad(calculatePourOf(volumeYd)?.loads ?? [], 5)).toBe(expected);
  });
});
