import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Ripples } from '@/components/Ripples';
import { Text } from '@/components/Text';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { IconName } from '@/theme/icons';
import { FORM_MAX_WIDTH, Spacing } from '@/theme/layout';

const BENEFIT_KEYS = ['paywall:benefits.sessions', 'paywall:benefits.clients', 'paywall:benefits.presets'];

export function PaywallHero({ onClose }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();

  return (
    <>
      <Ripples edge="end" />
      <View style={styles.hero}>
        <IconButton
          color="onHeader"
          icon={IconName.close}
          label={t('common:close')}
          style={styles.close}
          onPress={onClose}
        />
        <Text color="onHeader" role="heading" style={styles.title} variant={isShortWindow ? 'heading' : 'title'}>
          {t('paywall:title')}
        </Text>
        {BENEFIT_KEYS.map((benefitKey) => (
          <View key={benefitKey} style={styles.benefit}>
            <Icon color="accent" name={IconName.check} size={20} />
            <Text color="onHeader" style={styles.benefitText}>
              {t(benefitKey)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: Spacing.sm,
    maxWidth: FORM_MAX_WIDTH + 2 * Spacing.xl,
    padding: Spacing.xl,
    paddingTop: Spacing.xs,
    width: '100%',
  },
  close: { marginBottom: -Spacing.xs, marginStart: -Spacing.md },
  title: { marginBottom: Spacing.xs, marginTop: 'auto' },
  benefit: { alignItems: 'center', flexDirection: 'row', gap: Spacing.sm },
  benefitText: { flexShrink: 1 },
});
