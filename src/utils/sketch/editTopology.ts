import type { ThickEdge } from '../api/generated/types.gen';
import { listEdges, type Contour } from '../geometry/contour';
import { getPointOnEdge } from '../geometry/edge';
import type { Point } from '../geometry/point';
import { insertAt, removeAt, replaceAt } from '../job/forms/lists';
import { getCyclicItem } from './cyclic';
import { createSketch, type Sketch } from './sketch';
import { roundPoint } from './vectors';

type ThickSize = Pick<ThickEdge, 'widthIn' | 'depthIn'>;

/** An edge with everything that a sketch stores by edge index. */
interface MarkedEdge {
  start: Point;
  bulge: number;
  thickSize: ThickSize | null;
  isUnformed: boolean;
}

/** Returns a size that covers each of `sizes`, or null when there is none. */
function getCoveringSize(sizes: readonly ThickSize[]): ThickSize | null {
  if (sizes.length === 0) return null;
  return {
    widthIn: Math.max(...sizes.map(({ widthIn }) => widthIn)),
    depthIn: Math.max(...sizes.map(({ depthIn }) => depthIn)),
  };
}

function listMarkedEdges(sketch: Sketch): MarkedEdge[] {
  return listEdges(sketch).map(({ start, bulge }, index) => ({
    start,
    bulge,
    thickSize: getCoveringSize(sketch.thickEdges.filter(({ edgeIndex }) => edgeIndex === index)),
    isUnformed: sketch.unformedEdgeIndexes.includes(index),
  }));
}

function replaceEdges({ cutouts }: Sketch, edges: readonly MarkedEdge[]): Sketch {
  return {
    outline: edges.map(({ start }) => start),
    arcs: edges.flatMap(({ bulge }, edgeIndex) => (bulge === 0 ? [] : { edgeIndex, bulge })),
    cutouts,
    thickEdges: edges.flatMap(({ thickSize }, edgeIndex) =>
      thickSize ? { edgeIndex, ...thickSize } : [],
    ),
    unformedEdgeIndexes: edges.flatMap(({ isUnformed }, edgeIndex) =>
      isUnformed ? edgeIndex : [],
    ),
  };
}

/** Splits an edge at `ratio` of its length. Both parts keep its marks and follow its curve. */
export function addCorner(sketch: Sketch, edgeIndex: number, ratio: number): Sketch {
  const edges = listMarkedEdges(sketch);
  const edge = getCyclicItem(edges, edgeIndex);
  const start = roundPoint(getPointOnEdge(getCyclicItem(listEdges(sketch), edgeIndex), ratio));
  const quarterSweepRad = Math.atan(edge.bulge);
  const first = { ...edge, bulge: Math.tan(quarterSweepRad * ratio) };
  const second = { ...edge, start, bulge: Math.tan(quarterSweepRad * (1 - ratio)) };
  return replaceEdges(sketch, insertAt(replaceAt(edges, edgeIndex, first), edgeIndex + 1, second));
}

/**
 * Merges the two edges at a corner, and adds their sweeps. So that no quantity runs short, the
 * result is thickened if either edge was, and unformed only if both were.
 */
export function removeCorner(sketch: Sketch, cornerIndex: number): Sketch {
  const edges = listMarkedEdges(sketch);
  const first = getCyclicItem(edges, cornerIndex - 1);
  const second = getCyclicItem(edges, cornerIndex);
  const merged = {
    start: first.start,
    bulge: Math.tan(Math.atan(first.bulge) + Math.atan(second.bulge)),
    thickSize: getCoveringSize([first, second].flatMap(({ thickSize }) => thickSize ?? [])),
    isUnformed: first.isUnformed && second.isUnformed,
  };
  const mergedEdges = replaceAt(edges, edges.indexOf(first), merged);
  return replaceEdges(sketch, removeAt(mergedEdges, cornerIndex));
}

/** The new edges are unrelated to the old ones, so only a thickening of every edge carries over. */
export function replaceOutline(sketch: Sketch, contour: Contour): Sketch {
  const isEveryEdgeThickened = sketch.thickEdges.length === sketch.outline.length;
  const thickSize = isEveryEdgeThickened ? getCoveringSize(sketch.thickEdges) : null;
  const edges = listMarkedEdges(createSketch(contour)).map((edge) => ({ ...edge, thickSize }));
  return replaceEdges(sketch, edges);
}
