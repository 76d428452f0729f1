import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { loadPresets } from '@/store/presetsSlice';
import { IconName } from '@/theme/icons';

export function PresetStorageError({ isUnreadable, unreadableAction }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <EmptyState
      icon={IconName.alertCircleOutline}
      message={isUnreadable ? t('presets:storage.unreadable') : t('presets:storage.readFailed')}
      title={t('presets:storage.title')}
    >
      <Button title={t('common:tryAgain')} onPress={() => dispatch(loadPresets())} />
      {isUnreadable && unreadableAction}
    </EmptyState>
  );
}
