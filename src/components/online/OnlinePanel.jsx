import { useTranslation } from 'react-i18next';

import { getClientStatus } from '@/components/online/clientStatus';
import { CountdownNotice } from '@/components/online/CountdownNotice';
import { InviteCard } from '@/components/online/InviteCard';
import { JoinDetailsButton } from '@/components/online/JoinDetailsButton';
import { getOnlineRunMessage } from '@/components/online/onlineRunMessage';
import { StimulusPreview } from '@/components/online/StimulusPreview';
import { useJoinDetails } from '@/components/online/useJoinDetails';
import { useOnlineEndConfirmation } from '@/components/online/useOnlineEndConfirmation';
import { SessionActions } from '@/components/session/SessionActions';
import { SessionControls } from '@/components/session/SessionControls';
import { SessionLayout } from '@/components/session/SessionLayout';
import { useSessionLayout } from '@/components/session/useSessionLayout';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useSessionSnapshot } from '@/hooks/useSessionSnapshot';
import { IconName } from '@/theme/icons';

const EXPIRY_WARNING_MINUTES = 30;

export function OnlinePanel({ onlineSession, session }) {
  const { t } = useTranslation();
  const snapshot = useSessionSnapshot(session);
  const { previewHeight } = useSessionLayout();
  const joinDetails = useJoinDetails(onlineSession);

  useKeepAwake();
  useOnlineEndConfirmation(session, onlineSession.id);

  const { clientStatus, isRunInProgress, lockoutEndsAtMs, run, settings } = snapshot;
  const isInviting = clientStatus === 'waiting' && !isRunInProgress;

  return (
    <SessionLayout
      getMessage={getOnlineRunMessage}
      hasCounters={!isInviting || run !== null}
      renderActionChip={isInviting ? null : (chipProps) => <JoinDetailsButton {...joinDetails} {...chipProps} />}
      session={session}
      status={getClientStatus(snapshot)}
      title={t('online:title')}
    >
      <CountdownNotice
        clock={Date}
        endsAtMs={onlineSession.expiresAtMs}
        icon={IconName.clockAlertOutline}
        maxMinutes={EXPIRY_WARNING_MINUTES}
        messageKey="online:expiring"
      />
      {lockoutEndsAtMs !== null && (
        <CountdownNotice
          clock={performance}
          endsAtMs={lockoutEndsAtMs}
          icon={IconName.lockClock}
          messageKey="online:lockout"
        />
      )}
      {isInviting ? (
        <InviteCard {...joinDetails} title={t('online:invite.title')} />
      ) : (
        <StimulusPreview height={previewHeight} session={session} settings={settings} />
      )}
      <SessionControls hasLight session={session} />
      <SessionActions session={session} />
    </SessionLayout>
  );
}
