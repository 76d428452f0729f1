import i18next from 'i18next';

import { getOnlineRunMessage } from '@/components/online/onlineRunMessage';
import { initAppI18n } from '@/i18n/initAppI18n';
import { DEFAULT_SETTINGS } from '@/stimulation/settings';

const PLAYING_SNAPSHOT = {
  settings: DEFAULT_SETTINGS,
  phase: 'playing',
  isRunInProgress: true,
  isViewerPlaying: true,
  connectionStatus: 'connected',
  clientStatus: 'connected',
  viewerAudioStatus: 'ok',
};

const getMessage = (changes) => getOnlineRunMessage(i18next.t, { ...PLAYING_SNAPSHOT, ...changes }, 2);
const createSettings = (changes) => ({ ...DEFAULT_SETTINGS, ...changes });

beforeAll(() => initAppI18n());

it.each([
  [{}, 'Set 3 · playing for your client'],
  [{ isViewerPlaying: false }, 'Starting…'],
  [{ isViewerPlaying: false, phase: 'stopped' }, 'Stopping…'],
  [{ isViewerPlaying: false, phase: 'stopped', isRunInProgress: false }, 'Stopped.'],
])('reports only what the viewer has confirmed for %j', (changes, expectedText) => {
  expect(getMessage(changes)).toEqual({ text: expectedText, variant: 'plain' });
});

it('counts a set past autoSetCount as the last one', () => {
  const settings = createSettings({ autoSetEnabled: true, autoSetCount: 2 });

  expect(getMessage({ settings }).text).toContain('Set 3 of 3');
});

it.each([
  [{ viewerAudioStatus: 'noHeadphones' }, 'has no headphones'],
  [{ viewerAudioStatus: 'mono' }, 'hears mono sound'],
  [{ viewerAudioStatus: 'blocked' }, 'sound is blocked'],
  [{ isViewerInBackground: true }, 'in the background'],
  [{ clientStatus: 'unstable' }, 'connection is slow'],
  [{ clientStatus: 'disconnected' }, 'is disconnected'],
  [{ connectionStatus: 'reconnecting', clientStatus: 'disconnected' }, 'Your connection was lost'],
  [{ unconfirmedCommand: 'start' }, 'has not confirmed Start'],
  [{ wasStartRefused: true }, 'did not start'],
  [{ pauseReason: 'connection', clientStatus: 'disconnected' }, 'resumes by itself'],
  [{ pauseReason: 'longOutage' }, 'long outage'],
  [{ pauseReason: 'clientReloaded' }, 'left or rejoined'],
  [{ pauseReason: 'therapistBackground' }, 'you left the app'],
  [{ pauseReason: 'client' }, 'Paused by your client'],
  [{ pauseReason: 'background' }, 'left the Evenside screen'],
  [{ pauseReason: 'headphones' }, 'headphones disconnected'],
  [{ pauseReason: 'interruption' }, 'a call or another app'],
])('warns about %j', (changes, expectedText) => {
  expect(getMessage(changes)).toEqual({ text: expect.stringContaining(expectedText), variant: 'warning' });
});

it.each(['stop', 'pause'])('puts an unconfirmed %s before every other condition', (unconfirmedCommand) => {
  const message = getMessage({ unconfirmedCommand, pauseReason: 'connection', connectionStatus: 'retriesExhausted' });

  expect(message).toEqual({ text: expect.stringContaining('look away'), variant: 'danger' });
});

it.each([
  ['lightOnly', { viewerAudioStatus: 'noHeadphones' }],
  ['soundOnly', { isViewerInBackground: true }],
])('ignores in %s mode %j', (outputMode, changes) => {
  expect(getMessage({ ...changes, settings: createSettings({ outputMode }) }).variant).toBe('plain');
});
