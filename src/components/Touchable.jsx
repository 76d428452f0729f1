import { Pressable, StyleSheet } from 'react-native';

const TOGGLE_ROLES = ['checkbox', 'radio', 'switch'];

/** The base of every pressable control: one pressed look and one disabled look. */
export function Touchable({ role = 'button', isDisabled = false, style, onPress, ...props }) {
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
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      onKeyDown={handleKeyDown}
      onPress={onPress}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
