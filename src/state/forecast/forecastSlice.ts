import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FORMAT_VERSION } from '../persistence/storageFormat';
import { phoneWiped } from '../persistence/wipeActions';
import type { CachedCategory, CachedForecast, ForecastState } from './forecastState';

/** A 16-day forecast is about 40 KB of JSON. */
const MAX_FORECAST_COUNT = 12;
const MAX_SEISMIC_CATEGORY_COUNT = 200;

const initialState: ForecastState = {
  formatVersion: FORMAT_VERSION,
  forecasts: [],
  seismicCategories: [],
};

function prependEntry<Entry extends { siteKey: string }>(
  entries: Entry[],
  entry: Entry,
  maxCount: number,
): Entry[] {
  return [entry, ...entries.filter(({ siteKey }) => siteKey !== entry.siteKey)].slice(0, maxCount);
}

export const forecastSlice = createSlice({
  name: 'forecast',
  initialState,
  reducers: {
    forecastReceived(state, { payload }: PayloadAction<CachedForecast>) {
      state.forecasts = prependEntry(state.forecasts, payload, MAX_FORECAST_COUNT);
    },
    seismicCategoryReceived(state, { payload }: PayloadAction<CachedCategory>) {
      state.seismicCategories = prependEntry(
        state.seismicCategories,
        payload,
        MAX_SEISMIC_CATEGORY_COUNT,
      );
    },
  },
  extraReducers: (builder) => {
    // The keys are the coordinates of the deleted account's sites.
    builder.addCase(phoneWiped, () => initialState);
  },
});

export const { forecastReceived, seismicCategoryReceived } = forecastSlice.actions;
