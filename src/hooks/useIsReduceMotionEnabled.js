import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createSnapshotStore } from '@/utils/snapshotStore';

const store = createSnapshotStore({ isEnabled: false });
const setIsEnabled = (isEnabled) => store.setSnapshot({ isEnabled });

// Read at launch, so that a first render has the value. In a browser, a Modal whose animation is removed while it
// opens never traps focus.
AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);

/** Reanimated has such a hook too, but importing it would add that library to the site's first load. */
export function useIsReduceMotionEnabled() {
  return useSyncExternalStore(store.subscribe, store.getSnapshot).isEnabled;
}
