import type { Flight, StepsParams } from '../../../api/generated/types.gen';
import { getContourBounds, getPointBounds } from '../../../geometry/bounds';
import { listEdges, type Contour } from '../../../geometry/contour';
import { createEdge } from '../../../geometry/edge';
import type { LineSegment } from '../../../geometry/point';
import { createRectangleContour } from '../../../geometry/shapes';
import { createAnnotationLayout } from '../../annotationLayout';
import type { Side } from '../../dimensions';
import { HORIZONTAL } from '../../directions';
import type { Drawing, DrawingContext, Entity } from '../../drawing';
import { fitFrame } from '../../frame';
import { createLabel, placeLabel } from '../../labels';
import { drawContour, drawFill } from '../../outlines';
import { measureFlight } from '../../steps/flightProfile';
import { drawCallout, drawSectionMark, type Annotator, type SectionCut } from './callouts';
import {
  drawStringDimension,
  EDGE_STRING_OFFSET_PT,
  OVERALL_STRING_OFFSET_PT,
  PLAN_MARGINS,
} from './dimensionStrings';

/** A flight rises toward +y. */
interface PlacedFlight {
  flight: Flight;
  contour: Contour;
}

/** The space between flights, as a fraction of the largest side of any. */
const GAP_RATIO = 0.6;
const ARROW_HEAD_PT = 10;
/** The position of the arrow across its flight, clear of the section mark. */
const ARROW_WIDTH_RATIO = 0.4;

/** A job stores no flight positions, so the flights stand in a grid, in reading order. */
function placeFlights(flights: readonly Flight[]): PlacedFlight[] {
  const maxWidthFt = Math.max(...flights.map(({ widthFt }) => widthFt));
  const maxLengthFt = Math.max(...flights.map((flight) => measureFlight(flight).lengthFt));
  const gapFt = GAP_RATIO * Math.max(maxWidthFt, maxLengthFt);
  const columnCount = Math.ceil(Math.sqrt(flights.length));
  return flights.map((flight, index) => {
    const origin = {
      x: (index % columnCount) * (maxWidthFt + gapFt),
      y: -Math.floor(index / columnCount) * (maxLengthFt + gapFt),
    };
    return {
      flight,
      contour: createRectangleContour(origin, flight.widthFt, measureFlight(flight).lengthFt),
    };
  });
}

function drawFlight({ flight, contour }: PlacedFlight): Entity[] {
  const { minX, minY, maxX } = getContourBounds(contour);
  const { treadFt } = measureFlight(flight);
  const lines = Array.from({ length: flight.riserCount - 1 }, (_, index) => {
    const y = minY + (index + 1) * treadFt;
    return { start: { x: minX, y }, end: { x: maxX, y } };
  });
  return [
    drawFill({ ...contour, cutouts: [] }),
    { type: 'lineSet', layer: 'outline', lines },
    drawContour(contour, 'outline'),
  ];
}

function drawFlightDimensions({ flight, contour }: PlacedFlight, annotator: Annotator): Entity[] {
  const { translate, formatter } = annotator.context;
  const bounds = getContourBounds(contour);
  const { minX, minY, maxX, maxY } = bounds;
  const { runFt } = measureFlight(flight);
  const drawOnSide = (
    side: Side,
    measured: LineSegment,
    offsetPt: number,
    text?: string,
  ): Entity[] => drawStringDimension({ measured, bounds, side, offsetPt }, annotator, text);
  const drawOnLeft = (topY: number, bottomY: number, offsetPt: number, text?: string): Entity[] =>
    drawOnSide(
      'left',
      { start: { x: minX, y: topY }, end: { x: minX, y: bottomY } },
      offsetPt,
      text,
    );
  const treadsText = translate('sheet.labels.treads', {
    count: flight.riserCount,
    tread: formatter.formatSectionLength(flight.treadDepthIn),
    length: formatter.formatPlanLength(runFt),
  });
  return [
    ...drawOnSide(
      'bottom',
      { start: { x: minX, y: minY }, end: { x: maxX, y: minY } },
      EDGE_STRING_OFFSET_PT,
    ),
    ...drawOnLeft(minY + runFt, minY, EDGE_STRING_OFFSET_PT, treadsText),
    ...(flight.landingLengthFt > 0
      ? [
          ...drawOnLeft(maxY, minY + runFt, EDGE_STRING_OFFSET_PT),
          ...drawOnLeft(maxY, minY, OVERALL_STRING_OFFSET_PT),
        ]
      : []),
  ];
}

function drawFlightLabel(
  { flight, contour }: PlacedFlight,
  flightIndex: number,
  annotator: Annotator,
): Entity[] {
  const { translate, formatter } = annotator.context;
  const { minX, maxX, maxY } = getContourBounds(contour);
  const text = translate('sheet.labels.flight', {
    flightNumber: flightIndex + 1,
    count: flight.riserCount,
    riser: formatter.formatSectionLength(flight.riserHeightIn),
  });
  return drawCallout(
    text,
    { x: minX + (maxX - minX) / 10, y: maxY },
    { x: Math.SQRT1_2, y: Math.SQRT1_2 },
    annotator,
  );
}

/** The arrow from the first tread to the last that shows which way the flight rises. */
function drawUpArrow({ flight, contour }: PlacedFlight, { layout, context }: Annotator): Entity[] {
  const { minX, minY } = getContourBounds(contour);
  const { treadFt, runFt } = measureFlight(flight);
  const headFt = ARROW_HEAD_PT / layout.pointsPerFoot;
  const tail = { x: minX + flight.widthFt * ARROW_WIDTH_RATIO, y: minY + treadFt / 2 };
  const tip = { x: tail.x, y: minY + runFt };
  const barbs = [-1, 1].map((sign) => ({ x: tip.x + (sign * headFt) / 3, y: tip.y - headFt }));
  const lines = [tail, ...barbs].map((start) => ({ start, end: tip }));
  const label = createLabel({ text: context.translate('sheet.labels.up'), layer: 'note' }, context);
  return [
    { type: 'lineSet', layer: 'note', lines },
    ...layout.reserveFirstFit([placeLabel(label, tail, HORIZONTAL, layout.pointsPerFoot)]),
  ];
}

export function drawStepsSheetPlan(
  params: StepsParams,
  cuts: readonly SectionCut[],
  context: DrawingContext,
): Drawing {
  const flights = placeFlights(params.flights);
  const bounds = getPointBounds(flights.flatMap(({ contour }) => contour.outline));
  const frame = fitFrame(bounds, context.viewport, PLAN_MARGINS);
  const obstacles = flights.flatMap(({ contour }) => listEdges(contour));
  const annotator = { layout: createAnnotationLayout(frame, obstacles), context };
  return {
    frame,
    entities: [
      ...flights.flatMap(drawFlight),
      ...flights.flatMap((flight) => drawFlightDimensions(flight, annotator)),
      ...flights.flatMap((flight) => drawUpArrow(flight, annotator)),
      ...cuts.flatMap(({ mark, partIndex }) => {
        const placed = flights[partIndex];
        if (!placed) return [];
        const { minX, minY, maxX, maxY } = getContourBounds(placed.contour);
        const firstRiser = createEdge({ x: minX, y: minY }, { x: maxX, y: minY });
        return drawSectionMark(mark, firstRiser, maxY - minY, annotator);
      }),
      ...flights.flatMap((flight, flightIndex) => drawFlightLabel(flight, flightIndex, annotator)),
    ],
  };
}
