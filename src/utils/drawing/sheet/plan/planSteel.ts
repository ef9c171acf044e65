import { getPointOnEdge, type Edge } from '../../../geometry/edge';
import { measureDistanceFt, type Point } from '../../../geometry/point';
import type { CircleEntity, Entity, Layer } from '../../drawing';
import { drawEdge } from '../../outlines';

const BOLT_END_DISTANCE_FT = 0.75;
const BOLT_RADIUS_PT = 2.6;
const CORNER_TOLERANCE_FT = 0.25;

export function drawDot(center: Point, layer: Layer, radiusFt: number): CircleEntity {
  return { type: 'circle', layer, center, radiusFt };
}

/** Gives each edge its two end bolts, then adds each further bolt where the spacing is widest. */
function distributeBolts(
  edges: readonly Edge[],
  boltCount: number,
): { edge: Edge; count: number }[] {
  const allocations = edges.map((edge) => ({ edge, count: 0 }));
  const getSpacingFt = ({ edge, count }: { edge: Edge; count: number }): number =>
    count < 2 ? Infinity : edge.lengthFt / (count - 1);
  for (let boltIndex = 0; boltIndex < boltCount && edges.length > 0; boltIndex += 1) {
    const widest = allocations.reduce((best, allocation) =>
      getSpacingFt(allocation) > getSpacingFt(best) ? allocation : best,
    );
    widest.count += 1;
  }
  return allocations;
}

/** Draws exactly `boltCount` bolts along `edges`. */
export function drawBolts(
  edges: readonly Edge[],
  boltCount: number,
  pointsPerFoot: number,
): Entity[] {
  return distributeBolts(edges, boltCount).flatMap(({ edge, count }) => {
    const endRatio = Math.min(BOLT_END_DISTANCE_FT / edge.lengthFt, 0.25);
    return Array.from({ length: count }, (_, index) => {
      const ratio = endRatio + ((1 - 2 * endRatio) * index) / Math.max(count - 1, 1);
      return drawDot(getPointOnEdge(edge, ratio), 'bolt', BOLT_RADIUS_PT / pointsPerFoot);
    });
  });
}

function drawEdgePart(edge: Edge, startRatio: number, endRatio: number): Entity {
  const bulge = Math.tan(Math.atan(edge.bulge) * (endRatio - startRatio));
  return drawEdge(
    { start: getPointOnEdge(edge, startRatio), end: getPointOnEdge(edge, endRatio), bulge },
    'bar',
  );
}

/** Both legs of a corner bar wherever one of `edges` meets the next. */
export function drawCornerBars(edges: readonly Edge[], legLengthFt: number): Entity[] {
  const getLegRatio = (edge: Edge): number => Math.min(legLengthFt / edge.lengthFt, 1);
  return edges.flatMap((edge, index) => {
    const next = edges[(index + 1) % edges.length];
    return next && measureDistanceFt(edge.end, next.start) < CORNER_TOLERANCE_FT
      ? [drawEdgePart(edge, 1 - getLegRatio(edge), 1), drawEdgePart(next, 0, getLegRatio(next))]
      : [];
  });
}
