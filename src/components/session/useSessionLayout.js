import { useWindowDimensions } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';

const TABLET_MIN_WIDTH = 700;
const NARROW_HERO_MAX_WIDTH = 359;
// Larger text does not fit inside a phone's progress ring.
const RING_MAX_FONT_SCALE = 1.2;

function getTabletSizes(windowHeight) {
  return {
    ringSize: Math.round((windowHeight - 200) / 3),
    runButtonHeight: Math.round(windowHeight / 7.5),
    previewHeight: Math.round(windowHeight / 12),
  };
}

/**
 * `isCompact` collapses the hero to one row, and `isSplit` puts the hero and Stop beside the controls. The sizes are
 * undefined on a phone, where each component uses its default.
 */
export function useSessionLayout() {
  const { fontScale, height, width } = useWindowDimensions();
  const isShort = useIsShortWindow();
  const isTablet = !isShort && width >= TABLET_MIN_WIDTH;
  const isSplit = isShort && width > height;

  return {
    isCompact: isShort || (!isTablet && fontScale > RING_MAX_FONT_SCALE),
    isHeroNarrow: (isSplit ? width / 2 : width) <= NARROW_HERO_MAX_WIDTH,
    isSplit,
    ...(isTablet && getTabletSizes(height)),
  };
}
