import { getEdgeBounds } from '../../../utils/geometry/bounds';
import { createLineClipper, getInteriorClipping } from '../../../utils/geometry/clipping';
import { listEdges, type Region } from '../../../utils/geometry/contour';
import type { Point } from '../../../utils/geometry/point';
import { convertFeetToNm, convertNmToFeet } from '../../../utils/units/nanometers';

/** The heights to try, as fractions of the bounds, in order of preference. */
const ROW_RATIOS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8, 0.1, 0.9];

/** The center of a `widthFt` by `heightFt` label inside `region`, or null when none fits. */
export function findLabelPosition(region: Region, widthFt: number, heightFt: number): Point | null {
  const edges = [region, ...region.cutouts].flatMap(listEdges);
  const { minY, maxY } = getEdgeBounds(edges);
  const clipRow = createLineClipper(edges, 'x');
  const listIntervals = (y: number): ReturnType<typeof getInteriorClipping> =>
    getInteriorClipping(clipRow(convertFeetToNm(y)));

  for (const ratio of ROW_RATIOS) {
    const y = minY + (maxY - minY) * ratio;
    const [interval] = getInteriorClipping({
      below: listIntervals(y - heightFt / 2),
      above: listIntervals(y + heightFt / 2),
    }).filter(({ startNm, endNm }) => convertNmToFeet(endNm - startNm) >= widthFt);
    if (interval) return { x: convertNmToFeet(interval.startNm + interval.endNm) / 2, y };
  }
  return null;
}
