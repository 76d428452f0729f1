export const DEFAULT_LANGUAGE = 'en';

// `name` is the endonym. Manrope has no Arabic or CJK glyphs, hence `usesSystemFont`.
export const LANGUAGES = [
  { code: 'de', name: 'Deutsch' },
  { code: 'en', name: 'English' },
  { code: 'es', name: 'Español' },
  { code: 'fr', name: 'Français' },
  { code: 'it', name: 'Italiano' },
  { code: 'nl', name: 'Nederlands' },
  { code: 'pl', name: 'Polski' },
  { code: 'pt', name: 'Português' },
  { code: 'tr', name: 'Türkçe' },
  { code: 'ru', name: 'Русский' },
  { code: 'ar', name: 'العربية', direction: 'rtl', usesSystemFont: true },
  { code: 'zh-Hans', name: '简体中文', usesSystemFont: true },
  { code: 'ja', name: '日本語', usesSystemFont: true },
  { code: 'ko', name: '한국어', usesSystemFont: true },
].map((language) => ({ direction: 'ltr', usesSystemFont: false, ...language }));

export function getLanguage(code = DEFAULT_LANGUAGE) {
  return LANGUAGES.find((language) => language.code === code);
}
