import { SafeAreaProvider } from 'react-native-safe-area-context';

import { IconSetContext } from '@/components/IconSetContext';
import { ConfirmDialogHost } from '@/confirm/ConfirmDialogHost';
import { LanguageRoot } from '@/i18n/LanguageRoot';
import { AdaptersContext } from '@/services/AdaptersContext';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { ToastHost } from '@/toast/ToastHost';

/** The providers and hosts that the app and the site share. */
export function UiProviders({ adapters, iconSet, children }) {
  return (
    <AdaptersContext value={adapters}>
      <IconSetContext value={iconSet}>
        <SafeAreaProvider>
          <AppThemeProvider>
            <LanguageRoot>
              {children}
              <ToastHost />
              <ConfirmDialogHost />
            </LanguageRoot>
          </AppThemeProvider>
        </SafeAreaProvider>
      </IconSetContext>
    </AdaptersContext>
  );
}
