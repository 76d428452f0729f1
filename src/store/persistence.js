import { isAnyOf } from '@reduxjs/toolkit';
import { persistStore, REHYDRATE } from 'redux-persist';

import { selectIsSignedIn, signedIn, signedOut } from '@/store/accountSlice';

const isAccountChange = isAnyOf(signedIn, signedOut);

// A SyntaxError means corrupt data, which no later launch could read either.
function isReadFailure({ type, err }) {
  return type === REHYDRATE && Boolean(err) && err.name !== 'SyntaxError';
}

/**
 * After a failed read, redux-persist would overwrite the stored state with the initial state. `middleware` suspends
 * its writes instead, until a sign-in or sign-out makes the stored state obsolete.
 */
export function createPersistence() {
  let persistor = null;
  let hasReadFailed = false;

  return {
    middleware: () => (next) => (action) => {
      if (isReadFailure(action)) {
        hasReadFailed = true;
        persistor.pause();
      } else if (hasReadFailed && isAccountChange(action)) {
        hasReadFailed = false;
        persistor.persist();
      }

      return next(action);
    },

    /** Starts to load the stored state into `store`, and returns the persistor. */
    loadState(store) {
      persistor = persistStore(store, null, () => {
        // iOS Keychain items survive an uninstall and AsyncStorage does not: erase credentials that have no account.
        if (!hasReadFailed && !selectIsSignedIn(store.getState())) {
          store.dispatch(signedOut());
        }
      });

      return persistor;
    },
  };
}
