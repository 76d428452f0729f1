// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { APP_RESOURCES } from '@/i18n/appResources';
import { detectLanguage } from '@/i18n/detectLanguage';
import { initI18n } from '@/i18n/initI18n';
import { DEFAULT_LANGUAGE } from '@/i18n/languages';

/** Completes synchronously: every language is bundled, so that the app works offline. */
export function initAppI18n() {
  initI18n({ fallbackLng: DEFAULT_LANGUAGE, lng: detectLanguage(), resources: APP_RESOURCES });
}
