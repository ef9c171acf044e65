import { doBoundsOverlap, type Bounds } from '../geometry/bounds';
import type { Edge } from '../geometry/edge';
import type { Entity } from './drawing';
import { flattenEdge } from './flattenEdge';
import type { Frame } from './frame';
import { createSegmentBox, doBoxesOverlap, type OrientedBox } from './orientedBox';

/** One way to draw an annotation, and the space that it needs to itself. */
export interface Placement {
  entities: Entity[];
  boxes: OrientedBox[];
}

export interface AnnotationLayout {
  pointsPerFoot: number;
  /**
   * Reserves the first of `placements` that is inside the frame and clear of the obstacles and of
   * earlier annotations. Returns its entities, or none when no placement fits.
   */
  reserveFirstFit: (placements: readonly Placement[]) => Entity[];
}

/** The width kept clear along an obstacle, which covers its stroke. */
const OBSTACLE_WIDTH_PT = 3;

function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY
  );
}

/** Greedy label placement: annotations get their space in the order in which they ask for it. */
export function createAnnotationLayout(frame: Frame, obstacles: readonly Edge[]): AnnotationLayout {
  const { pointsPerFoot } = frame;
  const reservedBoxes = obstacles
    .flatMap(flattenEdge)
    .map((segment) => createSegmentBox(segment, OBSTACLE_WIDTH_PT / pointsPerFoot));

  function isBoxFree(box: OrientedBox): boolean {
    return (
      containsBounds(frame.bounds, box.bounds) &&
      !reservedBoxes.some(
        (reserved) =>
          doBoundsOverlap(reserved.bounds, box.bounds, 0) && doBoxesOverlap(reserved, box),
      )
    );
  }

  function reserveFirstFit(placements: readonly Placement[]): Entity[] {
    const placement = placements.find(({ boxes }) => boxes.every(isBoxFree));
    if (!placement) {
      return [];
    }
    reservedBoxes.push(...placement.boxes);
    return placement.entities;
  }

  return { pointsPerFoot, reserveFirstFit };
}
