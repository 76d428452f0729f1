import { makeStyles } from '@rneui/themed';
import { useEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/Notice';
import { FORM_MAX_WIDTH, Radius, Spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { hideToast, toastStore } from '@/toast/showToast';

const SUCCESS_DURATION_MS = 2500;
const DEFAULT_DURATION_MS = 6000;

/** Toasts appear at the top and ignore touches, so that they never cover or block Stop. */
export function ToastHost() {
  const { toast } = useSyncExternalStore(toastStore.subscribe, toastStore.getSnapshot);
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  useEffect(() => hideToast, []);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(hideToast, toast.variant === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS);

      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }

  return (
    <View style={[styles.host, { top: insets.top + Spacing.xs }]}>
      <Notice isAnnounced message={toast.message} style={styles.toast} variant={toast.variant} />
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  host: {
    alignItems: 'center',
    paddingHorizontal: TOUCH_TARGET_SIZE + Spacing.sm,
    pointerEvents: 'none',
    position: 'absolute',
    width: '100%',
  },
  toast: { borderRadius: Radius.hero, boxShadow: `0 4px 16px ${theme.colors.shadow}`, maxWidth: FORM_MAX_WIDTH },
}));
