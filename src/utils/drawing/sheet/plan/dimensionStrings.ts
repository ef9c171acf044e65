import { type Bounds } from '../../../geometry/bounds';
import { measureDistanceFt, type LineSegment } from '../../../geometry/point';
import { placeDimension, TICK_WIDTH_PT, type DimensionOffsets } from '../../dimensionPlacement';
import { projectOntoSide, type Side } from '../../dimensions';
import type { Entity } from '../../drawing';
import { createUniformMargins } from '../../frame';
import { createLabel, type Label } from '../../labels';
import { type Annotator } from './callouts';

/** Room on each side for a string of edges and an overall dimension. */
export const PLAN_MARGINS = createUniformMargins(68);
export const EDGE_STRING_OFFSET_PT = 24;
export const OVERALL_STRING_OFFSET_PT = 54;

/** From a dimension line that is too short for its label to the center of that label. */
const SHORT_LINE_GAP_PT = 14;
const LABEL_SHIFT_RATIOS = [0, -0.35, 0.35, -0.6, 0.6];

function createLengthLabel(lengthFt: number, { context }: Annotator): Label {
  const text = context.formatter.formatPlanLength(lengthFt);
  return createLabel({ text, layer: 'dimension' }, context);
}

function listLabelOffsets(
  lengthPt: number,
  label: Label,
  lineOffsetPt: number,
): DimensionOffsets[] {
  const inlineShiftsPt = [0, -lengthPt / 4, lengthPt / 4].filter(
    (shiftPt) => lengthPt - 2 * Math.abs(shiftPt) >= label.boxWidthPt + TICK_WIDTH_PT,
  );
  return [
    ...inlineShiftsPt.map((shiftPt) => ({ lineOffsetPt, labelOffsetPt: lineOffsetPt, shiftPt })),
    ...LABEL_SHIFT_RATIOS.map((ratio) => ({
      lineOffsetPt,
      labelOffsetPt: lineOffsetPt + SHORT_LINE_GAP_PT,
      shiftPt: ratio * label.boxWidthPt,
    })),
  ];
}

/** Dimensions `measured`, which runs counter-clockwise around `bounds`, `offsetPt` outside `side`. */
export function drawStringDimension(
  {
    measured,
    bounds,
    side,
    offsetPt,
  }: { measured: LineSegment; bounds: Bounds; side: Side; offsetPt: number },
  annotator: Annotator,
  text?: string,
): Entity[] {
  const { pointsPerFoot, reserveFirstFit } = annotator.layout;
  const baseline = {
    start: projectOntoSide(measured.start, bounds, side),
    end: projectOntoSide(measured.end, bounds, side),
  };
  const lengthFt = measureDistanceFt(baseline.start, baseline.end);
  const label = text
    ? createLabel({ text, layer: 'dimension' }, annotator.context)
    : createLengthLabel(lengthFt, annotator);
  return reserveFirstFit(
    listLabelOffsets(lengthFt * pointsPerFoot, label, offsetPt).map((offsets) =>
      placeDimension({ measured, baseline, label }, offsets, pointsPerFoot),
    ),
  );
}

/** A dimension `offsetPt` to the right of `segment`, whose line may touch the edges that it spans. */
export function drawInteriorDimension(
  segment: LineSegment,
  offsetPt: number,
  annotator: Annotator,
): Entity[] {
  const { pointsPerFoot, reserveFirstFit } = annotator.layout;
  const lengthFt = measureDistanceFt(segment.start, segment.end);
  const label = createLengthLabel(lengthFt, annotator);
  return reserveFirstFit(
    listLabelOffsets(lengthFt * pointsPerFoot, label, offsetPt).map((offsets) => {
      const dimension = { measured: segment, baseline: segment, label };
      const { entities, boxes } = placeDimension(dimension, offsets, pointsPerFoot);
      return { entities, boxes: boxes.slice(-1) };
    }),
  );
}
