import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';

// At a larger scale, a session time of an hour wraps on the narrowest phone.
const MAX_FONT_SCALE = 1.15;

/** One value of the hero with its label. Screen readers read it as one element, and only on request. */
export function Counter({
  label,
  value,
  detail,
  valueVariant,
  captionVariant,
  isLabelFirst,
  style,
  valueStyle,
  testID,
}) {
  const textProps = { isCentered: true, isTabular: true, maxFontSizeMultiplier: MAX_FONT_SCALE };
  const captionProps = { ...textProps, color: 'onHeaderSecondary', variant: captionVariant };

  return (
    <View accessible style={[styles.counter, style]}>
      {isLabelFirst && <Text {...captionProps}>{label}</Text>}
      <Text
        {...textProps}
        isLtr
        allowFontScaling={!valueStyle}
        color="onHeader"
        style={valueStyle}
        testID={testID}
        variant={valueVariant}
      >
        {value}
      </Text>
      {!isLabelFirst && <Text {...captionProps}>{label}</Text>}
      {!!detail && <Text {...captionProps}>{detail}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ counter: { alignItems: 'center' } });
