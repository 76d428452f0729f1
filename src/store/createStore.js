import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createMigrate, FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist';

import { createHttpClient } from '@/services/httpClient';
import { accountSlice, selectIsSignedIn, signedOut } from '@/store/accountSlice';
import { api } from '@/store/api/api';
import { credentialsSlice } from '@/store/credentialsSlice';
import { entitlementSlice } from '@/store/entitlementSlice';
import { languageSlice } from '@/store/languageSlice';
import { onlineSessionSlice } from '@/store/onlineSessionSlice';
import { PERSIST_MIGRATIONS, PERSIST_VERSION } from '@/store/persistMigrations';
import { loadPresets, presetsSlice } from '@/store/presetsSlice';

// Presets have their own storage, because a save is reported only after it is written.
const PERSISTED_SLICES = [accountSlice, entitlementSlice, languageSlice, onlineSessionSlice];

// After redux-persist's default 5 s timeout, the initial state would overwrite data that is merely slow to load.
const NO_TIMEOUT = 0;

function createRootReducer(secureStorage) {
  const credentials = persistReducer(
    { key: 'credentials', storage: secureStorage, version: 1, timeout: NO_TIMEOUT },
    credentialsSlice.reducer,
  );

  return persistReducer(
    {
      key: 'root',
      storage: AsyncStorage,
      version: PERSIST_VERSION,
      migrate: createMigrate(PERSIST_MIGRATIONS),
      timeout: NO_TIMEOUT,
      whitelist: PERSISTED_SLICES.map((slice) => slice.reducerPath),
    },
    combineSlices(...PERSISTED_SLICES, presetsSlice, api, { credentials }),
  );
}

/** Creates the store and starts to load its stored state. `persistor` reports when that is done. */
export function createStore(adapters) {
  const listenerMiddleware = createListenerMiddleware();

  listenerMiddleware.startListening({
    actionCreator: signedOut,
    effect: (_action, { dispatch }) => dispatch(api.util.resetApiState()),
  });

  const store = configureStore({
    reducer: createRootReducer(adapters.secureStorage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        // Immer already freezes the state.
        immutableCheck: false,
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] },
        thunk: { extraArgument: { adapters, httpClient: createHttpClient(adapters.config) } },
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
  });

  const persistor = persistStore(store, null, () => {
    // iOS Keychain items survive an uninstall and AsyncStorage does not: erase credentials that have no account.
    if (!selectIsSignedIn(store.getState())) {
      store.dispatch(signedOut());
    }
  });

  store.dispatch(loadPresets());

  return { store, persistor };
}
