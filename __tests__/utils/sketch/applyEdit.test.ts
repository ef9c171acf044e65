import { describe, expect, it } from '@jest/globals';
import { convertSqNmToSqFeet, measureRegionAreaSqNm } from '../../../src/utils/geometry/area';
import { applyEdit, type SketchEdit } from '../../../src/utils/sketch/applyEdit';
import type { Sketch } from '../../../src/utils/sketch/sketch';
import { parsePoints } from '../../fixtures/elements';
import { L_PATIO_POINTS, parseSketch, RECTANGLE_POINTS } from '../../fixtures/sketches';

const SIZE = { widthIn: 12, depthIn: 12 };
const CUTOUTS = [{ outline: parsePoints('2,2 4,2 4,4 2,4'), arcs: [] }];

function editRectangle(edit: SketchEdit, overrides: Partial<Sketch> = {}) {
  return applyEdit(parseSketch(RECTANGLE_POINTS, overrides), edit).sketch;
}

describe('moving an edge', () => {
  it('slides its corners along slanted neighbors', () => {
    const trapezoid = parseSketch('0,0 20,0 15,5 5,5');
    const { sketch } = applyEdit(trapezoid, { type: 'moveEdge', edgeIndex: 2, offsetFt: 2 });
    expect(sketch.outline).toEqual(parsePoints('0,0 20,0 13,7 7,7'));
  });

  it('leaves cutouts in position', () => {
    const edit = { type: 'moveEdge', edgeIndex: 3, offsetFt: 5 } as const;
    expect(editRectangle(edit, { cutouts: CUTOUTS }).cutouts).toEqual(CUTOUTS);
  });
});

describe('bowing an edge', () => {
  it('stores the height as a bulge', () => {
    const edit = { type: 'setEdgeArcHeight', edgeIndex: 4, heightFt: 3 } as const;
    expect(applyEdit(parseSketch(L_PATIO_POINTS), edit).sketch.arcs).toEqual([
      { edgeIndex: 4, bulge: 0.5 },
    ]);
  });

  it('removes the arc at a height of 0', () => {
    const arcs = [{ edgeIndex: 1, bulge: 1 }];
    expect(
      editRectangle({ type: 'setEdgeArcHeight', edgeIndex: 1, heightFt: 0 }, { arcs }).arcs,
    ).toEqual([]);
  });
});

describe('adding a corner', () => {
  const edit = { type: 'addCorner', edgeIndex: 1, ratio: 0.25 } as const;

  it('thickens both parts of a thickened edge', () => {
    const { thickEdges } = editRectangle(edit, { thickEdges: [{ edgeIndex: 1, ...SIZE }] });
    expect(thickEdges).toEqual([
      { edgeIndex: 1, ...SIZE },
      { edgeIndex: 2, ...SIZE },
    ]);
  });

  it('shifts the marks of later edges', () => {
    expect(editRectangle(edit, { unformedEdgeIndexes: [0, 3] }).unformedEdgeIndexes).toEqual([
      0, 4,
    ]);
  });

  it('keeps the area under an arc', () => {
    const sketch = editRectangle(edit, { arcs: [{ edgeIndex: 1, bulge: 1 }] });
    expect(convertSqNmToSqFeet(measureRegionAreaSqNm(sketch))).toBeCloseTo(239.2699, 4);
  });
});

describe('removing a corner', () => {
  const edit = { type: 'removeCorner', cornerIndex: 0 } as const;

  it('keeps the mark of one thickened edge', () => {
    const { thickEdges } = editRectangle(edit, { thickEdges: [{ edgeIndex: 0, ...SIZE }] });
    expect(thickEdges).toEqual([{ edgeIndex: 2, ...SIZE }]);
  });

  it('takes the larger width and depth of two thickened edges', () => {
    const thickEdges = [
      { edgeIndex: 0, widthIn: 18, depthIn: 12 },
      { edgeIndex: 3, widthIn: 12, depthIn: 24 },
    ];
    expect(editRectangle(edit, { thickEdges }).thickEdges).toEqual([
      { edgeIndex: 2, widthIn: 18, depthIn: 24 },
    ]);
  });

  it('forms the merged edge if either edge was formed', () => {
    expect(editRectangle(edit, { unformedEdgeIndexes: [0, 1] }).unformedEdgeIndexes).toEqual([0]);
  });

  it('restores an arc that was split', () => {
    const arcs = [{ edgeIndex: 1, bulge: 0.5 }];
    const split = editRectangle({ type: 'addCorner', edgeIndex: 1, ratio: 0.3 }, { arcs });
    expect(applyEdit(split, { type: 'removeCorner', cornerIndex: 2 }).sketch.arcs).toEqual([
      { edgeIndex: 1, bulge: expect.closeTo(0.5, 12) },
    ]);
  });
});

describe('scaling', () => {
  it('scales the cutouts with the outline', () => {
    const edit = { type: 'scale', edgeIndex: 1, lengthFt: 20 } as const;
    expect(editRectangle(edit, { cutouts: CUTOUTS })).toMatchObject({
      outline: parsePoints('0,0 40,0 40,20 0,20'),
      cutouts: [{ outline: parsePoints('4,4 8,4 8,8 4,8') }],
    });
  });
});

describe('replacing the outline', () => {
  const edit = { type: 'replaceOutline', contour: parseSketch(L_PATIO_POINTS) } as const;

  it('drops the marks of single edges', () => {
    expect(editRectangle(edit, { thickEdges: [{ edgeIndex: 1, ...SIZE }] }).thickEdges).toEqual([]);
  });

  it('keeps a slab thickened on every edge', () => {
    const thickEdges = [0, 1, 2, 3].map((edgeIndex) => ({ edgeIndex, ...SIZE }));
    expect(editRectangle(edit, { thickEdges }).thickEdges).toHaveLength(6);
  });
});

describe('validity', () => {
  it.each<[string, SketchEdit]>([
    ['crosses the outline', { type: 'moveCorner', cornerIndex: 2, point: { x: 10, y: -5 } }],
    ['reverses the outline', { type: 'moveEdge', edgeIndex: 1, offsetFt: -25 }],
    ['bows through the opposite edge', { type: 'setEdgeArcHeight', edgeIndex: 0, heightFt: -11 }],
    ['exceeds 1,000 ft', { type: 'scale', edgeIndex: 1, lengthFt: 501 }],
    ['closes within 1 in', { type: 'moveCorner', cornerIndex: 3, point: { x: 0, y: 0.05 } }],
  ])('refuses an edit that %s', (_, edit) => {
    expect(applyEdit(parseSketch(RECTANGLE_POINTS), edit).isValid).toBe(false);
  });

  it('refuses an edit that leaves a cutout outside', () => {
    const sketch = parseSketch(RECTANGLE_POINTS, { cutouts: CUTOUTS });
    expect(applyEdit(sketch, { type: 'moveEdge', edgeIndex: 3, offsetFt: -5 }).isValid).toBe(false);
  });

  it('refuses to remove a corner of a triangle', () => {
    const triangle = parseSketch('0,0 4,0 4,3');
    expect(applyEdit(triangle, { type: 'removeCorner', cornerIndex: 1 }).isValid).toBe(false);
  });
});
