import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestEndConfirmation } from '@/components/session/requestEndConfirmation';
import { cancelConfirmation } from '@/confirm/requestConfirmation';

/**
 * Makes every way out of a session screen (End, Back, Android's back button) stop the run and then ask.
 *
 * @param {object} options
 * @param {string} options.message The dialog's text. An open dialog follows its changes.
 * @param {() => void} [options.onEnd] Called after the confirmation, before the screen is removed.
 */
export function useEndConfirmation({ session, message, onEnd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(true, ({ data }) => {
    if (session.getSnapshot().isRunInProgress) {
      session.stop();
    }

    setPendingAction(data.action);
  });

  const handleAnswer = useEffectEvent((isConfirmed) => {
    setPendingAction(null);

    if (isConfirmed) {
      onEnd?.();
      navigation.dispatch(pendingAction);
    }
  });

  useEffect(() => {
    if (!pendingAction) {
      return;
    }

    let isCurrentRequest = true;

    requestEndConfirmation(t, message).then((isConfirmed) => isCurrentRequest && handleAnswer(isConfirmed));

    return () => {
      isCurrentRequest = false;
      cancelConfirmation();
    };
  }, [message, pendingAction, t]);
}
