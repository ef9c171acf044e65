import fc from 'fast-check';
import type { Drawing } from '../../../../src/utils/drawing/drawing';
import { createTextBox, doBoxesOverlap } from '../../../../src/utils/drawing/orientedBox';
import { drawSlabPlan } from '../../../../src/utils/drawing/slab/drawSlabPlan';
import { createCircleContour } from '../../../../src/utils/geometry/shapes';
import {
  createContext,
  createLShape,
  createPolygon,
  createRectangle,
  listLayerEntities,
  listTextEntities,
  listTexts,
} from '../drawingFixtures';

const context = createContext();

function listBars(drawing: Drawing) {
  return listLayerEntities(drawing, 'rebar').flatMap((entity) =>
    entity.type === 'lineSet' ? entity.lines : [],
  );
}

describe('dimensions', () => {
  test('a rectangle shows its length and width', () => {
    expect(listTexts(drawSlabPlan(createRectangle(30, 20), context), 'dimension')).toEqual([
      `30'-0"`,
      `20'-0"`,
    ]);
  });

  test('a rectangle shows its diagonal', () => {
    expect(listTexts(drawSlabPlan(createRectangle(30, 20), context), 'diagonal')).toEqual([
      `36'-0 11/16"`,
    ]);
  });

  test('a narrow walk has no diagonal', () => {
    expect(listLayerEntities(drawSlabPlan(createRectangle(200, 4), context), 'diagonal')).toEqual(
      [],
    );
  });

  test('lengths follow the unit system', () => {
    const drawing = drawSlabPlan(createRectangle(30, 20), createContext(358, 220, 'metric'));
    expect(listTexts(drawing, 'dimension')).toEqual(['9.144 m', '6.096 m']);
  });

  test('an L shape shows the entered edges before the derived ones', () => {
    expect(listTexts(drawSlabPlan(createLShape(30, 20, 12, 9), context), 'dimension')).toEqual([
      `30'-0"`,
      `20'-0"`,
      `12'-0"`,
      `9'-0"`,
      `18'-0"`,
      `11'-0"`,
    ]);
  });

  test('a circle shows its diameter', () => {
    const circle = createPolygon([], {
      shape: 'circle',
      ...createCircleContour({ x: 6, y: 6 }, 12),
    });
    expect(listTextEntities(drawSlabPlan(circle, context))).toMatchObject([
      { text: `12'-0" across`, targetId: 'diameter' },
    ]);
  });

  test('a polygon shows each edge', () => {
    const drawing = drawSlabPlan(
      createPolygon([
        [0, 0],
        [16, 0],
        [0, 12],
      ]),
      context,
    );
    expect(listTexts(drawing, 'dimension')).toEqual([`16'-0"`, `20'-0"`, `12'-0"`]);
  });

  test('a polygon numbers its corners from 1', () => {
    const drawing = drawSlabPlan(
      createPolygon([
        [0, 0],
        [16, 0],
        [0, 12],
      ]),
      context,
    );
    expect(listTexts(drawing, 'corner')).toEqual(['1', '2', '3']);
  });

  test('a curved edge shows its length along the curve', () => {
    const slab = createRectangle(10, 10, { shape: 'polygon', arcs: [{ edgeIndex: 1, bulge: 1 }] });
    expect(listTexts(drawSlabPlan(slab, context), 'dimension')).toContain(`15'-8 1/2" curve`);
  });
});

describe('label layout', () => {
  const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };
  const lengths = fc.double({ min: 1, max: 1000, noNaN: true });
  const ratios = fc.double({ min: 0.01, max: 0.99, noNaN: true });
  const contexts = fc
    .tuple(fc.integer({ min: 288, max: 430 }), fc.integer({ min: 120, max: 260 }))
    .map(([widthPt, heightPt]) => createContext(widthPt, heightPt));
  const starPolygons = fc
    .array(fc.integer({ min: 5, max: 40 }), { minLength: 3, maxLength: 40, size: 'max' })
    .map((radiiFt) =>
      createPolygon(
        radiiFt.map((radiusFt, index) => {
          const angleRad = (2 * Math.PI * index) / radiiFt.length;
          return [radiusFt * Math.cos(angleRad), radiusFt * Math.sin(angleRad)];
        }),
      ),
    );

  function listLabelBoxes(drawing: Drawing) {
    return listTextEntities(drawing).map((text) =>
      createTextBox(text, drawing.frame.pointsPerFoot),
    );
  }

  test('every rectangle keeps both dimensions', () => {
    fc.assert(
      fc.property(lengths, lengths, contexts, (lengthFt, widthFt, anyContext) => {
        expect(
          listTexts(drawSlabPlan(createRectangle(lengthFt, widthFt), anyContext), 'dimension'),
        ).toHaveLength(2);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('every L shape keeps the dimensions of its four entered edges', () => {
    fc.assert(
      fc.property(
        lengths,
        lengths,
        ratios,
        ratios,
        contexts,
        (lengthFt, widthFt, lengthRatio, widthRatio, anyContext) => {
          const slab = createLShape(
            lengthFt,
            widthFt,
            lengthFt * lengthRatio,
            widthFt * widthRatio,
          );
          const targetIds = listTextEntities(drawSlabPlan(slab, anyContext)).map(
            (text) => text.targetId,
          );
          expect(targetIds.slice(0, 4)).toEqual(['edge:0', 'edge:5', 'edge:2', 'edge:3']);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('no two labels of a polygon overlap', () => {
    fc.assert(
      fc.property(starPolygons, contexts, (slab, anyContext) => {
        const boxes = listLabelBoxes(drawSlabPlan(slab, anyContext));
        return boxes.every((box, index) =>
          boxes.slice(index + 1).every((other) => !doBoxesOverlap(box, other)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('no label of a polygon leaves the frame', () => {
    fc.assert(
      fc.property(starPolygons, contexts, (slab, anyContext) => {
        const drawing = drawSlabPlan(slab, anyContext);
        const { minX, minY, maxX, maxY } = drawing.frame.bounds;
        return listLabelBoxes(drawing).every(
          ({ bounds }) =>
            bounds.minX >= minX &&
            bounds.maxX <= maxX &&
            bounds.minY >= minY &&
            bounds.maxY <= maxY,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('rebar', () => {
  test('a 30 × 20 ft slab at 18 in draws its 21 + 14 counted bars', () => {
    expect(
      listBars(drawSlabPlan(createRectangle(30, 20, { barSize: '#4' }), context)),
    ).toHaveLength(35);
  });

  test('a slab without a bar size draws no bars', () => {
    expect(listBars(drawSlabPlan(createRectangle(30, 20), context))).toEqual([]);
  });

  test('a grid too dense for the screen draws at most one bar per 3 pt', () => {
    // The slab is 168 pt square on this canvas, and has 401 bars each way.
    const barCount = listBars(
      drawSlabPlan(createRectangle(600, 600, { barSize: '#4' }), context),
    ).length;
    expect(barCount).toBeLessThanOrEqual(112);
  });
});

describe('edges', () => {
  function listInnerOutlines(edgeIndexes: number[]) {
    const thickEdges = edgeIndexes.map((edgeIndex) => ({ edgeIndex, widthIn: 12, depthIn: 12 }));
    const drawing = drawSlabPlan(createRectangle(30, 20, { thickEdges }), context);
    return listLayerEntities(drawing, 'thickenedEdge').map(
      (entity) => entity.type === 'polyline' && entity.contour.outline,
    );
  }

  test('a thickened edge has an inner line at its width', () => {
    expect(listInnerOutlines([0])).toEqual([
      [
        { x: 0, y: 1 },
        { x: 30, y: 1 },
      ],
    ]);
  });

  test('the inner lines of adjacent thickened edges meet', () => {
    expect(listInnerOutlines([0, 1])).toEqual([
      [
        { x: 0, y: 1 },
        { x: 29, y: 1 },
      ],
      [
        { x: 29, y: 1 },
        { x: 29, y: 20 },
      ],
    ]);
  });

  test('an unformed edge is on its own layer', () => {
    const drawing = drawSlabPlan(createRectangle(30, 20, { unformedEdgeIndexes: [2] }), context);
    expect(listLayerEntities(drawing, 'unformedEdge')).toMatchObject([{ targetId: 'edge:2' }]);
  });
});
