import type { SlabParams, ThickEdge } from '../../../api/generated/types.gen';
import { zSlabThicknessIn } from '../../../api/generated/zod.gen';
import { getContourBounds } from '../../../geometry/bounds';
import { DEFAULT_SLAB_PARAMS } from '../../defaults';
import type { IssuePath } from '../../validation/validationIssue';
import {
  BAR_COUNT,
  OPTIONAL_SECTION_SIZE,
  SECTION_SIZE,
  SPACING,
  type FieldRule,
} from '../fieldRules';
import type { FormReader } from '../formReader';
import { readCutout } from './readCutout';
import { readOutline } from './readOutline';
import type { EdgesForm, SlabForm } from './slabForm';

/** The error path of the outline as a whole. */
export const OUTLINE_PATH = 'size.outline';

const THICKNESS: FieldRule = { kind: 'sectionLength', range: zSlabThicknessIn };

function readThickEdges(reader: FormReader, edges: EdgesForm, edgeCount: number): ThickEdge[] {
  if (edges.thickenedScope === 'none') return [];
  const widthIn = reader.readField('edges.width', SECTION_SIZE);
  const depthIn = reader.readField('edges.depth', SECTION_SIZE);
  if (edges.thickenedScope === 'all') {
    return Array.from({ length: edgeCount }, (_, edgeIndex) => ({ edgeIndex, widthIn, depthIn }));
  }
  return edges.thickened.flatMap(({ edgeIndex }, index) => {
    if (edgeIndex >= edgeCount) return [];
    if (!edges.hasSizePerEdge) return { edgeIndex, widthIn, depthIn };
    return {
      edgeIndex,
      widthIn: reader.readOptionalField(`edges.thickened.${index}.width`, SECTION_SIZE) ?? widthIn,
      depthIn: reader.readOptionalField(`edges.thickened.${index}.depth`, SECTION_SIZE) ?? depthIn,
    };
  });
}

/**
 * Returns the slab in the direction that it was entered. When `reader` has errors afterwards, its
 * geometry serves only as a preview and any other number may be NaN.
 */
export function readSlabForm(reader: FormReader, form: SlabForm): SlabParams {
  const { size, rebar, edges, base } = form;
  const contour = readOutline(reader, size);
  const edgeCount = contour.outline.length;
  const bounds = getContourBounds(contour);
  const hasGrid = rebar.barSize !== null;
  const hasThickEdges = edges.thickenedScope !== 'none';
  const defaults = DEFAULT_SLAB_PARAMS;

  return {
    shape: size.shape,
    ...contour,
    thicknessIn: reader.readField('size.thickness', THICKNESS),
    barSize: rebar.barSize,
    barSpacingXIn: hasGrid ? reader.readField('rebar.spacingX', SPACING) : defaults.barSpacingXIn,
    barSpacingYIn: hasGrid ? reader.readField('rebar.spacingY', SPACING) : defaults.barSpacingYIn,
    thickEdges: readThickEdges(reader, edges, edgeCount),
    edgeBarCount: hasThickEdges
      ? reader.readField('edges.barCount', BAR_COUNT)
      : defaults.edgeBarCount,
    hasSlopedEdges: hasThickEdges && edges.hasSlopedEdges,
    boltSpacingIn:
      hasThickEdges && edges.hasBolts ? reader.readField('edges.boltSpacing', SPACING) : null,
    unformedEdgeIndexes: edges.unformedEdgeIndexes.filter((edgeIndex) => edgeIndex < edgeCount),
    cutouts: form.cutouts.flatMap(
      (cutout, index) => readCutout(reader, `cutouts.${index}`, cutout, bounds) ?? [],
    ),
    gravelDepthIn: reader.readOptionalField('base.gravelDepth', OPTIONAL_SECTION_SIZE) ?? 0,
    hasVaporBarrier: base.hasVaporBarrier,
    hasWireMesh: base.hasWireMesh,
  };
}

/** Returns the form path that shows a validation issue at `path` in the slab's params. */
export function getSlabErrorPath({ edges }: SlabForm, [key, index]: IssuePath): string {
  if (key === 'cutouts') return `cutouts.${index ?? 0}`;
  if (key !== 'thickEdges') return OUTLINE_PATH;
  const hasOwnDepth =
    edges.thickenedScope === 'some' &&
    edges.hasSizePerEdge &&
    edges.thickened[Number(index)]?.depth !== null;
  return hasOwnDepth ? `edges.thickened.${index}.depth` : 'edges.depth';
}
