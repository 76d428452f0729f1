import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Tells a therapist or viewer session whether the app is in the background. `session` may be null. */
export function useBackgroundSync(session) {
  useEffect(() => {
    const reportAppState = (appState) => session?.setIsInBackground(appState === 'background');
    const subscription = AppState.addEventListener('change', reportAppState);

    reportAppState(AppState.currentState);

    return () => subscription.remove();
  }, [session]);
}
