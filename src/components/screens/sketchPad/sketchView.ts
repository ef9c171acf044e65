import { fitFrame, type Frame, type Viewport } from '../../../utils/drawing/frame';
import { getContourBounds, type Bounds } from '../../../utils/geometry/bounds';
import type { Point } from '../../../utils/geometry/point';
import type { Sketch } from '../../../utils/sketch/sketch';

/** Room for the dimensions, and for the scale bar below. */
const MARGINS = { topPt: 48, rightPt: 56, bottomPt: 76, leftPt: 56 };
/** Leaves height for the outline when the keypad is open on a short screen. */
const MAX_MARGIN_RATIO = 0.25;
const EMPTY_BOUNDS: Bounds = { minX: 0, minY: 0, maxX: 20, maxY: 20 };
const MIN_EXTENT_FT = 1;
const MAX_EXTENT_FT = 2000;

export function getSketchBounds(sketch: Sketch): Bounds {
  return sketch.outline.length > 0 ? getContourBounds(sketch) : EMPTY_BOUNDS;
}

export function createSketchFrame(subject: Bounds, viewport: Viewport): Frame {
  const maxMarginPt = viewport.heightPt * MAX_MARGIN_RATIO;
  return fitFrame(subject, viewport, {
    ...MARGINS,
    topPt: Math.min(MARGINS.topPt, maxMarginPt),
    bottomPt: Math.min(MARGINS.bottomPt, maxMarginPt),
  });
}

/** Magnifies the view of `subject` by `factor` about `focus`, which is in model feet. */
export function zoomBounds(subject: Bounds, factor: number, focus: Point): Bounds {
  const extentFt = Math.max(subject.maxX - subject.minX, subject.maxY - subject.minY) / factor;
  if (factor > 1 ? extentFt < MIN_EXTENT_FT : extentFt > MAX_EXTENT_FT) return subject;
  return {
    minX: focus.x + (subject.minX - focus.x) / factor,
    maxX: focus.x + (subject.maxX - focus.x) / factor,
    minY: focus.y + (subject.minY - focus.y) / factor,
    maxY: focus.y + (subject.maxY - focus.y) / factor,
  };
}

/** Moves the view of `subject` with the fingers. `changePt` is in viewport points, with y down. */
export function panBounds(subject: Bounds, changePt: Point, pointsPerFoot: number): Bounds {
  const xFt = -changePt.x / pointsPerFoot;
  const yFt = changePt.y / pointsPerFoot;
  return {
    minX: subject.minX + xFt,
    maxX: subject.maxX + xFt,
    minY: subject.minY + yFt,
    maxY: subject.maxY + yFt,
  };
}
