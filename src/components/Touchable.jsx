import { Pressable, StyleSheet } from 'react-native';

import { DISABLED_OPACITY } from '@/theme/layout';

const TOGGLE_ROLES = ['checkbox', 'radio', 'switch'];

/** The base of every pressable control: one disabled look, and a pressed look that `pressedStyle` replaces. */
export function Touchable({
  role = 'button',
  isDisabled = false,
  style,
  pressedStyle = styles.pressed,
  onPress,
  ...props
}) {
  // In a browser, Pressable handles Space only for the button role.
  const handleKeyDown = (event) => {
    if (event.nativeEvent.key === ' ' && TOGGLE_ROLES.includes(role) && !isDisabled) {
      event.preventDefault();
      onPress();
    }
  };

  return (
    <Pressable
      disabled={isDisabled}
      role={role}
      style={({ pressed }) => [style, pressed && pressedStyle, isDisabled && styles.disabled]}
      onKeyDown={handleKeyDown}
      onPress={onPress}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  disabled: { opacity: DISABLED_OPACITY },
});
