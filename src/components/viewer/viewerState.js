import {
  mdiAccountClockOutline,
  mdiCheck,
  mdiClockOutline,
  mdiDevices,
  mdiHeadphones,
  mdiLinkVariantOff,
  mdiPause,
  mdiWifiOff,
  mdiWifiSync,
} from '@mdi/js';

const STATUS_MESSAGES = {
  connecting: { icon: mdiWifiSync, titleKey: 'client:viewer.connecting' },
  waiting: {
    icon: mdiAccountClockOutline,
    titleKey: 'client:viewer.waiting.title',
    textKey: 'client:viewer.waiting.message',
  },
  reconnecting: {
    icon: mdiWifiSync,
    titleKey: 'client:viewer.reconnecting.title',
    textKey: 'client:viewer.reconnecting.message',
  },
  retriesExhausted: {
    icon: mdiWifiOff,
    titleKey: 'client:viewer.connectionLost.title',
    textKey: 'client:viewer.connectionLost.message',
    rejoinKey: 'common:tryAgain',
  },
};

const REPLACED_MESSAGE = {
  icon: mdiDevices,
  titleKey: 'client:viewer.replaced.title',
  textKey: 'client:viewer.replaced.message',
  rejoinKey: 'client:viewer.replaced.action',
};

const CLOSE_MESSAGES = {
  session_ended: { icon: mdiCheck, titleKey: 'client:viewer.ended.title', textKey: 'client:viewer.ended.message' },
  session_expired: {
    icon: mdiClockOutline,
    titleKey: 'client:viewer.expired.title',
    textKey: 'client:viewer.expired.message',
  },
  credentials_replaced: {
    icon: mdiLinkVariantOff,
    titleKey: 'client:viewer.credentialsReplaced.title',
    textKey: 'client:viewer.credentialsReplaced.message',
  },
  connection_replaced: REPLACED_MESSAGE,
  session_in_use: REPLACED_MESSAGE,
  unauthorized: STATUS_MESSAGES.retriesExhausted,
};

const PAUSE_TEXT_KEYS = {
  background: 'client:viewer.paused.byBackground',
  client: 'client:viewer.paused.byClient',
  connection: 'client:viewer.paused.byTherapist',
  headphones: 'client:viewer.paused.byHeadphones',
  interruption: 'client:viewer.paused.byInterruption',
  therapist: 'client:viewer.paused.byTherapist',
};

const SOUND_ONLY_MESSAGE = {
  icon: mdiHeadphones,
  titleKey: 'client:viewer.soundOnly.title',
  textKey: 'client:viewer.soundOnly.message',
};

function getMessage({ status, closeCode, phase, pauseReason, settings }) {
  if (status !== 'connected') {
    return status === 'closed' ? CLOSE_MESSAGES[closeCode] : STATUS_MESSAGES[status];
  }

  if (phase === 'paused') {
    return { icon: mdiPause, titleKey: 'client:viewer.paused.title', textKey: PAUSE_TEXT_KEYS[pauseReason] };
  }

  return settings.outputMode === 'soundOnly' ? SOUND_ONLY_MESSAGE : null;
}

/** Derives what the Viewer shows from a viewer session's snapshot. A `message` takes the place of the stimulus. */
export function getViewerState(snapshot) {
  const { status, phase, audioStatus, settings } = snapshot;
  const isConnected = status === 'connected' || status === 'waiting';

  return {
    message: getMessage(snapshot),
    isConnected,
    isDisconnected: status === 'closed' || status === 'retriesExhausted',
    isRunning: phase === 'playing' || phase === 'interSetDelay',
    isBeforeFirstRun: isConnected && phase === 'idle',
    audioStatus: isConnected && settings.outputMode !== 'lightOnly' ? audioStatus : 'ok',
  };
}
