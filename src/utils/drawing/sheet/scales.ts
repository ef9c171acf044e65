import { formatInches } from '../../units/formatLength';
import { INCHES_PER_FOOT } from '../../units/nanometers';
import type { DrawingContext } from '../drawing';
import type { Panel } from './sheetLayout';
import type { SheetContext } from './sheetOptions';

interface StandardScale {
  /** On the page. */
  pointsPerFoot: number;
  text: string;
}

const POINTS_PER_INCH = 72;
const ARCHITECTURAL_INCHES_PER_FOOT = [
  6,
  3,
  1.5,
  1,
  3 / 4,
  1 / 2,
  3 / 8,
  1 / 4,
  3 / 16,
  1 / 8,
  3 / 32,
  1 / 16,
];
const ENGINEERING_FEET_PER_INCH = [10, 20, 30, 40, 50, 60, 100, 200, 400, 1000];
const METRIC_RATIOS = [2, 5, 10, 20, 25, 50, 75, 100, 125, 200, 250, 500, 1000, 2000, 5000, 10000];
const SCALE_TOLERANCE = 1e-9;

/** Largest first. */
function listStandardScales({ translate, formatter }: SheetContext): StandardScale[] {
  if (formatter.unitSystem === 'metric') {
    return METRIC_RATIOS.map((ratio) => ({
      pointsPerFoot: (POINTS_PER_INCH * INCHES_PER_FOOT) / ratio,
      text: translate('sheet.scale.metric', { ratio }),
    }));
  }
  return [
    ...ARCHITECTURAL_INCHES_PER_FOOT.map((inches) => ({
      pointsPerFoot: POINTS_PER_INCH * inches,
      // formatInches rounds to sixteenths.
      text: translate('sheet.scale.architectural', {
        inches: inches === 3 / 32 ? '3/32"' : formatInches(inches),
      }),
    })),
    ...ENGINEERING_FEET_PER_INCH.map((feet) => ({
      pointsPerFoot: POINTS_PER_INCH / feet,
      text: translate('sheet.scale.engineering', { feet }),
    })),
  ].sort((first, second) => second.pointsPerFoot - first.pointsPerFoot);
}

/** The context of a Drawing that fills `panel` at a standard scale, once reduced by `annotationScale`. */
export function createViewContext(
  panel: Panel,
  annotationScale: number,
  context: SheetContext,
): DrawingContext {
  const viewport = {
    widthPt: panel.widthPt / annotationScale,
    heightPt: panel.heightPt / annotationScale,
    scales: listStandardScales(context).map(({ pointsPerFoot }) => pointsPerFoot / annotationScale),
  };
  return { ...context, viewport };
}

/** Names the scale of `pointsPerFoot` on the page, or says that it is not a standard one. */
export function describeScale(pointsPerFoot: number, context: SheetContext): string {
  const scale = listStandardScales(context).find(
    (candidate) => Math.abs(candidate.pointsPerFoot - pointsPerFoot) < SCALE_TOLERANCE,
  );
  return scale?.text ?? context.translate('sheet.scale.none');
}
