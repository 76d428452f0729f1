import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { IconName } from '@/theme/icons';
import { Spacing } from '@/theme/layout';

import { STORED_RECORDS } from './legalContent';

export function StoredRecordList() {
  const { t } = useTranslation();

  return (
    <View role="list" style={styles.list}>
      {STORED_RECORDS.map(({ titleKey, textKey, retentionKey }) => (
        <Card key={titleKey} role="listitem" style={styles.record}>
          <Text aria-level={3} role="heading" variant="label">
            {t(titleKey)}
          </Text>
          <Text color="textSecondary">{t(textKey)}</Text>
          <Chip icon={IconName.clockOutline} label={t(retentionKey)} style={styles.retention} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.md, marginTop: Spacing.xs },
  record: { flexBasis: 260, flexGrow: 1, gap: Spacing.sm },
  retention: { alignSelf: 'flex-start', marginTop: 'auto' },
});
