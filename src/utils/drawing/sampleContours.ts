import type { SlabShape } from '../api/generated/types.gen';
import type { Contour } from '../geometry/contour';
import { createCircleContour, createRectangleContour } from '../geometry/shapes';

/** A typical outline of each shape, for pictures that stand for the shape and not for a slab. */
export const SAMPLE_CONTOURS: Record<SlabShape, Contour> = {
  rectangle: createRectangleContour({ x: 0, y: 0 }, 30, 18),
  lShape: {
    outline: [
      { x: 0, y: 0 },
      { x: 30, y: 0 },
      { x: 30, y: 11 },
      { x: 17, y: 11 },
      { x: 17, y: 20 },
      { x: 0, y: 20 },
    ],
    arcs: [],
  },
  circle: createCircleContour({ x: 0, y: 0 }, 20),
  polygon: {
    outline: [
      { x: 0, y: 0 },
      { x: 22, y: 0 },
      { x: 30, y: 13 },
      { x: 17, y: 25 },
      { x: 0, y: 18 },
    ],
    arcs: [],
  },
};
