import type { SlabParams, ThickEdge } from '../../../api/generated/types.gen';
import { zSlabThicknessIn } from '../../../api/generated/zod.gen';
import { getContourBounds } from '../../../geometry/bounds';
import type { Contour } from '../../../geometry/contour';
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
import { listThickenedEntries } from './markEdges';
import { readCutout } from './readCutout';
import { readOutline } from './readOutline';
import type { EdgesForm, SlabForm } from './slabForm';

/** The error path of the outline as a whole. */
export const OUTLINE_PATH = 'size.outline';

const THICKNESS: FieldRule = { kind: 'sectionLength', range: zSlabThicknessIn };

function readThickEdges(reader: FormReader, edges: EdgesForm, contour: Contour): ThickEdge[] {
  const entries = listThickenedEntries(edges, contour);
  if (entries.length === 0) return [];
  const widthIn = reader.readField('edges.width', SECTION_SIZE);
  const depthIn = reader.readField('edges.depth', SECTION_SIZE);
  return entries.map(({ edgeIndex }, index) => {
    if (!edges.hasSizePerEdge) return { edgeIndex, widthIn, depthIn };
    return {
      edgeIndex,
      widthIn: reader.readOptionalField(`edges.thickened.${index}.width`, SECTION_SIZE) ?? widthIn,
      depthIn: reader.readOptionalField(`edges.thickened.${index}.depth`, SECTION_SIZE) ?? depthIn,
    };
  });
}

function readGrid(
  reader: FormReader,
  { barSize, isEvenGrid }: SlabForm['rebar'],
): Pick<SlabParams, 'barSize' | 'barSpacingXIn' | 'barSpacingYIn'> {
  if (barSize === null) {
    const { barSpacingXIn, barSpacingYIn } = DEFAULT_SLAB_PARAMS;
    return { barSize, barSpacingXIn, barSpacingYIn };
  }
  const barSpacingXIn = reader.readField('rebar.spacingX', SPACING);
  const barSpacingYIn = isEvenGrid ? barSpacingXIn : reader.readField('rebar.spacingY', SPACING);
  return { barSize, barSpacingXIn, barSpacingYIn };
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
  const thicknessIn = reader.readField('size.thickness', THICKNESS);
  const grid = readGrid(reader, rebar);
  const thickEdges = readThickEdges(reader, edges, contour);
  const hasThickEdges = thickEdges.length > 0;

  return {
    shape: size.shape,
    ...contour,
    thicknessIn,
    ...grid,
    thickEdges,
    edgeBarCount: hasThickEdges
      ? reader.readField('edges.barCount', BAR_COUNT)
      : DEFAULT_SLAB_PARAMS.edgeBarCount,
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
  const hasOwnDepth = edges.hasSizePerEdge && edges.thickened[Number(index)]?.depth !== null;
  return hasOwnDepth ? `edges.thickened.${index}.depth` : 'edges.depth';
}
