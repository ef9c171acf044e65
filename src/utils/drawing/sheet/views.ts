import { METERS_PER_FOOT } from '../../units/metricFactors';
import type { Drawing, DrawingContext } from '../drawing';
import { convertDrawing } from './convertDrawing';
import type { PageItem } from './page';
import { CAP_HEIGHT_EM, createBox, createCircle, createRule, createText } from './pageItems';
import { createViewContext, describeScale } from './scales';
import { splitPanel, type Panel, type SheetLayout } from './sheetLayout';
import type { SheetContext } from './sheetOptions';
import { truncateText } from './textLayout';

export interface View {
  /** The number or letter in the circle of the title. */
  mark: string;
  title: string;
  hasScaleBar: boolean;
  draw: (context: DrawingContext) => Drawing;
}

const TITLE_STRIP_HEIGHT_EM = 3.8;
const SCALE_BAR_MAX_WIDTH_EM = 17;
const SCALE_BAR_SEGMENT_COUNT = 4;
const SCALE_BAR_LENGTHS_FT = {
  imperial: [2000, 800, 400, 200, 80, 40, 16, 8, 4, 2, 1, 1 / 3],
  metric: [400, 200, 100, 40, 20, 10, 4, 2, 1, 0.4, 0.2, 0.08].map(
    (meters) => meters / METERS_PER_FOOT,
  ),
};

/** Splits a view's panel into the area of its drawing and the strip of its title. */
export function splitViewPanel(panel: Panel, { fontSizePt }: SheetLayout): [Panel, Panel] {
  return splitPanel(panel, panel.heightPt - TITLE_STRIP_HEIGHT_EM * fontSizePt);
}

function createScaleBar(
  strip: Panel,
  pointsPerFoot: number,
  emPt: number,
  { formatter }: SheetContext,
): PageItem[] {
  const lengthFt = SCALE_BAR_LENGTHS_FT[formatter.unitSystem].find(
    (candidateFt) => candidateFt * pointsPerFoot <= SCALE_BAR_MAX_WIDTH_EM * emPt,
  );
  if (lengthFt === undefined) return [];
  const widthPt = lengthFt * pointsPerFoot;
  const segmentPt = widthPt / SCALE_BAR_SEGMENT_COUNT;
  const x = strip.x + strip.widthPt - 2.5 * emPt - widthPt;
  const y = strip.y + 1.2 * emPt;
  const segments = Array.from({ length: SCALE_BAR_SEGMENT_COUNT }, (_, index) =>
    createBox(
      { x: x + index * segmentPt, y, widthPt: segmentPt, heightPt: 0.4 * emPt },
      0.6,
      index % 2 === 0 ? 'line' : 'paper',
    ),
  );
  const labels = [0, 0.5, 1].map((ratio) =>
    createText(
      ratio === 0 ? '0' : formatter.formatCompactLength(lengthFt * ratio),
      { x: x + widthPt * ratio, y: y + 1.6 * emPt },
      { fontSizePt: 0.9 * emPt, anchor: 'middle' },
    ),
  );
  return [...segments, ...labels];
}

function createViewTitle(
  view: View,
  strip: Panel,
  { scaleText, emPt }: { scaleText: string; emPt: number },
  { measureText }: SheetContext,
): PageItem[] {
  const radiusPt = 1.25 * emPt;
  const center = { x: strip.x + emPt + radiusPt, y: strip.y + 1.6 * emPt };
  const x = center.x + radiusPt + 0.6 * emPt;
  const reservedPt = (view.hasScaleBar ? SCALE_BAR_MAX_WIDTH_EM + 5 : 1) * emPt;
  const style = { fontSizePt: 1.35 * emPt, font: 'semiBold' } as const;
  const maxWidthPt = strip.x + strip.widthPt - reservedPt - x;
  const title = truncateText(view.title, { ...style, maxWidthPt, measureText });
  const ruleLengthPt = measureText(title, style.fontSizePt) + 1.2 * emPt;
  return [
    createCircle(center, radiusPt),
    createText(
      view.mark,
      { x: center.x, y: center.y + (style.fontSizePt * CAP_HEIGHT_EM) / 2 },
      { ...style, anchor: 'middle' },
    ),
    createText(title, { x, y: center.y - 0.45 * emPt }, style),
    createRule({ x: center.x + radiusPt, y: center.y }, ruleLengthPt, 1.1, 'line'),
    createText(scaleText, { x, y: center.y + 1.2 * emPt }, { fontSizePt: 0.95 * emPt }),
  ];
}

/** Draws `view` in `panel` at the largest standard scale that fits, above its title. */
export function createViewItems(
  view: View,
  panel: Panel,
  layout: SheetLayout,
  context: SheetContext,
): PageItem[] {
  const { annotationScale, fontSizePt: emPt } = layout;
  const [drawingPanel, strip] = splitViewPanel(panel, layout);
  const drawing = view.draw(createViewContext(drawingPanel, annotationScale, context));
  const pointsPerFoot = drawing.frame.pointsPerFoot * annotationScale;
  const scaleText = describeScale(pointsPerFoot, context);
  return [
    ...convertDrawing(drawing, drawingPanel, annotationScale),
    ...createViewTitle(view, strip, { scaleText, emPt }, context),
    ...(view.hasScaleBar ? createScaleBar(strip, pointsPerFoot, emPt, context) : []),
  ];
}
