import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { Spacing } from '@/theme/layout';

const TABLET_MIN_WIDTH = 700;
const SHORT_PREVIEW_HEIGHT = 32;
// Larger text does not fit inside a phone's progress ring.
const RING_MAX_FONT_SCALE = 1.2;

function getTabletSizes(windowHeight) {
  return {
    ringSize: Math.round((windowHeight - 240) / 3),
    runButtonHeight: Math.round(windowHeight / 7.5),
    previewHeight: Math.round(windowHeight / 12),
  };
}

/**
 * `isCompact` collapses the hero to one row, and `isSplit` puts the hero and Stop beside the controls. Where a size
 * is undefined, its component uses its default.
 */
export function useSessionLayout() {
  const { fontScale, height, width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  const isTablet = !isShort && width >= TABLET_MIN_WIDTH;
  const isSplit = isShort && width > height;
  const sideInset = Math.max(insets.left, insets.right);
  const safeWidth = width - 2 * sideInset;

  return {
    heroWidth: isSplit ? safeWidth / 2 - Spacing.lg : safeWidth,
    isCompact: isShort || (!isTablet && fontScale > RING_MAX_FONT_SCALE),
    isSplit,
    sideInset,
    ...(isShort && { previewHeight: SHORT_PREVIEW_HEIGHT }),
    ...(isTablet && getTabletSizes(height)),
  };
}
