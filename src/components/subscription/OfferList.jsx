import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Spinner } from '@/components/Spinner';
import { OfferCard } from '@/components/subscription/OfferCard';
import { Text } from '@/components/Text';
import { IconName } from '@/theme/icons';
import { Spacing } from '@/theme/layout';

export function OfferList({ paywall }) {
  const { t } = useTranslation();

  return (
    <View style={styles.list}>
      {paywall.offers.length > 0 && (
        <View aria-label={t('paywall:plans.label')} role="radiogroup" style={styles.list}>
          {paywall.offers.map((offer) => (
            <OfferCard
              key={offer.planId}
              isDisabled={!!paywall.pendingAction}
              isSelected={offer === paywall.selectedOffer}
              offer={offer}
              onPress={() => paywall.selectPlan(offer.planId)}
            />
          ))}
        </View>
      )}
      {paywall.isLoadingOffers && (
        <Card style={styles.placeholder}>
          <Spinner aria-hidden size="small" />
          <Text color="textSecondary" role="status" variant="caption">
            {t('paywall:plans.loading')}
          </Text>
        </Card>
      )}
      {paywall.isStoreUnavailable && (
        <Notice icon={IconName.storeOffOutline} message={t('errors:api.storeUnavailable')} variant="warning">
          <Button isCompact title={t('common:retry')} variant="surface" onPress={paywall.reloadOffers} />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: Spacing.md },
  // As high as the two offers that replace it.
  placeholder: { alignItems: 'center', gap: Spacing.sm, justifyContent: 'center', minHeight: 160 },
});
