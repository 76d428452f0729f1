import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices } from '@reduxjs/toolkit';
import { createMigrate, persistReducer } from 'redux-persist';

import { accountSlice } from '@/store/accountSlice';
import { api } from '@/store/api/api';
import { credentialsSlice } from '@/store/credentialsSlice';
import { entitlementSlice } from '@/store/entitlementSlice';
import { languageSlice } from '@/store/languageSlice';
import { onlineSessionSlice } from '@/store/onlineSessionSlice';
import { PERSIST_MIGRATIONS, PERSIST_VERSION } from '@/store/persistMigrations';
import { presetsSlice } from '@/store/presetsSlice';

// Presets have their own storage, because a save is reported only after it is written.
const PERSISTED_SLICES = [accountSlice, entitlementSlice, languageSlice, onlineSessionSlice];

// After redux-persist's default 5 s timeout, the initial state would overwrite data that is merely slow to load.
const NO_TIMEOUT = 0;

export function createRootReducer(secureStorage) {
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
