import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import { IconName } from '@/theme/icons';
import { Spacing } from '@/theme/layout';

export function JoinCodeCard({ joinCode }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <IconCircle icon={IconName.linkVariant} size={52} />
      <View style={styles.text}>
        <Text color="textSecondary" variant="caption">
          {t('client:join.linkCode')}
        </Text>
        <Text isLtr maxFontSizeMultiplier={1.1} style={styles.code} variant="heading">
          {joinCode}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = makeStyles({
  card: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.lg },
  text: { alignItems: 'flex-start', flexShrink: 1 },
  code: { letterSpacing: 2 },
});
