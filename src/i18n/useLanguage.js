import { useTranslation } from 'react-i18next';

import { getLanguage } from '@/i18n/languages';

/** @returns {{code: string, name: string, direction: 'ltr' | 'rtl', usesSystemFont: boolean}} */
export function useLanguage() {
  const { i18n } = useTranslation();

  return getLanguage(i18n.language);
}
