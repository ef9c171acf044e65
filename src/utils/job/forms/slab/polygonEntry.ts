import { listEdges, type Contour } from '../../../geometry/contour';
import { measureDistanceFt, type LineSegment, type Point } from '../../../geometry/point';
import type { TraverseLeg } from '../../../geometry/traverse';
import { createLegForm } from '../legForm';
import type { SizeForm } from './slabForm';

/** Rounding to this many decimals restores a typed angle, and moves no point by a measurable amount. */
const ANGLE_DECIMAL_COUNT = 9;

function measureTurnDeg(first: LineSegment, second: LineSegment): number {
  const toVector = ({ start, end }: LineSegment): Point => ({
    x: end.x - start.x,
    y: end.y - start.y,
  });
  const from = toVector(first);
  const to = toVector(second);
  const turnRad = Math.atan2(from.x * to.y - from.y * to.x, from.x * to.x + from.y * to.y);
  return Number(((turnRad * 180) / Math.PI).toFixed(ANGLE_DECIMAL_COUNT));
}

/** Returns every side but the closing one. Tracing them puts the first side along +x. */
function listLegs(outline: Point[]): TraverseLeg[] {
  const edges = listEdges({ outline, arcs: [] });
  return edges.slice(0, -1).map((edge, index) => ({
    lengthFt: measureDistanceFt(edge.start, edge.end),
    angleDeg: measureTurnDeg(edge, edges[index + 1] ?? edge),
  }));
}

/** Returns the fields that describe `contour` in both ways of entering a polygon. */
export function createPolygonFields({
  outline,
  arcs,
}: Contour): Pick<SizeForm, 'sides' | 'corners' | 'arcs'> {
  return { sides: listLegs(outline).map(createLegForm), corners: outline, arcs };
}
