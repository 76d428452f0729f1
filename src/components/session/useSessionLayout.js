import { useWindowDimensions } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';

const TABLET_MIN_WIDTH = 700;
// Larger text does not fit inside the progress ring.
const RING_MAX_FONT_SCALE = 1.2;

/** `isCompact` collapses the hero to one row. `isSplit` puts the hero and Stop beside the controls. */
export function useSessionLayout() {
  const { fontScale, height, width } = useWindowDimensions();
  const isShort = useIsShortWindow();
  const isTablet = !isShort && width >= TABLET_MIN_WIDTH;

  return {
    isCompact: isShort || (!isTablet && fontScale > RING_MAX_FONT_SCALE),
    isSplit: isShort && width > height,
    isTablet,
  };
}
