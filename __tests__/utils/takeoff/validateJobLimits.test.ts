import type { JobElement } from '../../../src/utils/api/generated/types.gen';
import { zJob } from '../../../src/utils/api/generated/zod.gen';
import { createRectangleContour } from '../../../src/utils/geometry/shapes';
import { calculateTakeoff } from '../../../src/utils/takeoff/calculateTakeoff';
import { validateJobLimits } from '../../../src/utils/takeoff/validateJobLimits';
import { createJobWith, createPiers, createRectangleSlab } from '../../fixtures/elements';

/** Ten slots cut each of 6,000 lines into 11 bars. */
const SLOTTED_SLAB = createRectangleSlab(1000, 1000, {
  barSize: '#4',
  barSpacingYIn: 2,
  cutouts: Array.from({ length: 10 }, (_, index) =>
    createRectangleContour({ x: 50 + 90 * index, y: 1 }, 1, 998),
  ),
});

function createPads(count: number): JobElement[] {
  return Array<JobElement>(count).fill(createRectangleSlab(4, 4));
}

test('accepts 100 elements', () => {
  expect(validateJobLimits(createJobWith(createPads(100)))).toEqual([]);
});

test('refuses 101 elements', () => {
  expect(validateJobLimits(createJobWith(createPads(101)))).toEqual([
    { code: 'tooManyElements', limit: 100 },
  ]);
});

test.each([100, 101])('agrees with the API schema on %d elements', (count) => {
  const job = createJobWith(createPads(count));
  expect(validateJobLimits(job).length === 0).toBe(zJob.safeParse(job).success);
});

describe('bars', () => {
  // 500 piers, each with 45 verticals and 5 ties.
  const piers = createPiers({ pierCount: 500, verticalBarCount: 45 });

  test('accepts 50,000', () => {
    expect(validateJobLimits(createJobWith([piers, piers]))).toEqual([]);
  });

  test('refuses more than 50,000 across elements', () => {
    expect(validateJobLimits(createJobWith([piers, piers, createPiers()]))).toEqual([
      { code: 'tooManyBars', limit: 50_000 },
    ]);
  });

  test('refuses more than 50,000 in one grid', () => {
    expect(validateJobLimits(createJobWith([SLOTTED_SLAB]))).toMatchObject([
      { code: 'tooManyBars' },
    ]);
  });

  test('never returns a takeoff of a grid that is laid out in part', () => {
    expect(() => calculateTakeoff(createJobWith([SLOTTED_SLAB]))).toThrow(RangeError);
  });
});
