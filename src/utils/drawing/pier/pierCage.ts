import type { PierParams } from '../../api/generated/types.gen';
import type { Point } from '../../geometry/point';
import { countSpacedBars, COVER_NM } from '../../takeoff/rebar/barSet';
import { convertFeetToNm, convertInchesToNm, NM_PER_FOOT } from '../../units/nanometers';

export const COVER_FT = COVER_NM / NM_PER_FOOT;

const SQUARE_CORNERS: readonly Point[] = [
  { x: 1, y: 1 },
  { x: -1, y: 1 },
  { x: -1, y: -1 },
  { x: 1, y: -1 },
];
/** The order in which the sides of a square get bars: opposite sides first, for symmetry. */
const SQUARE_SIDE_RANKS = [0, 2, 1, 3];

function listSquarePositions(barCount: number): Point[] {
  return SQUARE_CORNERS.flatMap((start, sideIndex) => {
    const end = { x: -start.y, y: start.x };
    const rank = SQUARE_SIDE_RANKS[sideIndex] ?? 0;
    const sideBarCount = Math.ceil((barCount - rank) / SQUARE_CORNERS.length);
    return Array.from({ length: sideBarCount }, (_, index) => ({
      x: start.x + ((end.x - start.x) * index) / sideBarCount,
      y: start.y + ((end.y - start.y) * index) / sideBarCount,
    }));
  });
}

/** Positions on a tie that spans -1 to 1, counter-clockwise from its top right. */
export function listVerticalPositions({ shape, verticalBarCount }: PierParams): Point[] {
  if (verticalBarCount === 1) return [{ x: 0, y: 0 }];
  if (shape === 'square') return listSquarePositions(verticalBarCount);
  return Array.from({ length: verticalBarCount }, (_, index) => {
    const angleRad = Math.PI / 4 + (2 * Math.PI * index) / verticalBarCount;
    return { x: Math.cos(angleRad), y: Math.sin(angleRad) };
  });
}

/** Per pier. NaN when the depth or the spacing is. */
export function countTies({ depthFt, tieSpacingIn }: PierParams): number {
  if (Number.isNaN(depthFt + tieSpacingIn)) return NaN;
  return countSpacedBars(convertFeetToNm(depthFt), convertInchesToNm(tieSpacingIn));
}
