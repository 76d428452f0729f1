import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { PLAN_TEXT_KEYS } from '@/components/subscription/planTextKeys';
import { PurchaseFailureNotice } from '@/components/subscription/PurchaseFailureNotice';
import { Text } from '@/components/Text';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';
import { Spacing } from '@/theme/layout';

export function PaywallActions({ paywall }) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  const { failure, pendingAction, selectedOffer } = paywall;

  return (
    <View style={styles.actions}>
      {!!failure && <PurchaseFailureNotice failure={failure} />}
      {!!selectedOffer && (
        <>
          <Text isCentered color="textSecondary" variant="small">
            {t(PLAN_TEXT_KEYS[selectedOffer.planId].terms, { price: selectedOffer.price })}
          </Text>
          <Button
            isDisabled={!paywall.canActivate}
            isLoading={pendingAction === 'activate'}
            title={t(PLAN_TEXT_KEYS[selectedOffer.planId].action)}
            onPress={paywall.activateSelectedPlan}
          />
        </>
      )}
      <View style={styles.links}>
        <Button
          isCompact
          isDisabled={!paywall.canRestore}
          isLoading={pendingAction === 'restore'}
          title={t('paywall:actions.restore')}
          variant="clear"
          onPress={paywall.restorePurchase}
        />
        <Button
          isCompact
          role="link"
          title={t('paywall:actions.terms')}
          variant="clear"
          onPress={() => openLegalPage('terms')}
        />
        <Button
          isCompact
          role="link"
          title={t('paywall:actions.privacy')}
          variant="clear"
          onPress={() => openLegalPage('privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: Spacing.md, marginTop: 'auto' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -Spacing.sm },
});
