import type { Edge } from '../geometry/edge';
import { translatePoint, type Point } from '../geometry/point';
import type { AnnotationLayout } from './annotationLayout';
import { getDirection, getEdgeNormal, HORIZONTAL } from './directions';
import type { CircleEntity, Entity } from './drawing';
import { placeLabel, type Label } from './labels';
import { getCornerTargetId } from './targetIds';

const MARKER_RADIUS_PT = 2.75;
/** Distances from a corner to its number along the bisector, in order of preference. */
const NUMBER_OFFSETS_PT = [14, 19, -15];

export function drawCornerMarker(
  center: Point,
  cornerIndex: number,
  pointsPerFoot: number,
): CircleEntity {
  return {
    type: 'circle',
    layer: 'corner',
    targetId: getCornerTargetId(cornerIndex),
    center,
    radiusFt: MARKER_RADIUS_PT / pointsPerFoot,
  };
}

/** The unit vector that bisects the corner between two edges, to the right of travel. */
export function getCornerBisector(incoming: Edge, outgoing: Edge): Point {
  const incomingNormal = getEdgeNormal(incoming, 1);
  const normalSum = translatePoint(incomingNormal, getEdgeNormal(outgoing, 0), 1);
  return getDirection({ start: { x: 0, y: 0 }, end: normalSum });
}

/** `bisector` is the unit vector from `corner` toward the preferred side. */
export function drawCornerLabel(
  { corner, bisector }: { corner: Point; bisector: Point },
  label: Label,
  { pointsPerFoot, reserveFirstFit }: AnnotationLayout,
): Entity[] {
  return reserveFirstFit(
    NUMBER_OFFSETS_PT.map((offsetPt) =>
      placeLabel(
        label,
        translatePoint(corner, bisector, offsetPt / pointsPerFoot),
        HORIZONTAL,
        pointsPerFoot,
      ),
    ),
  );
}
