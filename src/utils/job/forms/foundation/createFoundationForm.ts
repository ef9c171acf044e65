import type { FoundationParams, Segment } from '../../../api/generated/types.gen';
import { isRectangularPath } from '../../../geometry/wallOutline';
import type { WallPath } from '../../../geometry/wallPath';
import { convertFeetToNm } from '../../../units/nanometers';
import type { UnitSystem } from '../../../units/unitSystem';
import { DEFAULT_FOUNDATION_PARAMS } from '../../defaults';
import { getNominalSizeIn } from '../fieldInput';
import { createLegForm, EMPTY_LEG } from '../legForm';
import type { FoundationForm, LayoutForm, WallForm } from './foundationForm';

export const EMPTY_WALL: WallForm = { ...EMPTY_LEG, pops: [] };

const EMPTY_LAYOUT: LayoutForm = {
  shape: 'rectangle',
  length: null,
  width: null,
  walls: [EMPTY_WALL, EMPTY_WALL, EMPTY_WALL, EMPTY_WALL],
  isClosed: true,
  interiorFootings: [],
};

export function createEmptyFoundationForm(unitSystem: UnitSystem): FoundationForm {
  const defaults = DEFAULT_FOUNDATION_PARAMS;
  return {
    layout: EMPTY_LAYOUT,
    section: {
      footingWidth: getNominalSizeIn(defaults.footingWidthIn, unitSystem),
      footingDepth: getNominalSizeIn(defaults.footingDepthIn, unitSystem),
      wallHeight: getNominalSizeIn(defaults.wallHeightIn, unitSystem),
      wallThickness: getNominalSizeIn(defaults.wallThicknessIn, unitSystem),
      isTrenchPoured: defaults.isTrenchPoured,
    },
    steel: {
      barSize: defaults.barSize,
      horizontalBarCount: defaults.horizontalBarCount,
      uprightSpacing: getNominalSizeIn(defaults.uprightSpacingIn, unitSystem),
      hasCornerBars: defaults.hasCornerBars,
      hasBolts: defaults.boltSpacingIn !== null,
      boltSpacing: defaults.boltSpacingIn && getNominalSizeIn(defaults.boltSpacingIn, unitSystem),
    },
    wallPourNumber: null,
  };
}

function createWallForm(segment: Segment): WallForm {
  const pops = segment.pops.map(({ type, offsetFt, widthFt, depthFt }) => {
    const isCentered =
      convertFeetToNm(2 * offsetFt + widthFt) === convertFeetToNm(segment.lengthFt);
    return { type, width: widthFt, depth: depthFt, offset: isCentered ? null : offsetFt };
  });
  return { ...createLegForm(segment), pops };
}

function createLayoutForm(params: FoundationParams): LayoutForm {
  const layout: LayoutForm = {
    ...EMPTY_LAYOUT,
    shape: 'walls',
    walls: params.segments.map(createWallForm),
    isClosed: params.isClosed,
    interiorFootings: params.interiorFootings.map(({ lengthFt, widthIn, depthIn }) => ({
      length: lengthFt,
      width: widthIn,
      depth: depthIn,
    })),
  };
  return isRectangularPath(params) ? convertToRectangle(layout, params) : layout;
}

/**
 * Walls that form the rectangle move their lengths into `length` and `width`. Any other walls keep
 * theirs, so that converting back restores them.
 */
export function convertToRectangle(layout: LayoutForm, path: WallPath): LayoutForm {
  const { walls } = layout;
  return {
    ...layout,
    shape: 'rectangle',
    length: walls[0]?.length ?? layout.length,
    width: walls[1]?.length ?? layout.width,
    walls: isRectangularPath(path)
      ? walls.map((wall) => ({ ...wall, length: null }))
      : [...walls, ...EMPTY_LAYOUT.walls.slice(walls.length)],
  };
}

/** `pourNumber` is the element's. */
export function createFoundationForm(
  params: FoundationParams,
  unitSystem: UnitSystem,
  pourNumber: number,
): FoundationForm {
  return {
    layout: createLayoutForm(params),
    section: {
      footingWidth: params.footingWidthIn,
      footingDepth: params.footingDepthIn,
      wallHeight: params.wallHeightIn,
      wallThickness: params.wallThicknessIn,
      isTrenchPoured: params.isTrenchPoured,
    },
    steel: {
      barSize: params.barSize,
      horizontalBarCount: params.horizontalBarCount,
      uprightSpacing: params.uprightSpacingIn,
      hasCornerBars: params.hasCornerBars,
      hasBolts: params.boltSpacingIn !== null,
      boltSpacing: params.boltSpacingIn ?? createEmptyFoundationForm(unitSystem).steel.boltSpacing,
    },
    wallPourNumber: params.wallPourNumber === pourNumber ? null : params.wallPourNumber,
  };
}
