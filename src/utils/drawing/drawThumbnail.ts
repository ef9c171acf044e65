import type { FoundationParams, JobElement, PierParams } from '../api/generated/types.gen';
import { getEdgeBounds } from '../geometry/bounds';
import { listEdges, type Contour } from '../geometry/contour';
import { createCircleContour, createRectangleContour } from '../geometry/shapes';
import { listWallRuns } from '../geometry/wallPath';
import { INCHES_PER_FOOT } from '../units/nanometers';
import type { Drawing } from './drawing';
import { createUniformMargins, fitFrame, type Frame } from './frame';
import { drawContour } from './outlines';
import { drawThickenedEdges } from './slab/thickenedEdges';
import { createFlightProfile } from './steps/flightProfile';

/** The margin on each side, as a fraction of the thumbnail's size. */
const MARGIN_RATIO = 0.18;
const MAX_PIER_COUNT = 6;
/** The distance between piers, as a multiple of their size. */
const PIER_PITCH_RATIO = 1.6;

function fitThumbnailFrame(contours: Contour[], sizePt: number): Frame {
  return fitFrame(
    getEdgeBounds(contours.flatMap(listEdges)),
    { widthPt: sizePt, heightPt: sizePt },
    createUniformMargins(sizePt * MARGIN_RATIO),
  );
}

function drawSolids(contours: Contour[], sizePt: number): Drawing {
  return {
    frame: fitThumbnailFrame(contours, sizePt),
    entities: [
      { type: 'region', layer: 'concrete', contours },
      ...contours.map((contour) => drawContour(contour, 'outline')),
    ],
  };
}

function drawFoundation(params: FoundationParams, sizePt: number): Drawing {
  const runs = listWallRuns(params);
  const outline = runs.map((run) => run.start);
  if (params.isClosed) {
    return drawSolids([{ outline, arcs: [] }], sizePt);
  }
  const contour = { outline: [...outline, ...runs.slice(-1).map((run) => run.end)], arcs: [] };
  return {
    frame: fitThumbnailFrame([contour], sizePt),
    entities: [{ type: 'polyline', layer: 'outline', contour, isClosed: false }],
  };
}

/** A job stores no pier positions, so up to six sections stand in two rows. */
function createPierSections({ pierCount, shape, sizeIn }: PierParams): Contour[] {
  const sizeFt = sizeIn / INCHES_PER_FOOT;
  const pitchFt = sizeFt * PIER_PITCH_RATIO;
  const sectionCount = Math.min(pierCount, MAX_PIER_COUNT);
  const columnCount = sectionCount <= 3 ? sectionCount : Math.ceil(sectionCount / 2);
  return Array.from({ length: sectionCount }, (_, index) => {
    const position = {
      x: (index % columnCount) * pitchFt,
      y: -Math.floor(index / columnCount) * pitchFt,
    };
    return shape === 'round'
      ? createCircleContour(position, sizeFt)
      : createRectangleContour(position, sizeFt, sizeFt);
  });
}

export function drawElementThumbnail(element: JobElement, sizePt: number): Drawing {
  switch (element.type) {
    case 'slab': {
      const { outline, arcs, cutouts } = element.params;
      const { frame, entities } = drawSolids([{ outline, arcs }, ...cutouts], sizePt);
      return {
        frame,
        entities: [...entities, ...drawThickenedEdges(element.params, frame.pointsPerFoot)],
      };
    }
    case 'foundation':
      return drawFoundation(element.params, sizePt);
    case 'steps':
      return drawSolids(element.params.flights.slice(0, 1).map(createFlightProfile), sizePt);
    case 'pier':
      return drawSolids(createPierSections(element.params), sizePt);
  }
}
