import { listEdges, type Contour } from '../../src/utils/geometry/contour';
import { getContourBounds } from '../../src/utils/geometry/bounds';
import { getPointOnEdge } from '../../src/utils/geometry/edge';
import type { Point } from '../../src/utils/geometry/point';
import { createCircleContour } from '../../src/utils/geometry/shapes';

/** Each vertex is x and y in feet, then the bulge of the edge that it starts. */
function createShape(...vertices: [number, number, number?][]): Contour {
  return {
    outline: vertices.map(([x, y]) => ({ x, y })),
    arcs: vertices.flatMap(([, , bulge], edgeIndex) => (bulge ? [{ edgeIndex, bulge }] : [])),
  };
}

export const SHAPES = {
  rectangle: createShape([0, 0], [20, 0], [20, 12], [0, 12]),
  square: createShape([0, 0], [12, 0], [12, 12], [0, 12]),
  walkway: createShape([0, 0], [24, 0], [24, 4], [0, 4]),
  triangle: createShape([0, 0], [20, 0], [8, 15]),
  trapezoid: createShape([0, 0], [24, 0], [18, 12], [6, 12]),
  lShape: createShape([0, 0], [20, 0], [20, 10], [12, 10], [12, 16], [0, 16]),
  notchedRectangle: createShape([0, 0], [20, 0], [20, 13], [17, 13], [17, 16], [0, 16]),
  uShape: createShape([0, 0], [24, 0], [24, 16], [16, 16], [16, 7], [8, 7], [8, 16], [0, 16]),
  dShape: createShape([0, 0], [10, 0, 1], [10, 14], [0, 14]),
  semicircle: createShape([0, 0, 1], [0, 20]),
  bowedPatio: createShape([0, 0], [20, 0], [20, 10, 0.35], [0, 10]),
  roundedPatio: createShape([0, 0], [22, 0], [22, 8, 0.4142], [16, 14], [6, 14, 0.4142], [0, 8]),
  chamferedPatio: createShape([0, 0], [22, 0], [22, 9], [17, 14], [5, 14], [0, 9]),
  kidney: createShape([-12, 0, 1], [-3, 0, -0.3], [3, 0, 1], [12, 0, 0.8]),
  circle: createCircleContour({ x: 0, y: 0 }, 14),
  figureEight: createShape([0, 0], [10, 8, -1], [10, -2], [0, 6, 1]),
};

/** Park–Miller generator. Returns a function that draws a number from `min` to `max`. */
function createRandomSource(seed: number): (min: number, max: number) => number {
  let state = ((seed + 1) * 2654435761) % 2147483647;
  return (min, max) => {
    state = (state * 48271) % 2147483647;
    return min + ((max - min) * state) / 2147483647;
  };
}

/** Returns the point at `ratio` of the perimeter, where `ratio` wraps around. */
function createPerimeterSampler(shape: Contour): (ratio: number) => Point {
  const edges = listEdges(shape);
  const perimeterFt = edges.reduce((sum, edge) => sum + edge.lengthFt, 0);
  return (ratio) => {
    let distanceFt = (ratio - Math.floor(ratio)) * perimeterFt;
    for (const edge of edges) {
      if (distanceFt <= edge.lengthFt + 1e-9)
        return getPointOnEdge(edge, distanceFt / edge.lengthFt);
      distanceFt -= edge.lengthFt;
    }
    throw new RangeError(`ratio ${ratio} is outside the perimeter.`);
  };
}

/**
 * Traces `shape` as a finger does. `seed` selects the start, the direction, the tilt, the uneven
 * speed, the rounding of corners, the drift, the tremor, and the gap or overshoot at the end.
 */
export function createStroke(shape: Contour, seed: number, pointCount = 200): Point[] {
  const drawNumber = createRandomSource(seed);
  const getPoint = createPerimeterSampler(shape);
  const { minX, minY, maxX, maxY } = getContourBounds(shape);
  const diagonalFt = Math.hypot(maxX - minX, maxY - minY);
  const startRatio = seed % 3 === 0 ? 0 : drawNumber(0, 1);
  const spanRatio = drawNumber(0.96, 1.12) * (seed % 2 === 0 ? 1 : -1);
  const tiltRad = drawNumber(-0.07, 0.07);
  const roundingRatio = drawNumber(0, 0.02);
  const speedVariation = drawNumber(0, 0.9);
  const tremorFt = drawNumber(0.001, 0.006) * diagonalFt;
  const driftFt = drawNumber(0.002, 0.008) * diagonalFt;
  const driftX = { frequency: drawNumber(8, 30), phaseRad: drawNumber(0, 7) };
  const driftY = { frequency: drawNumber(8, 30), phaseRad: drawNumber(0, 7) };

  return Array.from({ length: pointCount }, (_, index) => {
    const time = index / (pointCount - 1);
    const progress = time + (speedVariation * Math.sin(10 * Math.PI * time)) / (10 * Math.PI);
    const neighbors = [-1, -0.5, 0, 0.5, 1].map((offset) =>
      getPoint(startRatio + progress * spanRatio + offset * roundingRatio),
    );
    const getCoordinate = (axis: 'x' | 'y', drift: typeof driftX) =>
      neighbors.reduce((sum, point) => sum + point[axis], 0) / neighbors.length +
      driftFt * Math.sin(drift.frequency * progress + drift.phaseRad) +
      drawNumber(-tremorFt, tremorFt);
    const x = getCoordinate('x', driftX);
    const y = getCoordinate('y', driftY);
    return {
      x: x * Math.cos(tiltRad) - y * Math.sin(tiltRad),
      y: x * Math.sin(tiltRad) + y * Math.cos(tiltRad),
    };
  });
}
