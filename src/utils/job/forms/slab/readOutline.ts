import type { Contour } from '../../../geometry/contour';
import { measureDistanceFt, type Point } from '../../../geometry/point';
import { createCircleContour, createRectangleContour } from '../../../geometry/shapes';
import { traceTraverse } from '../../../geometry/traverse';
import { MAX_CLOSING_GAP_NM } from '../../../geometry/wallPath';
import { convertFeetToNm } from '../../../units/nanometers';
import { COORDINATE, PLAN_LENGTH } from '../fieldRules';
import type { FormReader } from '../formReader';
import { readLegs, substituteUnknownLegs } from '../legForm';
import type { SizeForm } from './slabForm';

/** The field that sets each edge's length, by edge index. */
const LENGTH_PATHS = {
  rectangle: ['size.length', 'size.width', 'size.length', 'size.width'],
  lShape: ['size.length', null, 'size.notchLength', 'size.notchWidth', null, 'size.width'],
  circle: ['size.diameter', 'size.diameter', 'size.diameter', 'size.diameter'],
};

// A missing dimension takes a substitute in these proportions, so that the preview has a shape.
const SUBSTITUTE_LENGTH_FT = 15;
const SUBSTITUTE_ASPECT_RATIO = 1.5;
const SUBSTITUTE_NOTCH_RATIO = 0.4;

/** Returns the path of the field that an edge's dimension shows, or null for a derived length. */
export function getEdgeLengthPath(size: SizeForm, edgeIndex: number): string | null {
  if (size.shape !== 'polygon') return LENGTH_PATHS[size.shape][edgeIndex] ?? null;
  const isMeasured = size.pointEntry === 'sides' && edgeIndex < size.sides.length;
  return isMeasured ? `size.sides.${edgeIndex}.length` : null;
}

function readLengthAndWidth(reader: FormReader): { lengthFt: number; widthFt: number } {
  const enteredLengthFt = reader.readField('size.length', PLAN_LENGTH);
  const enteredWidthFt = reader.readField('size.width', PLAN_LENGTH);
  const lengthFt =
    enteredLengthFt || enteredWidthFt * SUBSTITUTE_ASPECT_RATIO || SUBSTITUTE_LENGTH_FT;
  return { lengthFt, widthFt: enteredWidthFt || lengthFt / SUBSTITUTE_ASPECT_RATIO };
}

function readNotchFt(reader: FormReader, path: string, sideFt: number, sidePath: string): number {
  const notchFt = reader.readField(path, PLAN_LENGTH);
  if (notchFt < sideFt) return notchFt;
  if (!reader.errors[sidePath]) reader.addError(path, { code: 'notchTooLarge', limitFt: sideFt });
  return sideFt * SUBSTITUTE_NOTCH_RATIO;
}

function readLShape(reader: FormReader): Point[] {
  const { lengthFt, widthFt } = readLengthAndWidth(reader);
  const notchX = lengthFt - readNotchFt(reader, 'size.notchLength', lengthFt, 'size.length');
  const notchY = widthFt - readNotchFt(reader, 'size.notchWidth', widthFt, 'size.width');
  return [
    { x: 0, y: 0 },
    { x: lengthFt, y: 0 },
    { x: lengthFt, y: notchY },
    { x: notchX, y: notchY },
    { x: notchX, y: widthFt },
    { x: 0, y: widthFt },
  ];
}

/** Drops a last point that is within MAX_CLOSING_GAP_NM of the first. */
function dropClosingPoint(points: Point[]): Point[] {
  const [first] = points;
  const last = points[points.length - 1];
  if (!first || !last || points.length < 4) return points;
  const isClosed = convertFeetToNm(measureDistanceFt(first, last)) <= MAX_CLOSING_GAP_NM;
  return isClosed ? points.slice(0, -1) : points;
}

function readPolygon(reader: FormReader, size: SizeForm): Point[] {
  if (size.pointEntry === 'sides') {
    const legs = readLegs(reader, 'size.sides', size.sides);
    const points = traceTraverse(substituteUnknownLegs(legs));
    return reader.hasErrors() ? points : dropClosingPoint(points);
  }
  const points = size.corners.map((_, index) => ({
    x: reader.readField(`size.corners.${index}.x`, COORDINATE),
    y: reader.readField(`size.corners.${index}.y`, COORDINATE),
  }));
  const unknownIndex = points.findIndex(({ x, y }) => Number.isNaN(x + y));
  return unknownIndex === -1 ? dropClosingPoint(points) : points.slice(0, unknownIndex);
}

/**
 * Returns the outline in the direction that it was entered. When `reader` has errors afterwards,
 * the outline holds substitute dimensions and serves only as a preview.
 */
export function readOutline(reader: FormReader, size: SizeForm): Contour {
  switch (size.shape) {
    case 'rectangle': {
      const { lengthFt, widthFt } = readLengthAndWidth(reader);
      return createRectangleContour({ x: 0, y: 0 }, lengthFt, widthFt);
    }
    case 'lShape':
      return { outline: readLShape(reader), arcs: [] };
    case 'circle': {
      const diameterFt = reader.readField('size.diameter', PLAN_LENGTH) || SUBSTITUTE_LENGTH_FT;
      return createCircleContour({ x: diameterFt / 2, y: diameterFt / 2 }, diameterFt);
    }
    case 'polygon': {
      const outline = readPolygon(reader, size);
      return { outline, arcs: size.arcs.filter(({ edgeIndex }) => edgeIndex < outline.length) };
    }
  }
}
