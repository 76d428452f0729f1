import i18next from 'i18next';

import { detectLanguage } from '@/i18n/detectLanguage';
import { initLazyI18n } from '@/i18n/initLazyI18n';
import { getLanguage } from '@/i18n/languages';
import { showToast } from '@/toast/showToast';

const STORAGE_KEY = 'language';
const BASE_NAMESPACES = ['common', 'errors', 'site'];

// The namespaces are listed, so that those of the therapist's screens stay out of the build.
const NAMESPACE_LOADERS = import.meta.glob('../src/i18n/locales/*/{client,common,errors,legal,session,site}.json', {
  import: 'default',
});

function loadNamespace(language, namespace) {
  return NAMESPACE_LOADERS[`../src/i18n/locales/${language}/${namespace}.json`]();
}

function getQueryLanguage() {
  return getLanguage(new URLSearchParams(window.location.search).get('language'))?.code;
}

function getStoredLanguage() {
  try {
    return getLanguage(localStorage.getItem(STORAGE_KEY))?.code;
  } catch {
    return undefined;
  }
}

function storeLanguage(language) {
  try {
    localStorage.setItem(STORAGE_KEY, language);
  } catch {
    // With storage blocked or full, the choice lasts until the page is closed.
  }
}

export function initSiteLanguage(pageNamespaces) {
  return initLazyI18n({
    language: getQueryLanguage() ?? getStoredLanguage() ?? detectLanguage(),
    namespaces: [...BASE_NAMESPACES, ...pageNamespaces],
    loadNamespace,
  });
}

export async function changeSiteLanguage(language) {
  try {
    // i18next switches even when loading fails, and would then show the keys.
    await Promise.all(i18next.options.ns.map((namespace) => loadNamespace(language, namespace)));
    await i18next.changeLanguage(language);
    storeLanguage(language);
  } catch {
    showToast(i18next.t('site:languageFailed'), 'danger');
  }
}
