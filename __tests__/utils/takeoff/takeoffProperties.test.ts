import fc from 'fast-check';

import type { JobElement, Pop } from '../../../src/utils/api/generated/types.gen';
import { sumBy } from '../../../src/utils/takeoff/arithmetic';
import { calculateTakeoff } from '../../../src/utils/takeoff/calculateTakeoff';
import { measureFoundation } from '../../../src/utils/takeoff/foundation/foundationGeometry';
import { packPieces } from '../../../src/utils/takeoff/rebar/cutList';
import type { Takeoff } from '../../../src/utils/takeoff/takeoff';
import { convertFeetToNm, NM_PER_INCH } from '../../../src/utils/units/nanometers';
import { CASE_JOBS } from '../../fixtures/caseJobs';
import { createFoundation, createJobWith, createSegment } from '../../fixtures/elements';

const OPTIONS = { seed: 1 };
const STICK_NM = 240 * NM_PER_INCH;

function generateLengthFt(minIn: number, maxIn: number): fc.Arbitrary<number> {
  return fc.integer({ min: minIn, max: maxIn }).map((lengthIn) => lengthIn / 12);
}

const elementLists = fc.shuffledSubarray(
  CASE_JOBS.flatMap((job) => job.elements).map((element, index) => ({
    ...element,
    id: `element-${index}`,
  })),
  { minLength: 2, maxLength: 6 },
);

test('a pop adds exactly twice its depth to the perimeter', () => {
  const pops = fc.record<Pop>({
    type: fc.constantFrom('out', 'in'),
    offsetFt: generateLengthFt(1, 160),
    widthFt: generateLengthFt(12, 160),
    depthFt: generateLengthFt(1, 120),
  });
  fc.assert(
    fc.property(pops, fc.nat(3), (pop, wallIndex) => {
      const segments = [40, 28, 40, 28].map((lengthFt, index) =>
        createSegment(lengthFt, 90, index === wallIndex ? [pop] : []),
      );
      const { perimeterNm } = measureFoundation(createFoundation({ segments }).params);
      expect(perimeterNm).toBe(convertFeetToNm(136) + 2 * convertFeetToNm(pop.depthFt));
    }),
    OPTIONS,
  );
});

describe('the cut list', () => {
  const pieceCounts = fc
    .array(fc.tuple(fc.integer({ min: 1, max: STICK_NM }), fc.integer({ min: 1, max: 60 })), {
      maxLength: 30,
      size: 'max',
    })
    .map((entries) => new Map(entries));

  test('holds every piece', () => {
    fc.assert(
      fc.property(pieceCounts, (expected) => {
        const cutCounts = new Map<number, number>();
        for (const { stickCount, pieces } of packPieces(expected)) {
          for (const { lengthFt, count } of pieces) {
            const lengthNm = convertFeetToNm(lengthFt);
            cutCounts.set(lengthNm, (cutCounts.get(lengthNm) ?? 0) + count * stickCount);
          }
        }
        expect(cutCounts).toEqual(expected);
      }),
      OPTIONS,
    );
  });

  test('overfills no stick', () => {
    fc.assert(
      fc.property(pieceCounts, (counts) => {
        for (const { pieces } of packPieces(counts)) {
          const usedNm = sumBy(pieces, ({ lengthFt, count }) => convertFeetToNm(lengthFt) * count);
          expect(usedNm).toBeLessThanOrEqual(STICK_NM);
        }
      }),
      OPTIONS,
    );
  });

  test('is never below the count by length', () => {
    fc.assert(
      fc.property(elementLists, (elements) => {
        for (const rebar of calculateTakeoff(createJobWith(elements)).rebar) {
          expect(rebar.cutListStickCount).toBeGreaterThanOrEqual(rebar.stickCount);
        }
      }),
      OPTIONS,
    );
  });
});

test('element order changes no total', () => {
  /** Omits the lists that follow element order. Gravel and area are float sums, so are rounded. */
  function calculateTotals(elements: JobElement[]): Takeoff {
    const takeoff = calculateTakeoff(createJobWith(elements));
    return {
      ...takeoff,
      elements: [],
      pours: takeoff.pours.map((pour) => ({ ...pour, elementIds: [] })),
      gravelYd: Number(takeoff.gravelYd.toFixed(6)),
      gravelTons: Number(takeoff.gravelTons.toFixed(6)),
      vaporBarrierSqFt: Number(takeoff.vaporBarrierSqFt.toFixed(6)),
    };
  }
  const orderings = elementLists.chain((elements) =>
    fc.tuple(fc.constant(elements), fc.shuffledSubarray(elements, { minLength: elements.length })),
  );
  fc.assert(
    fc.property(orderings, ([elements, shuffledElements]) => {
      expect(calculateTotals(shuffledElements)).toEqual(calculateTotals(elements));
    }),
    OPTIONS,
  );
});
