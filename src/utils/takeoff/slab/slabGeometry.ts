import type Fraction from 'fraction.js';

import type { SlabParams, ThickEdge } from '../../api/generated/types.gen';
import { measureRegionAreaSqNm } from '../../geometry/area';
import { getEdgeBounds } from '../../geometry/bounds';
import {
  createLineClipper,
  type Axis,
  type Interval,
  type LineClipping,
} from '../../geometry/clipping';
import { listEdges } from '../../geometry/contour';
import type { Edge } from '../../geometry/edge';
import { convertFeetToNm } from '../../units/nanometers';
import { memoizeByReference } from '../memoizeByReference';

export interface MeasuredThickEdge extends ThickEdge {
  lengthNm: number;
}

export interface SlabGeometry {
  areaSqNm: Fraction;
  outlineEdges: Edge[];
  cutoutEdges: Edge[];
  thickEdges: MeasuredThickEdge[];
}

export interface SlabClipper {
  /** The slab's bounding box, as a range on each axis. */
  extents: Record<Axis, Interval>;
  /** Clips the line that is parallel to the axis, at `offsetNm` on the other axis. */
  clipLine: Record<Axis, (offsetNm: number) => LineClipping>;
}

export const measureSlab = memoizeByReference((params: SlabParams): SlabGeometry => {
  const outlineEdges = listEdges(params);
  return {
    areaSqNm: measureRegionAreaSqNm(params),
    outlineEdges,
    cutoutEdges: params.cutouts.flatMap(listEdges),
    thickEdges: params.thickEdges.map((thickEdge) => ({
      ...thickEdge,
      lengthNm: convertFeetToNm(outlineEdges[thickEdge.edgeIndex]?.lengthFt ?? 0),
    })),
  };
});

export const createSlabClipper = memoizeByReference((params: SlabParams): SlabClipper => {
  const { outlineEdges, cutoutEdges } = measureSlab(params);
  const edges = [...outlineEdges, ...cutoutEdges];
  const { minX, minY, maxX, maxY } = getEdgeBounds(outlineEdges);
  return {
    extents: {
      x: { startNm: convertFeetToNm(minX), endNm: convertFeetToNm(maxX) },
      y: { startNm: convertFeetToNm(minY), endNm: convertFeetToNm(maxY) },
    },
    clipLine: { x: createLineClipper(edges, 'x'), y: createLineClipper(edges, 'y') },
  };
});
