import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { StateScreen } from '@/components/online/StateScreen';
import { tokenRejected } from '@/store/accountSlice';
import { endOnlineSession } from '@/store/api/sessionApi';
import { IconName } from '@/theme/icons';

const TAKEN_OVER = {
  icon: IconName.devices,
  titleKey: 'online:closed.takenOverTitle',
  messageKey: 'online:closed.takenOverMessage',
  canReturn: true,
};
const FINAL_STATES = {
  session_ended: {
    icon: IconName.check,
    titleKey: 'online:closed.endedTitle',
    messageKey: 'online:closed.endedMessage',
    createAction: endOnlineSession,
  },
  session_expired: {
    icon: IconName.clockAlertOutline,
    titleKey: 'online:closed.expiredTitle',
    messageKey: 'online:closed.expiredMessage',
    createAction: endOnlineSession,
  },
  unauthorized: {
    icon: IconName.accountLockOutline,
    titleKey: 'online:closed.unauthorizedTitle',
    messageKey: 'online:closed.unauthorizedMessage',
    createAction: () => tokenRejected(),
  },
};

/** Says why the server closed this device's connection, and updates the store to match. */
export function ClosedState({ closeCode, sessionId, onReturn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { canReturn, createAction, icon, messageKey, titleKey } = FINAL_STATES[closeCode] ?? TAKEN_OVER;

  useEffect(() => {
    if (createAction) {
      dispatch(createAction(sessionId));
    }
  }, [createAction, dispatch, sessionId]);

  return (
    <StateScreen announcement={t(titleKey)}>
      <EmptyState icon={icon} message={t(messageKey)} title={t(titleKey)}>
        {canReturn && <Button title={t('online:opening.returnToSession')} onPress={onReturn} />}
        <Button
          title={t('online:closed.backToHome')}
          variant={canReturn ? 'clear' : 'solid'}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </StateScreen>
  );
}
