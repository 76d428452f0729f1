// react-native-web has no font scale. This adds a phone's: `fontScale`, `allowFontScaling` and `maxFontSizeMultiplier`.
// Libraries import this file too, and Vite's dependency optimizer cannot bundle a .jsx file into them.
import { createElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions as useUnscaledWindowDimensions,
  Text as WebText,
  TextInput as WebTextInput,
} from 'react-native-web';

import { getFontScale } from './fontScale';

const FONT_SCALE = getFontScale();

function withFontScale(Component) {
  return function ScaledComponent({ allowFontScaling = true, maxFontSizeMultiplier = Infinity, style, ...props }) {
    const multiplier = allowFontScaling ? Math.min(FONT_SCALE, maxFontSizeMultiplier) : 1;
    const { fontSize, lineHeight } = StyleSheet.flatten(style);
    const scaledStyle = {
      fontSize: fontSize && fontSize * multiplier,
      lineHeight: lineHeight && lineHeight * multiplier,
    };

    return createElement(Component, { ...props, style: multiplier === 1 ? style : [style, scaledStyle] });
  };
}

export * from 'react-native-web';

export const Text = withFontScale(WebText);
export const TextInput = withFontScale(WebTextInput);

// React Navigation reads it to dismiss the keyboard.
TextInput.State = WebTextInput.State;

export function useWindowDimensions() {
  return { ...useUnscaledWindowDimensions(), fontScale: FONT_SCALE };
}
