import type { TFunction } from 'i18next';
import { listEdges } from '../../../utils/geometry/contour';
import type { Edge } from '../../../utils/geometry/edge';
import type { Point } from '../../../utils/geometry/point';
import type { Formatter } from '../../../utils/i18n/createFormatter';
import type { SketchEdit } from '../../../utils/sketch/applyEdit';
import { getCyclicItem } from '../../../utils/sketch/cyclic';
import { findNearestCorner, findNearestEdge } from '../../../utils/sketch/hitTest';
import type { Sketch } from '../../../utils/sketch/sketch';
import { snapCorner, snapLength } from '../../../utils/sketch/snap';
import { INCHES_PER_FOOT } from '../../../utils/units/nanometers';
import { getEdgeRatio, getOutwardNormal, measureBowFt, measureChordFt } from './edgeMeasures';

export type SketchTool = 'draw' | 'move' | 'curve' | 'corner' | 'remove';

export type DragEdit = Extract<
  SketchEdit,
  { type: 'moveCorner' | 'moveEdge' | 'setEdgeArcHeight' }
>;

export interface DragTarget {
  type: DragEdit['type'];
  /** The index of the corner or the edge. Edge i starts at corner i. */
  index: number;
  edge: Edge;
}

export function findDragTarget(
  sketch: Sketch,
  tool: SketchTool,
  point: Point,
  radiusFt: number,
): DragTarget | null {
  const cornerIndex = tool === 'curve' ? null : findNearestCorner(sketch, point, radiusFt);
  const index = cornerIndex ?? findNearestEdge(sketch, point, radiusFt);
  const edge = index === null ? undefined : listEdges(sketch)[index];
  if (index === null || !edge) return null;
  if (tool === 'curve') return { type: 'setEdgeArcHeight', index, edge };
  return { type: cornerIndex === null ? 'moveEdge' : 'moveCorner', index, edge };
}

/** The edit that a tap makes with the Corner or Remove tool, or null when it hits nothing. */
export function createTapEdit(
  sketch: Sketch,
  tool: 'corner' | 'remove',
  point: Point,
  radiusFt: number,
): SketchEdit | null {
  const cornerIndex = findNearestCorner(sketch, point, radiusFt);
  if (cornerIndex !== null) return tool === 'remove' ? { type: 'removeCorner', cornerIndex } : null;
  const edgeIndex = findNearestEdge(sketch, point, radiusFt);
  if (edgeIndex === null) return null;
  const edge = getCyclicItem(listEdges(sketch), edgeIndex);
  if (tool === 'corner') return { type: 'addCorner', edgeIndex, ratio: getEdgeRatio(edge, point) };
  return edge.arc ? { type: 'setEdgeArcHeight', edgeIndex, heightFt: 0 } : null;
}

/** `snapId` changes whenever the drag snaps to a different value. */
export function createDragEdit(
  sketch: Sketch,
  { type, index, edge }: DragTarget,
  translationFt: Point,
  stepFt: number,
): { edit: DragEdit; snapId: string } {
  if (type === 'moveCorner') {
    const position = { x: edge.start.x + translationFt.x, y: edge.start.y + translationFt.y };
    const { point, snapId } = snapCorner(sketch, index, position, stepFt);
    return { edit: { type, cornerIndex: index, point }, snapId };
  }
  const normal = getOutwardNormal(edge);
  const distanceFt = translationFt.x * normal.x + translationFt.y * normal.y;
  if (type === 'moveEdge') {
    const offsetFt = snapLength(distanceFt, stepFt);
    return { edit: { type, edgeIndex: index, offsetFt }, snapId: String(offsetFt) };
  }
  const heightFt = snapLength(measureBowFt(edge) + distanceFt, stepFt);
  return { edit: { type, edgeIndex: index, heightFt }, snapId: String(heightFt) };
}

/** The text of the readout. `sketch` is the result of `edit`. */
export function describeDragEdit(
  edit: DragEdit,
  sketch: Sketch,
  t: TFunction,
  { formatPlanLength }: Formatter,
): string {
  const edges = listEdges(sketch);
  switch (edit.type) {
    case 'moveCorner': {
      const before = formatPlanLength(measureChordFt(getCyclicItem(edges, edit.cornerIndex - 1)));
      const after = formatPlanLength(measureChordFt(getCyclicItem(edges, edit.cornerIndex)));
      return t('sketchPad.readout.corner', { before, after });
    }
    case 'moveEdge': {
      const distance = formatPlanLength(Math.abs(edit.offsetFt));
      return t(`sketchPad.readout.${edit.offsetFt < 0 ? 'inward' : 'outward'}`, { distance });
    }
    case 'setEdgeArcHeight': {
      const edge = edges[edit.edgeIndex];
      if (!edge?.arc) return t('sketchPad.readout.straight');
      return t('sketchPad.readout.bow', {
        height: formatPlanLength(Math.abs(edit.heightFt)),
        length: formatPlanLength(Math.round(edge.lengthFt * INCHES_PER_FOOT) / INCHES_PER_FOOT),
      });
    }
  }
}
