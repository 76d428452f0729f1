import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Spacing } from '@/theme/layout';

import deployment from '../../deployment.json';
import { LEGAL_PAGES } from './legalContent';
import { LegalSection } from './LegalSection';
import { StoredRecordList } from './StoredRecordList';

/** @param {{ page: 'privacy' | 'terms' | 'deleteAccount' }} props */
export function LegalPage({ page }) {
  const { t } = useTranslation();
  const { titleKey, summaryKey, sections } = LEGAL_PAGES[page];

  return (
    <View role="article" style={styles.article}>
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t(titleKey)}
        </Text>
        <Text color="textSecondary">{t(summaryKey)}</Text>
      </View>
      {page === 'privacy' && (
        <LegalSection title={t('legal:privacy.storedTitle')}>
          <StoredRecordList />
        </LegalSection>
      )}
      {sections.map((section) => (
        <LegalSection key={section.titleKey} title={t(section.titleKey)}>
          <Text>{t(section.textKey)}</Text>
        </LegalSection>
      ))}
      <LegalSection title={t('legal:contact.title')}>
        <Text>{t('legal:contact.text')}</Text>
        <Text isLtr color="primary" href={`mailto:${deployment.supportEmail}`} style={styles.link} variant="label">
          {deployment.supportEmail}
        </Text>
      </LegalSection>
    </View>
  );
}

const styles = StyleSheet.create({
  article: { gap: Spacing.xxl, paddingVertical: Spacing.lg },
  introduction: { gap: Spacing.md },
  link: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: Spacing.md, textDecorationLine: 'underline' },
});
