// A fake of react-native-audio-api's `AudioAPIModule`, written from the library's Objective-C and Kotlin source.

const IOS_DEFAULT_CONTROLS = ['play', 'pause', 'nextTrack', 'previousTrack', 'skipForward', 'skipBackward', 'seekTo'];

export function createFakeAudioApiModule(platform) {
  const isIos = platform === 'ios';
  let lastSubscriptionId = 0;

  return {
    subscriptions: new Map(),
    sessionOptions: { category: 'playback', options: [] },
    isSessionActive: false,
    /** On Android this means that the app holds the audio focus. */
    isObservingInterruptions: false,
    /** `{ title, isPlaying, controls }` while the lock screen shows the app. */
    notification: null,

    install: () => true,
    setAudioSessionOptions(category, _mode, options) {
      this.sessionOptions = { category, options };
    },
    async setAudioSessionActivity(isActive) {
      this.isSessionActive = isActive;
    },
    observeAudioInterruptions(_focusType, isEnabled) {
      this.isObservingInterruptions = isEnabled;
    },

    // enableControl() arrives here too, so it also shows a hidden notification.
    async showNotification(_type, _key, { control, enabled, speed, state, title }) {
      this.notification ??= { isPlaying: false, controls: new Set(isIos ? IOS_DEFAULT_CONTROLS : []) };

      if (!control) {
        Object.assign(this.notification, { title, isPlaying: isIos ? speed > 0 : state === 'playing' });
      } else if (enabled) {
        this.notification.controls.add(control);
      } else {
        this.notification.controls.delete(control);
      }

      return { success: true };
    },
    async hideNotification() {
      const hasFailed = isIos && this.notification === null;

      this.notification = null;

      return hasFailed ? { success: false, error: 'Failed to hide notification' } : { success: true };
    },

    // The library installs these two methods as the global `AudioEventEmitter`.
    addAudioEventListener(eventName, listener) {
      lastSubscriptionId += 1;
      this.subscriptions.set(String(lastSubscriptionId), { eventName, listener });

      return String(lastSubscriptionId);
    },
    removeAudioEventListener(_eventName, subscriptionId) {
      this.subscriptions.delete(subscriptionId);
    },

    emitEvent(eventName, event = {}) {
      [...this.subscriptions.values()]
        .filter((subscription) => subscription.eventName === eventName)
        .forEach(({ listener }) => listener(event));
    },
  };
}
