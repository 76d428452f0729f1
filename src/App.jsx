import NetInfo from '@react-native-community/netinfo';
import { useState } from 'react';
import { StatusBar } from 'react-native';
import { PersistGate } from 'redux-persist/integration/react';

import { AppProviders } from '@/AppProviders';
import { ErrorBoundary } from '@/errors/ErrorBoundary';
import { initAppI18n } from '@/i18n/initAppI18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { LaunchScreen } from '@/screens/LaunchScreen';
import { createStore } from '@/store/createStore';
import { applyStoredLanguage } from '@/store/languageThunks';

initAppI18n();

// Only isConnected is used. The reachability check would poll a Google host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** @param {{ adapters: import('@/services/AdaptersContext').Adapters }} props */
export function App({ adapters }) {
  const [{ store, persistor }] = useState(() => createStore(adapters));

  return (
    <AppProviders adapters={adapters} store={store}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary>
        <PersistGate
          loading={<LaunchScreen />}
          persistor={persistor}
          onBeforeLift={() => store.dispatch(applyStoredLanguage())}
        >
          <RootNavigator />
        </PersistGate>
      </ErrorBoundary>
    </AppProviders>
  );
}
