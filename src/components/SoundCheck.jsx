import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useLanguage } from '@/i18n/useLanguage';
import { IconName } from '@/theme/icons';
import { Spacing } from '@/theme/layout';

const SIDE_KEYS = { left: 'client:soundCheck.left', right: 'client:soundCheck.right' };

/** Two buttons that call `onPlay('left' | 'right')`. Left stays on the physical left in every language. */
export function SoundCheck({ isDisabled, onPlay }) {
  const { t } = useTranslation();
  const { direction } = useLanguage();
  const styles = useStyles();

  return (
    <View
      aria-label={t('client:soundCheck.title')}
      role="group"
      style={[styles.row, direction === 'rtl' && styles.reversed]}
    >
      {Object.entries(SIDE_KEYS).map(([side, labelKey]) => (
        <View key={side} style={styles.side}>
          <Button
            icon={IconName.earHearing}
            isDisabled={isDisabled}
            style={styles.button}
            title={t(labelKey)}
            variant="outline"
            onPress={() => onPlay(side)}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles({
  row: { flexDirection: 'row', gap: Spacing.md },
  reversed: { flexDirection: 'row-reverse' },
  side: { flex: 1 },
  button: { flexGrow: 1, paddingHorizontal: Spacing.sm },
});
