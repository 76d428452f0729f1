import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { IconName } from '@/theme/icons';
import { Spacing } from '@/theme/layout';

/** Takes the place of the stimulus in its parent. `color` is a token name. */
export function SoundOnlyLabel({ color }) {
  const { t } = useTranslation();

  return (
    <View style={[StyleSheet.absoluteFill, styles.row]}>
      <Icon color={color} name={IconName.headphones} size={20} />
      <Text color={color} maxFontSizeMultiplier={1.4} variant="label">
        {t('client:viewer.soundOnly.title')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: Spacing.sm, justifyContent: 'center', pointerEvents: 'none' },
});
