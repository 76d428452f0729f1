import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelConfirmation, requestConfirmation } from '@/confirm/requestConfirmation';

/**
 * Makes every way out of a session screen (End, Back, Android's back button) stop the run and then ask.
 *
 * @param {object} options
 * @param {() => string} options.getMessage Returns the dialog's text. Called after the stop.
 * @param {() => void} [options.onEnd] Called after the confirmation, before the screen is removed.
 */
export function useEndConfirmation({ session, getMessage, onEnd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(true, async ({ data }) => {
    if (session.getSnapshot().isRunInProgress) {
      session.stop();
    }

    const isConfirmed = await requestConfirmation({
      title: t('session:end.title'),
      message: getMessage(),
      confirmLabel: t('session:end.confirm'),
      isDestructive: true,
    });

    if (isConfirmed) {
      onEnd?.();
      navigation.dispatch(data.action);
    }
  });

  // The server can close an online session while the dialog is open.
  useEffect(() => cancelConfirmation, []);
}
