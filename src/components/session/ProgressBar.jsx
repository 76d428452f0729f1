import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Radius, Spacing } from '@/theme/layout';

/** The compact hero's replacement for the progress ring. `progress` is 0 to 1. */
export function ProgressBar({ label, progress }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${100 * progress}%` }]} />
      </View>
      <View style={styles.label}>
        <Text isTabular color="onHeaderSecondary" maxFontSizeMultiplier={1.2} variant="small">
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: Spacing.md, paddingHorizontal: Spacing.lg },
  track: { backgroundColor: theme.colors.headerTint, borderRadius: Radius.pill, flex: 1 },
  fill: { backgroundColor: theme.colors.accent, borderRadius: Radius.pill, height: 5 },
  label: { alignItems: 'center', minWidth: '28%' },
}));
