import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, REHYDRATE } from 'redux-persist';

import { createHttpClient } from '@/services/httpClient';
import { signedOut } from '@/store/accountSlice';
import { api } from '@/store/api/api';
import { createPersistence } from '@/store/persistence';
import { loadPresets } from '@/store/presetsSlice';
import { createRootReducer } from '@/store/rootReducer';

/** Creates the store and starts to load its stored state. `persistor` reports when that is done. */
export function createStore(adapters) {
  const listenerMiddleware = createListenerMiddleware();
  const persistence = createPersistence();

  // The reset also aborts requests in flight, so that no response reaches the next account.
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
        .prepend(persistence.middleware, listenerMiddleware.middleware)
        .concat(api.middleware),
  });

  const persistor = persistence.loadState(store);

  store.dispatch(loadPresets());

  return { store, persistor };
}
