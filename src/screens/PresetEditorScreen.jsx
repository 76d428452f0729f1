import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { PresetFields } from '@/components/presets/PresetFields';
import { useDeletePreset } from '@/components/presets/useDeletePreset';
import { usePresetForm } from '@/components/presets/usePresetForm';
import { Screen } from '@/components/Screen';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { ROUTES } from '@/navigation/routes';
import { selectPreset } from '@/store/presetsSlice';
import { IconName } from '@/theme/icons';

/** Takes the param `presetId` to edit a preset, or `settings` to create one. */
export function PresetEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const store = useStore();
  // Read once, because the screen is still visible for a moment after its preset is deleted.
  const [preset] = useState(() => selectPreset(store.getState(), route.params.presetId));
  const [isFinished, setIsFinished] = useState(false);
  const form = usePresetForm({ initialValues: preset ?? route.params.settings, onSaved: () => setIsFinished(true) });
  const deletePreset = useDeletePreset();
  // In landscape, a fixed footer and the keyboard would leave no room for a field.
  const hasFixedFooter = useWindowLayout() === 'phone';

  useDiscardConfirmation(form.isDirty && !isFinished);

  useEffect(() => {
    if (isFinished) {
      // Above a session, popTo replaces the editor with the list, so that Back returns to the session.
      navigation.popTo(ROUTES.PRESETS);
    }
  }, [isFinished, navigation]);

  const handleDelete = async () => setIsFinished(await deletePreset(preset));

  const saveControls = (
    <>
      {!!form.saveErrorMessage && <Notice message={form.saveErrorMessage} variant="danger" />}
      <Button
        isDisabled={form.hasFieldErrors}
        isLoading={form.isSaving || isFinished}
        title={t('common:save')}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Screen
      footer={hasFixedFooter && saveControls}
      header={
        <Header
          action={
            preset && (
              <IconButton
                color="onHeader"
                icon={IconName.trashCanOutline}
                label={t('presets:delete.button')}
                onPress={handleDelete}
              />
            )
          }
          title={preset ? t('presets:editor.editTitle') : t('presets:editor.newTitle')}
          onBack={navigation.goBack}
        />
      }
    >
      <PresetFields control={form.control} />
      {!hasFixedFooter && saveControls}
    </Screen>
  );
}
