import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { PresetRow } from '@/components/presets/PresetRow';
import { SwipeToDelete } from '@/components/presets/SwipeToDelete';
import { useDeletePreset } from '@/components/presets/useDeletePreset';
import { ROUTES } from '@/navigation/routes';

/** A press opens the editor. A swipe or a screen reader's action offers Delete. */
export const SwipeablePresetRow = memo(function SwipeablePresetRow({ preset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletePreset = useDeletePreset();

  const handleDelete = () => deletePreset(preset);
  const openEditor = () => navigation.navigate(ROUTES.PRESET_EDITOR, { presetId: preset.id });

  const renderRow = (pressHandlers) => (
    <PresetRow
      accessibilityActions={[{ name: 'delete', label: t('presets:delete.action') }]}
      preset={preset}
      onAccessibilityAction={handleDelete}
      {...pressHandlers}
    />
  );

  return <SwipeToDelete itemId={preset.id} renderRow={renderRow} onDelete={handleDelete} onPress={openEditor} />;
});
