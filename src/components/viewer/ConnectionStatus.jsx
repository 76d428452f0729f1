import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Radius, Spacing } from '@/theme/layout';

export function ConnectionStatus({ state }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(state.statusKey);

  useAnnouncement(label);

  return (
    <View style={styles.row}>
      <View style={[styles.dot, state.isConnected && styles.connectedDot]} />
      <Text role="status" style={styles.label} variant="caption">
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: Spacing.sm },
  dot: { backgroundColor: theme.colors.warning, borderRadius: Radius.pill, height: 8, width: 8 },
  connectedDot: { backgroundColor: theme.colors.success },
  label: { flexShrink: 1 },
}));
