import {
  combineReducers,
  configureStore,
  type Middleware,
  type Reducer,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore } from 'redux-persist';
import type { KeyValueStorage } from '../utils/platform/services';
import { editorSlice } from './editor/editorSlice';
import { jobsSlice } from './jobs/jobsSlice';
import { navigationSlice } from './navigation/navigationSlice';
import {
  persistenceSlice,
  writeFailed,
  writeRetryRequested,
  writesCompleted,
} from './persistence/persistenceSlice';
import {
  FORMAT_VERSION,
  getStorageKey,
  PERSISTED_SLICE_NAMES,
  type PersistedSliceName,
  STORAGE_KEY_PREFIX,
} from './persistence/storageFormat';
import { createWriteQueue } from './persistence/writeQueue';
import type { PersistedSlices, RootState } from './rootState';
import { settingsSlice } from './settings/settingsSlice';
import { undoSlice } from './undo/undoSlice';

export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates a store that writes to `storage`. `storedSlices` comes from `loadStoredSlices`. */
export function createStore(
  storage: KeyValueStorage,
  storedSlices: Partial<PersistedSlices>,
): AppStore {
  const writeQueue = createWriteQueue({
    storage,
    orderedKeys: PERSISTED_SLICE_NAMES.map(getStorageKey),
    onFailure: () => store.dispatch(writeFailed()),
    onEmpty: () => store.dispatch(writesCompleted()),
  });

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
  const writeMiddleware: Middleware = () => (next) => (action) => {
    const result = next(action);
    const { type } = action as UnknownAction;
    if (type === writeRetryRequested.type) writeQueue.resume();
    else if (type !== FLUSH && type !== PERSIST) void persistor.flush();
    return result;
  };

  const store: AppStore = configureStore({
    reducer: combineReducers({
      jobs: persistSlice('jobs', jobsSlice.reducer),
      editor: persistSlice('editor', editorSlice.reducer),
      settings: persistSlice('settings', settingsSlice.reducer),
      navigation: persistSlice('navigation', navigationSlice.reducer),
      undo: undoSlice.reducer,
      persistence: persistenceSlice.reducer,
    }),
    preloadedState: storedSlices,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        // Both checks walk the whole state on every key in a debug build. Immer freezes the state.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(writeMiddleware),
  });
  const persistor = persistStore(store);
  return store;
}
