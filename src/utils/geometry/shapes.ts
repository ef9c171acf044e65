import type { Contour } from './contour';
import type { Point } from './point';

const QUARTER_CIRCLE_BULGE = Math.tan(Math.PI / 8);

/** Four quarter arcs, counter-clockwise from the bottom point. */
export function createCircleContour(center: Point, diameterFt: number): Contour {
  const radiusFt = diameterFt / 2;
  const outline = [
    { x: center.x, y: center.y - radiusFt },
    { x: center.x + radiusFt, y: center.y },
    { x: center.x, y: center.y + radiusFt },
    { x: center.x - radiusFt, y: center.y },
  ];
  return {
    outline,
    arcs: outline.map((_, edgeIndex) => ({ edgeIndex, bulge: QUARTER_CIRCLE_BULGE })),
  };
}

/** Counter-clockwise from the bottom left corner `origin`, with `lengthFt` along x. */
export function createRectangleContour(origin: Point, lengthFt: number, widthFt: number): Contour {
  const { x, y } = origin;
  return {
    outline: [
      { x, y },
      { x: x + lengthFt, y },
      { x: x + lengthFt, y: y + widthFt },
      { x, y: y + widthFt },
    ],
    arcs: [],
  };
}
