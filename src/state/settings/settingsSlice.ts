import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UnitSystem } from '../../utils/units/unitSystem';
import { FORMAT_VERSION } from '../persistence/storageFormat';
import { phoneWiped } from '../persistence/wipeActions';
import type { SettingsState } from './settingsState';

const initialState: SettingsState = {
  formatVersion: FORMAT_VERSION,
  unitSystem: 'imperial',
  shortLoadYd: 5,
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
  },
  extraReducers: (builder) => {
    builder.addCase(phoneWiped, (state, { payload }) =>
      payload.isOtherUserSignedIn ? state : initialState,
    );
  },
  selectors: {
    selectUnitSystem: (state) => state.unitSystem,
    selectShortLoadYd: (state) => state.shortLoadYd,
  },
});

export const { unitSystemChanged, shortLoadChanged } = settingsSlice.actions;
export const { selectUnitSystem, selectShortLoadYd } = settingsSlice.selectors;
