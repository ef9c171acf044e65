import { interpolatePoint, measureDistanceFt, type Point } from '../../geometry/point';
import { getCyclicItem } from '../cyclic';

export function measurePolylineLength(points: readonly Point[]): number {
  return points.reduce(
    (length, point, index) => length + measureDistanceFt(points[index - 1] ?? point, point),
    0,
  );
}

export function getMiddlePoint(points: readonly Point[]): Point {
  return getCyclicItem(points, Math.floor(points.length / 2));
}

/** Radial distance filter. It removes the clusters of tremor that a slow finger leaves. */
export function removeClosePoints(points: readonly Point[], minDistance: number): Point[] {
  const keptPoints: Point[] = [];
  for (const point of points) {
    const previous = keptPoints[keptPoints.length - 1];
    if (!previous || measureDistanceFt(previous, point) >= minDistance) keptPoints.push(point);
  }
  return keptPoints;
}

/** Arc-length resampling: `sampleCount` evenly spaced points, the last one spacing from the end. */
export function resamplePolyline(points: readonly Point[], sampleCount: number): Point[] {
  const spacing = measurePolylineLength(points) / sampleCount;
  const samples: Point[] = [];
  let startDistance = 0;
  points.forEach((end, index) => {
    const start = points[index - 1] ?? end;
    const length = measureDistanceFt(start, end);
    while (samples.length < sampleCount && samples.length * spacing < startDistance + length) {
      samples.push(
        interpolatePoint(start, end, (samples.length * spacing - startDistance) / length),
      );
    }
    startDistance += length;
  });
  return samples;
}
