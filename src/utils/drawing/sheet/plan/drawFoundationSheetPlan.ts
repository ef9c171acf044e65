import type { FoundationParams } from '../../../api/generated/types.gen';
import { measureSignedAreaSqNm } from '../../../geometry/area';
import { getPointBounds } from '../../../geometry/bounds';
import { listEdges, type Contour } from '../../../geometry/contour';
import { createEdge, getPointOnEdge, type Edge } from '../../../geometry/edge';
import { interpolatePoint, type Point } from '../../../geometry/point';
import {
  countEndUprights,
  countRunUprights,
  INTERIOR_FOOTING_BAR_COUNT,
} from '../../../takeoff/foundation/foundationBars';
import { measureFoundation } from '../../../takeoff/foundation/foundationGeometry';
import { calculateFoundationMaterials } from '../../../takeoff/foundation/foundationMaterials';
import { getCornerBarLengthNm, type LapSettings } from '../../../takeoff/rebar/laps';
import { convertFeetToNm, convertNmToFeet, INCHES_PER_FOOT } from '../../../units/nanometers';
import { createAnnotationLayout } from '../../annotationLayout';
import type { Drawing, DrawingContext, Entity, PolylineEntity } from '../../drawing';
import { drawInteriorFootings } from '../../foundation/interiorFootings';
import { fitFrame } from '../../frame';
import { insetPolyline } from '../../insets';
import { drawContour, drawEdge } from '../../outlines';
import { listPolylineEdges } from '../../polylineEdges';
import { getInteriorFootingTargetId } from '../../targetIds';
import { drawEdgeCallout, drawSectionMark, type Annotator, type SectionCut } from './callouts';
import { PLAN_MARGINS } from './dimensionStrings';
import { drawDiagonals, drawOutlineDimensions } from './outlineDimensions';
import { drawBolts, drawCornerBars, drawDot } from './planSteel';

/** The outside face of the wall, or of a footing without one. The inside is left of travel. */
interface Face {
  points: Point[];
  isClosed: boolean;
}

/** Positions across the wall, as fractions of its thickness from the outside face. */
const BOLT_INSET_RATIO = 0.36;
const BAR_INSET_RATIO = 0.7;
const UPRIGHT_RADIUS_PT = 1.9;

function traceFace(params: FoundationParams): Face {
  const { runs } = measureFoundation(params);
  const { isClosed } = params;
  const points = runs.map(({ start }) => start);
  if (!isClosed) return { points: [...points, ...runs.slice(-1).map(({ end }) => end)], isClosed };
  const isClockwise = measureSignedAreaSqNm({ outline: points, arcs: [] }).lt(0);
  return { points: isClockwise ? points.reverse() : points, isClosed };
}

function getThicknessFt(params: FoundationParams): number {
  const thicknessIn = params.wallHeightIn > 0 ? params.wallThicknessIn : params.footingWidthIn;
  return thicknessIn / INCHES_PER_FOOT;
}

function listInsetEdges({ points, isClosed }: Face, insetFt: number): Edge[] {
  return listPolylineEdges(
    { outline: insetPolyline(points, isClosed, insetFt), arcs: [] },
    isClosed,
  );
}

/** The outline of the strip between two insets: two loops, or one around an open path. */
function listStripOutlines(
  { points, isClosed }: Face,
  outerFt: number,
  innerFt: number,
): Point[][] {
  const outer = insetPolyline(points, isClosed, outerFt);
  const inner = insetPolyline(points, isClosed, innerFt);
  return isClosed ? [outer, inner] : [[...outer, ...inner.reverse()]];
}

/** Horizontal bars lie above one another, so one line stands for all those of a run. */
function drawRebar(
  params: FoundationParams,
  face: Face,
  laps: LapSettings,
  pointsPerFoot: number,
): Entity[] {
  if (params.barSize === null) return [];
  const barEdges = listInsetEdges(face, getThicknessFt(params) * BAR_INSET_RATIO);
  const faceEdges = listInsetEdges(face, 0);
  const legLengthFt = convertNmToFeet(getCornerBarLengthNm(params.barSize, laps)) / 2;
  const horizontals = [
    ...barEdges.map((edge) => drawEdge(edge, 'rebar')),
    ...(params.hasCornerBars ? drawCornerBars(barEdges, legLengthFt) : []),
  ];
  const uprights = barEdges.flatMap((edge, runIndex) => {
    const runLengthNm = convertFeetToNm((faceEdges[runIndex] ?? edge).lengthFt);
    const spanCount = countRunUprights(runLengthNm, params.uprightSpacingIn);
    const endCount = runIndex === barEdges.length - 1 ? countEndUprights(params) : 0;
    return Array.from({ length: spanCount + endCount }, (_, index) =>
      drawDot(getPointOnEdge(edge, index / spanCount), 'bar', UPRIGHT_RADIUS_PT / pointsPerFoot),
    );
  });
  return [
    ...(params.horizontalBarCount > 0 ? horizontals : []),
    ...(params.wallHeightIn > 0 ? uprights : []),
  ];
}

function drawInteriorBars({ contour }: PolylineEntity): Entity[] {
  const [side, , oppositeSide] = listEdges(contour);
  if (!side || !oppositeSide) return [];
  return Array.from({ length: INTERIOR_FOOTING_BAR_COUNT }, (_, barIndex) => {
    const ratio = (barIndex + 0.5) / INTERIOR_FOOTING_BAR_COUNT;
    const start = interpolatePoint(side.start, oppositeSide.end, ratio);
    const end = interpolatePoint(side.end, oppositeSide.start, ratio);
    return drawEdge({ start, end, bulge: 0 }, 'rebar');
  });
}

function drawCallouts(
  params: FoundationParams,
  edges: { wall: Edge; footing: Edge },
  interiorFootings: PolylineEntity[],
  annotator: Annotator,
): Entity[] {
  const { translate, formatter } = annotator.context;
  const formatSize = formatter.formatSectionLength;
  const wallText = translate('sheet.labels.wall', {
    thickness: formatSize(params.wallThicknessIn),
    height: formatSize(params.wallHeightIn),
  });
  const footingText = translate('sheet.labels.footing', {
    width: formatSize(params.footingWidthIn),
    depth: formatSize(params.footingDepthIn),
  });
  return [
    ...(params.wallHeightIn > 0 ? drawEdgeCallout(wallText, edges.wall, 0.2, annotator) : []),
    ...drawEdgeCallout(footingText, edges.footing, 0.42, annotator),
    ...params.interiorFootings.flatMap(({ lengthFt, widthIn, depthIn }, footingIndex) => {
      const footing = interiorFootings.find(
        ({ targetId }) => targetId === getInteriorFootingTargetId(footingIndex),
      );
      const [side] = footing ? listEdges(footing.contour) : [];
      const text = translate('sheet.labels.interiorFooting', {
        width: formatSize(widthIn),
        depth: formatSize(depthIn),
        length: formatter.formatPlanLength(lengthFt),
      });
      return side ? drawEdgeCallout(text, createEdge(side.end, side.start), 0.4, annotator) : [];
    }),
  ];
}

function findLongestEdge(edges: readonly Edge[]): Edge {
  return edges.reduce((longest, edge) => (edge.lengthFt > longest.lengthFt ? edge : longest));
}

export function drawFoundationSheetPlan(
  params: FoundationParams,
  laps: LapSettings,
  cuts: readonly SectionCut[],
  context: DrawingContext,
): Drawing {
  const face = traceFace(params);
  const hasWall = params.wallHeightIn > 0;
  const thicknessFt = getThicknessFt(params);
  const projectionFt = (params.footingWidthIn / INCHES_PER_FOOT - thicknessFt) / 2;
  const footingInsetFt = thicknessFt + projectionFt;
  const createContours = (outlines: Point[][]): Contour[] =>
    outlines.map((outline) => ({ outline, arcs: [] }));
  const footing = createContours(listStripOutlines(face, -projectionFt, footingInsetFt));
  const wall = hasWall ? createContours(listStripOutlines(face, 0, thicknessFt)) : [];
  const bounds = getPointBounds([...footing, ...wall].flatMap(({ outline }) => outline));
  const frame = fitFrame(bounds, context.viewport, PLAN_MARGINS);
  const { pointsPerFoot } = frame;
  const interiorFootings = drawInteriorFootings(
    params.interiorFootings,
    insetPolyline(face.points, face.isClosed, footingInsetFt),
    Infinity,
  );

  const obstacles = [...footing, ...wall, ...interiorFootings.map(({ contour }) => contour)];
  const annotator = {
    layout: createAnnotationLayout(frame, obstacles.flatMap(listEdges)),
    context,
  };
  const faceEdges = listInsetEdges(face, 0);
  const calloutEdges = {
    wall: findLongestEdge(listInsetEdges(face, thicknessFt)),
    footing: findLongestEdge(listInsetEdges(face, footingInsetFt)),
  };
  const { start: origin } = faceEdges[0] ?? calloutEdges.wall;
  const farCorners = face.points.slice(2, face.isClosed ? -1 : undefined);
  const { boltCount } = calculateFoundationMaterials(params);
  return {
    frame,
    entities: [
      { type: 'region', layer: 'concrete', contours: hasWall ? wall : footing },
      ...footing.map((contour) => drawContour(contour, hasWall ? 'hidden' : 'outline')),
      ...interiorFootings,
      ...wall.map((contour) => drawContour(contour, 'outline')),
      ...drawRebar(params, face, laps, pointsPerFoot),
      ...(params.barSize === null ? [] : interiorFootings.flatMap(drawInteriorBars)),
      ...drawBolts(listInsetEdges(face, thicknessFt * BOLT_INSET_RATIO), boltCount, pointsPerFoot),
      ...drawOutlineDimensions(faceEdges, { bounds, clearanceFt: projectionFt }, annotator),
      ...drawDiagonals(origin, farCorners, 1, annotator),
      ...cuts.flatMap(({ mark }) =>
        drawSectionMark(mark, findLongestEdge(faceEdges), footingInsetFt, annotator),
      ),
      ...drawCallouts(params, calloutEdges, interiorFootings, annotator),
    ],
  };
}
