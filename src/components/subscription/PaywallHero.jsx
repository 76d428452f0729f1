import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { IconName } from '@/theme/icons';
import { FORM_MAX_WIDTH, Spacing } from '@/theme/layout';

const BENEFIT_KEYS = ['paywall:benefits.sessions', 'paywall:benefits.clients', 'paywall:benefits.presets'];

export function PaywallHero({ onClose }) {
  const { t } = useTranslation();

  return (
    <Header>
      <View style={styles.hero}>
        <IconButton
          color="onHeader"
          icon={IconName.close}
          label={t('common:close')}
          style={styles.close}
          onPress={onClose}
        />
        <Text color="onHeader" role="heading" style={styles.title} variant="title">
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
    </Header>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignSelf: 'center',
    gap: Spacing.sm,
    maxWidth: FORM_MAX_WIDTH + 2 * Spacing.lg,
    padding: Spacing.xl,
    paddingTop: Spacing.xs,
    width: '100%',
  },
  close: { marginBottom: -Spacing.xs, marginStart: -Spacing.md },
  title: { marginBottom: Spacing.xs },
  benefit: { alignItems: 'center', flexDirection: 'row', gap: Spacing.sm },
  benefitText: { flexShrink: 1 },
});
