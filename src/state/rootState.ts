import type { Middleware, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Billing } from '../utils/api/billing';
import type { ApiClient } from '../utils/api/createApiClient';
import type { Services } from '../utils/platform/services';
import type { DescribeState } from './describe/describeState';
import type { ReadStatusState } from './describe/readStatusSlice';
import type { EditorState } from './editor/editorState';
import type { ForecastState, ForecastStatusState } from './forecast/forecastState';
import type { JobsState } from './jobs/jobsState';
import type { NavigationState } from './navigation/navigationState';
import type { PersistenceState } from './persistence/persistenceSlice';
import type { PriceBookState } from './priceBook/priceBookState';
import type { SavedJobsState } from './savedJobs/savedJobsState';
import type { SessionState } from './session/sessionState';
import type { SettingsState } from './settings/settingsState';
import type { SyncResult, SyncState, SyncStatusState } from './sync/syncState';
import type { TitleBlockState } from './titleBlock/titleBlockState';
import type { UndoState } from './undo/undoEntry';

export interface PersistedSlices {
  jobs: JobsState;
  editor: EditorState;
  describe: DescribeState;
  settings: SettingsState;
  priceBook: PriceBookState;
  titleBlock: TitleBlockState;
  sync: SyncState;
  session: SessionState;
  navigation: NavigationState;
  forecast: ForecastState;
  savedJobs: SavedJobsState;
}

export type StoredSlices = Partial<PersistedSlices>;

export interface RootState extends PersistedSlices {
  syncStatus: SyncStatusState;
  forecastStatus: ForecastStatusState;
  readStatus: ReadStatusState;
  undo: UndoState;
  persistence: PersistenceState;
}

export interface ThunkExtra {
  services: Services;
  api: ApiClient;
  billing: Billing;
  /** Resolves to true once the current state is in storage, or to false after a failed write. */
  flushWrites(): Promise<boolean>;
  /** Runs a sync cycle that starts after this call and overlaps no other. */
  requestSyncCycle(): Promise<SyncResult>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppMiddleware = Middleware<object, RootState, AppDispatch>;
