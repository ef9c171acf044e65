import type { Flight, FoundationParams, PierParams, SlabParams } from '../api/generated/types.gen';

export const DEFAULT_POUR_NUMBER = 1;

export const DEFAULT_SLAB_PARAMS: Omit<SlabParams, 'shape' | 'outline'> = {
  arcs: [],
  cutouts: [],
  thicknessIn: 4,
  thickEdges: [],
  hasSlopedEdges: false,
  edgeBarCount: 2,
  unformedEdgeIndexes: [],
  barSize: null,
  barSpacingXIn: 18,
  barSpacingYIn: 18,
  boltSpacingIn: null,
  gravelDepthIn: 0,
  hasVaporBarrier: false,
  hasWireMesh: false,
};

export const DEFAULT_FOUNDATION_PARAMS: Omit<FoundationParams, 'segments'> = {
  isClosed: true,
  footingWidthIn: 16,
  footingDepthIn: 8,
  isTrenchPoured: false,
  wallHeightIn: 24,
  wallThicknessIn: 8,
  wallPourNumber: DEFAULT_POUR_NUMBER,
  barSize: '#4',
  horizontalBarCount: 3,
  uprightSpacingIn: 48,
  hasCornerBars: true,
  boltSpacingIn: 72,
  interiorFootings: [],
};

export const DEFAULT_FLIGHT: Omit<Flight, 'widthFt' | 'riserCount'> = {
  riserHeightIn: 7,
  treadDepthIn: 11,
  landingLengthFt: 0,
  baseThicknessIn: 4,
  supportType: 'solid',
};

export const DEFAULT_PIER_PARAMS: Omit<PierParams, 'pierCount' | 'depthFt'> = {
  shape: 'round',
  sizeIn: 12,
  barSize: '#4',
  verticalBarCount: 4,
  tieSpacingIn: 12,
};
