import { View } from 'react-native';
import { createAnimatedComponent, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useLanguage } from '@/i18n/useLanguage';
import { TRANSITION_DURATION_MS } from '@/theme/layout';

// Reanimated's default export would add FlatList to the site's bundle.
const AnimatedView = createAnimatedComponent(View);

/** Slides toward the end edge by `offsetPercent` of its own width. With Reduce Motion, `withTiming` jumps there. */
export function SlidingView({ offsetPercent, style }) {
  const { direction } = useLanguage();
  const translateX = `${direction === 'rtl' ? -offsetPercent : offsetPercent}%`;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(translateX, { duration: TRANSITION_DURATION_MS }) }],
  }));

  return <AnimatedView style={[style, slideStyle]} />;
}
