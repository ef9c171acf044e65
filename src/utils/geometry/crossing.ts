import { doBoundsOverlap, getPointBounds, type Bounds } from './bounds';
import { listEdgeExtremePoints, type Edge } from './edge';
import { CONTACT_TOLERANCE_FT, listContactPoints } from './intersection';
import { measureDistanceFt, type Point } from './point';

/** Consecutive edges may touch within this distance (0.3 mm) of their common vertex. */
const VERTEX_RADIUS_FT = 1e-3;

/** An edge of path `pathIndex`, where a path is a list of consecutive edges. */
export interface EdgeReference {
  pathIndex: number;
  edgeIndex: number;
}

interface IndexedEdge extends EdgeReference {
  edge: Edge;
  bounds: Bounds;
  nextEdgeIndex: number | null;
}

function listCommonVertices(first: IndexedEdge, second: IndexedEdge): Point[] {
  if (first.pathIndex !== second.pathIndex) {
    return [];
  }
  return [
    ...(first.nextEdgeIndex === second.edgeIndex ? [first.edge.end] : []),
    ...(second.nextEdgeIndex === first.edgeIndex ? [second.edge.end] : []),
  ];
}

/** The sign of the turn from `edge` to `point`; 0 when `point` is within tolerance of its line. */
function getSide({ start, end, lengthFt }: Edge, point: Point): number {
  const distanceFt =
    ((end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x)) / lengthFt;
  return Math.abs(distanceFt) <= CONTACT_TOLERANCE_FT ? 0 : Math.sign(distanceFt);
}

/** A cheap test for straight edges: the ends of `second` are off the line of `first`, on one side. */
function areLinesApart(first: Edge, second: Edge, hasCommonVertex: boolean): boolean {
  const sideSum = Math.abs(getSide(first, second.start) + getSide(first, second.end));
  return sideSum === (hasCommonVertex ? 1 : 2);
}

function doEdgesCross(first: IndexedEdge, second: IndexedEdge): boolean {
  const vertices = listCommonVertices(first, second);
  const areStraight = !first.edge.arc && !second.edge.arc;
  if (areStraight && areLinesApart(first.edge, second.edge, vertices.length > 0)) {
    return false;
  }
  return listContactPoints(first.edge, second.edge).some((point) =>
    vertices.every((vertex) => measureDistanceFt(point, vertex) > VERTEX_RADIUS_FT),
  );
}

function indexEdges(paths: readonly Edge[][], isClosed: boolean): IndexedEdge[] {
  const wrappedEdgeIndex = isClosed ? 0 : null;
  return paths.flatMap((edges, pathIndex) =>
    edges.map((edge, edgeIndex) => ({
      pathIndex,
      edgeIndex,
      edge,
      bounds: getPointBounds(listEdgeExtremePoints(edge)),
      nextEdgeIndex: edgeIndex + 1 < edges.length ? edgeIndex + 1 : wrappedEdgeIndex,
    })),
  );
}

/**
 * Finds two edges that cross, touch or overlap, other than consecutive edges at their common
 * vertex, and returns them in path order. A sweep along x compares only edges whose bounds overlap.
 */
export function findCrossing(
  paths: readonly Edge[][],
  { isClosed }: { isClosed: boolean },
): [EdgeReference, EdgeReference] | null {
  const edges = indexEdges(paths, isClosed).sort((a, b) => a.bounds.minX - b.bounds.minX);
  let activeEdges: IndexedEdge[] = [];
  for (const current of edges) {
    const sweepX = current.bounds.minX - CONTACT_TOLERANCE_FT;
    activeEdges = activeEdges.filter((active) => active.bounds.maxX >= sweepX);
    const crossed = activeEdges.find(
      (active) =>
        doBoundsOverlap(active.bounds, current.bounds, CONTACT_TOLERANCE_FT) &&
        doEdgesCross(active, current),
    );
    if (crossed) {
      const order = crossed.pathIndex - current.pathIndex || crossed.edgeIndex - current.edgeIndex;
      return order < 0 ? [crossed, current] : [current, crossed];
    }
    activeEdges.push(current);
  }
  return null;
}
