import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { getPresetSummary } from '@/components/presets/presetSummary';
import { Text } from '@/components/Text';
import { getLabelInitials } from '@/utils/presetLabel';

export function PresetRow({ preset, ...props }) {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={
        <IconCircle>
          <Text allowFontScaling={false} color="primary" variant="label">
            {getLabelInitials(preset.label)}
          </Text>
        </IconCircle>
      }
      subtitle={getPresetSummary(t, preset)}
      title={preset.label}
      {...props}
    />
  );
}
