import { useTheme } from '@rneui/themed';
import { memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconSetContext } from '@/components/IconSetContext';
import { useLanguage } from '@/i18n/useLanguage';

/** A decorative icon. `name` is an `IconName`, `color` is a token name, and `isDirectional` mirrors it in Arabic. */
export const Icon = memo(function Icon({ name, size = 24, color = 'text', isDirectional }) {
  const IconSet = useContext(IconSetContext);
  const { theme } = useTheme();
  const { direction } = useLanguage();

  return (
    <View aria-hidden style={[{ width: size }, isDirectional && direction === 'rtl' && styles.mirrored]}>
      <IconSet color={theme.colors[color]} name={name} size={size} />
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
