import type { PierParams } from '../../../api/generated/types.gen';
import { createEdge } from '../../../geometry/edge';
import { INCHES_PER_FOOT } from '../../../units/nanometers';
import { createAnnotationLayout } from '../../annotationLayout';
import type { Drawing, DrawingContext } from '../../drawing';
import { fitFrame } from '../../frame';
import { drawLeaderNotes, measureNoteMarginPt } from '../../leaderNotes';
import { listPierNotes } from '../../pier/pierNotes';
import { drawCrossSection, locateInCrossSection } from '../../pier/pierViews';
import { drawSectionMark, type SectionCut } from './callouts';
import { drawStringDimension, EDGE_STRING_OFFSET_PT, PLAN_MARGINS } from './dimensionStrings';

/** A job stores no pier positions, so the plan shows one pier and their count. */
export function drawPierSheetPlan(
  params: PierParams,
  cuts: readonly SectionCut[],
  context: DrawingContext,
): Drawing {
  const halfSizeFt = params.sizeIn / INCHES_PER_FOOT / 2;
  const crossSection = { center: { x: 0, y: 0 }, halfSizeFt };
  const bounds = { minX: -halfSizeFt, minY: -halfSizeFt, maxX: halfSizeFt, maxY: halfSizeFt };
  const notes = listPierNotes(params, params, context).map(({ label, position, ratio }) => ({
    label,
    anchor: locateInCrossSection(crossSection, position, ratio),
  }));
  const rightPt = measureNoteMarginPt(notes.map(({ label }) => label));
  const frame = fitFrame(bounds, context.viewport, { ...PLAN_MARGINS, rightPt });
  const annotator = { layout: createAnnotationLayout(frame, []), context };
  const widestX = params.shape === 'round' ? 0 : -halfSizeFt;
  const measured = { start: { x: widestX, y: halfSizeFt }, end: { x: widestX, y: -halfSizeFt } };
  // Every position on so short an edge is on the pier's axis.
  const cutEdge = createEdge(
    { x: -halfSizeFt / 1000, y: -halfSizeFt },
    { x: halfSizeFt / 1000, y: -halfSizeFt },
  );
  return {
    frame,
    entities: [
      ...drawCrossSection(params, 'outline', crossSection, frame.pointsPerFoot / 2),
      ...drawLeaderNotes(notes, halfSizeFt, frame),
      ...drawStringDimension(
        { measured, bounds, side: 'left', offsetPt: EDGE_STRING_OFFSET_PT },
        annotator,
        context.formatter.formatSectionLength(params.sizeIn),
      ),
      ...cuts.flatMap(({ mark }) => drawSectionMark(mark, cutEdge, 2 * halfSizeFt, annotator)),
    ],
  };
}
