import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/confirm/requestConfirmation';
import { ROUTES } from '@/navigation/routes';

/** Asks before unsaved changes are discarded. Once `isFinished`, leaves for the list without asking. */
export function useEditorExit({ isDirty, isFinished }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(isDirty && !isFinished, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('presets:discard.title'),
      message: t('presets:discard.message'),
      confirmLabel: t('presets:discard.confirm'),
      cancelLabel: t('presets:discard.cancel'),
      isDestructive: true,
    });

    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (isFinished) {
      // Above a session, popTo replaces the editor with the list, so that Back returns to the session.
      navigation.popTo(ROUTES.PRESETS);
    }
  }, [isFinished, navigation]);
}
