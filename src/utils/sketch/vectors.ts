import { measureDistanceFt, type LineSegment, type Point } from '../geometry/point';
import { convertFeetToNm, convertNmToFeet } from '../units/nanometers';
import { getCyclicItem } from './cyclic';

export function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

export function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

export function subtractPoints(end: Point, start: Point): Point {
  return { x: end.x - start.x, y: end.y - start.y };
}

/** The unit vector from `start` to `end`. */
export function getDirection({ start, end }: LineSegment): Point {
  const lengthFt = measureDistanceFt(start, end);
  return { x: (end.x - start.x) / lengthFt, y: (end.y - start.y) / lengthFt };
}

/** Rounds to whole nanometers, which removes floating-point residue. Adding 0 turns -0 into 0. */
export function roundPoint({ x, y }: Point): Point {
  return { x: convertNmToFeet(convertFeetToNm(x)) + 0, y: convertNmToFeet(convertFeetToNm(y)) + 0 };
}

/** The straight segment between the corners of edge `edgeIndex`, which wraps around. */
export function getChord(outline: readonly Point[], edgeIndex: number): LineSegment {
  return { start: getCyclicItem(outline, edgeIndex), end: getCyclicItem(outline, edgeIndex + 1) };
}

export function measureChordFt(outline: readonly Point[], edgeIndex: number): number {
  const { start, end } = getChord(outline, edgeIndex);
  return measureDistanceFt(start, end);
}
