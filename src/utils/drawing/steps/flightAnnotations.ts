import type { Flight } from '../../api/generated/types.gen';
import type { Bounds } from '../../geometry/bounds';
import type { Point } from '../../geometry/point';
import { createAnnotationLayout } from '../annotationLayout';
import { DIMENSION_MARGIN_PT, drawSideDimension, type Side } from '../dimensions';
import type { DrawingContext, Entity } from '../drawing';
import { fitFrame, type Frame } from '../frame';
import { createLabel } from '../labels';
import { drawLeaderNotes, measureNoteMarginPt, type LeaderNote } from '../leaderNotes';
import { measureFlight } from './flightProfile';

/** The section is mirrored: the flight descends to the origin, at the right. */
export interface FlightSection {
  /** As entered, with NaN for an unknown size. */
  entered: Flight;
  /** With a substitute for each unknown size. */
  drawn: Flight;
  bounds: Bounds;
}

const PLAIN_MARGIN_PT = 16;
/** A lower viewport gives the room of the overall length to the section. */
const MIN_OVERALL_DIMENSION_HEIGHT_PT = 170;

function hasOverallDimension({ viewport }: DrawingContext): boolean {
  return viewport.heightPt >= MIN_OVERALL_DIMENSION_HEIGHT_PT;
}

function formatSize(
  size: number,
  format: (size: number) => string,
  context: DrawingContext,
): string {
  return Number.isNaN(size) ? context.translate('drawing.unknownLength') : format(size);
}

function listNotes({ entered, drawn }: FlightSection, context: DrawingContext): LeaderNote[] {
  const { formatPlanLength, formatSectionLength } = context.formatter;
  const { riserFt, treadFt, baseFt, riseFt, runFt } = measureFlight(drawn);
  const notes = [
    { name: 'width', key: 'widthFt', anchor: { x: treadFt - runFt, y: riseFt } },
    { name: 'tread', key: 'treadDepthIn', anchor: { x: -treadFt / 2, y: riserFt } },
    { name: 'riser', key: 'riserHeightIn', anchor: { x: 0, y: riserFt / 2 } },
    { name: 'base', key: 'baseThicknessIn', anchor: { x: 0, y: -baseFt / 2 } },
  ] as const;
  return notes
    .filter(({ key }) => entered[key] !== 0)
    .map(({ name, key, anchor }) => {
      const format = key === 'widthFt' ? formatPlanLength : formatSectionLength;
      const length = formatSize(entered[key], format, context);
      const text = context.translate(`stepsEditor.labels.${name}`, { length });
      return { anchor, label: createLabel({ text, layer: 'note', targetId: key }, context) };
    });
}

export function fitFlightFrame(section: FlightSection, context: DrawingContext): Frame {
  return fitFrame(section.bounds, context.viewport, {
    topPt: section.drawn.landingLengthFt > 0 ? DIMENSION_MARGIN_PT : PLAIN_MARGIN_PT,
    rightPt: measureNoteMarginPt(listNotes(section, context).map(({ label }) => label)),
    bottomPt: hasOverallDimension(context) ? DIMENSION_MARGIN_PT : PLAIN_MARGIN_PT,
    leftPt: DIMENSION_MARGIN_PT,
  });
}

export function drawFlightAnnotations(
  section: FlightSection,
  frame: Frame,
  context: DrawingContext,
): Entity[] {
  const { entered, drawn, bounds } = section;
  const { riseFt, runFt, lengthFt, baseFt } = measureFlight(drawn);
  const enteredExtent = measureFlight(entered);
  // The dimensions stay left of the column of notes.
  const maxX = bounds.maxX + PLAIN_MARGIN_PT / frame.pointsPerFoot;
  const layout = createAnnotationLayout({ ...frame, bounds: { ...frame.bounds, maxX } }, []);
  const formatLength = (sizeFt: number): string =>
    formatSize(sizeFt, context.formatter.formatPlanLength, context);

  function drawDimension(
    side: Side,
    [start, end]: [Point, Point],
    text: string,
    targetId?: keyof Flight,
  ): Entity[] {
    const label = createLabel({ text, layer: 'dimension', targetId }, context);
    return drawSideDimension({ measured: { start, end }, bounds, side }, label, layout);
  }

  const backTop = { x: -lengthFt, y: riseFt };
  const riseText = context.translate('stepsEditor.labels.rise', {
    length: formatLength(enteredExtent.riseFt),
  });
  const entities = [
    ...drawLeaderNotes(listNotes(section, context), bounds.maxX, frame),
    ...drawDimension('left', [backTop, { x: -lengthFt, y: 0 }], riseText, 'riserCount'),
  ];
  if (drawn.landingLengthFt > 0) {
    const text = formatLength(entered.landingLengthFt);
    entities.push(
      ...drawDimension('top', [{ x: -runFt, y: riseFt }, backTop], text, 'landingLengthFt'),
    );
  }
  if (hasOverallDimension(context)) {
    const ends: [Point, Point] = [
      { x: -lengthFt, y: -baseFt },
      { x: 0, y: -baseFt },
    ];
    entities.push(...drawDimension('bottom', ends, formatLength(enteredExtent.lengthFt)));
  }
  return entities;
}
