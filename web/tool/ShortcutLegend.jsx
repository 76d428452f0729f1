import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Spacing } from '@/theme/layout';

export function ShortcutLegend() {
  const { t } = useTranslation();
  const styles = useStyles();

  const shortcuts = [
    { keys: t('site:tool.shortcuts.spaceKey'), action: t('site:tool.shortcuts.startStop') },
    { keys: '← →', action: t('session:controls.speed') },
    { keys: '↑ ↓', action: t('session:controls.volume') },
    { keys: 'F', action: t('site:fullScreen.enter') },
  ];

  return (
    <View aria-label={t('site:tool.shortcuts.title')} role="list" style={styles.legend}>
      {shortcuts.map(({ keys, action }) => (
        <View key={keys} role="listitem" style={styles.shortcut}>
          <Text isLtr style={styles.keys} variant="small">
            {keys}
          </Text>
          <Text color="textSecondary" variant="small">
            {action}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  legend: {
    columnGap: Spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: Spacing.lg,
    rowGap: Spacing.sm,
  },
  shortcut: { alignItems: 'center', flexDirection: 'row', gap: Spacing.sm },
  keys: { backgroundColor: theme.colors.divider, borderRadius: 6, paddingHorizontal: Spacing.sm, paddingVertical: 3 },
}));
