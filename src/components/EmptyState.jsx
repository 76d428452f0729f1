import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import { FORM_MAX_WIDTH, Spacing } from '@/theme/layout';

/** Fills its parent. `children` are the actions that lead out of the state. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} size={96} />
      <View style={styles.group}>
        <Text isCentered role="heading" variant="heading">
          {title}
        </Text>
        {!!message && (
          <Text isCentered color="textSecondary">
            {message}
          </Text>
        )}
      </View>
      {!!children && <View style={[styles.group, styles.actions]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    flexGrow: 1,
    gap: Spacing.lg,
    justifyContent: 'center',
    maxWidth: FORM_MAX_WIDTH,
    padding: Spacing.lg,
    width: '100%',
  },
  group: { gap: Spacing.sm, maxWidth: '100%' },
  actions: { marginTop: Spacing.sm, minWidth: 200 },
});
