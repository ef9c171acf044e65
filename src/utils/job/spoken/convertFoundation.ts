import type { SpokenFoundation, SpokenPop, SpokenWall } from '../../api/generated/types.gen';
import type { UnitSystem } from '../../units/unitSystem';
import { createEmptyFoundationForm, EMPTY_WALL } from '../forms/foundation/createFoundationForm';
import type { FoundationForm, WallForm } from '../forms/foundation/foundationForm';
import { getInteriorFootingPath, getPopPath } from '../forms/foundation/layoutPaths';
import type { ResolveValue } from './assumedValues';
import { convertToFeet, convertToInches, findBarSize } from './spokenValues';

/** With fewer walls, an outline is assumed to be open. */
const MIN_CLOSED_WALL_COUNT = 4;

function convertWall(wall: SpokenWall, wallIndex: number, resolveValue: ResolveValue): WallForm {
  return {
    length: convertToFeet(wall.length),
    turn: resolveValue(`layout.walls.${wallIndex}.turn`, wall.turn, EMPTY_WALL.turn),
    angle: wall.turnAngleDeg ?? EMPTY_WALL.angle,
    pops: [],
  };
}

/** A pop whose `wallNumber` matches no wall goes on the first, with its position marked as assumed. */
function addPops(walls: WallForm[], pops: SpokenPop[], resolveValue: ResolveValue): WallForm[] {
  const findWallIndex = ({ wallNumber }: SpokenPop): number | null =>
    wallNumber !== null && walls[wallNumber - 1] ? wallNumber - 1 : null;
  return walls.map((wall, wallIndex) => ({
    ...wall,
    pops: pops
      .filter((pop) => (findWallIndex(pop) ?? 0) === wallIndex)
      .map((pop, popIndex) => {
        const path = getPopPath(wallIndex, popIndex);
        resolveValue(`${path}.wallIndex`, findWallIndex(pop), wallIndex);
        return {
          type: pop.direction,
          width: convertToFeet(pop.width),
          depth: convertToFeet(pop.depth),
          offset: resolveValue<number | null>(`${path}.offset`, convertToFeet(pop.offset), null),
        };
      }),
  }));
}

function convertSection(
  foundation: SpokenFoundation,
  empty: FoundationForm['section'],
  resolveValue: ResolveValue,
): FoundationForm['section'] {
  const resolveSize = (
    key: 'footingWidth' | 'footingDepth' | 'wallHeight' | 'wallThickness',
  ): FoundationForm['section'][typeof key] =>
    resolveValue(`section.${key}`, convertToInches(foundation[key]), empty[key]);
  return {
    footingWidth: resolveSize('footingWidth'),
    footingDepth: resolveSize('footingDepth'),
    wallHeight: foundation.hasWall === false ? 0 : resolveSize('wallHeight'),
    wallThickness: resolveSize('wallThickness'),
    isTrenchPoured: foundation.isTrenchPoured ?? empty.isTrenchPoured,
  };
}

function convertSteel(
  foundation: SpokenFoundation,
  empty: FoundationForm['steel'],
  resolveValue: ResolveValue,
): FoundationForm['steel'] {
  const resolveField = <Key extends keyof typeof empty>(
    key: Key,
    spokenValue: (typeof empty)[Key] | null,
  ): (typeof empty)[Key] => resolveValue(`steel.${key}`, spokenValue, empty[key]);
  const { hasRebar, barNumber } = foundation;
  return {
    barSize: hasRebar === false ? null : resolveField('barSize', findBarSize(barNumber)),
    horizontalBarCount: resolveField('horizontalBarCount', foundation.horizontalBarCount),
    uprightSpacing: resolveField('uprightSpacing', convertToInches(foundation.uprightSpacing)),
    hasCornerBars: empty.hasCornerBars,
    hasBolts: foundation.hasAnchorBolts ?? empty.hasBolts,
    boltSpacing: resolveField('boltSpacing', convertToInches(foundation.boltSpacing)),
  };
}

export function convertFoundation(
  foundation: SpokenFoundation,
  unitSystem: UnitSystem,
  resolveValue: ResolveValue,
): FoundationForm {
  const empty = createEmptyFoundationForm(unitSystem);
  const section = convertSection(foundation, empty.section, resolveValue);
  const isRectangle = foundation.walls.length === 0;
  const walls = isRectangle
    ? empty.layout.walls
    : foundation.walls.map((wall, index) => convertWall(wall, index, resolveValue));
  const isClosedByDefault = walls.length >= MIN_CLOSED_WALL_COUNT;
  return {
    ...empty,
    layout: {
      shape: isRectangle ? 'rectangle' : 'walls',
      length: convertToFeet(foundation.length),
      width: convertToFeet(foundation.width),
      walls: addPops(walls, foundation.pops, resolveValue),
      isClosed: resolveValue('layout.isClosed', foundation.isClosed, isClosedByDefault),
      interiorFootings: foundation.interiorFootings.map(({ length, width, depth }, index) => {
        const path = getInteriorFootingPath(index);
        return {
          length: convertToFeet(length),
          width: resolveValue(`${path}.width`, convertToInches(width), section.footingWidth),
          depth: resolveValue(`${path}.depth`, convertToInches(depth), section.footingDepth),
        };
      }),
    },
    section,
    steel: convertSteel(foundation, empty.steel, resolveValue),
  };
}
