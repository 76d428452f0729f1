import { makeStyles } from '@rneui/themed';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Radius, TOUCH_TARGET_SIZE } from '@/theme/layout';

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
