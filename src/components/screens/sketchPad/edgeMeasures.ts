import type { TFunction } from 'i18next';
import { convertBulgeToHeightFt, getArcRatio } from '../../../utils/geometry/arc';
import type { Edge } from '../../../utils/geometry/edge';
import { measureDistanceFt, type Point } from '../../../utils/geometry/point';
import type { Formatter } from '../../../utils/i18n/createFormatter';
import { getDotProduct, subtractPoints } from '../../../utils/sketch/vectors';

export function measureChordFt({ start, end }: Edge): number {
  return measureDistanceFt(start, end);
}

/** Positive when the edge bows outward. */
export function measureBowFt(edge: Edge): number {
  return convertBulgeToHeightFt(edge.bulge, measureChordFt(edge));
}

/** The unit normal of the chord that points out of a counter-clockwise outline. */
export function getOutwardNormal(edge: Edge): Point {
  const chordFt = measureChordFt(edge) || 1;
  return { x: (edge.end.y - edge.start.y) / chordFt, y: (edge.start.x - edge.end.x) / chordFt };
}

/** The position of `point` along `edge`: 0 at its start and 1 at its end. */
export function getEdgeRatio({ start, end, arc }: Edge, point: Point): number {
  if (arc) return getArcRatio(arc, point);
  const chord = subtractPoints(end, start);
  return getDotProduct(subtractPoints(point, start), chord) / getDotProduct(chord, chord);
}

export function describeEdge(edge: Edge, t: TFunction, { formatPlanLength }: Formatter): string {
  const length = formatPlanLength(measureChordFt(edge));
  if (!edge.arc) return length;
  return t('sketchPad.bowedLength', {
    length,
    height: formatPlanLength(Math.abs(measureBowFt(edge))),
  });
}
