import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Radius } from '@/theme/layout';

/** A tinted circle around `icon`, or around `children` such as initials. */
export function IconCircle({ icon, size = 44, children }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.circle, { height: size, width: size }]}>
      {children ?? <Icon color="primary" name={icon} size={size / 2} />}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  circle: {
    alignItems: 'center',
    backgroundColor: theme.colors.primaryTint,
    borderRadius: Radius.pill,
    justifyContent: 'center',
  },
}));
