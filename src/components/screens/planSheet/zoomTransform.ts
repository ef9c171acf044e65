export interface Size {
  width: number;
  height: number;
}

export interface Offset {
  x: number;
  y: number;
}

/** A scale about the viewport's center, then a translation. At scale 1 the whole page fits. */
export interface ZoomTransform extends Offset {
  scale: number;
}

export interface ZoomLayout {
  viewport: Size;
  /** The page's size on screen at scale 1. */
  fittedPage: Size;
}

export const MIN_SCALE = 1;
export const MAX_SCALE = 8;
export const IDENTITY_TRANSFORM: ZoomTransform = { scale: MIN_SCALE, x: 0, y: 0 };
const PAGE_MARGIN = 8;

export function createZoomLayout(viewport: Size, page: Size): ZoomLayout {
  const ratio = Math.min(
    (viewport.width - 2 * PAGE_MARGIN) / page.width,
    (viewport.height - 2 * PAGE_MARGIN) / page.height,
  );
  return { viewport, fittedPage: { width: page.width * ratio, height: page.height * ratio } };
}

function clampOffset(offset: number, pageLength: number, viewportLength: number): number {
  'worklet';
  const limit = Math.max(0, (pageLength - viewportLength) / 2 + PAGE_MARGIN);
  return Math.min(limit, Math.max(-limit, offset));
}

/** Limits the translation so that the page cannot leave the viewport. */
export function clampTransform(
  { scale, x, y }: ZoomTransform,
  { viewport, fittedPage }: ZoomLayout,
): ZoomTransform {
  'worklet';
  return {
    scale,
    x: clampOffset(x, fittedPage.width * scale, viewport.width),
    y: clampOffset(y, fittedPage.height * scale, viewport.height),
  };
}

/** Multiplies the scale by `factor` about `focus`, which is in viewport coordinates. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focus: Offset,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, transform.scale * factor));
  const ratio = scale / transform.scale;
  const focusX = focus.x - layout.viewport.width / 2;
  const focusY = focus.y - layout.viewport.height / 2;
  const x = focusX + (transform.x - focusX) * ratio;
  const y = focusY + (transform.y - focusY) * ratio;
  return clampTransform({ scale, x, y }, layout);
}

/** The region of the page that fills the viewport, in page points, as an SVG `viewBox`. */
export function getViewBox(
  { scale, x, y }: ZoomTransform,
  { viewport, fittedPage }: ZoomLayout,
  page: Size,
): string {
  const pointsPerUnit = page.width / (fittedPage.width * scale);
  return [
    page.width / 2 - (viewport.width / 2 + x) * pointsPerUnit,
    page.height / 2 - (viewport.height / 2 + y) * pointsPerUnit,
    viewport.width * pointsPerUnit,
    viewport.height * pointsPerUnit,
  ]
    .map((value) => value.toFixed(2))
    .join(' ');
}
