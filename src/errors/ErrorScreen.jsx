import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { IconName } from '@/theme/icons';

export function ErrorScreen({ onRetry }) {
  const { t } = useTranslation();

  return (
    <Screen header={<Header title={t('common:appName')} />}>
      <EmptyState
        icon={IconName.alertCircleOutline}
        message={t('errors:boundary.message')}
        title={t('errors:boundary.title')}
      >
        <Button title={t('common:tryAgain')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
