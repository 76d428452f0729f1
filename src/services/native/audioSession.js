import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { createLockScreenControls } from '@/services/native/lockScreenControls';

import app from '../../../app.json';
import { subscribeToPhoneCalls } from '../../../modules/audio-route';

// `playback` ignores the silent switch and uses stereo Bluetooth. A mixable session gets no lock-screen controls.
function setIsMixable(isMixable) {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: isMixable ? ['mixWithOthers'] : [],
  });
}

function subscribeToInterruptions(onInterruption) {
  const subscription = AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') {
      onInterruption();
    }
  });

  AudioManager.observeAudioInterruptions(true);

  return () => {
    subscription.remove();
    AudioManager.observeAudioInterruptions(false);
  };
}

function activateInPerson({ labels, onInterruption, onStop }) {
  setIsMixable(false);

  const unsubscribe = subscribeToInterruptions(onInterruption);
  const lockScreenControls = createLockScreenControls({ title: labels.title, onStop });

  return {
    setIsPlaying(isPlaying) {
      if (isPlaying) {
        // Requests Android's audio focus again: after a permanent loss, no further interruption is reported.
        AudioManager.observeAudioInterruptions(true);
      }

      lockScreenControls.setIsPlaying(isPlaying);
    },

    release() {
      lockScreenControls.release();
      unsubscribe();
      setIsMixable(true);
    },
  };
}

function activateIosViewer({ onInterruption }) {
  return { setIsPlaying() {}, release: subscribeToInterruptions(onInterruption) };
}

function activateAndroidViewer({ onInterruption, onStop }) {
  // Observing interruptions would take the audio focus from the client's video call.
  const unsubscribe = subscribeToPhoneCalls(onInterruption);
  const lockScreenControls = createLockScreenControls({ title: app.name, onStop });

  // Android 17 silences background audio without a foreground service, which can start only while the app is visible.
  lockScreenControls.setIsPlaying(false);

  return {
    setIsPlaying: lockScreenControls.setIsPlaying,

    release() {
      lockScreenControls.release();
      unsubscribe();
    },
  };
}

export function createAudioSession() {
  const activateViewer = Platform.select({ ios: activateIosViewer, android: activateAndroidViewer });

  // Options apply asynchronously, so a viewer that set them itself could start first and interrupt a video call.
  setIsMixable(true);

  return { activate: (options) => (options.mode === 'viewer' ? activateViewer(options) : activateInPerson(options)) };
}
