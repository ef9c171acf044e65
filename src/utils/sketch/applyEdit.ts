import { convertHeightToBulge } from '../geometry/arc';
import type { Contour } from '../geometry/contour';
import { translatePoint, type Point } from '../geometry/point';
import { replaceAt } from '../job/forms/lists';
import { getCyclicItem } from './cyclic';
import { addCorner, removeCorner, replaceOutline } from './editTopology';
import { isSketchValid } from './isSketchValid';
import { scaleSketch } from './scaleSketch';
import { setEdgeLength } from './setEdgeLength';
import type { Sketch } from './sketch';
import { getChord, getDirection, getDotProduct, measureChordFt, roundPoint } from './vectors';

/**
 * `offsetFt` and `heightFt` are positive outward. On an arc, `lengthFt` is the chord, from corner to
 * corner. `setLength` keeps the lengths of `lockedEdgeIndexes` where the outline allows it.
 */
export type SketchEdit =
  | { type: 'moveCorner'; cornerIndex: number; point: Point }
  | { type: 'moveEdge'; edgeIndex: number; offsetFt: number }
  | { type: 'setEdgeArcHeight'; edgeIndex: number; heightFt: number }
  | { type: 'addCorner'; edgeIndex: number; ratio: number }
  | { type: 'removeCorner'; cornerIndex: number }
  | {
      type: 'setLength';
      edgeIndex: number;
      lengthFt: number;
      lockedEdgeIndexes?: readonly number[];
    }
  | { type: 'scale'; edgeIndex: number; lengthFt: number }
  | { type: 'replaceOutline'; contour: Contour };

export interface EditResult {
  /** Present for an invalid edit too, so that it can be shown as refused. */
  sketch: Sketch;
  isValid: boolean;
}

/** A corner does not slide along a neighbor that is within 20° of parallel to the moved edge. */
const MIN_SLIDE_SINE = Math.sin((20 * Math.PI) / 180);

/** Moves an edge parallel to itself. Its corners slide along the neighboring edges. */
function moveEdge(sketch: Sketch, edgeIndex: number, offsetFt: number): Sketch {
  const { outline } = sketch;
  const direction = getDirection(getChord(outline, edgeIndex));
  const normal = { x: direction.y, y: -direction.x };

  function slideCorner(cornerIndex: number, neighborEdgeIndex: number): Point {
    const corner = getCyclicItem(outline, cornerIndex);
    const neighborDirection = getDirection(getChord(outline, neighborEdgeIndex));
    const sine = getDotProduct(neighborDirection, normal);
    return roundPoint(
      Math.abs(sine) < MIN_SLIDE_SINE
        ? translatePoint(corner, normal, offsetFt)
        : translatePoint(corner, neighborDirection, offsetFt / sine),
    );
  }

  const endIndex = (edgeIndex + 1) % outline.length;
  const startMoved = replaceAt(outline, edgeIndex, slideCorner(edgeIndex, edgeIndex - 1));
  return { ...sketch, outline: replaceAt(startMoved, endIndex, slideCorner(endIndex, endIndex)) };
}

function setEdgeArcHeight(sketch: Sketch, edgeIndex: number, heightFt: number): Sketch {
  const bulge = convertHeightToBulge(heightFt, measureChordFt(sketch.outline, edgeIndex));
  const arcs = sketch.arcs
    .filter((arc) => arc.edgeIndex !== edgeIndex)
    .concat(bulge === 0 ? [] : { edgeIndex, bulge })
    .sort((first, second) => first.edgeIndex - second.edgeIndex);
  return { ...sketch, arcs };
}

function transformSketch(sketch: Sketch, edit: SketchEdit): Sketch {
  switch (edit.type) {
    case 'moveCorner':
      return { ...sketch, outline: replaceAt(sketch.outline, edit.cornerIndex, edit.point) };
    case 'moveEdge':
      return moveEdge(sketch, edit.edgeIndex, edit.offsetFt);
    case 'setEdgeArcHeight':
      return setEdgeArcHeight(sketch, edit.edgeIndex, edit.heightFt);
    case 'addCorner':
      return addCorner(sketch, edit.edgeIndex, edit.ratio);
    case 'removeCorner':
      return removeCorner(sketch, edit.cornerIndex);
    case 'setLength':
      return setEdgeLength(sketch, edit.edgeIndex, edit.lengthFt, edit.lockedEdgeIndexes ?? []);
    case 'scale':
      return scaleSketch(sketch, edit.edgeIndex, edit.lengthFt);
    case 'replaceOutline':
      return replaceOutline(sketch, edit.contour);
  }
}

export function applyEdit(sketch: Sketch, edit: SketchEdit): EditResult {
  const edited = transformSketch(sketch, edit);
  return { sketch: edited, isValid: isSketchValid(edited) };
}
