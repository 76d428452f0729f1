import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { NewPresetListButton } from '@/components/presets/NewPresetListButton';
import { PresetList } from '@/components/presets/PresetList';
import { SwipeablePresetRow } from '@/components/presets/SwipeablePresetRow';
import { Screen } from '@/components/Screen';
import { ROUTES } from '@/navigation/routes';
import { DEFAULT_SETTINGS } from '@/stimulation/settings';
import { IconName } from '@/theme/icons';

const renderRow = (preset) => <SwipeablePresetRow preset={preset} />;

export function PresetsScreen({ navigation }) {
  const { t } = useTranslation();

  const addPreset = () => navigation.navigate(ROUTES.PRESET_EDITOR, { settings: DEFAULT_SETTINGS });

  return (
    <Screen
      header={
        <Header
          action={
            <IconButton color="onHeader" icon={IconName.plus} label={t('presets:add')} size={28} onPress={addPreset} />
          }
          title={t('presets:title')}
          onBack={navigation.goBack}
        />
      }
      isScrollable={false}
    >
      <PresetList
        emptyAction={
          <Button icon={IconName.plus} title={t('presets:editor.newTitle')} variant="outline" onPress={addPreset} />
        }
        renderRow={renderRow}
        unreadableAction={<NewPresetListButton />}
      />
    </Screen>
  );
}
