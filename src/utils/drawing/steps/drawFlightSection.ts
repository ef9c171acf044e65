import type { Flight } from '../../api/generated/types.gen';
import { getPointBounds } from '../../geometry/bounds';
import type { Point } from '../../geometry/point';
import { DEFAULT_FLIGHT } from '../../job/defaults';
import type { Drawing, DrawingContext, LineSetEntity } from '../drawing';
import { drawContour } from '../outlines';
import { drawFlightAnnotations, fitFlightFrame } from './flightAnnotations';
import { createFlightProfile, listUndersidePoints, measureFlight } from './flightProfile';

const SUBSTITUTE_RISER_COUNT = 3;
const HATCH_PITCH_PT = 8;
const HATCH_SIZE_PT = 6;

function substituteUnknownSizes(flight: Flight): Flight {
  return {
    ...flight,
    riserCount: flight.riserCount || SUBSTITUTE_RISER_COUNT,
    riserHeightIn: flight.riserHeightIn || DEFAULT_FLIGHT.riserHeightIn,
    treadDepthIn: flight.treadDepthIn || DEFAULT_FLIGHT.treadDepthIn,
    landingLengthFt: flight.landingLengthFt || 0,
    baseThicknessIn: flight.baseThicknessIn || 0,
  };
}

function mirrorPoint({ x, y }: Point): Point {
  return { x: -x, y };
}

/** Hatches the ground under each level part of `underside`, which runs right to left. */
function drawGround(underside: readonly Point[], pointsPerFoot: number): LineSetEntity {
  const pitchFt = HATCH_PITCH_PT / pointsPerFoot;
  const sizeFt = HATCH_SIZE_PT / pointsPerFoot;
  const lines = underside.flatMap((start, index) => {
    const widthFt = start.x - (underside[index + 1] ?? start).x;
    return Array.from({ length: Math.round(widthFt / pitchFt) }, (_, lineIndex) => {
      const x = start.x - lineIndex * pitchFt;
      return { start: { x, y: start.y }, end: { x: x - sizeFt, y: start.y - sizeFt } };
    });
  });
  return { type: 'lineSet', layer: 'grade', lines };
}

/** The top of a solid flight's base, from which the rise is measured. */
function drawBaseLine(flight: Flight): LineSetEntity[] {
  if (flight.supportType !== 'solid' || flight.baseThicknessIn === 0) return [];
  const line = { start: { x: 0, y: 0 }, end: { x: -measureFlight(flight).lengthFt, y: 0 } };
  return [{ type: 'lineSet', layer: 'hidden', targetId: 'baseThicknessIn', lines: [line] }];
}

/**
 * Draws the flight descending to the right, which leaves its notes clear of the concrete. A NaN in
 * `flight` is labeled as unknown. Target IDs are the keys of `Flight`.
 */
export function drawFlightSection(flight: Flight, context: DrawingContext): Drawing {
  const drawn = substituteUnknownSizes(flight);
  const contour = { outline: createFlightProfile(drawn).outline.map(mirrorPoint), arcs: [] };
  const section = { entered: flight, drawn, bounds: getPointBounds(contour.outline) };
  const frame = fitFlightFrame(section, context);
  const isComplete = !Object.values(measureFlight(flight)).some(Number.isNaN);
  return {
    frame,
    entities: [
      drawGround(listUndersidePoints(drawn).map(mirrorPoint), frame.pointsPerFoot),
      { type: 'region', layer: 'concrete', contours: [contour] },
      ...drawBaseLine(drawn),
      drawContour(contour, isComplete ? 'outline' : 'incompleteOutline'),
      ...drawFlightAnnotations(section, frame, context),
    ],
  };
}
