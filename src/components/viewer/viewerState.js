import { isClientSidePause } from '@/realtime/pauseReasons';
import { isActivePhase } from '@/stimulation/runState';
import { isSoundEnabled, isStimulusEnabled } from '@/stimulation/settings';
import { IconName } from '@/theme/icons';

const STATUS_MESSAGES = {
  connecting: { icon: IconName.wifiSync, titleKey: 'client:viewer.connecting' },
  waiting: {
    icon: IconName.accountClockOutline,
    titleKey: 'client:viewer.waiting.title',
    textKey: 'client:viewer.waiting.message',
  },
  reconnecting: {
    icon: IconName.wifiSync,
    titleKey: 'client:viewer.reconnecting.title',
    textKey: 'client:viewer.reconnecting.message',
  },
  retriesExhausted: {
    icon: IconName.wifiOff,
    titleKey: 'client:viewer.connectionLost.title',
    textKey: 'client:viewer.connectionLost.message',
    rejoinKey: 'common:tryAgain',
  },
};

const REPLACED_MESSAGE = {
  icon: IconName.devices,
  titleKey: 'client:viewer.replaced.title',
  textKey: 'client:viewer.replaced.message',
  rejoinKey: 'client:viewer.replaced.action',
};

const CLOSE_MESSAGES = {
  session_ended: {
    icon: IconName.check,
    titleKey: 'client:viewer.ended.title',
    textKey: 'client:viewer.ended.message',
  },
  session_expired: {
    icon: IconName.clockOutline,
    titleKey: 'client:viewer.expired.title',
    textKey: 'client:viewer.expired.message',
  },
  credentials_replaced: {
    icon: IconName.linkVariantOff,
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
  icon: IconName.headphones,
  titleKey: 'client:viewer.soundOnly.title',
  textKey: 'client:viewer.soundOnly.message',
};

function getMessage({ status, closeCode, pauseReason, settings }) {
  if (status === 'closed') {
    return CLOSE_MESSAGES[closeCode];
  }

  // A client who pauses during an outage needs to see that it worked.
  const isPauseVisible = isClientSidePause(pauseReason) ? status !== 'retriesExhausted' : status === 'connected';

  if (pauseReason && isPauseVisible) {
    return { icon: IconName.pause, titleKey: 'client:viewer.paused.title', textKey: PAUSE_TEXT_KEYS[pauseReason] };
  }

  return STATUS_MESSAGES[status] ?? (isStimulusEnabled(settings) ? null : SOUND_ONLY_MESSAGE);
}

/** Derives what the Viewer shows from a viewer session's snapshot. A `message` takes the place of the stimulus. */
export function getViewerState(snapshot) {
  const { status, phase, pauseReason, audioStatus, settings } = snapshot;
  const isConnected = status === 'connected' || status === 'waiting';
  const isDisconnected = status === 'closed' || status === 'retriesExhausted';
  const isRunning = isActivePhase(phase);
  // Mono can last a whole video call, and the client cannot fix it during a set.
  const isAudioStatusShown = isConnected && isSoundEnabled(settings) && !(isRunning && audioStatus === 'mono');

  return {
    message: getMessage(snapshot),
    statusKey: isConnected ? 'client:viewer.connected' : STATUS_MESSAGES[status]?.titleKey,
    isConnected,
    isDisconnected,
    isRunning,
    // A run that an outage interrupted resumes by itself unless the client pauses it.
    canPause: isRunning || (phase === 'paused' && !isClientSidePause(pauseReason) && !isDisconnected),
    isBeforeFirstRun: isConnected && phase === 'idle',
    audioStatus: isAudioStatusShown ? audioStatus : 'ok',
  };
}
