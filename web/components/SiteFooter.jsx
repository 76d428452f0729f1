import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';

import { PATHS } from '../paths';

const LABEL_KEYS = {
  [PATHS.privacy]: 'site:links.privacy',
  [PATHS.terms]: 'site:links.terms',
  [PATHS.deleteAccount]: 'site:links.deleteAccount',
};

export function SiteFooter({ paths = Object.keys(LABEL_KEYS) }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="navigation" style={styles.footer}>
      {paths.map((path) => (
        <Touchable key={path} href={path} role="link" style={styles.link}>
          <Text color="textSecondary" style={styles.label} variant="caption">
            {t(LABEL_KEYS[path])}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles({
  footer: {
    columnGap: Spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: 'auto',
  },
  link: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  label: { textDecorationLine: 'underline' },
});
