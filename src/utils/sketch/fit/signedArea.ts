import { measureArcAreaSqFt } from '../../geometry/arc';
import { listEdges, type Contour } from '../../geometry/contour';

/** The shoelace formula in floating point, plus circular segments. Positive counter-clockwise. */
export function measureSignedArea(contour: Contour): number {
  return listEdges(contour).reduce(
    (area, { start, end, arc }) =>
      area + ((start.x - end.x) * (start.y + end.y)) / 2 + (arc ? measureArcAreaSqFt(arc) : 0),
    0,
  );
}
