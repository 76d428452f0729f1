import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmDialogHost } from '@/confirm/ConfirmDialogHost';
import { ErrorBoundary } from '@/errors/ErrorBoundary';
import { LanguageRoot } from '@/i18n/LanguageRoot';
import { useLanguage } from '@/i18n/useLanguage';
import { AdaptersContext } from '@/services/AdaptersContext';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { ToastHost } from '@/toast/ToastHost';

export function Site({ adapters, titleKey, children }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const title = t('site:documentTitle', { title: t(titleKey) });

  useEffect(() => {
    document.title = title;
    document.documentElement.lang = language.code;
  }, [language, title]);

  return (
    <AdaptersContext value={adapters}>
      <SafeAreaProvider>
        <AppThemeProvider>
          <LanguageRoot>
            <ErrorBoundary>{children}</ErrorBoundary>
            <ToastHost />
            <ConfirmDialogHost />
          </LanguageRoot>
        </AppThemeProvider>
      </SafeAreaProvider>
    </AdaptersContext>
  );
}
