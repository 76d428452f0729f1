import { getLocales } from 'react-native-localize';

import { detectLanguage } from '@/i18n/detectLanguage';

it.each([
  [['tr-TR'], 'tr'],
  [['pt-BR'], 'pt'],
  [['de-CH'], 'de'],
  [['ar-EG'], 'ar'],
  [['es-419'], 'es'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['zh-Hant-TW', 'ja-JP'], 'ja'],
  [['zh-TW'], 'en'],
  [['sv-SE', 'fr-CA', 'en-US'], 'fr'],
  [['sv-SE'], 'en'],
  [[], 'en'],
])('maps the device languages %j to %s', (languageTags, expected) => {
  getLocales.mockReturnValue(
    languageTags.map((languageTag) => ({ languageCode: languageTag.split('-')[0], languageTag })),
  );

  expect(detectLanguage()).toBe(expected);
});
