import type { SlabParams } from '../../../api/generated/types.gen';
import { getContourBounds } from '../../../geometry/bounds';
import { listEdges } from '../../../geometry/contour';
import type { Edge } from '../../../geometry/edge';
import { getCornerBarLengthNm, type LapSettings } from '../../../takeoff/rebar/laps';
import { layOutControlJoints } from '../../../takeoff/slab/controlJoints';
import { EDGE_BAR_SIZE_WITHOUT_GRID } from '../../../takeoff/slab/slabBars';
import { layOutSlabGrid } from '../../../takeoff/slab/slabGrid';
import { calculateSlabMaterials } from '../../../takeoff/slab/slabMaterials';
import { convertNmToFeet, INCHES_PER_FOOT } from '../../../units/nanometers';
import { createAnnotationLayout } from '../../annotationLayout';
import type { Drawing, DrawingContext, Entity } from '../../drawing';
import { fitFrame } from '../../frame';
import { drawContour, drawCutouts, drawEdge, drawFill } from '../../outlines';
import { listPolylineEdges } from '../../polylineEdges';
import { drawThickenedEdges } from '../../slab/thickenedEdges';
import { drawSectionMark, type Annotator, type SectionCut } from './callouts';
import { PLAN_MARGINS } from './dimensionStrings';
import { drawDiagonals, drawOutlineDimensions, drawOverallDimensions } from './outlineDimensions';
import { drawBolts, drawCornerBars } from './planSteel';
import { drawCutoutDimensions, drawSlabCallouts } from './slabCallouts';

const MAX_DIAGONAL_COUNT = 3;
/** Across a thickened edge, as a fraction of its width. */
export const BOLT_INSET_RATIO = 0.2;

/** The line along each thickened edge at `ratio` of its width, in the order of the outline. */
function listThickEdgeLines(params: SlabParams, ratio: number): Edge[] {
  const thickEdges = params.thickEdges.map((edge) => ({ ...edge, widthIn: edge.widthIn * ratio }));
  return drawThickenedEdges({ ...params, thickEdges }, Infinity).flatMap(({ contour }) =>
    listPolylineEdges(contour, false),
  );
}

function drawEdgeBars(params: SlabParams, laps: LapSettings): Entity[] {
  const cornerBarNm = getCornerBarLengthNm(params.barSize ?? EDGE_BAR_SIZE_WITHOUT_GRID, laps);
  return Array.from({ length: params.edgeBarCount }, (_, barIndex) => {
    const lines = listThickEdgeLines(params, (barIndex + 1) / (params.edgeBarCount + 1));
    return [
      ...lines.map((line) => drawEdge(line, 'rebar')),
      ...drawCornerBars(lines, convertNmToFeet(cornerBarNm) / 2),
    ];
  }).flat();
}

function drawOutline(params: SlabParams): Entity[] {
  const { outline, arcs, unformedEdgeIndexes } = params;
  if (unformedEdgeIndexes.length === 0) return [drawContour({ outline, arcs }, 'outline')];
  return listEdges(params).map((edge, edgeIndex) =>
    drawEdge(edge, unformedEdgeIndexes.includes(edgeIndex) ? 'unformedEdge' : 'outline'),
  );
}

function drawDimensions(params: SlabParams, annotator: Annotator): Entity[] {
  const edges = listEdges(params);
  const bounds = getContourBounds(params);
  const [origin, , ...corners] = params.outline;
  const sawCuts = layOutControlJoints(params).segments;
  return [
    ...(params.shape === 'circle'
      ? drawOverallDimensions(edges, bounds, annotator)
      : drawOutlineDimensions(edges, { bounds, clearanceFt: 0 }, annotator)),
    ...params.cutouts.flatMap((cutout) => drawCutoutDimensions(cutout, params, annotator)),
    ...(origin && params.shape !== 'circle'
      ? drawDiagonals(origin, corners.slice(0, -1), MAX_DIAGONAL_COUNT, annotator, sawCuts)
      : []),
  ];
}

export function drawSlabSheetPlan(
  params: SlabParams,
  laps: LapSettings,
  cuts: readonly SectionCut[],
  context: DrawingContext,
): Drawing {
  const edges = listEdges(params);
  const frame = fitFrame(getContourBounds(params), context.viewport, PLAN_MARGINS);
  const { boltCount } = calculateSlabMaterials(params);
  const boltLines = boltCount > 0 ? listThickEdgeLines(params, BOLT_INSET_RATIO) : [];
  const obstacles = [
    ...boltLines,
    ...edges,
    ...params.cutouts.flatMap(listEdges),
    ...listThickEdgeLines(params, 1),
  ];
  const annotator = { layout: createAnnotationLayout(frame, obstacles), context };
  return {
    frame,
    entities: [
      drawFill(params),
      { type: 'lineSet', layer: 'rebar', lines: layOutSlabGrid(params) },
      ...drawEdgeBars(params, laps),
      { type: 'lineSet', layer: 'joint', lines: layOutControlJoints(params).segments },
      ...drawThickenedEdges(params, Infinity),
      ...drawOutline(params),
      ...drawCutouts(params.cutouts, 'outline'),
      ...drawBolts(boltLines, boltCount, frame.pointsPerFoot),
      ...drawDimensions(params, annotator),
      ...cuts.flatMap(({ mark, partIndex }) => {
        const edge = edges[partIndex];
        const widthIn =
          params.thickEdges.find(({ edgeIndex }) => edgeIndex === partIndex)?.widthIn ?? 0;
        return edge ? drawSectionMark(mark, edge, widthIn / INCHES_PER_FOOT, annotator) : [];
      }),
      ...drawSlabCallouts(params, annotator),
    ],
  };
}
