import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Overlay } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { IconName } from '@/theme/icons';
import { FORM_MAX_WIDTH, Radius, Spacing } from '@/theme/layout';

/** A modal bottom sheet. Pass `isScrollable={false}` when `children` contain their own list. */
export function Sheet({ title, isVisible, isScrollable = true, children, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <Overlay isVisible={isVisible} label={title} position="bottom" onClose={onClose}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.titleRow}>
          <Text role="heading" style={styles.title} variant="subheading">
            {title}
          </Text>
          <IconButton color="textSecondary" icon={IconName.close} label={t('common:close')} onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.shrinkable]}>{children}</View>
        )}
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles((theme) => ({
  sheet: {
    backgroundColor: theme.colors.background,
    borderTopEndRadius: Radius.hero,
    borderTopStartRadius: Radius.hero,
    flexShrink: 1,
    maxHeight: '95%',
    maxWidth: FORM_MAX_WIDTH,
    width: '100%',
  },
  titleRow: { alignItems: 'center', flexDirection: 'row', padding: Spacing.sm, paddingTop: Spacing.md },
  title: { flex: 1, marginHorizontal: Spacing.md },
  content: { gap: Spacing.md, paddingBottom: Spacing.lg, paddingHorizontal: Spacing.lg },
  shrinkable: { flexShrink: 1 },
}));
