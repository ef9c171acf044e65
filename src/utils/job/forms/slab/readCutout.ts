import type { Bounds } from '../../../geometry/bounds';
import type { Contour } from '../../../geometry/contour';
import { createCircleContour, createRectangleContour } from '../../../geometry/shapes';
import { PLAN_LENGTH, PLAN_OFFSET } from '../fieldRules';
import type { FormReader } from '../formReader';
import type { CutoutForm } from './slabForm';

/** Returns the coordinate of a cutout's lower side, on an axis where the slab spans `minFt` to `maxFt`. */
function readStartFt(
  reader: FormReader,
  path: string,
  [minFt, maxFt]: [number, number],
  sizeFt: number,
): number {
  return minFt + (reader.readOptionalField(path, PLAN_OFFSET) ?? (maxFt - minFt - sizeFt) / 2);
}

/** Returns null while one of the cutout's fields is invalid, or the slab's bounds are empty. */
export function readCutout(
  reader: FormReader,
  path: string,
  cutout: CutoutForm,
  { minX, maxX, minY, maxY }: Bounds,
): Contour | null {
  if (cutout.shape === 'custom') return cutout.contour;
  const isRound = cutout.shape === 'circle';
  const lengthFt = reader.readField(`${path}.${isRound ? 'diameter' : 'length'}`, PLAN_LENGTH);
  const widthFt = isRound ? lengthFt : reader.readField(`${path}.width`, PLAN_LENGTH);
  const x = readStartFt(reader, `${path}.left`, [minX, maxX], lengthFt);
  const y = readStartFt(reader, `${path}.bottom`, [minY, maxY], widthFt);

  if (![lengthFt, widthFt, x, y].every(Number.isFinite)) return null;
  return isRound
    ? createCircleContour({ x: x + lengthFt / 2, y: y + widthFt / 2 }, lengthFt)
    : createRectangleContour({ x, y }, lengthFt, widthFt);
}
