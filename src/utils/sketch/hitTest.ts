import { listEdges, type Contour } from '../geometry/contour';
import { measureDistanceToEdgeFt } from '../geometry/intersection';
import { measureDistanceFt, type Point } from '../geometry/point';

function findNearestIndex(distancesFt: number[], maxDistanceFt: number): number | null {
  const nearestFt = Math.min(...distancesFt);
  return nearestFt <= maxDistanceFt ? distancesFt.indexOf(nearestFt) : null;
}

/** Returns the index of the corner nearest to `point`, or null if none is within `maxDistanceFt`. */
export function findNearestCorner(
  { outline }: Contour,
  point: Point,
  maxDistanceFt: number,
): number | null {
  const distancesFt = outline.map((corner) => measureDistanceFt(corner, point));
  return findNearestIndex(distancesFt, maxDistanceFt);
}

/** Returns the index of the edge nearest to `point`, or null if none is within `maxDistanceFt`. */
export function findNearestEdge(
  contour: Contour,
  point: Point,
  maxDistanceFt: number,
): number | null {
  const distancesFt = listEdges(contour).map((edge) => measureDistanceToEdgeFt(point, edge));
  return findNearestIndex(distancesFt, maxDistanceFt);
}
