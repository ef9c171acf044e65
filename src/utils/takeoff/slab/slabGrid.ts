import type { SlabParams } from '../../api/generated/types.gen';
import {
  createAxisSegment,
  getCrossAxis,
  getLongerClipping,
  type Axis,
  type Interval,
} from '../../geometry/clipping';
import type { LineSegment } from '../../geometry/point';
import { convertInchesToNm, NM_PER_FOOT } from '../../units/nanometers';
import { memoizeByReference } from '../memoizeByReference';
import { countSpacedBars, COVER_NM, MAX_BAR_COUNT } from '../rebar/barSet';
import { createSlabClipper } from './slabGeometry';

/** A bar parallel to `axis`, with `start` at its lower coordinate. */
export interface GridBar extends LineSegment {
  axis: Axis;
  lengthNm: number;
}

export interface ClippedGrid {
  bars: GridBar[];
  /** The parts of grid lines that are inside the slab but too short for a bar. */
  droppedPieces: LineSegment[];
}

const AXES: readonly Axis[] = ['x', 'y'];
const MIN_BAR_LENGTH_NM = NM_PER_FOOT;

/** Evenly spaced offsets from the cover at one side of `extent` to the cover at the other. */
function listLineOffsetsNm({ startNm, endNm }: Interval, spacingIn: number): number[] {
  const lineCount = countSpacedBars(endNm - startNm, convertInchesToNm(spacingIn));
  if (lineCount === 1) {
    return [Math.round((startNm + endNm) / 2)];
  }
  const rangeNm = endNm - startNm - 2 * COVER_NM;
  return Array.from(
    { length: lineCount },
    (_, index) => startNm + COVER_NM + Math.round((index * rangeNm) / (lineCount - 1)),
  );
}

/** Stops once it has more than `MAX_BAR_COUNT` bars, which `validateJobLimits` refuses. */
export const clipSlabGrid = memoizeByReference((params: SlabParams): ClippedGrid => {
  const grid: ClippedGrid = { bars: [], droppedPieces: [] };
  if (params.barSize === null) {
    return grid;
  }
  const { extents, clipLine } = createSlabClipper(params);
  for (const axis of AXES) {
    const spacingIn = axis === 'x' ? params.barSpacingYIn : params.barSpacingXIn;
    for (const offsetNm of listLineOffsetsNm(extents[getCrossAxis(axis)], spacingIn)) {
      for (const interval of getLongerClipping(clipLine[axis](offsetNm))) {
        const trimmed = { startNm: interval.startNm + COVER_NM, endNm: interval.endNm - COVER_NM };
        const lengthNm = trimmed.endNm - trimmed.startNm;
        if (lengthNm >= MIN_BAR_LENGTH_NM) {
          const { start, end } = createAxisSegment(axis, offsetNm, trimmed);
          grid.bars.push({ start, end, axis, lengthNm });
        } else {
          grid.droppedPieces.push(createAxisSegment(axis, offsetNm, interval));
        }
      }
      if (grid.bars.length > MAX_BAR_COUNT) {
        return grid;
      }
    }
  }
  return grid;
});

/** The bars that are both counted and drawn. Empty for a slab without a bar size. */
export function layOutSlabGrid(params: SlabParams): GridBar[] {
  return clipSlabGrid(params).bars;
}
