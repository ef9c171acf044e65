import type { LayoutForm } from './foundationForm';

/** The error path of the outline as a whole. */
export const OUTLINE_PATH = 'layout.outline';

export function getWallPath(wallIndex: number): string {
  return `layout.walls.${wallIndex}`;
}

export function getPopPath(wallIndex: number, popIndex: number): string {
  return `${getWallPath(wallIndex)}.pops.${popIndex}`;
}

export function getInteriorFootingPath(footingIndex: number): string {
  return `layout.interiorFootings.${footingIndex}`;
}

export function getWallLengthPath(shape: LayoutForm['shape'], wallIndex: number): string {
  if (shape === 'walls') return `${getWallPath(wallIndex)}.length`;
  return wallIndex % 2 === 0 ? 'layout.length' : 'layout.width';
}

/** Returns the index of the wall that the field at `path` belongs to, or null. */
export function findWallIndex(path: string): number | null {
  const match = /^layout\.walls\.(\d+)\./.exec(path);
  return match ? Number(match[1]) : null;
}
