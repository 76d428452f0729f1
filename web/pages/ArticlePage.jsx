import { Screen } from '@/components/Screen';

import { SiteFooter } from '../components/SiteFooter';
import { SiteHeader } from '../components/SiteHeader';
import { LegalPage } from '../legal/LegalPage';

const ARTICLE_MAX_WIDTH = 680;

export function ArticlePage({ page }) {
  return (
    <Screen hero={<SiteHeader />} maxWidth={ARTICLE_MAX_WIDTH}>
      <LegalPage page={page} />
      <SiteFooter />
    </Screen>
  );
}
