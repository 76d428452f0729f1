import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reanimated has the same hook, but importing it would add that library to the site's first load. */
export function useIsReduceMotionEnabled() {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => isReduced && setIsEnabled(true));
  }, []);

  return isEnabled;
}
