import { useTheme } from '@rneui/themed';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLanguage } from '@/i18n/useLanguage';

/** A decorative icon. `path` comes from `@mdi/js`, `color` is a token name, and `isDirectional` mirrors it in Arabic. */
export const Icon = memo(function Icon({ path, size = 24, color = 'text', isDirectional }) {
  const { theme } = useTheme();
  const { direction } = useLanguage();

  return (
    <View aria-hidden style={isDirectional && direction === 'rtl' && styles.mirrored}>
      <Svg height={size} viewBox="0 0 24 24" width={size}>
        <Path d={path} fill={theme.colors[color]} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
