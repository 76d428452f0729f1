import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { View } from 'react-native';
import { createAnimatedComponent, useAnimatedStyle } from 'react-native-reanimated';

import { getStimulusGeometry } from '@/components/viewer/stimulusGeometry';
import { StimulusShape } from '@/components/viewer/StimulusShape';
import { useStimulusFrame } from '@/components/viewer/useStimulusFrame';
import { DEFAULT_LOOK } from '@/look/look';

// Reanimated's default export would add FlatList and its other components to the site's bundle.
const AnimatedView = createAnimatedComponent(View);

/** The light of `session`. It fills its parent and moves by `translateX`, which right-to-left layouts do not mirror. */
export function Stimulus({ session, look = DEFAULT_LOOK }) {
  const styles = useStyles();
  const [container, setContainer] = useState({ width: 0, height: 0 });
  const { width, height, amplitude } = getStimulusGeometry(look, container);
  const frame = useStimulusFrame(session);

  const movingStyle = useAnimatedStyle(() => ({
    opacity: frame.get().opacity,
    transform: [{ translateX: frame.get().position * amplitude }],
  }));

  const fadeOutStyle = useAnimatedStyle(() => ({
    opacity: 1 - frame.get().opacity,
    transform: [{ translateX: frame.get().fadeOutPosition * amplitude }],
  }));

  const shape = <StimulusShape height={height} look={look} width={width} />;

  return (
    <View style={styles.container} testID="stimulus-track" onLayout={(event) => setContainer(event.nativeEvent.layout)}>
      <AnimatedView style={[styles.layer, fadeOutStyle]}>{shape}</AnimatedView>
      <AnimatedView style={[styles.layer, movingStyle]} testID="stimulus">
        {shape}
      </AnimatedView>
    </View>
  );
}

const useStyles = makeStyles({
  container: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  layer: { position: 'absolute' },
});
