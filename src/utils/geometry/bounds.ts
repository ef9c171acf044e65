import { listEdges, type Contour } from './contour';
import { listEdgeExtremePoints, type Edge } from './edge';
import type { Point } from './point';

/** An axis-aligned bounding box in feet. */
export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function getPointBounds(points: readonly Point[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

/** Includes the full extent of each arc. */
export function getEdgeBounds(edges: readonly Edge[]): Bounds {
  return getPointBounds(edges.flatMap(listEdgeExtremePoints));
}

export function getContourBounds(contour: Contour): Bounds {
  return getEdgeBounds(listEdges(contour));
}

export function doBoundsOverlap(first: Bounds, second: Bounds, toleranceFt: number): boolean {
  return (
    first.minX <= second.maxX + toleranceFt &&
    second.minX <= first.maxX + toleranceFt &&
    first.minY <= second.maxY + toleranceFt &&
    second.minY <= first.maxY + toleranceFt
  );
}
