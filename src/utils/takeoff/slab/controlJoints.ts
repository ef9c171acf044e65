import type { SlabParams } from '../../api/generated/types.gen';
import {
  createAxisSegment,
  getCrossAxis,
  getInteriorClipping,
  type Axis,
  type Interval,
} from '../../geometry/clipping';
import { measureDistanceFt, type LineSegment } from '../../geometry/point';
import { convertFeetToNm, convertInchesToNm, convertNmToFeet } from '../../units/nanometers';
import { sumBy } from '../arithmetic';
import { memoizeByReference } from '../memoizeByReference';
import type { ControlJointSummary } from '../takeoff';
import { createSlabClipper, type SlabClipper } from './slabGeometry';

export interface ControlJointLayout {
  segments: LineSegment[];
  summary: ControlJointSummary;
}

const MAX_SPACING_PER_THICKNESS = 30;
const MAX_SPACING_NM = convertFeetToNm(15);
const CUT_DEPTH_RATIO = 0.25;

function getSpanNm({ startNm, endNm }: Interval): number {
  return endNm - startNm;
}

/** The joints parallel to `axis` that divide the other axis into `panelCount` equal panels. */
function listJoints(clipper: SlabClipper, axis: Axis, panelCount: number): LineSegment[] {
  const extent = clipper.extents[getCrossAxis(axis)];
  const offsetsNm = Array.from(
    { length: panelCount - 1 },
    (_, index) => extent.startNm + Math.round(((index + 1) * getSpanNm(extent)) / panelCount),
  );
  return offsetsNm.flatMap((offsetNm) =>
    getInteriorClipping(clipper.clipLine[axis](offsetNm)).map((interval) =>
      createAxisSegment(axis, offsetNm, interval),
    ),
  );
}

export const layOutControlJoints = memoizeByReference((params: SlabParams): ControlJointLayout => {
  const clipper = createSlabClipper(params);
  const maxSpacingNm = Math.min(
    MAX_SPACING_PER_THICKNESS * convertInchesToNm(params.thicknessIn),
    MAX_SPACING_NM,
  );
  const lengthNm = getSpanNm(clipper.extents.x);
  const widthNm = getSpanNm(clipper.extents.y);
  const columnCount = Math.ceil(lengthNm / maxSpacingNm);
  const rowCount = Math.ceil(widthNm / maxSpacingNm);
  const segments = [
    ...listJoints(clipper, 'x', rowCount),
    ...listJoints(clipper, 'y', columnCount),
  ];
  const sawCutNm = sumBy(segments, ({ start, end }) =>
    convertFeetToNm(measureDistanceFt(start, end)),
  );
  return {
    segments,
    summary: {
      maxSpacingFt: convertNmToFeet(maxSpacingNm),
      columnCount,
      rowCount,
      panelLengthFt: convertNmToFeet(lengthNm / columnCount),
      panelWidthFt: convertNmToFeet(widthNm / rowCount),
      sawCutFt: convertNmToFeet(sawCutNm),
      cutDepthIn: params.thicknessIn * CUT_DEPTH_RATIO,
    },
  };
});
