import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PLAN_TEXT_KEYS } from '@/components/subscription/planTextKeys';
import { Text } from '@/components/Text';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { IconName } from '@/theme/icons';
import { Spacing } from '@/theme/layout';

const BORDER_WIDTH = 2;

export function OfferCard({ offer, isSelected, isDisabled, onPress }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const styles = useStyles();
  const textKeys = PLAN_TEXT_KEYS[offer.planId];

  return (
    <Card
      aria-checked={isSelected}
      isDisabled={isDisabled}
      role="radio"
      style={[styles.card, isShortWindow && styles.shortCard, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Icon
        color={isSelected ? 'primary' : 'textSecondary'}
        name={isSelected ? IconName.checkCircle : IconName.circleOutline}
      />
      <View style={styles.details}>
        <View style={styles.labels}>
          <Text variant="label">{t(textKeys.title)}</Text>
          <Text color="textSecondary" variant="caption">
            {t(textKeys.description)}
          </Text>
        </View>
        <Text variant="subheading">{offer.price ?? t('paywall:plans.free')}</Text>
      </View>
    </Card>
  );
}

const useStyles = makeStyles((theme) => ({
  card: {
    alignItems: 'center',
    borderColor: theme.colors.surface,
    borderWidth: BORDER_WIDTH,
    flexDirection: 'row',
    gap: Spacing.md,
    padding: Spacing.lg - BORDER_WIDTH,
  },
  shortCard: { paddingVertical: Spacing.sm },
  selected: { borderColor: theme.colors.primary },
  // A price that does not fit beside the labels moves below them.
  details: { alignItems: 'center', columnGap: Spacing.md, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  labels: { flexBasis: 140, flexGrow: 1, flexShrink: 1 },
}));
