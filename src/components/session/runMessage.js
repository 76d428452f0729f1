/**
 * What the reserved line above Start and Stop shows.
 *
 * @typedef {{ text: string, variant: 'plain' | 'warning' | 'danger' }} RunMessage
 */

export const createMessage = (text, variant = 'plain') => ({ text, variant });

function getPlayingText(t, settings, setCount) {
  const set = setCount + 1;

  // Start after the last set of an Auto Set plays one more set.
  return settings.autoSetEnabled
    ? t('session:messages.playingAutoSet', { set, total: Math.max(set, settings.autoSetCount) })
    : t('session:messages.playing', { set });
}

/** @returns {RunMessage} The progress of a run that needs no attention. */
export function getPhaseMessage(t, { phase, settings }, setCount) {
  switch (phase) {
    case 'playing':
      return createMessage(getPlayingText(t, settings, setCount));
    case 'interSetDelay':
      return createMessage(t('session:messages.interSetDelay'));
    case 'stopped':
      return createMessage(t('session:messages.stopped'));
    case 'finished':
      return createMessage(
        settings.autoSetEnabled ? t('session:messages.autoSetFinished') : t('session:messages.setFinished'),
      );
    default:
      return createMessage(t('session:messages.ready'));
  }
}

const PAUSE_KEYS = {
  headphones: 'session:messages.pausedByHeadphones',
  interruption: 'session:messages.pausedByInterruption',
};
const AUDIO_WARNING_KEYS = {
  noHeadphones: 'session:messages.noHeadphones',
  mono: 'session:messages.mono',
};

/** @returns {RunMessage} The most urgent message of a session that plays on this device. */
export function getLocalRunMessage(t, snapshot, setCount) {
  const { audioStatus, pauseReason } = snapshot;

  // A call stops the audio engine on iOS, which the pause reason explains better.
  if (audioStatus === 'blocked' && pauseReason === null) {
    return createMessage(t('session:messages.audioFailure'), 'danger');
  }

  const warningKey = PAUSE_KEYS[pauseReason] ?? AUDIO_WARNING_KEYS[audioStatus];

  return warningKey ? createMessage(t(warningKey), 'warning') : getPhaseMessage(t, snapshot, setCount);
}
