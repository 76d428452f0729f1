import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { IconName } from '@/theme/icons';
import { CONTROL_HEIGHT, Radius, Spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';

/** The solid top bar. `action` is an element at its end edge, and `children` extend it into a hero. */
export function Header({ title, action, style, children, onBack }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [actionWidth, setActionWidth] = useState(TOUCH_TARGET_SIZE);

  return (
    <View
      style={[styles.header, { paddingHorizontal: Math.max(insets.left, insets.right), paddingTop: insets.top }, style]}
    >
      {!!(title || onBack || action) && (
        <View style={styles.bar}>
          {/* Matching the action's width centers the title. A long title takes that space back before it wraps. */}
          <View style={[styles.back, { width: actionWidth }]}>
            {onBack && (
              <IconButton
                isDirectional
                color="onHeader"
                icon={IconName.chevronLeft}
                label={t('common:back')}
                size={30}
                onPress={onBack}
              />
            )}
          </View>
          <View style={styles.title}>
            {!!title && (
              <Text isCentered color="onHeader" role="heading" variant="subheading">
                {title}
              </Text>
            )}
          </View>
          <View style={styles.action} onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)}>
            {action}
          </View>
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  header: {
    backgroundColor: theme.colors.header,
    borderBottomEndRadius: Radius.hero,
    borderBottomStartRadius: Radius.hero,
  },
  bar: { alignItems: 'center', flexDirection: 'row', minHeight: CONTROL_HEIGHT + Spacing.xs, paddingHorizontal: 6 },
  back: { flexShrink: 1000, minWidth: TOUCH_TARGET_SIZE },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: Spacing.xs },
  action: { minWidth: TOUCH_TARGET_SIZE },
}));
