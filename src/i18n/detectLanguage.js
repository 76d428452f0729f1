import { getLocales } from 'react-native-localize';

import { DEFAULT_LANGUAGE, getLanguage } from '@/i18n/languages';

const TRADITIONAL_CHINESE_PATTERN = /^zh-(Hant|TW|HK|MO)\b/i;

function toLanguageCode({ languageCode, languageTag }) {
  if (languageCode !== 'zh') {
    return languageCode;
  }

  return TRADITIONAL_CHINESE_PATTERN.test(languageTag) ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the code of the device's most preferred supported language. */
export function detectLanguage() {
  return getLocales().map(toLanguageCode).find(getLanguage) ?? DEFAULT_LANGUAGE;
}
