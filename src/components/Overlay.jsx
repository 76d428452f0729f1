import { makeStyles } from '@rneui/themed';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsReduceMotionEnabled } from '@/hooks/useIsReduceMotionEnabled';
import { LanguageRoot } from '@/i18n/LanguageRoot';
import { Spacing } from '@/theme/layout';

/** A modal layer with its content at `position` ('center' or 'bottom'). The backdrop, Back and Escape close it. */
export function Overlay({ label, position, isVisible, children, onClose }) {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <Modal
      navigationBarTranslucent
      statusBarTranslucent
      transparent
      animationType={isReduceMotionEnabled ? 'none' : 'fade'}
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      visible={isVisible}
      onRequestClose={onClose}
    >
      <LanguageRoot>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, styles[position], { paddingTop: insets.top + Spacing.xl }]}
          onAccessibilityEscape={onClose}
        >
          <View style={StyleSheet.absoluteFill} onResponderRelease={onClose} onStartShouldSetResponder={() => true} />
          {children}
        </KeyboardAvoidingView>
      </LanguageRoot>
    </Modal>
  );
}

const useStyles = makeStyles((theme) => ({
  backdrop: { alignItems: 'center', backgroundColor: theme.colors.backdrop, flex: 1 },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
}));
