import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

/** Initializes the default i18next instance with the options that the app and the site share. */
export function initI18n(options) {
  return i18next.use(initReactI18next).init({
    defaultNS: 'common',
    // React escapes text when it renders.
    interpolation: { escapeValue: false },
    load: 'currentOnly',
    react: { useSuspense: false },
    ...options,
  });
}
