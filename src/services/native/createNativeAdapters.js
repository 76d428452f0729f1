import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

import { audio } from '@/services/native/audio';
import { createAudioSession } from '@/services/native/audioSession';
import { keepAwake } from '@/services/native/keepAwake';
import { secureStorage } from '@/services/native/secureStorage';

import { getRoute, subscribeToRoute } from '../../../modules/audio-route';

/** The phone's adapters. `config` and `billing` differ between release and debug builds. */
export function createNativeAdapters({ config, billing }) {
  return {
    config,
    billing,
    audio,
    audioRoute: { getRoute, subscribe: subscribeToRoute },
    audioSession: createAudioSession(),
    clipboard: { getText: () => Clipboard.getString(), setText: (text) => Clipboard.setString(text) },
    keepAwake,
    secureStorage,
    // By default, dismissing the share sheet rejects.
    share: { shareText: (text) => Share.open({ message: text, failOnCancel: false }) },
  };
}
