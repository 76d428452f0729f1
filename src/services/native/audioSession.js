import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { subscribeToPhoneCalls } from '../../../modules/audio-route';
import { createLockScreenControls } from './lockScreenControls';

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

function activateViewer({ onInterruption }) {
  // On Android, observing interruptions takes the audio focus from the client's video call.
  const subscribe = Platform.select({ ios: subscribeToInterruptions, android: subscribeToPhoneCalls });

  return { setIsPlaying() {}, release: subscribe(onInterruption) };
}

export function createAudioSession() {
  // Options apply asynchronously, so a viewer that set them itself could start first and interrupt a video call.
  setIsMixable(true);

  return { activate: (options) => (options.mode === 'viewer' ? activateViewer(options) : activateInPerson(options)) };
}
