import { configureStore } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import { persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import downloads from 'store/downloads';
import favourites from 'store/favourites';
import { createGuardedStorage } from 'store/guardedStorage';
import settings from 'store/settings';
import sightings from 'store/sightings';
import tracking from 'store/tracking';
import treeGuide from 'store/treeGuide';

// To change a slice's stored shape, increase its `version` and give it a redux-persist `migrate` function.
const PERSISTED_SLICES = {
  downloads: { reducer: downloads, version: 1 },
  favourites: { reducer: favourites, version: 1 },
  settings: { reducer: settings, version: 1 },
  sightings: { reducer: sightings, version: 1 }
};

export function createStore({ storage, onStorageFailure }) {
  const persistConfig = {
    storage: createGuardedStorage(storage, onStorageFailure),
    // Keeps both the stored records and those created before a slow read completes.
    stateReconciler: autoMergeLevel2,
    // With the default timeout of 5 s, a slower read is treated as empty state.
    timeout: 0
  };

  const persistedReducers = mapValues(PERSISTED_SLICES, ({ reducer, ...sliceConfig }, key) =>
    persistReducer({ ...persistConfig, ...sliceConfig, key }, reducer)
  );

  const store = configureStore({
    reducer: { ...persistedReducers, tracking, treeGuide },
    // Both development checks traverse the whole state on every position fix and progress event.
    middleware: getDefaultMiddleware => getDefaultMiddleware({ immutableCheck: false, serializableCheck: false })
  });
  persistStore(store);

  return store;
}

export function selectIsRehydrated(state, sliceName) {
  return state[sliceName]._persist.rehydrated;
}

/** Resolves when each slice in `sliceNames` has been read from storage. */
export function waitForRehydration(store, sliceNames) {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(resolveIfRehydrated);
    resolveIfRehydrated();

    function resolveIfRehydrated() {
      if (sliceNames.every(sliceName => selectIsRehydrated(store.getState(), sliceName))) {
        unsubscribe();
        resolve();
      }
    }
  });
}
