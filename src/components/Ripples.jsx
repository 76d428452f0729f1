import { makeStyles } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Radius } from '@/theme/layout';

const RING_STYLES = [
  { height: '28%', opacity: 0.4 },
  { height: '49%', opacity: 0.26 },
  { height: '70%', opacity: 0.15 },
  { height: '91%', opacity: 0.07 },
];

/** Decorative concentric rings around the middle of its `edge` ('start' or 'end'). Put it first in the hero. */
export function Ripples({ edge }) {
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <View style={[StyleSheet.absoluteFill, styles.container, { top: insets.top }]}>
      <View style={[styles.rings, edge === 'end' && styles.endRings]}>
        {RING_STYLES.map((ringStyle) => (
          <View key={ringStyle.height} style={[styles.ring, ringStyle]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  container: {
    borderBottomEndRadius: Radius.hero,
    borderBottomStartRadius: Radius.hero,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // Twice as wide as the hero, so that its center is on the hero's edge.
  rings: { alignItems: 'center', alignSelf: 'flex-end', height: '100%', justifyContent: 'center', width: '200%' },
  endRings: { alignSelf: 'flex-start' },
  ring: {
    aspectRatio: 1,
    borderColor: theme.colors.accent,
    borderRadius: Radius.pill,
    borderWidth: 1,
    position: 'absolute',
  },
}));
