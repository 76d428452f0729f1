import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Stimulus } from '@/components/viewer/Stimulus';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { VIEWER_BACKGROUNDS } from '@/theme/colors';

/** The stimulus on the background of `look`. `children` are drawn above it, in the theme of that background. */
export function ViewerCanvas({ session, look, isStimulusVisible, isPreview, children }) {
  const insets = useSafeAreaInsets();
  // Equal on both sides, so that a notch neither hides the stimulus nor shifts its center.
  const paddingHorizontal = isPreview ? 0 : Math.max(insets.left, insets.right);

  return (
    <AppThemeProvider mode={look.background}>
      <View style={[styles.canvas, { backgroundColor: VIEWER_BACKGROUNDS[look.background] }]} testID="viewer-canvas">
        <View style={[StyleSheet.absoluteFill, { paddingHorizontal }, !isStimulusVisible && styles.hidden]}>
          <Stimulus look={look} session={session} />
        </View>
        {children}
      </View>
    </AppThemeProvider>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 }, hidden: { opacity: 0 } });
