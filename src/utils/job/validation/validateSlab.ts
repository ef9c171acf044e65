import type { SlabParams } from '../../api/generated/types.gen';
import { zSlabParams } from '../../api/generated/zod.gen';
import { measureSignedAreaSqNm } from '../../geometry/area';
import { doBoundsOverlap, getEdgeBounds } from '../../geometry/bounds';
import { isPointInside } from '../../geometry/containment';
import { listEdges, type Contour } from '../../geometry/contour';
import { findCrossing } from '../../geometry/crossing';
import type { Edge } from '../../geometry/edge';
import { convertFeetToNm, convertInchesToNm } from '../../units/nanometers';
import { orientSlab } from './orientSlab';
import { runStages } from './runStages';
import { validatePlanExtent } from './validatePlanExtent';
import { validateRanges } from './validateRanges';
import type { IssuePath, ValidationIssue } from './validationIssue';

const MIN_POINT_COUNT = 3;

/** `contourIndex` 0 is the slab's outline, and 1 onward are its cutouts. */
function getContourPath(contourIndex: number): IssuePath {
  return contourIndex === 0 ? [] : ['cutouts', contourIndex - 1];
}

function validatePoints({ outline }: Contour, path: IssuePath): ValidationIssue[] {
  const keys = outline.map(({ x, y }) => `${convertFeetToNm(x)},${convertFeetToNm(y)}`);
  if (new Set(keys).size < MIN_POINT_COUNT) {
    return [{ code: 'tooFewPoints', path: [...path, 'outline'] }];
  }
  const duplicateIndex = keys.findIndex((key, index) => keys.indexOf(key) < index);
  return duplicateIndex < 0
    ? []
    : [{ code: 'duplicatePoint', path: [...path, 'outline', duplicateIndex] }];
}

/** Each of `edgeIndexes` names an existing edge, and names it once. */
function validateEdgeIndexes(
  edgeIndexes: number[],
  { outline }: Contour,
  path: IssuePath,
): ValidationIssue[] {
  return edgeIndexes.flatMap((edgeIndex, index): ValidationIssue[] =>
    edgeIndex >= outline.length || edgeIndexes.indexOf(edgeIndex) < index
      ? [{ code: 'invalidValue', path: [...path, index] }]
      : [],
  );
}

function validateStructure(params: SlabParams): ValidationIssue[] {
  const contourIssues = [params, ...params.cutouts].flatMap((contour, contourIndex) => {
    const path = getContourPath(contourIndex);
    const arcEdgeIndexes = contour.arcs.map((arc) => arc.edgeIndex);
    return [
      ...validatePoints(contour, path),
      ...validateEdgeIndexes(arcEdgeIndexes, contour, [...path, 'arcs']),
    ];
  });
  const thickEdgeIndexes = params.thickEdges.map((thickEdge) => thickEdge.edgeIndex);
  return [
    ...contourIssues,
    ...validateEdgeIndexes(thickEdgeIndexes, params, ['thickEdges']),
    ...validateEdgeIndexes(params.unformedEdgeIndexes, params, ['unformedEdgeIndexes']),
  ];
}

function validateThickEdges({ thickEdges, thicknessIn }: SlabParams): ValidationIssue[] {
  return thickEdges.flatMap(({ depthIn }, index): ValidationIssue[] =>
    convertInchesToNm(depthIn) > convertInchesToNm(thicknessIn)
      ? []
      : [{ code: 'thickEdgeTooShallow', path: ['thickEdges', index, 'depthIn'], thicknessIn }],
  );
}

function validateCrossings(edgesByContour: Edge[][]): ValidationIssue[] {
  const crossing = findCrossing(edgesByContour, { isClosed: true });
  if (!crossing) {
    return [];
  }
  const [first, second] = crossing;
  const path = getContourPath(second.pathIndex);
  if (first.pathIndex === second.pathIndex) {
    return [{ code: 'selfIntersection', path: [...path, 'outline'] }];
  }
  return [{ code: first.pathIndex === 0 ? 'cutoutOutside' : 'cutoutsOverlap', path }];
}

function validateArea(contour: Contour, contourIndex: number): ValidationIssue[] {
  return measureSignedAreaSqNm(contour).gt(0)
    ? []
    : [{ code: 'noArea', path: [...getContourPath(contourIndex), 'outline'] }];
}

/** Requires boundaries that do not cross, so that one point decides containment. */
function isEnclosed([innerEdge]: Edge[], outerEdges: Edge[]): boolean {
  return innerEdge !== undefined && isPointInside(innerEdge.start, outerEdges);
}

function validateContainment(outlineEdges: Edge[], edgesByCutout: Edge[][]): ValidationIssue[] {
  const cutouts = edgesByCutout.map((edges) => ({ edges, bounds: getEdgeBounds(edges) }));
  return cutouts.flatMap((cutout, index): ValidationIssue[] => {
    const path = ['cutouts', index];
    if (!isEnclosed(cutout.edges, outlineEdges)) {
      return [{ code: 'cutoutOutside', path }];
    }
    const isNested = cutouts.some(
      (other) =>
        other !== cutout &&
        doBoundsOverlap(cutout.bounds, other.bounds, 0) &&
        isEnclosed(cutout.edges, other.edges),
    );
    return isNested ? [{ code: 'cutoutsOverlap', path }] : [];
  });
}

function validateGeometry(params: SlabParams): ValidationIssue[] {
  const outlineEdges = listEdges(params);
  const edgesByCutout = params.cutouts.map(listEdges);
  return runStages(
    () => validatePlanExtent(outlineEdges, ['outline']),
    () => validateCrossings([outlineEdges, ...edgesByCutout]),
    () => [params, ...params.cutouts].flatMap(validateArea),
    () => validateContainment(outlineEdges, edgesByCutout),
  );
}

/** Accepts either direction of entry. Paths index `params` as given. */
export function validateSlab(params: SlabParams): ValidationIssue[] {
  return runStages(
    () => validateRanges(zSlabParams, params),
    () => validateStructure(params),
    () => [...validateGeometry(orientSlab(params)), ...validateThickEdges(params)],
  );
}
