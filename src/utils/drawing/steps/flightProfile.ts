import type { Flight } from '../../api/generated/types.gen';
import type { Contour } from '../../geometry/contour';
import type { Point } from '../../geometry/point';
import { INCHES_PER_FOOT } from '../../units/nanometers';

/** A flight rises to the right from the origin, which is the foot of its first riser. */
export interface FlightExtent {
  riserFt: number;
  treadFt: number;
  baseFt: number;
  riseFt: number;
  /** Of the treads, without the landing. */
  runFt: number;
  /** Of the treads and the landing. */
  lengthFt: number;
}

export function measureFlight(flight: Flight): FlightExtent {
  const riserFt = flight.riserHeightIn / INCHES_PER_FOOT;
  const treadFt = flight.treadDepthIn / INCHES_PER_FOOT;
  const runFt = flight.riserCount * treadFt;
  return {
    riserFt,
    treadFt,
    baseFt: flight.baseThicknessIn / INCHES_PER_FOOT,
    riseFt: flight.riserCount * riserFt,
    runFt,
    lengthFt: runFt + flight.landingLengthFt,
  };
}

/**
 * The underside, left to right. On grade, each step is one riser plus the base deep, and the
 * landing is the base alone, as `calculateStepsVolume` counts them.
 */
export function listUndersidePoints(flight: Flight): Point[] {
  const { riserFt, treadFt, baseFt, riseFt, runFt, lengthFt } = measureFlight(flight);
  if (flight.supportType === 'solid') return [0, lengthFt].map((x) => ({ x, y: -baseFt }));
  const stepPoints = Array.from({ length: flight.riserCount }, (_, stepIndex) =>
    [stepIndex, stepIndex + 1].map((index) => ({
      x: index * treadFt,
      y: stepIndex * riserFt - baseFt,
    })),
  ).flat();
  const landingXs = flight.landingLengthFt > 0 ? [runFt, lengthFt] : [];
  return [...stepPoints, ...landingXs.map((x) => ({ x, y: riseFt - baseFt }))];
}

/** The side section, counter-clockwise. Its area times `widthFt` is the flight's volume. */
export function createFlightProfile(flight: Flight): Contour {
  const { riserFt, treadFt, riseFt, lengthFt } = measureFlight(flight);
  const stepPoints = Array.from({ length: flight.riserCount }, (_, stepIndex) =>
    [stepIndex, stepIndex + 1].map((index) => ({ x: stepIndex * treadFt, y: index * riserFt })),
  ).flat();
  // The first riser continues the face of the base, so its foot is not a corner.
  const topPoints = [...stepPoints.slice(1), { x: lengthFt, y: riseFt }];
  return { outline: [...listUndersidePoints(flight), ...topPoints.reverse()], arcs: [] };
}
