import { View } from 'react-native';

/** Lays its children out in `direction` ('ltr' or 'rtl'). Phones read the style, browsers the `dir` prop. */
export function DirectionView({ direction, style, ...props }) {
  return <View dir={direction} style={[{ direction }, style]} {...props} />;
}
