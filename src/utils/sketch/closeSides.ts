import { translatePoint, type Point } from '../geometry/point';
import { getCrossProduct, getDotProduct } from './vectors';

/** The chord of an edge, with what may change about it. */
export interface Side {
  direction: Point;
  lengthFt: number;
  isLengthFixed: boolean;
  /** Sides of one group rotate together. Null fixes the direction. */
  rotationGroup: number | null;
}

const ORIGIN: Point = { x: 0, y: 0 };
const MAX_ITERATION_COUNT = 60;
const CLOSURE_TOLERANCE_FT = 1e-10;
/** Keeps the normal equations solvable when all adjustable sides are parallel. */
const DAMPING_FT = 1e-6;

function sumSides(sides: readonly Side[]): Point {
  return sides.reduce((sum, side) => translatePoint(sum, side.direction, side.lengthFt), ORIGIN);
}

function rotateVector({ x, y }: Point, angleRad: number): Point {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns, for each rotation group, the sum of its sides. */
function sumRotationGroups(sides: readonly Side[]): Map<number | null, Point> {
  const sums = new Map<number | null, Point>();
  for (const { rotationGroup, direction, lengthFt } of sides) {
    if (rotationGroup === null) continue;
    sums.set(rotationGroup, translatePoint(sums.get(rotationGroup) ?? ORIGIN, direction, lengthFt));
  }
  return sums;
}

/** Solves Σ (c cᵀ / |c|) λ = −`gap` for the Lagrange multiplier λ, over the Jacobian's `columns`. */
function solveMultiplier(columns: readonly Point[], gap: Point): Point {
  let [xx, xy, yy] = [DAMPING_FT, 0, DAMPING_FT];
  for (const { x, y } of columns) {
    const lengthFt = Math.hypot(x, y);
    xx += (x * x) / lengthFt;
    xy += (x * y) / lengthFt;
    yy += (y * y) / lengthFt;
  }
  const determinant = xx * yy - xy * xy;
  return { x: (xy * gap.y - yy * gap.x) / determinant, y: (xy * gap.x - xx * gap.y) / determinant };
}

function clampStep(step: number): number {
  return Math.max(-0.5, Math.min(0.5, step));
}

/** One minimum-norm Newton step in each group's angle and the logarithm of each free length. */
function reduceGap(sides: readonly Side[], gap: Point): Side[] {
  const groupSums = sumRotationGroups(sides);
  const columns = [
    ...sides.filter((side) => !side.isLengthFixed).map((side) => sumSides([side])),
    ...Array.from(groupSums.values(), ({ x, y }) => ({ x: -y, y: x })),
  ];
  const multiplier = solveMultiplier(columns, gap);
  return sides.map((side) => {
    const sum = groupSums.get(side.rotationGroup);
    const angleRad = sum ? getCrossProduct(sum, multiplier) / Math.hypot(sum.x, sum.y) : 0;
    const growth = side.isLengthFixed ? 0 : getDotProduct(side.direction, multiplier);
    return {
      ...side,
      direction: rotateVector(side.direction, clampStep(angleRad)),
      lengthFt: side.lengthFt * Math.exp(clampStep(growth)),
    };
  });
}

/** Adjusts `sides` until they end at their start. Returns null when their constraints prevent it. */
export function closeSides(sides: readonly Side[]): readonly Side[] | null {
  let adjusted = sides;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const gap = sumSides(adjusted);
    if (Math.hypot(gap.x, gap.y) < CLOSURE_TOLERANCE_FT) return adjusted;
    adjusted = reduceGap(adjusted, gap);
  }
  return null;
}
