import { isPointInside } from '../geometry/containment';
import { measureDistanceFt, type LineSegment, type Point } from '../geometry/point';
import type { Drawing, Entity } from './drawing';
import { flattenEdge } from './flattenEdge';
import { convertToModel } from './frame';
import { createSegmentBox, createTextBox, measureDistanceToBoxFt } from './orientedBox';
import { listPolylineEdges } from './polylineEdges';

/** Gives a line a touch target 56 pt wide. */
const TOUCH_RADIUS_PT = 28;
/** A marker lies on its edges, so it wins against them within this distance. */
const MARKER_PRIORITY_PT = 8;

function measureDistanceToLinesFt(point: Point, lines: readonly LineSegment[]): number {
  return lines.reduce(
    (nearestFt, line) =>
      Math.min(nearestFt, measureDistanceToBoxFt(point, createSegmentBox(line, 0))),
    Infinity,
  );
}

function measureDistanceToEntityFt(point: Point, entity: Entity, pointsPerFoot: number): number {
  switch (entity.type) {
    case 'lineSet':
      return measureDistanceToLinesFt(point, entity.lines);
    case 'polyline': {
      const edges = listPolylineEdges(entity.contour, entity.isClosed);
      const isInside = entity.isClosed && isPointInside(point, edges);
      return isInside ? 0 : measureDistanceToLinesFt(point, edges.flatMap(flattenEdge));
    }
    case 'circle':
      return measureDistanceFt(point, entity.center) - MARKER_PRIORITY_PT / pointsPerFoot;
    case 'text':
      return measureDistanceToBoxFt(point, createTextBox(entity, pointsPerFoot));
    case 'region':
      return Infinity;
  }
}

/** Returns the ID of the target nearest to `viewportPoint`, or null when none is within reach. */
export function findNearestTargetId(
  { entities, frame }: Drawing,
  viewportPoint: Point,
): string | null {
  const point = convertToModel(viewportPoint, frame);
  let nearestTargetId = null;
  let nearestDistanceFt = TOUCH_RADIUS_PT / frame.pointsPerFoot;
  for (const entity of entities) {
    if (entity.targetId === undefined) {
      continue;
    }
    const distanceFt = measureDistanceToEntityFt(point, entity, frame.pointsPerFoot);
    if (distanceFt <= nearestDistanceFt) {
      nearestTargetId = entity.targetId;
      nearestDistanceFt = distanceFt;
    }
  }
  return nearestTargetId;
}
