import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { SessionModeCard } from '@/components/home/SessionModeCard';
import { useOnlineSessionActions } from '@/hooks/useOnlineSessionActions';
import { IconName } from '@/theme/icons';

export function OnlineModeCard({ isOffline }) {
  const { t } = useTranslation();
  const { hasOpenSession, createSession, replaceSession, returnToSession } = useOnlineSessionActions();

  if (hasOpenSession && !isOffline) {
    return (
      <SessionModeCard
        description={t('account:home.sessionOpen')}
        icon={IconName.accessPoint}
        title={t('account:home.online')}
      >
        <Button title={t('account:home.returnToSession')} onPress={returnToSession} />
        <Button title={t('account:home.replaceSession')} variant="outline" onPress={replaceSession} />
      </SessionModeCard>
    );
  }

  return (
    <SessionModeCard
      description={isOffline ? t('account:home.onlineNeedsConnection') : t('account:home.onlineDescription')}
      icon={IconName.accessPoint}
      isDisabled={isOffline}
      title={t('account:home.online')}
      onPress={createSession}
    />
  );
}
