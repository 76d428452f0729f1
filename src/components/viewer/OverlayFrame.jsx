import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Spacing } from '@/theme/layout';

// The lowest opacity at which the text color keeps a contrast of 4.5 on both viewer backgrounds.
export const DIMMED_STYLE = { opacity: 0.65 };

const PREVIEW_STYLE = { flex: 1, padding: Spacing.sm, paddingTop: 0 };

/** Fills a `ViewerCanvas` and keeps `children` inside the safe area, which a preview card does not reach. */
export function OverlayFrame({ isPreview, children }) {
  const insets = useSafeAreaInsets();

  const safeAreaStyle = {
    flex: 1,
    paddingBottom: Math.max(insets.bottom, Spacing.lg),
    paddingHorizontal: Math.max(insets.left, insets.right, Spacing.lg),
    paddingTop: Math.max(insets.top, Spacing.sm),
  };

  return <View style={isPreview ? PREVIEW_STYLE : safeAreaStyle}>{children}</View>;
}
