import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { setEdgeLength } from '../../../src/utils/sketch/setEdgeLength';
import type { Sketch } from '../../../src/utils/sketch/sketch';
import { measureChordFt } from '../../../src/utils/sketch/vectors';
import { parsePoints } from '../../fixtures/elements';
import { L_PATIO_POINTS, parseSketch, RECTANGLE_POINTS } from '../../fixtures/sketches';

/** Applies each [edgeIndex, lengthFt] entry in order, with the earlier ones locked. */
function typeLengths(sketch: Sketch, entries: [number, number][]) {
  return entries.reduce((current, [edgeIndex, lengthFt], index) => {
    const lockedEdgeIndexes = entries.slice(0, index).map(([lockedIndex]) => lockedIndex);
    return setEdgeLength(current, edgeIndex, lengthFt, lockedEdgeIndexes);
  }, sketch);
}

function listLengthsFt({ outline }: Sketch) {
  return outline.map((_, index) => Number(measureChordFt(outline, index).toFixed(6)));
}

describe('setEdgeLength', () => {
  it('gives the exact L from any rough L, in any order of typing', () => {
    const entries = [...[20, 10, 8, 6, 12, 16].entries()];
    const partFt = fc.double({ min: 1, max: 80, noNaN: true });
    const property = fc.property(
      fc.tuple(partFt, partFt, partFt, partFt),
      fc.shuffledSubarray(entries, { minLength: 6 }),
      ([x, notchLengthFt, y, notchWidthFt], shuffledEntries) => {
        const [maxX, maxY] = [x + notchLengthFt, y + notchWidthFt];
        const rough = parseSketch(`0,0 ${maxX},0 ${maxX},${y} ${x},${y} ${x},${maxY} 0,${maxY}`);
        expect(typeLengths(rough, shuffledEntries).outline).toEqual(parsePoints(L_PATIO_POINTS));
      },
    );
    fc.assert(property, { seed: 7, numRuns: 200 });
  });

  it('keeps a tilted rectangle square', () => {
    expect(typeLengths(parseSketch('0,0 8,6 5,10 -3,4'), [[0, 20]]).outline).toEqual(
      parsePoints('0,0 16,12 13,16 -3,4'),
    );
  });

  it('overrides a lock that contradicts the new length', () => {
    expect(setEdgeLength(parseSketch(RECTANGLE_POINTS), 2, 30, [0, 1]).outline).toEqual(
      parsePoints('0,0 30,0 30,10 0,10'),
    );
  });

  it('turns the corners of a triangle to fit three lengths', () => {
    const triangle = typeLengths(parseSketch('0,0 10,0 4,7'), [...[12, 9, 7].entries()]);
    expect(listLengthsFt(triangle)).toEqual([12, 9, 7]);
  });

  it('turns only the slanted side of a trapezoid with two square corners', () => {
    const trapezoid = parseSketch('0,0 20,0 15,10 0,10');
    expect(setEdgeLength(trapezoid, 3, 12, [0, 2]).outline).toEqual(
      parsePoints('0,0 20,0 15,12 0,12'),
    );
  });
});
