import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useEndConfirmation } from '@/hooks/useEndConfirmation';
import { useSessionSnapshot } from '@/hooks/useSessionSnapshot';
import { endOnlineSession } from '@/store/api/sessionApi';
import { showToast } from '@/toast/showToast';

/** Ends the session for both sides. The advice for an unconfirmed Stop outlives the panel that normally shows it. */
export function useOnlineEndConfirmation(session, sessionId) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { clientStatus, isRunInProgress, unconfirmedCommand } = useSessionSnapshot(session);

  const isStopInDoubt = isRunInProgress && (clientStatus !== 'connected' || unconfirmedCommand === 'stop');

  useEndConfirmation({
    session,
    message: isStopInDoubt ? t('online:messages.stopUnconfirmed') : t('online:endMessage'),
    onEnd() {
      if (session.getSnapshot().isRunInProgress) {
        showToast(t('online:messages.stopUnconfirmed'), 'danger');
      }

      session.end();
      dispatch(endOnlineSession(sessionId));
    },
  });
}
