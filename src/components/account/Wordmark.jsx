import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { Spacing } from '@/theme/layout';

/** The logo with the name, in the same typeface and size in every language. */
export function Wordmark() {
  const { t } = useTranslation();

  return (
    <View style={styles.wordmark}>
      <Logo width={48} />
      <Text allowFontScaling={false} color="onHeader" lang="en" variant="label">
        {t('common:appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', flexDirection: 'row', gap: Spacing.md },
});
