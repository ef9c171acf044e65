import { createSelector } from '@reduxjs/toolkit';
import { selectSeismicCategory } from '../../state/forecast/forecastSelectors';
import type { RootState } from '../../state/rootState';
import { selectIsPaid } from '../../state/session/sessionSelectors';
import { selectPaperSize, selectPaperStyle } from '../../state/settings/settingsSlice';
import { selectLogo, selectTitleBlock } from '../../state/titleBlock/titleBlockSelectors';
import type { Job } from '../../utils/api/generated/types.gen';
import { BLUEPRINT, WHITE_PAPER, type Palette } from '../../utils/drawing/sheet/palettes';
import type { SheetOptions } from '../../utils/drawing/sheet/sheetOptions';

export function selectPalette(state: RootState): Palette {
  return selectPaperStyle(state) === 'blueprint' ? BLUEPRINT : WHITE_PAPER;
}

export const selectSheetOptions = createSelector(
  [
    (state: RootState) => selectPaperSize(state),
    selectIsPaid,
    selectTitleBlock,
    (state: RootState) => selectLogo(state) !== null,
    selectSeismicCategory,
    (_state: RootState, _job: Job, dateText: string) => dateText,
  ],
  (paperSize, isPaid, titleBlock, hasLogo, seismicCategory, dateText): SheetOptions => ({
    paperSize,
    isPaid,
    titleBlock: { ...titleBlock, hasLogo },
    seismicCategory,
    dateText,
  }),
);
