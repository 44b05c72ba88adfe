import { combineReducers, configureStore, type Reducer } from '@reduxjs/toolkit';
import { createTransform, persistReducer } from 'redux-persist';
import { API_CACHE_KEY, type ThunkExtra } from '../api/baseApi';
import { api } from '../api/generated/endpoints';
import type { KeyValueStorage } from '../native/types/device';
import { deviceSlice } from './deviceSlice';
import { localValuesSlice } from './localValuesSlice';
import { preferencesSlice } from './preferencesSlice';
import { recordsSlice } from './recordsSlice';
import { sessionSlice } from './sessionSlice';
import { trackingSlice } from './trackingSlice';
import { realtimeSlice } from './realtimeSlice';

type CachedQueries = Record<string, { data?: unknown }>;

/** RTK Query drops a pending entry on rehydration, so one that was refetching is stored as done. */
const keepLoadedQueries = createTransform<CachedQueries, CachedQueries>(
  queries =>
    Object.fromEntries(
      Object.entries(queries)
        .filter(([, query]) => query.data !== undefined)
        .map(([key, query]) => [key, { ...query, status: 'fulfilled', error: undefined }]),
    ),
  queries => queries,
  { whitelist: ['queries'] },
);

const reducers = {
  session: sessionSlice.reducer,
  records: recordsSlice.reducer,
  localValues: localValuesSlice.reducer,
  device: deviceSlice.reducer,
  tracking: trackingSlice.reducer,
  realtime: realtimeSlice.reducer,
  preferences: preferencesSlice.reducer,
  api: api.reducer,
};

function createRootReducer(storage: KeyValueStorage) {
  // redux-persist can overwrite its row after a failed read, so it holds only preferences and caches.
  const persist = <State>(key: string, reducer: Reducer<State>, options = {}): Reducer<State> =>
    persistReducer({ key, storage, timeout: 0, ...options }, reducer) as unknown as Reducer<State>;
  return combineReducers({
    ...reducers,
    preferences: persist('preferences.v1', reducers.preferences),
    api: persist(API_CACHE_KEY, reducers.api, {
      whitelist: ['queries', 'provided'],
      transforms: [keepLoadedQueries],
      stateReconciler: false,
    }),
  });
}

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- AppStore is derived from it.
export function createStore(storage: KeyValueStorage, extraArgument: ThunkExtra) {
  return configureStore({
    reducer: createRootReducer(storage),
    middleware: getDefaultMiddleware =>
      // The development checks walk every record on each action.
      getDefaultMiddleware({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
