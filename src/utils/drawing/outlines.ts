import type { Contour, Region } from '../geometry/contour';
import type { Edge } from '../geometry/edge';
import type { Point } from '../geometry/point';
import type { Layer, PolylineEntity, RegionEntity } from './drawing';
import { getCutoutTargetId } from './targetIds';

export function drawFill(region: Region): RegionEntity {
  const { outline, arcs, cutouts } = region;
  return { type: 'region', layer: 'concrete', contours: [{ outline, arcs }, ...cutouts] };
}

export function drawContour(contour: Contour, layer: Layer): PolylineEntity {
  return { type: 'polyline', layer, contour, isClosed: true };
}

export function drawPolyline(points: Point[], layer: Layer, targetId?: string): PolylineEntity {
  return {
    type: 'polyline',
    layer,
    targetId,
    contour: { outline: points, arcs: [] },
    isClosed: false,
  };
}

export function drawEdge(
  { start, end, bulge }: Pick<Edge, 'start' | 'end' | 'bulge'>,
  layer: Layer,
  targetId?: string,
): PolylineEntity {
  const arcs = bulge === 0 ? [] : [{ edgeIndex: 0, bulge }];
  return {
    type: 'polyline',
    layer,
    targetId,
    contour: { outline: [start, end], arcs },
    isClosed: false,
  };
}

export function drawCutouts(cutouts: readonly Contour[], layer: Layer): PolylineEntity[] {
  return cutouts.map((cutout, cutoutIndex) => ({
    ...drawContour(cutout, layer),
    targetId: getCutoutTargetId(cutoutIndex),
  }));
}
