import type { FoundationParams } from '../../api/generated/types.gen';
import { getPointBounds } from '../../geometry/bounds';
import {
  createAxisSegment,
  createLineClipper,
  getLongerClipping,
  type Interval,
} from '../../geometry/clipping';
import { listEdges } from '../../geometry/contour';
import { translatePoint, type Point } from '../../geometry/point';
import { convertFeetToNm, INCHES_PER_FOOT } from '../../units/nanometers';
import { getDirection, getRightNormal } from '../directions';
import type { PolylineEntity } from '../drawing';
import { drawContour } from '../outlines';
import { getInteriorFootingTargetId } from '../targetIds';

/** The two sides of a narrower footing would merge. */
const MIN_WIDTH_PT = 4;

function findLongestInterval(intervals: readonly Interval[]): Interval | undefined {
  const getLengthNm = ({ startNm, endNm }: Interval): number => endNm - startNm;
  return [...intervals].sort((first, second) => getLengthNm(second) - getLengthNm(first))[0];
}

/**
 * Interior footings have no stored position. They are spaced evenly inside `boundary`, parallel
 * to its longer side, and clipped to it. A boundary without area has none.
 */
export function drawInteriorFootings(
  footings: FoundationParams['interiorFootings'],
  boundary: Point[],
  pointsPerFoot: number,
): PolylineEntity[] {
  if (footings.length === 0) {
    return [];
  }
  const { minX, minY, maxX, maxY } = getPointBounds(boundary);
  const axis = maxX - minX >= maxY - minY ? 'x' : 'y';
  const minOffsetFt = axis === 'x' ? minY : minX;
  const pitchFt = Math.min(maxX - minX, maxY - minY) / (footings.length + 1);
  const clipLine = createLineClipper(listEdges({ outline: boundary, arcs: [] }), axis);

  return footings.flatMap(({ lengthFt, widthIn }, footingIndex) => {
    const offsetNm = convertFeetToNm(minOffsetFt + pitchFt * (footingIndex + 1));
    const span = findLongestInterval(getLongerClipping(clipLine(offsetNm)));
    if (!span) {
      return [];
    }
    const insetNm = Math.max(span.endNm - span.startNm - convertFeetToNm(lengthFt), 0) / 2;
    const { start, end } = createAxisSegment(axis, offsetNm, {
      startNm: span.startNm + insetNm,
      endNm: span.endNm - insetNm,
    });
    const normal = getRightNormal(getDirection({ start, end }));
    const halfWidthFt = Math.max(widthIn / INCHES_PER_FOOT, MIN_WIDTH_PT / pointsPerFoot) / 2;
    const outline = [
      translatePoint(start, normal, halfWidthFt),
      translatePoint(end, normal, halfWidthFt),
      translatePoint(end, normal, -halfWidthFt),
      translatePoint(start, normal, -halfWidthFt),
    ];
    const targetId = getInteriorFootingTargetId(footingIndex);
    return [{ ...drawContour({ outline, arcs: [] }, 'hidden'), targetId }];
  });
}
