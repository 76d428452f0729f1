import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '@/errors/ErrorBoundary';
import { useLanguage } from '@/i18n/useLanguage';
import { UiProviders } from '@/UiProviders';

import { SvgIconSet } from './components/SvgIconSet';

export function Site({ adapters, titleKey, children }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const title = t('site:documentTitle', { title: t(titleKey) });

  useEffect(() => {
    document.title = title;
    document.documentElement.lang = language.code;
  }, [language, title]);

  return (
    <UiProviders adapters={adapters} iconSet={SvgIconSet}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </UiProviders>
  );
}
