import { translatePoint } from '../geometry/point';
import { replaceAt } from '../job/forms/lists';
import { closeSides, type Side } from './closeSides';
import { getCyclicItem } from './cyclic';
import { isSketchValid } from './isSketchValid';
import { scaleSketch } from './scaleSketch';
import type { Sketch } from './sketch';
import {
  getChord,
  getCrossProduct,
  getDirection,
  getDotProduct,
  measureChordFt,
  roundPoint,
} from './vectors';

const PARALLEL_TOLERANCE_RAD = 1e-6;
const SQUARE_TOLERANCE_RAD = 1e-3;
/** An adjusted side keeps at least this length, or half of its own if that is less. */
const MIN_ADJUSTED_LENGTH_FT = 0.25;

type Solution = readonly Side[];

function isSquareOrStraight(first: Side, second: Side): boolean {
  const sine = getCrossProduct(first.direction, second.direction);
  return Math.abs(sine * getDotProduct(first.direction, second.direction)) < SQUARE_TOLERANCE_RAD;
}

/** Groups the sides that square corners join. The group of side `edgeIndex` keeps its direction. */
function allowRotation(sides: Solution, edgeIndex: number): Solution {
  const groupStarts = sides.flatMap((side, index) =>
    isSquareOrStraight(getCyclicItem(sides, index - 1), side) ? [] : index,
  );
  const getGroup = (index: number): number =>
    groupStarts.filter((start) => start <= index).length % Math.max(1, groupStarts.length);
  return sides.map((side, index) => ({
    ...side,
    rotationGroup: getGroup(index) === getGroup(edgeIndex) ? null : getGroup(index),
  }));
}

/** Each solution gives all of `changeFt` to one parallel side. Opposite sides come first. */
function listParallelSolutions(sides: Solution, edgeIndex: number, changeFt: number): Solution[] {
  const { direction } = getCyclicItem(sides, edgeIndex);
  return sides
    .map((side, index) => {
      const sign = Math.sign(getDotProduct(direction, side.direction));
      const indexGap = Math.abs(index - edgeIndex);
      return { side, index, sign, indexDistance: Math.min(indexGap, sides.length - indexGap) };
    })
    .filter(({ side }) => !side.isLengthFixed)
    .filter(
      ({ side }) => Math.abs(getCrossProduct(direction, side.direction)) < PARALLEL_TOLERANCE_RAD,
    )
    .sort((first, second) => first.sign - second.sign || first.indexDistance - second.indexDistance)
    .map(({ side, index, sign }) =>
      replaceAt(sides, index, { ...side, lengthFt: side.lengthFt - sign * changeFt }),
    );
}

function hasCollapsedSide(solution: Solution, { outline }: Sketch): boolean {
  return solution.some(
    ({ lengthFt, isLengthFixed }, index) =>
      !isLengthFixed &&
      lengthFt < Math.min(MIN_ADJUSTED_LENGTH_FT, measureChordFt(outline, index) / 2),
  );
}

/** Traces `sides` from the first corner, which stays in position. */
function traceSides(sketch: Sketch, sides: Solution): Sketch {
  let corner = getCyclicItem(sketch.outline, 0);
  const outline = sides.map(({ direction, lengthFt }) => {
    const start = corner;
    corner = translatePoint(start, direction, lengthFt);
    return roundPoint(start);
  });
  return { ...sketch, outline };
}

function listSides(
  { outline }: Sketch,
  edgeIndex: number,
  lengthFt: number,
  lockedEdgeIndexes: readonly number[],
): Solution {
  return outline.map((_, index) => ({
    direction: getDirection(getChord(outline, index)),
    lengthFt: index === edgeIndex ? lengthFt : measureChordFt(outline, index),
    isLengthFixed: index === edgeIndex || lockedEdgeIndexes.includes(index),
    rotationGroup: null,
  }));
}

/**
 * Sets the chord of edge `edgeIndex` and keeps square corners square. The first valid outline wins:
 * one parallel side takes the change, then all unlocked sides share it, then corners that are not
 * square also turn. If the locks allow none of these, the same order applies without locks.
 */
export function setEdgeLength(
  sketch: Sketch,
  edgeIndex: number,
  lengthFt: number,
  lockedEdgeIndexes: readonly number[],
): Sketch {
  const changeFt = lengthFt - measureChordFt(sketch.outline, edgeIndex);
  const candidates = [lockedEdgeIndexes, []].flatMap((locks) => {
    const sides = listSides(sketch, edgeIndex, lengthFt, locks);
    return [
      ...listParallelSolutions(sides, edgeIndex, changeFt),
      closeSides(sides),
      closeSides(allowRotation(sides, edgeIndex)),
    ].flatMap((solution) =>
      solution && !hasCollapsedSide(solution, sketch) ? traceSides(sketch, solution) : [],
    );
  });
  return (
    candidates.find(isSketchValid) ?? candidates[0] ?? scaleSketch(sketch, edgeIndex, lengthFt)
  );
}
