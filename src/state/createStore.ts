import {
  combineReducers,
  configureStore,
  type Middleware,
  type Reducer,
  type Store,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore } from 'redux-persist';
import { createApiClient } from '../utils/api/createApiClient';
import type { Services } from '../utils/platform/services';
import { recordingFilesMiddleware, removeOrphanDescriptions } from './describe/describeCleanup';
import { describeSlice } from './describe/describeSlice';
import { readStatusSlice } from './describe/readStatusSlice';
import { editorSlice } from './editor/editorSlice';
import { forecastSlice } from './forecast/forecastSlice';
import { forecastStatusSlice } from './forecast/forecastStatusSlice';
import { jobsSlice } from './jobs/jobsSlice';
import { saveEditsMiddleware } from './jobs/saveEditsMiddleware';
import { navigationSlice } from './navigation/navigationSlice';
import {
  persistenceSlice,
  writeFailed,
  writeRetryRequested,
  writesCompleted,
} from './persistence/persistenceSlice';
import {
  FORMAT_VERSION,
  type PersistedSliceName,
  STORAGE_KEY_PREFIX,
} from './persistence/storageFormat';
import { wipeMiddleware } from './persistence/wipeMiddleware';
import { listJobWrites } from './persistence/listJobWrites';
import { createWriteQueue } from './persistence/writeQueue';
import { priceBookSlice } from './priceBook/priceBookSlice';
import type { AppDispatch, RootState, StoredSlices, ThunkExtra } from './rootState';
import { savedJobsSlice } from './savedJobs/savedJobsSlice';
import { sessionSlice } from './session/sessionSlice';
import { settingsSlice } from './settings/settingsSlice';
import { createSerialRunner } from './sync/createSerialRunner';
import { syncSlice } from './sync/syncSlice';
import { syncStatusSlice } from './sync/syncStatusSlice';
import { runSyncCycle } from './sync/syncThunks';
import { logoFilesMiddleware, removeObsoleteLogoFiles } from './titleBlock/logoFiles';
import { titleBlockSlice } from './titleBlock/titleBlockSlice';
import { undoSlice } from './undo/undoSlice';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates a store that writes to `services.storage`. `storedSlices` comes from `loadStoredSlices`. */
export function createStore(services: Services, storedSlices: StoredSlices): AppStore {
  const { storage } = services;
  const writeQueue = createWriteQueue({
    storage,
    onFailure: () => store.dispatch(writeFailed()),
    onEmpty: () => store.dispatch(writesCompleted()),
  });

  const api = createApiClient(services.http, () => services.tokenStore.getToken());
  const extra: ThunkExtra = {
    services,
    api,
    billing: services.createBilling(api),
    flushWrites: writeQueue.flushWrites,
    requestSyncCycle: createSerialRunner(() => store.dispatch(runSyncCycle())),
  };

  function persistSlice<State>(key: PersistedSliceName, reducer: Reducer<State>): Reducer<State> {
    const persistedReducer = persistReducer<State>(
      {
        key,
        keyPrefix: STORAGE_KEY_PREFIX,
        version: FORMAT_VERSION,
        timeout: 0,
        // The stored slices arrive as preloadedState, already validated.
        getStoredState: async () => undefined,
        storage: {
          getItem: (storageKey: string) => storage.getItem(storageKey),
          removeItem: (storageKey: string) => storage.removeItem(storageKey),
          setItem: async (storageKey: string, value: string) =>
            writeQueue.enqueue(storageKey, value),
        },
      },
      reducer,
    );
    // Hides redux-persist's `_persist` field, which the preloaded state does not have.
    return persistedReducer as unknown as Reducer<State>;
  }

  // redux-persist serializes each slice on its own timer. Flushing after an action hands all of
  // its changes to the queue together, which is what makes the write order hold.
  const writeMiddleware: Middleware<object, RootState> =
    ({ getState }) =>
    (next) =>
    (action) => {
      const previousSavedJobs = getState().savedJobs;
      const result = next(action);
      for (const { key, value } of listJobWrites(previousSavedJobs, getState().savedJobs)) {
        writeQueue.enqueue(key, value);
      }
      const { type } = action as UnknownAction;
      if (type === writeRetryRequested.type) void writeQueue.flushWrites();
      else if (type !== FLUSH && type !== PERSIST) void persistor.flush();
      return result;
    };

  const store: AppStore = configureStore({
    reducer: combineReducers({
      jobs: persistSlice('jobs', jobsSlice.reducer),
      editor: persistSlice('editor', editorSlice.reducer),
      describe: persistSlice('describe', describeSlice.reducer),
      settings: persistSlice('settings', settingsSlice.reducer),
      priceBook: persistSlice('priceBook', priceBookSlice.reducer),
      titleBlock: persistSlice('titleBlock', titleBlockSlice.reducer),
      sync: persistSlice('sync', syncSlice.reducer),
      session: persistSlice('session', sessionSlice.reducer),
      navigation: persistSlice('navigation', navigationSlice.reducer),
      forecast: persistSlice('forecast', forecastSlice.reducer),
      savedJobs: savedJobsSlice.reducer,
      syncStatus: syncStatusSlice.reducer,
      forecastStatus: forecastStatusSlice.reducer,
      readStatus: readStatusSlice.reducer,
      undo: undoSlice.reducer,
      persistence: persistenceSlice.reducer,
    }),
    preloadedState: storedSlices,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks walk the whole state on every key in a debug build. Immer freezes the state.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        saveEditsMiddleware,
        wipeMiddleware,
        logoFilesMiddleware,
        recordingFilesMiddleware,
        writeMiddleware,
      ),
  });
  const persistor = persistStore(store);
  void store.dispatch(removeObsoleteLogoFiles());
  store.dispatch(removeOrphanDescriptions());
  return store;
}
