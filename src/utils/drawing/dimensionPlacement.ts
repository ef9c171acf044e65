import { interpolatePoint, translatePoint, type LineSegment, type Point } from '../geometry/point';
import type { Placement } from './annotationLayout';
import { getDirection, getRightNormal, rotateDirection } from './directions';
import { placeLabel, type Label } from './labels';
import { createSegmentBox } from './orientedBox';

const TICK_LENGTH_PT = 10;
export const TICK_WIDTH_PT = TICK_LENGTH_PT * Math.SQRT1_2;
const EXTENSION_GAP_PT = 4;

/** The dimension lies to the right of `baseline`, whose ends are in line with those of `measured`. */
export interface Dimension {
  measured: LineSegment;
  baseline: LineSegment;
  label: Label;
}

export interface DimensionOffsets {
  lineOffsetPt: number;
  labelOffsetPt: number;
  /** Of the label from the middle of the line, along it. */
  shiftPt: number;
}

function placeDimensionLine(
  { measured, baseline, label }: Dimension,
  offsetPt: number,
  pointsPerFoot: number,
): Placement {
  const direction = getDirection(baseline);
  const normal = getRightNormal(direction);
  const tickDirection = rotateDirection(direction, Math.PI / 4);
  const movePoint = (point: Point, along: Point, distancePt: number): Point =>
    translatePoint(point, along, distancePt / pointsPerFoot);

  const line = {
    start: movePoint(baseline.start, normal, offsetPt),
    end: movePoint(baseline.end, normal, offsetPt),
  };
  const ticks = [line.start, line.end].map((point) => ({
    start: movePoint(point, tickDirection, -TICK_LENGTH_PT / 2),
    end: movePoint(point, tickDirection, TICK_LENGTH_PT / 2),
  }));
  const extensionLines = [
    { start: movePoint(measured.start, normal, EXTENSION_GAP_PT), end: line.start },
    { start: movePoint(measured.end, normal, EXTENSION_GAP_PT), end: line.end },
  ];
  return {
    entities: [
      { type: 'lineSet', layer: 'extensionLine', lines: extensionLines },
      { type: 'lineSet', layer: 'dimension', targetId: label.targetId, lines: [line, ...ticks] },
    ],
    boxes: [createSegmentBox(line, TICK_WIDTH_PT / pointsPerFoot)],
  };
}

/** Places a label to the right of `anchor` and `shiftPt` ahead of it, facing `direction`. */
export function placeOffsetLabel(
  label: Label,
  { anchor, direction }: { anchor: Point; direction: Point },
  { offsetPt, shiftPt = 0 }: { offsetPt: number; shiftPt?: number },
  pointsPerFoot: number,
): Placement {
  const shifted = translatePoint(anchor, direction, shiftPt / pointsPerFoot);
  const center = translatePoint(shifted, getRightNormal(direction), offsetPt / pointsPerFoot);
  return placeLabel(label, center, direction, pointsPerFoot);
}

export function placeDimension(
  dimension: Dimension,
  { lineOffsetPt, labelOffsetPt, shiftPt }: DimensionOffsets,
  pointsPerFoot: number,
): Placement {
  const { baseline, label } = dimension;
  const line = placeDimensionLine(dimension, lineOffsetPt, pointsPerFoot);
  const text = placeOffsetLabel(
    label,
    {
      anchor: interpolatePoint(baseline.start, baseline.end, 0.5),
      direction: getDirection(baseline),
    },
    { offsetPt: labelOffsetPt, shiftPt },
    pointsPerFoot,
  );
  return { entities: [...line.entities, ...text.entities], boxes: [...line.boxes, ...text.boxes] };
}
