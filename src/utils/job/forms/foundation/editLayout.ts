import { isClockwisePath, reversePop, type ClosingLeg } from '../../../geometry/wallOutline';
import type { WallPath, WallSegment } from '../../../geometry/wallPath';
import { createLegForm } from '../legForm';
import { insertAt } from '../lists';
import { EMPTY_WALL } from './createFoundationForm';
import type { LayoutForm, PopForm, WallForm } from './foundationForm';

const EMPTY_POP: PopForm = { type: 'out', width: null, depth: null, offset: null };

function dropTrailingEmptyWalls(walls: WallForm[]): WallForm[] {
  const isUsed = walls.map(({ length, pops }) => length !== null || pops.length > 0);
  return walls.slice(0, Math.max(isUsed.lastIndexOf(true), 0) + 1);
}

/** The rectangle's sides become the walls, unless walls with lengths were entered before. */
export function convertToWalls(layout: LayoutForm): LayoutForm {
  if (layout.shape === 'walls') return layout;
  if (layout.walls.some(({ length }) => length !== null)) {
    return { ...layout, shape: 'walls', walls: dropTrailingEmptyWalls(layout.walls) };
  }
  const walls = layout.walls.slice(0, 4).map(({ pops }, index) => ({
    ...EMPTY_WALL,
    length: index % 2 === 0 ? layout.length : layout.width,
    pops,
  }));
  return { ...layout, shape: 'walls', isClosed: true, walls: dropTrailingEmptyWalls(walls) };
}

export function updateWall(
  layout: LayoutForm,
  wallIndex: number,
  changes: Partial<WallForm>,
): LayoutForm {
  const walls = layout.walls.map((wall, index) =>
    index === wallIndex ? { ...wall, ...changes } : wall,
  );
  return { ...layout, walls };
}

export function insertWall(layout: LayoutForm, wallIndex: number): LayoutForm {
  return { ...layout, walls: insertAt(layout.walls, wallIndex, EMPTY_WALL) };
}

export function addClosingWall(layout: LayoutForm, { turnDeg, lengthFt }: ClosingLeg): LayoutForm {
  const { turn, angle } = createLegForm({ lengthFt, angleDeg: turnDeg });
  const { walls } = updateWall(layout, layout.walls.length - 1, { turn, angle });
  return { ...layout, walls: [...walls, { ...EMPTY_WALL, length: lengthFt }] };
}

/** Measures each entered offset from the wall's other end. A centered pop stays centered. */
function reversePopForms(pops: PopForm[], segment: WallSegment | undefined): PopForm[] {
  return pops.map((popForm, popIndex) => {
    const pop = segment?.pops[popIndex];
    if (!pop || popForm.offset === null) return popForm;
    return { ...popForm, offset: reversePop(pop, segment.lengthFt).offsetFt };
  });
}

function reverseWalls(walls: WallForm[], segments: readonly WallSegment[]): WallForm[] {
  return walls
    .map(({ length, pops }, index): WallForm => {
      const { turn, angle } = walls[index - 1] ?? { ...EMPTY_WALL, turn: 'right' };
      return {
        length,
        turn: turn === 'left' ? 'right' : 'left',
        angle,
        pops: reversePopForms(pops, segments[index]),
      };
    })
    .reverse();
}

/**
 * The outside of an open path is to the right of travel, and that of a closed clockwise `path` is
 * to the left. Its walls are therefore reversed when it has pops, so that each stays on its side.
 */
export function openOutline(layout: LayoutForm, path: WallPath): LayoutForm {
  const hasPops = layout.walls.some(({ pops }) => pops.length > 0);
  const walls =
    hasPops && isClockwisePath(path) ? reverseWalls(layout.walls, path.segments) : layout.walls;
  return { ...layout, walls, isClosed: false };
}

export function addPop(layout: LayoutForm, wallIndex: number): LayoutForm {
  const pops = layout.walls[wallIndex]?.pops ?? [];
  return updateWall(layout, wallIndex, { pops: [...pops, EMPTY_POP] });
}
