import Fraction from 'fraction.js';

import { convertFractionToNumber } from '../units/convertFraction';
import { convertFeetToNm, NM_PER_FOOT } from '../units/nanometers';
import { measureArcAreaSqFt } from './arc';
import { listEdges, type Contour, type Region } from './contour';
import type { Edge } from './edge';

export const SQ_NM_PER_SQ_FOOT = BigInt(NM_PER_FOOT) * BigInt(NM_PER_FOOT);

/** Twice the signed area that `edge` contributes: its shoelace term plus its circular segment. */
function measureDoubleAreaSqNm({ start, end, arc }: Edge): bigint {
  const shoelaceTerm =
    BigInt(convertFeetToNm(start.x) - convertFeetToNm(end.x)) *
    BigInt(convertFeetToNm(start.y) + convertFeetToNm(end.y));
  if (!arc) {
    return shoelaceTerm;
  }
  return shoelaceTerm + BigInt(Math.round(2 * measureArcAreaSqFt(arc) * NM_PER_FOOT * NM_PER_FOOT));
}

/** Positive for a counter-clockwise contour. Exact when every edge is straight. */
export function measureSignedAreaSqNm(contour: Contour): Fraction {
  const doubleArea = listEdges(contour).reduce(
    (sum, edge) => sum + measureDoubleAreaSqNm(edge),
    0n,
  );
  return new Fraction(doubleArea, 2n);
}

/** The area of the outline less its cutouts. */
export function measureRegionAreaSqNm(region: Region): Fraction {
  return region.cutouts.reduce(
    (area, cutout) => area.sub(measureSignedAreaSqNm(cutout).abs()),
    measureSignedAreaSqNm(region).abs(),
  );
}

export function convertSqNmToSqFeet(areaSqNm: Fraction): number {
  return convertFractionToNumber(areaSqNm.div(SQ_NM_PER_SQ_FOOT));
}
