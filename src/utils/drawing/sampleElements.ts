import type { JobElement, Segment } from '../api/generated/types.gen';
import type { Contour } from '../geometry/contour';
import { createRectangleContour } from '../geometry/shapes';
import {
  DEFAULT_FLIGHT,
  DEFAULT_FOUNDATION_PARAMS,
  DEFAULT_PIER_PARAMS,
  DEFAULT_POUR_NUMBER,
  DEFAULT_SLAB_PARAMS,
} from '../job/defaults';

export const SAMPLE_L_CONTOUR: Contour = {
  outline: [
    { x: 0, y: 0 },
    { x: 30, y: 0 },
    { x: 30, y: 11 },
    { x: 17, y: 11 },
    { x: 17, y: 20 },
    { x: 0, y: 20 },
  ],
  arcs: [],
};

const SAMPLE_SEGMENTS: Segment[] = [
  { lengthFt: 40, angleDeg: 90, pops: [{ type: 'out', offsetFt: 14, widthFt: 12, depthFt: 4 }] },
  { lengthFt: 28, angleDeg: 90, pops: [] },
  { lengthFt: 40, angleDeg: 90, pops: [{ type: 'in', offsetFt: 15, widthFt: 10, depthFt: 6 }] },
  { lengthFt: 28, angleDeg: 90, pops: [] },
];

const UNNAMED = { id: '', name: '', pourNumber: DEFAULT_POUR_NUMBER };

/** A typical element of each type, for pictures that stand for the type. */
export const SAMPLE_ELEMENTS: {
  [Type in JobElement['type']]: Extract<JobElement, { type: Type }>;
} = {
  slab: {
    ...UNNAMED,
    type: 'slab',
    params: {
      ...DEFAULT_SLAB_PARAMS,
      ...createRectangleContour({ x: 0, y: 0 }, 30, 18),
      shape: 'rectangle',
    },
  },
  foundation: {
    ...UNNAMED,
    type: 'foundation',
    params: { ...DEFAULT_FOUNDATION_PARAMS, segments: SAMPLE_SEGMENTS },
  },
  steps: {
    ...UNNAMED,
    type: 'steps',
    params: { flights: [{ ...DEFAULT_FLIGHT, widthFt: 4, riserCount: 3 }] },
  },
  pier: { ...UNNAMED, type: 'pier', params: { ...DEFAULT_PIER_PARAMS, pierCount: 6, depthFt: 4 } },
};
