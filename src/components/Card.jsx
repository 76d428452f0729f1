import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Radius, Spacing } from '@/theme/layout';

import { Touchable } from './Touchable';

/** With `onPress` the whole card is a button. `isList` removes the padding, for `ListRow` children. */
export function Card({ isList, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;

  return <Container style={[styles.card, !isList && styles.padded, style]} {...props} />;
}

const useStyles = makeStyles((theme) => ({
  card: {
    backgroundColor: theme.colors.surface,
    borderRadius: Radius.card,
    boxShadow: `0 1px 2px ${theme.colors.shadow}`,
  },
  padded: { padding: Spacing.lg },
}));
