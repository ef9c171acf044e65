import type { PierParams } from '../../api/generated/types.gen';
import type { Contour } from '../../geometry/contour';
import type { Point } from '../../geometry/point';
import { createCircleContour, createRectangleContour } from '../../geometry/shapes';
import { INCHES_PER_FOOT } from '../../units/nanometers';
import type { Entity, Layer } from '../drawing';
import { drawContour } from '../outlines';
import { countTies, COVER_FT, listVerticalPositions } from './pierCage';

/** The position and drawn size of the cross-section, which has a scale of its own. */
export interface CrossSection {
  center: Point;
  halfSizeFt: number;
}

const BAR_RADIUS_PT = 3;

/** The size of a tie, as a fraction of the pier's size. */
export function getCageRatio({ sizeIn }: PierParams): number {
  return Math.max(0, 1 - (2 * COVER_FT * INCHES_PER_FOOT) / sizeIn);
}

/** Converts `position`, where the faces of the pier are at -1 and 1, to the model. */
export function locateInCrossSection(
  { center, halfSizeFt }: CrossSection,
  position: Point,
  ratio: number,
): Point {
  return {
    x: center.x + position.x * ratio * halfSizeFt,
    y: center.y + position.y * ratio * halfSizeFt,
  };
}

function drawConcrete(contour: Contour, outlineLayer: Layer): Entity[] {
  return [
    { type: 'region', layer: 'concrete', contours: [contour] },
    drawContour(contour, outlineLayer),
  ];
}

/** The side view, with the center of the pier's top at the origin. */
export function drawElevation(params: PierParams, outlineLayer: Layer): Entity[] {
  const { depthFt } = params;
  const sizeFt = params.sizeIn / INCHES_PER_FOOT;
  const contour = createRectangleContour({ x: -sizeFt / 2, y: -depthFt }, sizeFt, depthFt);
  const concrete = drawConcrete(contour, outlineLayer);
  const cageHeightFt = depthFt - 2 * COVER_FT;
  if (params.verticalBarCount === 0 || cageHeightFt <= 0) return concrete;

  const cageHalfFt = (getCageRatio(params) * sizeFt) / 2;
  const tieCount = countTies(params);
  const ties = Array.from({ length: tieCount }, (_, index) => {
    const y = -COVER_FT - (cageHeightFt * index) / Math.max(tieCount - 1, 1);
    return { start: { x: -cageHalfFt, y }, end: { x: cageHalfFt, y } };
  });
  const verticals = listVerticalPositions(params).map(({ x }) => ({
    start: { x: x * cageHalfFt, y: -COVER_FT },
    end: { x: x * cageHalfFt, y: COVER_FT - depthFt },
  }));
  return [
    ...concrete,
    { type: 'lineSet', layer: 'bar', targetId: 'tieSpacingIn', lines: ties },
    { type: 'lineSet', layer: 'bar', targetId: 'verticalBarCount', lines: verticals },
  ];
}

export function drawCrossSection(
  params: PierParams,
  outlineLayer: Layer,
  crossSection: CrossSection,
  pointsPerFoot: number,
): Entity[] {
  function createContour(ratio: number): Contour {
    const sizeFt = 2 * crossSection.halfSizeFt * ratio;
    const origin = locateInCrossSection(crossSection, { x: -1, y: -1 }, ratio);
    return params.shape === 'round'
      ? createCircleContour(crossSection.center, sizeFt)
      : createRectangleContour(origin, sizeFt, sizeFt);
  }

  const concrete = drawConcrete(createContour(1), outlineLayer);
  const cageRatio = getCageRatio(params);
  if (params.verticalBarCount === 0 || cageRatio === 0) return concrete;

  const verticals = listVerticalPositions(params).map((position): Entity => ({
    type: 'circle',
    layer: 'bar',
    center: locateInCrossSection(crossSection, position, cageRatio),
    radiusFt: BAR_RADIUS_PT / pointsPerFoot,
  }));
  return [...concrete, drawContour(createContour(cageRatio), 'rebar'), ...verticals];
}
