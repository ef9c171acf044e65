import DxfParser, { type IEntity } from 'dxf-parser';
import type { Drawing, Entity } from '../../../../src/utils/drawing/drawing';
import { writeDxf } from '../../../../src/utils/export/dxf/writeDxf';
import { parsePoints } from '../../../fixtures/elements';

const FRAME = { bounds: { minX: 0, minY: 0, maxX: 1, maxY: 1 }, pointsPerFoot: 10 };
const CIRCLE: Entity = { type: 'circle', layer: 'bolt', center: { x: 0, y: 0 }, radiusFt: 2 };

/** 10 ft wide and 2 ft high at the scale of `FRAME`. */
const LABEL: Entity = {
  type: 'text',
  layer: 'dimension',
  text: '30 ft',
  center: { x: 15, y: 0 },
  direction: { x: 1, y: 0 },
  fontSizePt: 10,
  boxWidthPt: 100,
  boxHeightPt: 20,
};

const LINE = { start: { x: 0, y: 0 }, end: { x: 30, y: 0 } };

function createDrawing(...entities: Entity[]): Drawing {
  return { frame: FRAME, entities };
}

function parseEntities(...drawings: Drawing[]): IEntity[] {
  return new DxfParser().parseSync(writeDxf(drawings))?.entities ?? [];
}

test('a drawing starts 5 ft beyond the arc of the previous one', () => {
  const contour = { outline: parsePoints('0,0 10,0 10,8'), arcs: [{ edgeIndex: 1, bulge: 1 }] };
  const slab = createDrawing({ type: 'polyline', layer: 'outline', contour, isClosed: true });
  expect(parseEntities(slab, createDrawing(CIRCLE))[1]).toMatchObject({ center: { x: 21, y: 0 } });
});

test('a drawing starts 5 ft beyond the label of the previous one', () => {
  const [, circle] = parseEntities(createDrawing(LABEL), createDrawing(CIRCLE));
  expect(circle).toMatchObject({ center: { x: 27, y: 0 } });
});

test('a bulge is on the first vertex of its edge', () => {
  const contour = { outline: parsePoints('0,0 10,0 10,8'), arcs: [{ edgeIndex: 1, bulge: -0.25 }] };
  const slab = createDrawing({ type: 'polyline', layer: 'outline', contour, isClosed: true });
  expect(parseEntities(slab)).toMatchObject([
    { vertices: [{}, { x: 10, y: 0, bulge: -0.25 }, {}] },
  ]);
});

test('text height is in feet', () => {
  expect(parseEntities(createDrawing(LABEL))).toMatchObject([{ textHeight: 0.7 }]);
});

test('a dimension line is broken at its label', () => {
  const drawing = createDrawing({ type: 'lineSet', layer: 'dimension', lines: [LINE] }, LABEL);
  expect(parseEntities(drawing)).toMatchObject([
    { vertices: [{ x: 0 }, { x: 10 }] },
    { vertices: [{ x: 20 }, { x: 30 }] },
    { type: 'TEXT' },
  ]);
});

test('a bar stays whole under a label', () => {
  const drawing = createDrawing({ type: 'lineSet', layer: 'rebar', lines: [LINE] }, LABEL);
  expect(parseEntities(drawing)[0]).toMatchObject({ vertices: [{ x: 0 }, { x: 30 }] });
});
