import type { Bounds } from '../geometry/bounds';
import {
  interpolatePoint,
  measureDistanceFt,
  type LineSegment,
  type Point,
} from '../geometry/point';
import { getDirection, getDotProduct, getRightNormal } from './directions';
import type { TextEntity } from './drawing';

/** A rectangle whose length runs along the unit vector `direction`. */
export interface OrientedBox {
  center: Point;
  direction: Point;
  halfLengthFt: number;
  halfWidthFt: number;
  bounds: Bounds;
}

/** Boxes that overlap by less than this only touch, like consecutive dimensions of one string. */
const CONTACT_TOLERANCE_FT = 1e-9;

function createBox(
  center: Point,
  direction: Point,
  lengthFt: number,
  widthFt: number,
): OrientedBox {
  const halfLengthFt = lengthFt / 2;
  const halfWidthFt = widthFt / 2;
  const extentXFt = Math.abs(direction.x) * halfLengthFt + Math.abs(direction.y) * halfWidthFt;
  const extentYFt = Math.abs(direction.y) * halfLengthFt + Math.abs(direction.x) * halfWidthFt;
  const bounds = {
    minX: center.x - extentXFt,
    minY: center.y - extentYFt,
    maxX: center.x + extentXFt,
    maxY: center.y + extentYFt,
  };
  return { center, direction, halfLengthFt, halfWidthFt, bounds };
}

export function createSegmentBox(segment: LineSegment, widthFt: number): OrientedBox {
  const { start, end } = segment;
  const center = interpolatePoint(start, end, 0.5);
  return createBox(center, getDirection(segment), measureDistanceFt(start, end), widthFt);
}

export function createTextBox(text: TextEntity, pointsPerFoot: number): OrientedBox {
  const { center, direction, boxWidthPt, boxHeightPt } = text;
  return createBox(center, direction, boxWidthPt / pointsPerFoot, boxHeightPt / pointsPerFoot);
}

/** Half the length of the projection of `box` onto the unit vector `axis`. */
function measureHalfExtentFt(box: OrientedBox, axis: Point): number {
  return (
    box.halfLengthFt * Math.abs(getDotProduct(box.direction, axis)) +
    box.halfWidthFt * Math.abs(getDotProduct(getRightNormal(box.direction), axis))
  );
}

/** Separating axis test. */
export function doBoxesOverlap(first: OrientedBox, second: OrientedBox): boolean {
  const offset = { x: second.center.x - first.center.x, y: second.center.y - first.center.y };
  const axes = [
    first.direction,
    getRightNormal(first.direction),
    second.direction,
    getRightNormal(second.direction),
  ];
  return axes.every(
    (axis) =>
      Math.abs(getDotProduct(offset, axis)) + CONTACT_TOLERANCE_FT <
      measureHalfExtentFt(first, axis) + measureHalfExtentFt(second, axis),
  );
}

/** Zero for a point inside `box`. */
export function measureDistanceToBoxFt(point: Point, box: OrientedBox): number {
  const offset = { x: point.x - box.center.x, y: point.y - box.center.y };
  const alongFt = Math.abs(getDotProduct(offset, box.direction));
  const acrossFt = Math.abs(getDotProduct(offset, getRightNormal(box.direction)));
  return Math.hypot(
    Math.max(alongFt - box.halfLengthFt, 0),
    Math.max(acrossFt - box.halfWidthFt, 0),
  );
}
