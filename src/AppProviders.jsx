import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ConfirmDialogHost } from '@/confirm/ConfirmDialogHost';
import { LanguageRoot } from '@/i18n/LanguageRoot';
import { AdaptersContext } from '@/services/AdaptersContext';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { ToastHost } from '@/toast/ToastHost';

export function AppProviders({ adapters, store, children }) {
  return (
    <GestureHandlerRootView>
      <AdaptersContext value={adapters}>
        <StoreProvider store={store}>
          <SafeAreaProvider>
            <AppThemeProvider>
              <LanguageRoot>
                {children}
                <ToastHost />
                <ConfirmDialogHost />
              </LanguageRoot>
            </AppThemeProvider>
          </SafeAreaProvider>
        </StoreProvider>
      </AdaptersContext>
    </GestureHandlerRootView>
  );
}
