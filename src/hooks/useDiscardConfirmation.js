import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/confirm/requestConfirmation';

/** While `hasUnsavedChanges`, asks before the screen is left. */
export function useDiscardConfirmation(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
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
}
