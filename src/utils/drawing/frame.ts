import type { Bounds } from '../geometry/bounds';
import type { Point } from '../geometry/point';

export interface Viewport {
  widthPt: number;
  heightPt: number;
  /** The permitted values of `pointsPerFoot`, descending. Without it, any scale is permitted. */
  scales?: readonly number[];
}

export interface Margins {
  topPt: number;
  rightPt: number;
  bottomPt: number;
  leftPt: number;
}

/** The part of the model that a viewport shows, and the scale at which it shows it. */
export interface Frame {
  bounds: Bounds;
  pointsPerFoot: number;
}

/** Keeps the scale finite for a subject that is a single point or a horizontal or vertical line. */
const MIN_EXTENT_FT = 0.01;

export function createUniformMargins(marginPt: number): Margins {
  return { topPt: marginPt, rightPt: marginPt, bottomPt: marginPt, leftPt: marginPt };
}

/** Returns the frame that centers `subject` between `margins` at the largest scale that fits. */
export function fitFrame(subject: Bounds, viewport: Viewport, margins: Margins): Frame {
  const innerWidthPt = Math.max(viewport.widthPt - margins.leftPt - margins.rightPt, 1);
  const innerHeightPt = Math.max(viewport.heightPt - margins.topPt - margins.bottomPt, 1);
  const maxPointsPerFoot = Math.min(
    innerWidthPt / Math.max(subject.maxX - subject.minX, MIN_EXTENT_FT),
    innerHeightPt / Math.max(subject.maxY - subject.minY, MIN_EXTENT_FT),
  );
  const pointsPerFoot =
    viewport.scales?.find((scale) => scale <= maxPointsPerFoot) ?? maxPointsPerFoot;
  const minX =
    (subject.minX + subject.maxX) / 2 - (margins.leftPt + innerWidthPt / 2) / pointsPerFoot;
  const minY =
    (subject.minY + subject.maxY) / 2 - (margins.bottomPt + innerHeightPt / 2) / pointsPerFoot;
  const maxX = minX + viewport.widthPt / pointsPerFoot;
  const maxY = minY + viewport.heightPt / pointsPerFoot;
  return { bounds: { minX, minY, maxX, maxY }, pointsPerFoot };
}

/** Viewport coordinates are points from the top left corner, with y down. */
export function convertToViewport(modelPoint: Point, { bounds, pointsPerFoot }: Frame): Point {
  return {
    x: (modelPoint.x - bounds.minX) * pointsPerFoot,
    y: (bounds.maxY - modelPoint.y) * pointsPerFoot,
  };
}

export function convertToModel(viewportPoint: Point, { bounds, pointsPerFoot }: Frame): Point {
  return {
    x: bounds.minX + viewportPoint.x / pointsPerFoot,
    y: bounds.maxY - viewportPoint.y / pointsPerFoot,
  };
}
