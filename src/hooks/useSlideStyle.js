import { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useLanguage } from '@/i18n/useLanguage';
import { TRANSITION_DURATION_MS } from '@/theme/layout';

/** Slides a view toward the end edge by `offsetPercent` of its own width. With Reduce Motion, `withTiming` jumps. */
export function useSlideStyle(offsetPercent) {
  const { direction } = useLanguage();
  const translateX = `${direction === 'rtl' ? -offsetPercent : offsetPercent}%`;

  return useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(translateX, { duration: TRANSITION_DURATION_MS }) }],
  }));
}
