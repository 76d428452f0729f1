import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Spacing } from '@/theme/layout';

export function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Text aria-level={2} color="textSecondary" role="heading" style={styles.title} variant="captionStrong">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: Spacing.sm },
  title: { marginHorizontal: Spacing.xs },
});
