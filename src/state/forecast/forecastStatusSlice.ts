import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { phoneWiped } from '../persistence/wipeActions';
import { forecastReceived, seismicCategoryReceived } from './forecastSlice';
import type { ForecastFailureReason, ForecastStatusState } from './forecastState';

type SiteAction<Fields = object> = PayloadAction<{ siteKey: string } & Fields>;

const initialState: ForecastStatusState = { requestsBySiteKey: {}, pendingSeismicSiteKeys: [] };

function endSeismicRequest(state: ForecastStatusState, { payload }: SiteAction): void {
  state.pendingSeismicSiteKeys = state.pendingSeismicSiteKeys.filter(
    (siteKey) => siteKey !== payload.siteKey,
  );
}

export const forecastStatusSlice = createSlice({
  name: 'forecastStatus',
  initialState,
  reducers: {
    forecastRequested(state, { payload }: SiteAction<{ requestId: string; isPaid: boolean }>) {
      const { siteKey, ...request } = payload;
      state.requestsBySiteKey[siteKey] = { status: 'pending', ...request };
    },
    forecastFailed(state, { payload }: SiteAction<{ reason: ForecastFailureReason }>) {
      state.requestsBySiteKey[payload.siteKey] = { status: 'failed', reason: payload.reason };
    },
    seismicCategoryRequested(state, { payload }: SiteAction) {
      state.pendingSeismicSiteKeys.push(payload.siteKey);
    },
    seismicCategoryFailed: endSeismicRequest,
  },
  extraReducers: (builder) => {
    builder
      .addCase(forecastReceived, (state, { payload }) => {
        delete state.requestsBySiteKey[payload.siteKey];
      })
      .addCase(seismicCategoryReceived, endSeismicRequest)
      .addCase(phoneWiped, () => initialState);
  },
});

export const {
  forecastRequested,
  forecastFailed,
  seismicCategoryRequested,
  seismicCategoryFailed,
} = forecastStatusSlice.actions;
