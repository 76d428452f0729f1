import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { SlidingView } from '@/components/SlidingView';
import { Touchable } from '@/components/Touchable';
import { Radius, TOUCH_TARGET_SIZE } from '@/theme/layout';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

/** `label` is the accessible name; the caller shows the visible one. */
export function Switch({ label, value, onChange, ...props }) {
  const styles = useStyles();

  return (
    <Touchable
      aria-checked={value}
      aria-label={label}
      role="switch"
      style={styles.touchTarget}
      onPress={() => onChange(!value)}
      {...props}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <SlidingView offsetPercent={value ? (100 * THUMB_TRAVEL) / THUMB_SIZE : 0} style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  touchTarget: { borderRadius: Radius.pill, height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: { backgroundColor: theme.colors.controlBorder, borderRadius: Radius.pill, padding: 3, width: 50 },
  checkedTrack: { backgroundColor: theme.colors.primary },
  thumb: { backgroundColor: theme.colors.onPrimary, borderRadius: Radius.pill, height: THUMB_SIZE, width: THUMB_SIZE },
}));
