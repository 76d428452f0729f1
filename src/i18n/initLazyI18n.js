import i18next from 'i18next';

import { initI18n } from '@/i18n/initI18n';

/**
 * Loads only `namespaces` of the current language, with no fallback language.
 *
 * @param {object} options
 * @param {string} options.language
 * @param {string[]} options.namespaces
 * @param {(language: string, namespace: string) => Promise<object>} options.loadNamespace
 */
export function initLazyI18n({ language, namespaces, loadNamespace }) {
  i18next.use({ type: 'backend', init() {}, read: (code, namespace) => loadNamespace(code, namespace) });

  return initI18n({ fallbackLng: false, lng: language, ns: namespaces });
}
