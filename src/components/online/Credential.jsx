import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCredential } from '@/components/online/invitation';
import { Text } from '@/components/Text';

/** The username or the password. `value` is null for a password that another device created. */
export function Credential({ label, value, testID }) {
  const { t } = useTranslation();

  return (
    <View style={styles.credential}>
      <Text color="textSecondary" variant="caption">
        {label}
      </Text>
      {value ? (
        <Text isLtr selectable style={styles.value} testID={testID} variant="heading">
          {formatCredential(value)}
        </Text>
      ) : (
        <Text variant="captionStrong">{t('online:invite.passwordUnavailable')}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  credential: { alignItems: 'flex-start' },
  value: { letterSpacing: 1.5 },
});
