import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UnitSystem } from '../../utils/units/unitSystem';
import { FORMAT_VERSION } from '../persistence/storageFormat';
import { phoneWiped } from '../persistence/wipeActions';
import {
  DEFAULT_PAPER_SIZE,
  DEFAULT_PAPER_STYLE,
  type PaperSize,
  type PaperStyle,
  type SettingsState,
} from './settingsState';

const initialState: SettingsState = {
  formatVersion: FORMAT_VERSION,
  unitSystem: 'imperial',
  shortLoadYd: 5,
  paperSize: DEFAULT_PAPER_SIZE,
  paperStyle: DEFAULT_PAPER_STYLE,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    unitSystemChanged(state, { payload }: PayloadAction<UnitSystem>) {
      state.unitSystem = payload;
    },
    shortLoadChanged(state, { payload: volumeYd }: PayloadAction<number>) {
      state.shortLoadYd = volumeYd;
    },
    paperSizeChanged(state, { payload }: PayloadAction<PaperSize>) {
      state.paperSize = payload;
    },
    paperStyleChanged(state, { payload }: PayloadAction<PaperStyle>) {
      state.paperStyle = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(phoneWiped, (state, { payload }) =>
      payload.isOtherUserSignedIn ? state : initialState,
    );
  },
  selectors: {
    selectUnitSystem: (state) => state.unitSystem,
    selectShortLoadYd: (state) => state.shortLoadYd,
    selectPaperSize: (state) => state.paperSize,
    selectPaperStyle: (state) => state.paperStyle,
  },
});

export const { unitSystemChanged, shortLoadChanged, paperSizeChanged, paperStyleChanged } =
  settingsSlice.actions;
export const { selectUnitSystem, selectShortLoadYd, selectPaperSize, selectPaperStyle } =
  settingsSlice.selectors;
