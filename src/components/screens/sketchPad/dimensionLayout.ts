import { convertToViewport, type Frame } from '../../../utils/drawing/frame';
import { createLineSetPath } from '../../../utils/drawing/svgPath';
import { listEdges } from '../../../utils/geometry/contour';
import { getEdgeMidpoint, type Edge } from '../../../utils/geometry/edge';
import { translatePoint, type Point } from '../../../utils/geometry/point';
import { getCyclicItem } from '../../../utils/sketch/cyclic';
import type { Sketch } from '../../../utils/sketch/sketch';
import { getCrossProduct, getDirection } from '../../../utils/sketch/vectors';
import { getOutwardNormal, measureChordFt } from './edgeMeasures';

const LINE_OFFSET_PT = 32;
const LABEL_OFFSET_PT = 20;
/** Moves a label away from a reflex corner, where it would meet the next one. */
const REFLEX_SHIFT_PT = 18;
const MIN_TURN_SINE = 0.01;
const TICK_SIZE_PT = 4;
/** A shorter edge has no room for a label until the user zooms in or focuses it. */
const MIN_EDGE_LENGTH_PT = 36;

export interface Dimension {
  edgeIndex: number;
  edge: Edge;
  centerPt: Point;
  rotationDeg: number;
  /** Empty on an arc and beside a reflex corner, where two lines would cross. */
  linePath: string;
}

function isReflexCorner(before: Edge, after: Edge): boolean {
  return getCrossProduct(getDirection(before), getDirection(after)) < -MIN_TURN_SINE;
}

function createLinePath(edge: Edge, frame: Frame): string {
  const normal = getOutwardNormal(edge);
  const start = translatePoint(edge.start, normal, LINE_OFFSET_PT / frame.pointsPerFoot);
  const end = translatePoint(edge.end, normal, LINE_OFFSET_PT / frame.pointsPerFoot);
  const tickDirection = { x: normal.x - normal.y, y: normal.x + normal.y };
  const ticks = [start, end].map((point) => ({
    start: translatePoint(point, tickDirection, TICK_SIZE_PT / frame.pointsPerFoot),
    end: translatePoint(point, tickDirection, -TICK_SIZE_PT / frame.pointsPerFoot),
  }));
  return createLineSetPath([{ start, end }, ...ticks], frame);
}

/** In [-91, 89), so that a vertical label reads from bottom to top. */
function getReadableRotationDeg({ start, end }: Edge): number {
  const angleDeg = (Math.atan2(start.y - end.y, end.x - start.x) * 180) / Math.PI;
  return ((angleDeg + 271) % 180) - 91;
}

export function listDimensions(
  sketch: Sketch,
  frame: Frame,
  focusedEdgeIndex: number | null,
): Dimension[] {
  const edges = listEdges(sketch);
  return edges.flatMap((edge, edgeIndex) => {
    const isShort = measureChordFt(edge) * frame.pointsPerFoot < MIN_EDGE_LENGTH_PT;
    if (isShort && edgeIndex !== focusedEdgeIndex) return [];
    const isStartReflex = isReflexCorner(getCyclicItem(edges, edgeIndex - 1), edge);
    const isEndReflex = isReflexCorner(edge, getCyclicItem(edges, edgeIndex + 1));
    const hasLine = !edge.arc && !isStartReflex && !isEndReflex;
    const offsetFt = (hasLine ? LINE_OFFSET_PT : LABEL_OFFSET_PT) / frame.pointsPerFoot;
    const shiftPt = (isStartReflex ? REFLEX_SHIFT_PT : 0) - (isEndReflex ? REFLEX_SHIFT_PT : 0);
    const anchor = translatePoint(
      getEdgeMidpoint(edge),
      getDirection(edge),
      edge.arc ? 0 : shiftPt / frame.pointsPerFoot,
    );
    const center = translatePoint(anchor, getOutwardNormal(edge), offsetFt);
    return {
      edgeIndex,
      edge,
      centerPt: convertToViewport(center, frame),
      rotationDeg: getReadableRotationDeg(edge),
      linePath: hasLine ? createLinePath(edge, frame) : '',
    };
  });
}
