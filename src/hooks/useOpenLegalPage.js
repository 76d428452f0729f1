import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useAdapters } from '@/services/AdaptersContext';
import { LEGAL_PAGE_PATHS } from '@/utils/legalPages';

/** Returns a function that opens a page of the site in the app's language. Its argument is a key of LEGAL_PAGE_PATHS. */
export function useOpenLegalPage() {
  const { i18n } = useTranslation();
  const { config } = useAdapters();
  const openUrl = useOpenUrl();

  return (page) => openUrl(`${config.siteUrl}${LEGAL_PAGE_PATHS[page]}?language=${i18n.language}`);
}
