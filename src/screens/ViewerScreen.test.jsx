import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { DEFAULT_LOOK } from '@/look/look';
import { loadLook } from '@/look/lookStorage';
import { ViewerScreen } from '@/screens/ViewerScreen';
import { DEFAULT_SETTINGS } from '@/stimulation/settings';

import { createFakeViewerSession } from '../../test/fakeViewerSession';
import { pressButton, setAppState } from '../../test/interactions';
import { renderWithProviders } from '../../test/renderWithProviders';

jest.useFakeTimers();

const PLAYING = { phase: 'playing' };
const OUTAGE = { status: 'reconnecting', phase: 'paused', pauseReason: 'connection' };

async function renderViewer(snapshotOverrides) {
  const session = createFakeViewerSession(snapshotOverrides);
  const onLeave = jest.fn();
  const { adapters } = await renderWithProviders(
    <ViewerScreen rejoin={{}} session={session} storedLook={DEFAULT_LOOK} onLeave={onLeave} />,
  );

  return { adapters, onLeave, session };
}

it.each([
  ['Connecting…', { status: 'connecting' }],
  ['Waiting for your therapist', { status: 'waiting' }],
  ['Sound only', { ...PLAYING, settings: { ...DEFAULT_SETTINGS, outputMode: 'soundOnly' } }],
  [/^Take your time/, { phase: 'paused', pauseReason: 'client' }],
  [/^Your headphones disconnected/, { phase: 'paused', pauseReason: 'headphones' }],
  ['Reconnecting…', OUTAGE],
  ['Paused', { ...OUTAGE, pauseReason: 'client' }],
  ['The connection was lost', { ...OUTAGE, status: 'retriesExhausted', pauseReason: 'client' }],
  ['Session ended by therapist.', { status: 'closed', closeCode: 'session_ended' }],
  ['This session has expired', { status: 'closed', closeCode: 'session_expired' }],
  ['The join details have changed', { status: 'closed', closeCode: 'credentials_replaced' }],
  ['The session is open somewhere else', { status: 'closed', closeCode: 'connection_replaced' }],
])('shows %s in place of the stimulus', async (expectedText, snapshot) => {
  await renderViewer(snapshot);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByTestId('stimulus')).not.toBeVisible();
});

it.each([
  ['noHeadphones', 'Connect headphones to hear the sound.', 'playing'],
  ['mono', /^Both ears hear the same sound/, 'stopped'],
])('explains the audio status %s beside the stimulus', async (audioStatus, expectedText, phase) => {
  await renderViewer({ audioStatus, phase });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByTestId('stimulus')).toBeVisible();
});

it('hides the mono notice during a set', async () => {
  await renderViewer({ ...PLAYING, audioStatus: 'mono' });

  expect(screen.queryByText(/^Both ears hear the same sound/)).toBeNull();
});

it('unlocks blocked audio in a tap', async () => {
  const { session } = await renderViewer({ audioStatus: 'blocked' });

  await pressButton('Turn on sound');

  expect(session.unlockAudio).toHaveBeenCalledTimes(1);
});

it('plays the sound check on the pressed side', async () => {
  const { session } = await renderViewer();

  await pressButton('Right');

  expect(session.playSoundCheck).toHaveBeenCalledWith('right');
});

it.each([
  ['Pause', 'a set', PLAYING],
  ['Pause', 'the inter-set delay', { phase: 'interSetDelay' }],
  ['Pause', 'an outage', OUTAGE],
  ['Stay paused', 'a pause that can end automatically', { phase: 'paused', pauseReason: 'therapist' }],
])('offers %s during %s', async (buttonName, _description, snapshot) => {
  const { session } = await renderViewer(snapshot);

  await pressButton(buttonName);

  expect(session.pause).toHaveBeenCalledTimes(1);
});

it('reports that the app is in the background', async () => {
  const { session } = await renderViewer();

  await setAppState('background');

  expect(session.setIsInBackground).toHaveBeenLastCalledWith(true);
});

it('keeps the screen awake until the session ends', async () => {
  const { adapters, session } = await renderViewer();
  const releaseKeepAwake = adapters.keepAwake.activate.mock.results[0].value;

  expect(releaseKeepAwake).not.toHaveBeenCalled();
  await act(async () => session.updateSnapshot({ status: 'closed', closeCode: 'session_ended' }));

  expect(releaseKeepAwake).toHaveBeenCalledTimes(1);
});

it('pauses and asks before leaving on Android back', async () => {
  const platformReplacement = jest.replaceProperty(Platform, 'OS', 'android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onLeave, session } = await renderViewer(PLAYING);

  platformReplacement.restore();
  await act(async () => addBackListener.mock.calls[0][1]());

  expect(session.pause).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Leave this session?')).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(onLeave).not.toHaveBeenCalled();
});

describe('Look settings', () => {
  it('keep the running stimulus mounted and Pause reachable', async () => {
    await renderViewer(PLAYING);

    const stimulus = screen.getByTestId('stimulus');

    await pressButton('Look settings');

    expect(stimulus).toBeOnTheScreen();
    expect(stimulus).toBeVisible();
    expect(screen.getByRole('button', { name: 'Pause' })).toBeEnabled();
  });

  it('store each change', async () => {
    await renderViewer();
    await pressButton('Look settings');

    for (const name of ['Line', 'Violet', 'Light', 'S']) {
      await pressButton(name, 'radio');
    }

    expect(await loadLook()).toEqual({ shape: 'line', color: '#8B6FE0', background: 'light', size: 'S' });
  });

  it('apply a change that cannot be stored, and say so', async () => {
    await renderViewer();
    await pressButton('Look settings');
    jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('QuotaExceededError'));

    await pressButton('Circle', 'radio');

    expect(screen.getByRole('radio', { name: 'Circle' })).toBeChecked();
    expect(screen.getByText(/^This look could not be saved/)).toBeOnTheScreen();
  });

  it.each([
    ['a run starts', PLAYING],
    ['the session ends', { status: 'closed', closeCode: 'session_ended' }],
  ])('close when %s', async (_description, changes) => {
    const { session } = await renderViewer();

    await pressButton('Look settings');
    await act(async () => session.updateSnapshot(changes));

    expect(screen.queryByRole('heading', { name: 'Look' })).not.toBeOnTheScreen();
  });
});
