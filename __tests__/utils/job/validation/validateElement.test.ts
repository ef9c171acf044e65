import type {
  FoundationElement,
  JobElement,
  Pop,
} from '../../../../src/utils/api/generated/types.gen';
import { validateElement } from '../../../../src/utils/job/validation/validateElement';
import {
  createFoundation,
  createPiers,
  createSegment,
  createSteps,
} from '../../../fixtures/elements';

function listCodes(element: JobElement): string[] {
  return validateElement(element).map((issue) => issue.code);
}

function createWalls(lengthsFt: number[], isClosed = true): FoundationElement {
  return createFoundation({
    segments: lengthsFt.map((lengthFt) => createSegment(lengthFt)),
    isClosed,
  });
}

function createFoundationWithPops(...pops: Partial<Pop>[]): FoundationElement {
  const firstPops = pops.map((pop): Pop => ({
    type: 'out',
    offsetFt: 5,
    widthFt: 5,
    depthFt: 2,
    ...pop,
  }));
  const segments = [
    createSegment(40, 90, firstPops),
    createSegment(28),
    createSegment(40),
    createSegment(28),
  ];
  return createFoundation({ segments });
}

describe('foundation', () => {
  test('accepts a closing gap of exactly 1 in', () => {
    expect(listCodes(createWalls([40, 28, 40, 27 + 11 / 12]))).toEqual([]);
  });

  test('reports a larger closing gap', () => {
    expect(validateElement(createWalls([40, 28, 40, 26]))).toEqual([
      { code: 'outlineNotClosed', path: ['segments'], gapFt: 2 },
    ]);
  });

  test('accepts any gap in an open wall', () => {
    expect(listCodes(createWalls([40, 28, 40], false))).toEqual([]);
  });

  test('refuses an open wall that crosses itself', () => {
    expect(listCodes(createWalls([10, 5, 5, 10], false))).toEqual(['selfIntersection']);
  });

  test('refuses a wall that reverses on itself', () => {
    const segments = [createSegment(10, 180), createSegment(5)];
    expect(listCodes(createFoundation({ segments, isClosed: false }))).toEqual([
      'selfIntersection',
    ]);
  });

  test('refuses walls that extend over 1,000 ft', () => {
    const segments = [createSegment(600, 0), createSegment(600)];
    expect(listCodes(createFoundation({ segments, isClosed: false }))).toEqual(['planTooLarge']);
  });

  test.each([0, 35])('refuses a pop at %d ft, which reaches a corner', (offsetFt) => {
    expect(validateElement(createFoundationWithPops({ offsetFt }))).toEqual([
      { code: 'popOutsideSegment', path: ['segments', 0, 'pops', 0] },
    ]);
  });

  test('refuses pops that touch', () => {
    expect(listCodes(createFoundationWithPops({ offsetFt: 5 }, { offsetFt: 10 }))).toEqual([
      'popsOverlap',
    ]);
  });

  test('accepts pops that are listed out of order', () => {
    expect(listCodes(createFoundationWithPops({ offsetFt: 20 }, { offsetFt: 5 }))).toEqual([]);
  });

  test('refuses a pop-in that reaches the opposite wall', () => {
    expect(listCodes(createFoundationWithPops({ type: 'in', depthFt: 28 }))).toEqual([
      'selfIntersection',
    ]);
  });

  test('refuses a footing narrower than its wall', () => {
    expect(listCodes(createFoundation({ footingWidthIn: 7 }))).toEqual(['footingTooNarrow']);
  });

  test('accepts a narrow footing without a wall', () => {
    expect(listCodes(createFoundation({ footingWidthIn: 7, wallHeightIn: 0 }))).toEqual([]);
  });

  test('refuses an interior footing under 12 in long', () => {
    const interiorFootings = [{ lengthFt: 0.9, widthIn: 12, depthIn: 8 }];
    expect(validateElement(createFoundation({ interiorFootings }))).toMatchObject([
      { code: 'tooSmall', path: ['interiorFootings', 0, 'lengthFt'], limit: 1 },
    ]);
  });
});

describe('steps', () => {
  test('refuses a flight on grade with a base under 2 in', () => {
    expect(
      validateElement(createSteps({ supportType: 'onGrade', baseThicknessIn: 1 })),
    ).toMatchObject([{ code: 'tooSmall', path: ['flights', 0, 'baseThicknessIn'], limit: 2 }]);
  });

  test('refuses 51 risers', () => {
    expect(validateElement(createSteps({ riserCount: 51 }))).toMatchObject([
      { code: 'tooLarge', limit: 50 },
    ]);
  });
});

describe('piers', () => {
  test('refuses a reinforced pier under 8 in wide', () => {
    expect(validateElement(createPiers({ sizeIn: 7 }))).toMatchObject([
      { code: 'tooSmall', path: ['sizeIn'], limit: 8 },
    ]);
  });

  test('refuses a reinforced pier under 12 in deep', () => {
    expect(validateElement(createPiers({ depthFt: 0.9 }))).toMatchObject([
      { code: 'tooSmall', path: ['depthFt'], limit: 1 },
    ]);
  });

  test('accepts a small pier without rebar', () => {
    expect(listCodes(createPiers({ sizeIn: 6, verticalBarCount: 0 }))).toEqual([]);
  });
});
