import type { Point } from '../../geometry/point';

/** Sums over a set of points, where z = x² + y². Every fit takes constant time from them. */
export type Moments = Record<
  'count' | 'x' | 'y' | 'z' | 'xx' | 'xy' | 'yy' | 'xz' | 'yz' | 'zz',
  number
>;

export interface CircleFit {
  center: Point;
  radius: number;
  /** The sum of squared distances from the points; Infinity when they are collinear. */
  squaredError: number;
}

export function addToMoments(moments: Moments, { x, y }: Point): void {
  const z = x * x + y * y;
  moments.count += 1;
  moments.x += x;
  moments.y += y;
  moments.z += z;
  moments.xx += x * x;
  moments.xy += x * y;
  moments.yy += y * y;
  moments.xz += x * z;
  moments.yz += y * z;
  moments.zz += z * z;
}

export function sumMoments(points: readonly Point[]): Moments {
  const moments = { count: 0, x: 0, y: 0, z: 0, xx: 0, xy: 0, yy: 0, xz: 0, yz: 0, zz: 0 };
  points.forEach((point) => addToMoments(moments, point));
  return moments;
}

/** Total least squares: the smaller eigenvalue of the scatter matrix. */
export function measureLineSquaredError({ count, x, y, xx, xy, yy }: Moments): number {
  const scatterXX = xx - (x * x) / count;
  const scatterXY = xy - (x * y) / count;
  const scatterYY = yy - (y * y) / count;
  return (scatterXX + scatterYY - Math.hypot(scatterXX - scatterYY, 2 * scatterXY)) / 2;
}

/** Total least squares: the principal axis through the centroid, with an angle in (-90, 90]. */
export function fitLine({ count, x, y, xx, xy, yy }: Moments): {
  centroid: Point;
  angleDeg: number;
} {
  const doubleAngleRad = Math.atan2(2 * (xy - (x * y) / count), xx - yy - (x * x - y * y) / count);
  return { centroid: { x: x / count, y: y / count }, angleDeg: (doubleAngleRad * 90) / Math.PI };
}

/** Kåsa's method: the linear regression of z on x and y. */
export function fitCircle({ count, x, y, z, xx, xy, yy, xz, yz, zz }: Moments): CircleFit {
  const scatterXX = xx - (x * x) / count;
  const scatterXY = xy - (x * y) / count;
  const scatterYY = yy - (y * y) / count;
  const scatterXZ = xz - (x * z) / count;
  const scatterYZ = yz - (y * z) / count;
  const determinant = scatterXX * scatterYY - scatterXY * scatterXY;
  if (determinant < 1e-12) return { center: { x: 0, y: 0 }, radius: 0, squaredError: Infinity };

  const slopeX = (scatterXZ * scatterYY - scatterYZ * scatterXY) / determinant;
  const slopeY = (scatterYZ * scatterXX - scatterXZ * scatterXY) / determinant;
  const intercept = (z - slopeX * x - slopeY * y) / count;
  const squaredRadius = intercept + (slopeX * slopeX + slopeY * slopeY) / 4;
  const residual = zz - (z * z) / count - slopeX * scatterXZ - slopeY * scatterYZ;
  return {
    center: { x: slopeX / 2, y: slopeY / 2 },
    radius: Math.sqrt(squaredRadius),
    squaredError: residual / (4 * squaredRadius),
  };
}
