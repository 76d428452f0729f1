import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfessionalUseNotice } from '@/components/account/ProfessionalUseNotice';
import { Button } from '@/components/Button';
import { BrandHero } from '@/components/client/BrandHero';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Spacing } from '@/theme/layout';

import { SiteFooter } from '../components/SiteFooter';
import { changeSiteLanguage } from '../language';
import { PATHS } from '../paths';

/** The start page: the professional-use notice in front of the free tool. */
export function ToolNotice({ onAccept }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Screen
      hero={
        <BrandHero subtitle={t('common:tagline')} title={t('common:appName')} onLanguageChange={changeSiteLanguage} />
      }
    >
      <View style={styles.introduction}>
        <Text isCentered aria-level={2} role="heading" variant="heading">
          {t('site:tool.title')}
        </Text>
        <Text isCentered color="textSecondary">
          {t('site:tool.description')}
        </Text>
      </View>
      <ProfessionalUseNotice />
      <Button title={t('site:tool.open')} onPress={onAccept} />
      <Button href={PATHS.join} role="link" title={t('site:tool.join')} variant="outline" />
      <SiteFooter />
    </Screen>
  );
}

const useStyles = makeStyles({ introduction: { gap: Spacing.sm, marginBottom: Spacing.sm, marginTop: Spacing.lg } });
