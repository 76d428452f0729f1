import { DeviceEventEmitter } from 'react-native';
import { PlaybackNotificationManager } from 'react-native-audio-api';

// iOS enables all controls but `stop` by default. Headsets send `pause`, and Android 13+ draws no button for `stop`.
const IS_ENABLED_BY_CONTROL = {
  pause: true,
  stop: true,
  play: false,
  nextTrack: false,
  previousTrack: false,
  skipForward: false,
  skipBackward: false,
  seekTo: false,
};
const STOP_EVENTS = ['playbackNotificationPause', 'playbackNotificationStop', 'playbackNotificationDismissed'];

let pendingUpdate = Promise.resolve();

// iOS runs these calls on a concurrent queue without a lock, and any call that follows hide() shows the controls again.
function enqueueUpdate(update) {
  pendingUpdate = pendingUpdate.then(update).catch((error) => console.warn('Lock screen update failed:', error));
}

async function configureControls() {
  for (const [control, isEnabled] of Object.entries(IS_ENABLED_BY_CONTROL)) {
    await PlaybackNotificationManager.enableControl(control, isEnabled);
  }
}

/**
 * Media controls that can only stop. They appear with the first setIsPlaying() and stay until release(); on Android
 * the foreground service runs for as long.
 */
export function createLockScreenControls({ title, onStop }) {
  const subscriptions = [
    ...STOP_EVENTS.map((eventName) => PlaybackNotificationManager.addEventListener(eventName, () => onStop())),
    // Emitted by NotificationActionReceiver.kt, on Android 12 and earlier.
    DeviceEventEmitter.addListener('notificationStopPressed', () => onStop()),
  ];
  let isVisible = false;

  return {
    setIsPlaying(isPlaying) {
      // Android reads `state`; iOS reads only `speed`.
      const playback = isPlaying ? { state: 'playing', speed: 1 } : { state: 'paused', speed: 0 };

      enqueueUpdate(() => PlaybackNotificationManager.show({ title, ...playback }));

      if (!isVisible) {
        isVisible = true;
        enqueueUpdate(configureControls);
      }
    },

    release() {
      subscriptions.forEach((subscription) => subscription.remove());

      // On iOS hide() rejects if nothing was shown.
      if (isVisible) {
        isVisible = false;
        enqueueUpdate(() => PlaybackNotificationManager.hide());
      }
    },
  };
}
