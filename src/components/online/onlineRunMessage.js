import { createMessage, getPhaseMessage } from '@/components/session/runMessage';
import { isSoundEnabled, isStimulusEnabled } from '@/stimulation/settings';

const PAUSE_KEYS = {
  connection: 'online:paused.connection',
  longOutage: 'online:paused.longOutage',
  clientReloaded: 'online:paused.clientReloaded',
  therapistBackground: 'online:paused.therapistBackground',
  client: 'online:paused.client',
  background: 'online:paused.background',
  headphones: 'online:paused.headphones',
  interruption: 'online:paused.interruption',
};
const VIEWER_AUDIO_KEYS = {
  noHeadphones: 'online:viewer.noHeadphones',
  mono: 'online:viewer.mono',
  blocked: 'online:viewer.blocked',
};

/** Returns `[isActive, key, variant]` for each condition that the therapist must know about, most urgent first. */
function listConditions(snapshot) {
  const { clientStatus, connectionStatus, pauseReason, settings, unconfirmedCommand, viewerAudioStatus } = snapshot;
  const isLightHidden = isStimulusEnabled(settings) && snapshot.isViewerInBackground;
  const hasAudioFault = isSoundEnabled(settings) && viewerAudioStatus in VIEWER_AUDIO_KEYS;

  return [
    [unconfirmedCommand === 'stop', 'online:messages.stopUnconfirmed', 'danger'],
    [unconfirmedCommand === 'pause', 'online:messages.pauseUnconfirmed', 'danger'],
    [connectionStatus === 'retriesExhausted', 'online:messages.retriesExhausted', 'danger'],
    [pauseReason in PAUSE_KEYS, PAUSE_KEYS[pauseReason], 'warning'],
    [connectionStatus === 'reconnecting', 'online:messages.reconnecting', 'warning'],
    [connectionStatus === 'connecting', 'online:messages.connecting', 'plain'],
    [clientStatus === 'waiting', 'online:messages.waiting', 'plain'],
    [clientStatus === 'disconnected', 'online:messages.disconnected', 'warning'],
    [unconfirmedCommand === 'start', 'online:messages.startUnconfirmed', 'warning'],
    [clientStatus === 'unstable', 'online:messages.unstable', 'warning'],
    [isLightHidden, 'online:viewer.background', 'warning'],
    [hasAudioFault, VIEWER_AUDIO_KEYS[viewerAudioStatus], 'warning'],
    [snapshot.wasStartRefused, 'online:messages.startRefused', 'warning'],
    [snapshot.phase === 'playing' && !snapshot.isViewerPlaying, 'online:messages.starting', 'plain'],
    [snapshot.phase === 'stopped' && snapshot.isRunInProgress, 'online:messages.stopping', 'plain'],
  ];
}

/** @returns {import('@/components/session/runMessage').RunMessage} The most urgent message of an online session. */
export function getOnlineRunMessage(t, snapshot, setCount) {
  const [, key, variant] = listConditions(snapshot).find(([isActive]) => isActive) ?? [];

  if (key) {
    return createMessage(t(key), variant);
  }

  const phaseMessage = getPhaseMessage(t, snapshot, setCount);

  return snapshot.isViewerPlaying
    ? createMessage(t('online:viewer.playing', { progress: phaseMessage.text }))
    : phaseMessage;
}
