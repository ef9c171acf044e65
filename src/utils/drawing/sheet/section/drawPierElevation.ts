import type { PierParams } from '../../../api/generated/types.gen';
import { INCHES_PER_FOOT } from '../../../units/nanometers';
import { createAnnotationLayout } from '../../annotationLayout';
import { DIMENSION_MARGIN_PT, drawSideDimension } from '../../dimensions';
import type { Drawing, DrawingContext } from '../../drawing';
import { createUniformMargins, fitFrame } from '../../frame';
import { createLabel } from '../../labels';
import { drawLeaderNotes, measureNoteMarginPt } from '../../leaderNotes';
import { COVER_FT } from '../../pier/pierCage';
import { listPierNotes } from '../../pier/pierNotes';
import { drawElevation } from '../../pier/pierViews';

export function drawPierElevation(params: PierParams, context: DrawingContext): Drawing {
  const { depthFt, sizeIn } = params;
  const { formatPlanLength, formatSectionLength } = context.formatter;
  const halfSizeFt = sizeIn / INCHES_PER_FOOT / 2;
  const bounds = { minX: -halfSizeFt, minY: -depthFt, maxX: halfSizeFt, maxY: 0 };
  const notes = listPierNotes(params, params, context)
    .filter(({ label }) => label.targetId !== 'pierCount')
    .map(({ label, position, ratio }) => ({
      label,
      anchor: {
        x: position.x * ratio * halfSizeFt,
        y: label.targetId === 'tieSpacingIn' ? -COVER_FT : -depthFt * 0.45,
      },
    }));
  const frame = fitFrame(bounds, context.viewport, {
    ...createUniformMargins(DIMENSION_MARGIN_PT),
    rightPt: Math.max(measureNoteMarginPt(notes.map(({ label }) => label)), DIMENSION_MARGIN_PT),
  });
  const layout = createAnnotationLayout(frame, []);
  const bottomLeft = { x: -halfSizeFt, y: -depthFt };
  return {
    frame,
    entities: [
      ...drawElevation(params, 'outline'),
      ...drawLeaderNotes(notes, halfSizeFt, frame),
      ...drawSideDimension(
        { measured: { start: { x: -halfSizeFt, y: 0 }, end: bottomLeft }, bounds, side: 'left' },
        createLabel({ text: formatPlanLength(depthFt), layer: 'dimension' }, context),
        layout,
      ),
      ...drawSideDimension(
        {
          measured: { start: bottomLeft, end: { x: halfSizeFt, y: -depthFt } },
          bounds,
          side: 'bottom',
        },
        createLabel({ text: formatSectionLength(sizeIn), layer: 'dimension' }, context),
        layout,
      ),
    ],
  };
}
