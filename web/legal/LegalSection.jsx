import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Spacing } from '@/theme/layout';

export function LegalSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Text aria-level={2} role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: Spacing.sm } });
