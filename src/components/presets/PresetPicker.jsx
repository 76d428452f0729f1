import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { PresetList } from '@/components/presets/PresetList';
import { PresetRow } from '@/components/presets/PresetRow';
import { Sheet } from '@/components/Sheet';
import { DEFAULT_SETTINGS, mergeSettings } from '@/stimulation/settings';
import { selectPreset } from '@/store/presetsSlice';
import { IconName } from '@/theme/icons';

function getLabelProps(t, preset, settings, isLabelHidden) {
  if (!preset) {
    return { isLabelHidden, label: t('presets:picker.chip') };
  }

  const isAdjusted = mergeSettings(settings, preset) !== settings;
  const label = isAdjusted ? t('presets:picker.adjusted', { label: preset.label }) : preset.label;

  // The preset in use stays named where there is little room, with a mark instead of the word "adjusted".
  return {
    'aria-label': t('presets:picker.selected', { label }),
    label: isAdjusted && isLabelHidden ? `${preset.label}*` : label,
  };
}

/** The hero's preset chip and its sheet. `onSelect` receives only stimulation settings, never the label. */
export function PresetPicker({ settings, isDisabled, isLabelHidden, onSelect, ...chipProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [selectedId, setSelectedId] = useState(null);
  const selectedPreset = useSelector((state) => selectPreset(state, selectedId));

  // A run has begun, and the sheet would cover Stop.
  if (isOpen && isDisabled) {
    setIsOpen(false);
  }

  const handleSelect = (preset) => {
    setSelectedId(preset.id);
    setIsOpen(false);
    onSelect(mergeSettings(DEFAULT_SETTINGS, preset));
  };

  const renderRow = (preset) => (
    <PresetRow
      preset={preset}
      trailing={preset.id === selectedId && <Icon color="primary" name={IconName.checkCircle} />}
      onPress={() => handleSelect(preset)}
    />
  );

  return (
    <>
      <Chip
        {...chipProps}
        {...getLabelProps(t, selectedPreset, settings, isLabelHidden)}
        hasMenu={!isLabelHidden}
        icon={IconName.bookmarkOutline}
        isDisabled={isDisabled}
        variant="onHeader"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isScrollable={false} isVisible={isOpen} title={t('presets:picker.title')} onClose={() => setIsOpen(false)}>
        <PresetList renderRow={renderRow} />
      </Sheet>
    </>
  );
}
