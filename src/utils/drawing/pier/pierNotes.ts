import type { PierParams } from '../../api/generated/types.gen';
import type { Point } from '../../geometry/point';
import { TIE_BAR_SIZE } from '../../takeoff/pier/pierBars';
import type { DrawingContext } from '../drawing';
import { createLabel, type Label } from '../labels';
import { countTies, listVerticalPositions } from './pierCage';
import { getCageRatio } from './pierViews';

/** `position` and `ratio` locate the note's anchor, as arguments of `locateInCrossSection`. */
export interface PierNote {
  label: Label;
  position: Point;
  ratio: number;
}

const RIGHT: Point = { x: 1, y: 0 };
const LOWER_RIGHT = {
  round: { x: Math.SQRT1_2, y: -Math.SQRT1_2 },
  square: { x: 1, y: -Math.SQRT1_2 },
};

/** `entered` has NaN for an unknown size, and `drawn` has its substitute. */
export function listPierNotes(
  entered: PierParams,
  drawn: PierParams,
  context: DrawingContext,
): PierNote[] {
  const { translate, formatter } = context;
  const formatKnown = (value: number, format: (value: number) => string): string =>
    Number.isNaN(value) ? translate('drawing.unknownLength') : format(value);
  const createNoteLabel = (targetId: keyof PierParams, text: string): Label =>
    createLabel({ text, layer: 'note', targetId }, context);

  const countText = Number.isNaN(entered.pierCount)
    ? translate('pierEditor.labels.unknownPiers')
    : translate('pierEditor.labels.piers', { count: entered.pierCount });
  const countNote = {
    label: createNoteLabel('pierCount', countText),
    position: LOWER_RIGHT[drawn.shape],
    ratio: 1,
  };
  if (drawn.verticalBarCount === 0) return [countNote];

  const ratio = getCageRatio(drawn);
  const [firstBar = RIGHT] = listVerticalPositions(drawn);
  const verticalsText = translate('pierEditor.labels.verticals', {
    barCount: formatKnown(entered.verticalBarCount, formatter.formatCount),
    barSize: entered.barSize,
  });
  const tiesText = translate('pierEditor.labels.ties', {
    barSize: TIE_BAR_SIZE,
    barCount: formatKnown(countTies(entered), formatter.formatCount),
    spacing: formatKnown(entered.tieSpacingIn, formatter.formatSectionLength),
  });
  return [
    { label: createNoteLabel('verticalBarCount', verticalsText), position: firstBar, ratio },
    { label: createNoteLabel('tieSpacingIn', tiesText), position: RIGHT, ratio },
    countNote,
  ];
}
