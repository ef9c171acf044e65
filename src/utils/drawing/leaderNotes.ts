import type { Point } from '../geometry/point';
import { HORIZONTAL } from './directions';
import type { Entity } from './drawing';
import type { Frame } from './frame';
import type { Label } from './labels';

/** `label` is on the 'note' layer, and `anchor` is the point that it describes. */
export interface LeaderNote {
  label: Label;
  anchor: Point;
}

/** From the right of the subject to the column of labels. */
const COLUMN_GAP_PT = 20;
/** The horizontal end of a leader, at its label. */
const LANDING_LENGTH_PT = 8;
const FRAME_PADDING_PT = 6;
const ROW_PITCH_PT = 23;

/** The right margin that `fitFrame` needs for a column of `labels`. */
export function measureNoteMarginPt(labels: readonly Label[]): number {
  const widthsPt = labels.map(({ boxWidthPt }) => COLUMN_GAP_PT + boxWidthPt);
  return Math.max(0, ...widthsPt) + FRAME_PADDING_PT;
}

/** The y of each row: level with its anchor where the frame and the other rows allow it. */
function listRowYs(descendingAnchorYs: readonly number[], frame: Frame): number[] {
  const pitchFt = ROW_PITCH_PT / frame.pointsPerFoot;
  const insetFt = pitchFt / 2 + FRAME_PADDING_PT / frame.pointsPerFoot;
  let maxY = frame.bounds.maxY - insetFt;
  return descendingAnchorYs.map((anchorY, rowIndex) => {
    const rowsBelowCount = descendingAnchorYs.length - 1 - rowIndex;
    const minY = frame.bounds.minY + insetFt + rowsBelowCount * pitchFt;
    const rowY = Math.min(Math.max(anchorY, minY), maxY);
    maxY = rowY - pitchFt;
    return rowY;
  });
}

/**
 * Stacks `notes` in a left-aligned column to the right of `subjectMaxX`, in the vertical order of
 * their anchors. `frame` has a right margin of at least `measureNoteMarginPt`.
 */
export function drawLeaderNotes(
  notes: readonly LeaderNote[],
  subjectMaxX: number,
  frame: Frame,
): Entity[] {
  const { pointsPerFoot } = frame;
  const columnX = subjectMaxX + COLUMN_GAP_PT / pointsPerFoot;
  const sortedNotes = [...notes].sort((first, second) => second.anchor.y - first.anchor.y);
  const rowYs = listRowYs(
    sortedNotes.map(({ anchor }) => anchor.y),
    frame,
  );
  return sortedNotes.flatMap(({ label, anchor }, rowIndex): Entity[] => {
    const y = rowYs[rowIndex] ?? anchor.y;
    const elbow = { x: columnX - LANDING_LENGTH_PT / pointsPerFoot, y };
    const lines = [
      { start: anchor, end: elbow },
      { start: elbow, end: { x: columnX, y } },
    ];
    const center = { x: columnX + label.boxWidthPt / 2 / pointsPerFoot, y };
    return [
      { type: 'lineSet', layer: 'note', targetId: label.targetId, lines },
      { ...label, center, direction: HORIZONTAL },
    ];
  });
}
