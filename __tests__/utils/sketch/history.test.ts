import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { validateSlab } from '../../../src/utils/job/validation/validateSlab';
import { applyEdit, type SketchEdit } from '../../../src/utils/sketch/applyEdit';
import {
  createHistory,
  pushSketch,
  redoSketch,
  undoSketch,
  type SketchHistory,
} from '../../../src/utils/sketch/history';
import { createPolygonSlab, parsePoints } from '../../fixtures/elements';
import { L_PATIO_POINTS, parseSketch, RECTANGLE_POINTS } from '../../fixtures/sketches';

const RECTANGLE = parseSketch(RECTANGLE_POINTS);
const PATIO = parseSketch(L_PATIO_POINTS, {
  arcs: [{ edgeIndex: 4, bulge: 0.5 }],
  cutouts: [{ outline: parsePoints('4,4 6,4 6,6 4,6'), arcs: [] }],
  thickEdges: [{ edgeIndex: 1, widthIn: 12, depthIn: 12 }],
  unformedEdgeIndexes: [5],
});

const distanceFt = fc.integer({ min: -60, max: 60 }).map((count) => count / 2);
const editInputs = fc.array(fc.tuple(fc.nat(6), fc.nat(50), distanceFt, distanceFt), {
  maxLength: 25,
  size: 'max',
});

function listEdits(index: number, x: number, y: number): SketchEdit[] {
  return [
    { type: 'moveCorner', cornerIndex: index, point: { x, y } },
    { type: 'moveEdge', edgeIndex: index, offsetFt: x },
    { type: 'setEdgeArcHeight', edgeIndex: index, heightFt: x / 4 },
    { type: 'addCorner', edgeIndex: index, ratio: Math.abs(x) / 30 },
    { type: 'removeCorner', cornerIndex: index },
    { type: 'setLength', edgeIndex: index, lengthFt: Math.abs(x), lockedEdgeIndexes: [0, 1] },
    { type: 'scale', edgeIndex: index, lengthFt: Math.abs(x) },
  ];
}

/** Edits a copy of PATIO, so that a mutation cannot change the expected value too. */
function recordEdits(inputs: [number, number, number, number][]): SketchHistory {
  let history = createHistory(JSON.parse(JSON.stringify(PATIO)));
  for (const [typeIndex, index, x, y] of inputs) {
    const edit = listEdits(index % history.present.outline.length, x, y)[typeIndex];
    const result = edit && applyEdit(history.present, edit);
    if (result?.isValid) history = pushSketch(history, result.sketch);
  }
  return history;
}

function checkHistories(check: (history: SketchHistory) => void) {
  const property = fc.property(editInputs, (inputs) => check(recordEdits(inputs)));
  fc.assert(property, { seed: 7, numRuns: 100 });
}

describe('any sequence of accepted edits', () => {
  it('leaves a valid slab', () => {
    checkHistories(({ present }) => {
      expect(validateSlab(createPolygonSlab(L_PATIO_POINTS, present).params)).toEqual([]);
    });
  });

  it('keeps a thickened edge', () => {
    checkHistories(({ present }) => expect(present.thickEdges).not.toEqual([]));
  });

  it('is reverted by as many undos', () => {
    checkHistories((history) => {
      expect(history.past.reduce(undoSketch, history).present).toEqual(PATIO);
    });
  });
});

describe('history', () => {
  const undone = undoSketch(pushSketch(createHistory(RECTANGLE), PATIO));

  it('redoes an undone edit', () => {
    expect(redoSketch(undone).present).toBe(PATIO);
  });

  it('discards undone edits at a new edit', () => {
    expect(pushSketch(undone, RECTANGLE).future).toEqual([]);
  });

  it('ignores an undo at the first sketch', () => {
    expect(undoSketch(undone)).toBe(undone);
  });
});
