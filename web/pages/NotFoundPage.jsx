import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { IconName } from '@/theme/icons';

import { SiteFooter } from '../components/SiteFooter';
import { SiteHeader } from '../components/SiteHeader';
import { PATHS } from '../paths';

export function NotFoundPage() {
  const { t } = useTranslation();

  return (
    <Screen hero={<SiteHeader />}>
      <EmptyState icon={IconName.linkVariantOff} message={t('site:notFound.message')} title={t('site:notFound.title')}>
        <Button href={PATHS.join} role="link" title={t('site:links.join')} />
        <Button href={PATHS.tool} role="link" title={t('site:links.tool')} variant="clear" />
      </EmptyState>
      <SiteFooter />
    </Screen>
  );
}
