import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '@/components/Button';
import { requestConfirmation } from '@/confirm/requestConfirmation';
import { startNewPresetList } from '@/store/presetsSlice';
import { showToast } from '@/toast/showToast';

/** Without this, damaged data would block every save until the app is reinstalled. */
export function NewPresetListButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  const handlePress = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('presets:storage.startNewTitle'),
      message: t('presets:storage.startNewMessage'),
      confirmLabel: t('presets:storage.startNewConfirm'),
      isDestructive: true,
    });

    if (isConfirmed) {
      dispatch(startNewPresetList())
        .unwrap()
        .catch(() => showToast(t('presets:storage.readFailed'), 'danger'));
    }
  };

  return <Button title={t('presets:storage.startNew')} variant="clear" onPress={handlePress} />;
}
