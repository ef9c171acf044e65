import type { Contour } from '../geometry/contour';
import type { Edge } from '../geometry/edge';
import type { LineSegment, Point } from '../geometry/point';
import { convertToViewport, type Frame } from './frame';
import { listPolylineEdges } from './polylineEdges';

function roundToHundredth(valuePt: number): number {
  return Math.round(valuePt * 100) / 100;
}

function formatPoint(modelPoint: Point, frame: Frame): string {
  const { x, y } = convertToViewport(modelPoint, frame);
  return `${roundToHundredth(x)} ${roundToHundredth(y)}`;
}

function createEdgeCommand({ end, arc, bulge }: Edge, frame: Frame): string {
  if (!arc) {
    return `L${formatPoint(end, frame)}`;
  }
  const radiusPt = roundToHundredth(arc.radiusFt * frame.pointsPerFoot);
  const largeArcFlag = Math.abs(bulge) > 1 ? 1 : 0;
  // A positive bulge runs counter-clockwise on screen, which is SVG's sweep flag 0.
  const sweepFlag = bulge > 0 ? 0 : 1;
  return `A${radiusPt} ${radiusPt} 0 ${largeArcFlag} ${sweepFlag} ${formatPoint(end, frame)}`;
}

/** Returns SVG path data in viewport coordinates. */
export function createContourPath(contour: Contour, isClosed: boolean, frame: Frame): string {
  const [start] = contour.outline;
  if (!start) {
    return '';
  }
  const commands = listPolylineEdges(contour, isClosed).map((edge) =>
    createEdgeCommand(edge, frame),
  );
  return `M${formatPoint(start, frame)}${commands.join('')}${isClosed ? 'Z' : ''}`;
}

/** Returns SVG path data in viewport coordinates. */
export function createLineSetPath(lines: readonly LineSegment[], frame: Frame): string {
  return lines
    .map(({ start, end }) => `M${formatPoint(start, frame)}L${formatPoint(end, frame)}`)
    .join('');
}
