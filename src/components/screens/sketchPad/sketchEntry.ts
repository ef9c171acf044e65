import { listEdges } from '../../../utils/geometry/contour';
import type { SketchEdit } from '../../../utils/sketch/applyEdit';
import type { SketchHistory } from '../../../utils/sketch/history';
import type { LengthFieldKind } from '../../../utils/units/fieldKind';
import { measureBowFt, measureChordFt } from './edgeMeasures';

export const EDGE_MODES = ['scale', 'length', 'bow', 'offset'] as const;
export const CORNER_MODES = ['x', 'y'] as const;

export type EntryMode = (typeof EDGE_MODES)[number] | (typeof CORNER_MODES)[number];

/** A value that is being typed for one edge or corner. */
export interface SketchEntry {
  mode: EntryMode;
  index: number;
  /** The edge at which the entry opened. Next stops before returning to it. */
  firstIndex: number;
  /** Every key applies to this history, so that one value is one undo step. */
  baseHistory: SketchHistory;
  /** Null until the first key. */
  text: string | null;
  isValid: boolean;
}

export function isCornerMode(mode: EntryMode): boolean {
  return mode === 'x' || mode === 'y';
}

export function getEntryKind(mode: EntryMode): LengthFieldKind {
  return mode === 'scale' || mode === 'length' ? 'planLength' : 'coordinate';
}

/** The value before the first key. */
export function getInitialValueFt({ mode, index, baseHistory }: SketchEntry): number {
  const edge = listEdges(baseHistory.present)[index];
  if (!edge || mode === 'offset') return 0;
  if (mode === 'x' || mode === 'y') return edge.start[mode];
  return mode === 'bow' ? measureBowFt(edge) : measureChordFt(edge);
}

export function createEntryEdit(
  { mode, index, baseHistory }: SketchEntry,
  valueFt: number,
  lockedEdgeIndexes: readonly number[],
): SketchEdit {
  switch (mode) {
    case 'scale':
      return { type: 'scale', edgeIndex: index, lengthFt: valueFt };
    case 'length':
      return { type: 'setLength', edgeIndex: index, lengthFt: valueFt, lockedEdgeIndexes };
    case 'bow':
      return { type: 'setEdgeArcHeight', edgeIndex: index, heightFt: valueFt };
    case 'offset':
      return { type: 'moveEdge', edgeIndex: index, offsetFt: valueFt };
    case 'x':
    case 'y': {
      const point = { x: 0, y: 0, ...baseHistory.present.outline[index], [mode]: valueFt };
      return { type: 'moveCorner', cornerIndex: index, point };
    }
  }
}

/** The value that Next opens, or null when the key reads OK. */
export function findNextEntry({
  mode,
  index,
  firstIndex,
  baseHistory,
}: SketchEntry): Pick<SketchEntry, 'mode' | 'index'> | null {
  if (mode === 'x') return { mode: 'y', index };
  if (mode !== 'scale' && mode !== 'length') return null;
  const nextIndex = (index + 1) % baseHistory.present.outline.length;
  return nextIndex === firstIndex ? null : { mode: 'length', index: nextIndex };
}
