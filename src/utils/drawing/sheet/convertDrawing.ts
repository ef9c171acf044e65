import type { Contour } from '../../geometry/contour';
import { translatePoint } from '../../geometry/point';
import { createCircleContour } from '../../geometry/shapes';
import { getRightNormal } from '../directions';
import type { Drawing, Entity, Layer, TextEntity } from '../drawing';
import { convertToViewport, type Frame } from '../frame';
import { createContourPath, createLineSetPath } from '../svgPath';
import type { PageItem, PathItem } from './page';
import { CAP_HEIGHT_EM, createText } from './pageItems';
import type { Panel } from './sheetLayout';

type Pen = Pick<PathItem, 'stroke' | 'widthPt' | 'dashPt'>;

const OUTLINE_PEN: Pen = { stroke: 'line', widthPt: 1.3 };
const THIN_PEN: Pen = { stroke: 'line', widthPt: 0.5 };
const HIDDEN_PEN: Pen = { stroke: 'line', widthPt: 0.6, dashPt: [4.5, 3] };

const PENS: Record<Layer, Pen> = {
  concrete: THIN_PEN,
  wall: THIN_PEN,
  outline: OUTLINE_PEN,
  incompleteOutline: OUTLINE_PEN,
  invalidOutline: OUTLINE_PEN,
  unformedEdge: { ...OUTLINE_PEN, dashPt: [1.5, 2.5] },
  thickenedEdge: HIDDEN_PEN,
  hidden: HIDDEN_PEN,
  gap: HIDDEN_PEN,
  joint: { stroke: 'line', widthPt: 0.8, dashPt: [12, 3] },
  diagonal: { stroke: 'muted', widthPt: 0.5, dashPt: [10, 3, 1.5, 3] },
  rebar: { stroke: 'rebar', widthPt: 0.4 },
  bar: { stroke: 'rebar', widthPt: 1.2 },
  bolt: OUTLINE_PEN,
  grade: { stroke: 'muted', widthPt: 0.6 },
  extensionLine: { stroke: 'muted', widthPt: 0.35 },
  dimension: THIN_PEN,
  note: THIN_PEN,
  corner: { stroke: 'line', widthPt: 1 },
};

/** The part of a label's box that masks the lines below it. */
const MASK_HEIGHT_RATIO = 0.75;

function reverseContour({ outline, arcs }: Contour): Contour {
  return {
    outline: [...outline.slice(0, 1), ...outline.slice(1).reverse()],
    arcs: arcs.map((arc) => ({ edgeIndex: outline.length - 1 - arc.edgeIndex, bulge: -arc.bulge })),
  };
}

function convertShape(entity: Exclude<Entity, TextEntity>, frame: Frame): PathItem {
  const pen = PENS[entity.layer];
  switch (entity.type) {
    case 'lineSet':
      return { type: 'path', d: createLineSetPath(entity.lines, frame), ...pen };
    case 'polyline':
      return { type: 'path', d: createContourPath(entity.contour, entity.isClosed, frame), ...pen };
    case 'region': {
      const paths = entity.contours.map((contour, index) =>
        createContourPath(index === 0 ? contour : reverseContour(contour), true, frame),
      );
      return { type: 'path', d: paths.join(''), fill: 'concrete', widthPt: 0 };
    }
    case 'circle': {
      const d = createContourPath(
        createCircleContour(entity.center, 2 * entity.radiusFt),
        true,
        frame,
      );
      return entity.layer === 'corner'
        ? { type: 'path', d, fill: 'paper', ...pen }
        : { type: 'path', d, fill: pen.stroke, widthPt: 0 };
    }
  }
}

function convertLabel(label: TextEntity, frame: Frame, annotationScale: number): PageItem[] {
  const { center, direction } = label;
  const feetPerPoint = annotationScale / frame.pointsPerFoot;
  const down = getRightNormal(direction);
  const baseline = translatePoint(
    center,
    down,
    (label.fontSizePt * CAP_HEIGHT_EM * feetPerPoint) / 2,
  );
  const text = createText(label.text, convertToViewport(baseline, frame), {
    fontSizePt: label.fontSizePt * annotationScale,
    font: 'semiBold',
    anchor: 'middle',
    angleDeg: (Math.atan2(-direction.y, direction.x) * 180) / Math.PI,
  });
  // The letter of a section mark is masked by its circle.
  if (label.layer === 'corner') return [text];

  const halfWidthFt = (label.boxWidthPt * feetPerPoint) / 2;
  const halfHeightFt = (label.boxHeightPt * MASK_HEIGHT_RATIO * feetPerPoint) / 2;
  const start = translatePoint(center, direction, -halfWidthFt);
  const end = translatePoint(center, direction, halfWidthFt);
  const outline = [
    translatePoint(start, down, halfHeightFt),
    translatePoint(end, down, halfHeightFt),
    translatePoint(end, down, -halfHeightFt),
    translatePoint(start, down, -halfHeightFt),
  ];
  const d = createContourPath({ outline, arcs: [] }, true, frame);
  return [{ type: 'path', d, fill: 'paper', widthPt: 0 }, text];
}

/**
 * Places `drawing` at the top left of `panel`, reduced by `annotationScale`, with labels above
 * all lines. The contours of a region are one outline and its holes, all in the same direction.
 */
export function convertDrawing(
  drawing: Drawing,
  panel: Panel,
  annotationScale: number,
): PageItem[] {
  const pointsPerFoot = drawing.frame.pointsPerFoot * annotationScale;
  const { bounds } = drawing.frame;
  const pageFrame = {
    pointsPerFoot,
    bounds: {
      ...bounds,
      minX: bounds.minX - panel.x / pointsPerFoot,
      maxY: bounds.maxY + panel.y / pointsPerFoot,
    },
  };
  const shapes = drawing.entities
    .filter((entity) => entity.type !== 'text')
    .map((entity) => convertShape(entity, pageFrame))
    .filter(({ d }) => d !== '');
  const labels = drawing.entities
    .filter((entity) => entity.type === 'text')
    .flatMap((label) => convertLabel(label, pageFrame, annotationScale));
  return [...shapes, ...labels];
}
