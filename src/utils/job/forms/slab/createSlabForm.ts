import type { SlabParams, SlabShape } from '../../../api/generated/types.gen';
import { getContourBounds, type Bounds } from '../../../geometry/bounds';
import type { Contour } from '../../../geometry/contour';
import { measureDistanceFt } from '../../../geometry/point';
import type { UnitSystem } from '../../../units/unitSystem';
import { DEFAULT_SLAB_PARAMS } from '../../defaults';
import { getNominalSizeIn } from '../fieldInput';
import { createFormReader } from '../formReader';
import { EMPTY_LEG } from '../legForm';
import { createPolygonFields } from './polygonEntry';
import { readCutout } from './readCutout';
import { readOutline } from './readOutline';
import type { CutoutForm, EdgesForm, SizeForm, SlabForm } from './slabForm';

const DEFAULT_THICK_EDGE_SIZE_IN = 12;
const DEFAULT_BOLT_SPACING_IN = 72;
/** Under a third of a nanometer, so equal points round to the same stored length. */
const POINT_TOLERANCE_FT = 1e-9;

export function createEmptySlabForm(shape: SlabShape, unitSystem: UnitSystem): SlabForm {
  const defaults = DEFAULT_SLAB_PARAMS;
  const toNominal = (sizeIn: number): number => getNominalSizeIn(sizeIn, unitSystem);
  const emptyCorner = { x: null, y: null };
  return {
    size: {
      shape,
      length: null,
      width: null,
      notchLength: null,
      notchWidth: null,
      diameter: null,
      pointEntry: 'sides',
      sides: [EMPTY_LEG, EMPTY_LEG],
      corners: [{ x: 0, y: 0 }, emptyCorner, emptyCorner],
      arcs: [],
      thickness: toNominal(defaults.thicknessIn),
    },
    rebar: {
      barSize: defaults.barSize,
      isEvenGrid: true,
      spacingX: toNominal(defaults.barSpacingXIn),
      spacingY: toNominal(defaults.barSpacingYIn),
    },
    edges: {
      isEveryEdgeThickened: false,
      thickened: [],
      width: toNominal(DEFAULT_THICK_EDGE_SIZE_IN),
      depth: toNominal(DEFAULT_THICK_EDGE_SIZE_IN),
      hasSizePerEdge: false,
      barCount: defaults.edgeBarCount,
      hasSlopedEdges: defaults.hasSlopedEdges,
      hasBolts: false,
      boltSpacing: toNominal(DEFAULT_BOLT_SPACING_IN),
      unformedEdgeIndexes: [],
    },
    cutouts: [],
    base: { gravelDepth: null, hasVaporBarrier: false, hasWireMesh: false },
  };
}

export function isSameContour(actual: Contour | null, expected: Contour): boolean {
  return (
    actual?.outline.length === expected.outline.length &&
    actual.arcs.length === expected.arcs.length &&
    expected.outline.every((point, index) => {
      const actualPoint = actual.outline[index];
      return actualPoint && measureDistanceFt(actualPoint, point) < POINT_TOLERANCE_FT;
    }) &&
    expected.arcs.every(({ edgeIndex, bulge }) =>
      actual.arcs.some((arc) => arc.edgeIndex === edgeIndex && Math.abs(arc.bulge - bulge) < 1e-12),
    )
  );
}

/** Returns the simplest fields that reproduce the stored outline. Corner coordinates always do. */
export function createSizeForm(params: SlabParams, empty: SizeForm): SizeForm {
  const { maxX, maxY } = getContourBounds(params);
  const notchCorner = params.outline[3] ?? { x: 0, y: 0 };
  const common = { ...empty, thickness: params.thicknessIn };
  const polygon: SizeForm = { ...common, ...createPolygonFields(params), shape: 'polygon' };
  const candidates: Record<SlabShape, SizeForm> = {
    rectangle: { ...common, length: maxX, width: maxY },
    lShape: {
      ...common,
      length: maxX,
      width: maxY,
      notchLength: maxX - notchCorner.x,
      notchWidth: maxY - notchCorner.y,
    },
    circle: { ...common, diameter: params.outline[1]?.x ?? null },
    polygon,
  };
  const size = candidates[params.shape];
  const isExact = isSameContour(readOutline(createFormReader({ size }), size), params);
  return isExact ? size : { ...polygon, pointEntry: 'corners' };
}

export function createCutoutForm(contour: Contour, slabBounds: Bounds): CutoutForm {
  const { minX, maxX, minY, maxY } = getContourBounds(contour);
  const position = { left: minX - slabBounds.minX, bottom: minY - slabBounds.minY };
  const cutout: CutoutForm =
    contour.arcs.length > 0
      ? { shape: 'circle', diameter: maxX - minX, ...position }
      : { shape: 'rectangle', length: maxX - minX, width: maxY - minY, ...position };
  const actual = readCutout(createFormReader({ cutout }), 'cutout', cutout, slabBounds);
  return isSameContour(actual, contour) ? cutout : { shape: 'custom', contour };
}

function createEdgesForm(params: SlabParams, empty: EdgesForm): EdgesForm {
  const { thickEdges, unformedEdgeIndexes, boltSpacingIn } = params;
  const [first] = thickEdges;
  if (!first) return { ...empty, unformedEdgeIndexes };

  const sortedEdges = [...thickEdges].sort((a, b) => a.edgeIndex - b.edgeIndex);
  const thickened = sortedEdges.map(({ edgeIndex, widthIn, depthIn }) => ({
    edgeIndex,
    width: widthIn === first.widthIn ? null : widthIn,
    depth: depthIn === first.depthIn ? null : depthIn,
  }));
  const hasSizePerEdge = thickened.some(({ width, depth }) => width !== null || depth !== null);
  const isEveryEdge = thickEdges.length === params.outline.length && !hasSizePerEdge;
  return {
    isEveryEdgeThickened: isEveryEdge,
    thickened,
    width: first.widthIn,
    depth: first.depthIn,
    hasSizePerEdge,
    barCount: params.edgeBarCount,
    hasSlopedEdges: params.hasSlopedEdges,
    hasBolts: boltSpacingIn !== null,
    boltSpacing: boltSpacingIn ?? empty.boltSpacing,
    unformedEdgeIndexes,
  };
}

/** Returns a form that reads back as the same slab. */
export function createSlabForm(params: SlabParams, unitSystem: UnitSystem): SlabForm {
  const empty = createEmptySlabForm(params.shape, unitSystem);
  const { barSize, barSpacingXIn, barSpacingYIn, hasVaporBarrier, hasWireMesh } = params;
  const bounds = getContourBounds(params);
  return {
    size: createSizeForm(params, empty.size),
    rebar: barSize
      ? {
          barSize,
          isEvenGrid: barSpacingXIn === barSpacingYIn,
          spacingX: barSpacingXIn,
          spacingY: barSpacingYIn,
        }
      : empty.rebar,
    edges: createEdgesForm(params, empty.edges),
    cutouts: params.cutouts.map((contour) => createCutoutForm(contour, bounds)),
    base: { gravelDepth: params.gravelDepthIn || null, hasVaporBarrier, hasWireMesh },
  };
}
