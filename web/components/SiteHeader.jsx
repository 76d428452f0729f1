import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Wordmark } from '@/components/account/Wordmark';
import { Header } from '@/components/Header';
import { LanguagePicker } from '@/components/LanguagePicker';
import { Touchable } from '@/components/Touchable';
import { useLanguage } from '@/i18n/useLanguage';
import { Spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';

import { changeSiteLanguage } from '../language';
import { PATHS } from '../paths';

export function SiteHeader() {
  const language = useLanguage();
  const styles = useStyles();

  return (
    <Header>
      <View style={styles.bar}>
        <Touchable href={PATHS.tool} role="link" style={styles.homeLink}>
          <Wordmark />
        </Touchable>
        <LanguagePicker value={language.code} onChange={changeSiteLanguage} />
      </View>
    </Header>
  );
}

const useStyles = makeStyles({
  bar: {
    alignItems: 'center',
    columnGap: Spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm,
  },
  homeLink: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
});
