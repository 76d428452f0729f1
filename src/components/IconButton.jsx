import { makeStyles } from '@rneui/themed';

import { Radius, TOUCH_TARGET_SIZE } from '@/theme/layout';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color = 'primary', size, isTinted, isDirectional, style, ...props }) {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} style={[styles.button, isTinted && styles.tinted, style]} {...props}>
      <Icon color={color} isDirectional={isDirectional} name={icon} size={size} />
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  button: {
    alignItems: 'center',
    borderRadius: Radius.pill,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
  },
  tinted: { backgroundColor: theme.colors.primaryTint },
}));
