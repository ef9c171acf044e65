import type { SlabShape, SpokenSlab } from '../../api/generated/types.gen';
import type { UnitSystem } from '../../units/unitSystem';
import { getNominalSizeIn } from '../forms/fieldInput';
import { createEmptySlabForm } from '../forms/slab/createSlabForm';
import type { EdgesForm, SlabForm } from '../forms/slab/slabForm';
import type { ResolveValue } from './assumedValues';
import { convertToFeet, convertToInches, findBarSize } from './spokenValues';

// These apply when rebar or gravel is mentioned without a size.
const DEFAULT_BAR_SIZE = '#4';
const DEFAULT_GRAVEL_DEPTH_IN = 4;

function inferShape({ shape, diameter, notchLength, notchWidth }: SpokenSlab): SlabShape {
  if (shape) return shape;
  if (diameter) return 'circle';
  return notchLength || notchWidth ? 'lShape' : 'rectangle';
}

function convertRebar(
  { hasRebar, barNumber, barSpacing, crossBarSpacing }: SpokenSlab,
  empty: SlabForm['rebar'],
  resolveValue: ResolveValue,
): SlabForm['rebar'] {
  if (hasRebar === false) return empty;
  const isMentioned = (hasRebar ?? barNumber ?? barSpacing ?? crossBarSpacing) !== null;
  const defaultBarSize = isMentioned ? DEFAULT_BAR_SIZE : empty.barSize;
  return {
    barSize: resolveValue('rebar.barSize', findBarSize(barNumber), defaultBarSize),
    isEvenGrid: crossBarSpacing === null,
    spacingX: resolveValue('rebar.spacingX', convertToInches(barSpacing), empty.spacingX),
    spacingY: convertToInches(crossBarSpacing) ?? empty.spacingY,
  };
}

function convertEdges(
  { thickenedEdge: edge, hasAnchorBolts, boltSpacing }: SpokenSlab,
  empty: EdgesForm,
  resolveValue: ResolveValue,
): EdgesForm {
  const edges = {
    ...empty,
    hasBolts: hasAnchorBolts ?? boltSpacing !== null,
    boltSpacing: resolveValue('edges.boltSpacing', convertToInches(boltSpacing), empty.boltSpacing),
  };
  if (!edge) return edges;
  return {
    ...edges,
    isEveryEdgeThickened: true,
    width: resolveValue('edges.width', convertToInches(edge.width), empty.width),
    depth: resolveValue('edges.depth', convertToInches(edge.depth), empty.depth),
    barCount: resolveValue('edges.barCount', edge.barCount, empty.barCount),
  };
}

export function convertSlab(
  slab: SpokenSlab,
  unitSystem: UnitSystem,
  resolveValue: ResolveValue,
): SlabForm {
  const empty = createEmptySlabForm(inferShape(slab), unitSystem);
  const thicknessIn = convertToInches(slab.thickness);
  const gravelDepthIn = convertToInches(slab.gravelDepth);
  const defaultGravelDepthIn = getNominalSizeIn(DEFAULT_GRAVEL_DEPTH_IN, unitSystem);
  return {
    size: {
      ...empty.size,
      length: convertToFeet(slab.length),
      width: convertToFeet(slab.width),
      notchLength: convertToFeet(slab.notchLength),
      notchWidth: convertToFeet(slab.notchWidth),
      diameter: convertToFeet(slab.diameter),
      thickness: resolveValue('size.thickness', thicknessIn, empty.size.thickness),
    },
    rebar: convertRebar(slab, empty.rebar, resolveValue),
    edges: convertEdges(slab, empty.edges, resolveValue),
    cutouts: [],
    base: {
      gravelDepth: slab.hasGravel
        ? resolveValue('base.gravelDepth', gravelDepthIn, defaultGravelDepthIn)
        : gravelDepthIn,
      hasVaporBarrier: slab.hasVaporBarrier ?? empty.base.hasVaporBarrier,
      hasWireMesh: slab.hasWireMesh ?? empty.base.hasWireMesh,
    },
  };
}
