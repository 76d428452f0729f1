import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { Radius, Spacing } from '@/theme/layout';

/** With `onPress` the whole card is a button. */
export function Card({ style, ...props }) {
  const styles = useStyles();

  if (props.onPress) {
    return <Touchable pressedStyle={styles.pressed} style={[styles.card, style]} {...props} />;
  }

  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = makeStyles((theme) => ({
  card: {
    backgroundColor: theme.colors.surface,
    borderRadius: Radius.card,
    boxShadow: `0 1px 2px ${theme.colors.shadow}`,
    padding: Spacing.lg,
  },
  pressed: { backgroundColor: theme.colors.primaryTint },
}));
