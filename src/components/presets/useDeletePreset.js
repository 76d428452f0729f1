import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { requestConfirmation } from '@/confirm/requestConfirmation';
import { deletePreset } from '@/store/presetsSlice';
import { showToast } from '@/toast/showToast';

/** Returns a function that deletes a preset after confirmation, and resolves to whether it was deleted. */
export function useDeletePreset() {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return async ({ id, label }) => {
    const isConfirmed = await requestConfirmation({
      title: t('presets:delete.title', { label }),
      message: t('presets:delete.message'),
      confirmLabel: t('presets:delete.action'),
      isDestructive: true,
    });

    if (!isConfirmed) {
      return false;
    }

    const { error } = await dispatch(deletePreset(id));

    if (error) {
      showToast(t('presets:delete.failed'), 'danger');
    } else {
      showToast(t('presets:delete.done'));
    }

    return !error;
  };
}
