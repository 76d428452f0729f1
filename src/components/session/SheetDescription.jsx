import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { Spacing } from '@/theme/layout';

/** A paragraph aligned with its sheet's title. */
export function SheetDescription({ children }) {
  return (
    <Text color="textSecondary" style={styles.description}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ description: { marginBottom: Spacing.xs, marginHorizontal: Spacing.xs } });
