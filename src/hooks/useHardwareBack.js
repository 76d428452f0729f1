import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` instead of navigating when Android's back button or gesture is used. */
export function useHardwareBack(onBack, { isEnabled = true } = {}) {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) {
      return undefined;
    }

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();

      return true;
    });

    return () => subscription.remove();
  }, [isEnabled]);
}
