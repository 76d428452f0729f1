import NativeSlider from '@react-native-community/slider';
import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';

import { DirectionView } from '@/i18n/DirectionView';
import { useLanguage } from '@/i18n/useLanguage';
import { Radius, TOUCH_TARGET_SIZE } from '@/theme/layout';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const THUMB_SIZE = 26;

/** An integer slider. The wrapper is the accessible element: the library's has no value or focus in a browser. */
export function Slider({ label, min, max, value, onChange }) {
  const { theme } = useTheme();
  const { direction } = useLanguage();

  const changeValue = (nextValue) => {
    if (nextValue !== value && nextValue >= min && nextValue <= max) {
      onChange(nextValue);
    }
  };

  const handleKeyDown = (event) => {
    const rightStep = direction === 'rtl' ? -1 : 1;
    // Home and End are left out, so that one key cannot jump to full volume.
    const valuesByKey = {
      ArrowDown: value - 1,
      ArrowLeft: value - rightStep,
      ArrowRight: value + rightStep,
      ArrowUp: value + 1,
    };

    if (event.nativeEvent.key in valuesByKey) {
      event.preventDefault();
      changeValue(valuesByKey[event.nativeEvent.key]);
    }
  };

  return (
    <DirectionView
      accessible
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      // iOS derives no adjustable trait from role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemax={max}
      aria-valuemin={min}
      aria-valuenow={value}
      aria-valuetext={String(value)}
      direction="ltr"
      style={styles.container}
      tabIndex={0}
      onAccessibilityAction={({ nativeEvent }) =>
        changeValue(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onKeyDown={handleKeyDown}
    >
      <View aria-hidden>
        {/* In a browser, `inverted` mirrors only the pointer position and `dir` mirrors the drawing. */}
        <NativeSlider
          key={direction}
          dir={direction}
          inverted={direction === 'rtl'}
          maximumTrackTintColor={theme.colors.primaryTint}
          maximumValue={max}
          minimumTrackTintColor={theme.colors.primary}
          minimumValue={min}
          step={1}
          thumbSize={THUMB_SIZE}
          thumbStyle={styles.thumb}
          thumbTintColor={theme.colors.primary}
          trackHeight={6}
          value={value}
          onValueChange={changeValue}
        />
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: Radius.control, flex: 1, height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  thumb: {
    borderRadius: Radius.pill,
    height: THUMB_SIZE,
    marginHorizontal: -2,
    marginVertical: (TOUCH_TARGET_SIZE - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
  },
});
