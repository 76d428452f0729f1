import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  emitAudioEvent,
  emitDeviceEvent,
  interruptAudio,
  pressButton,
  recordBeeps,
  setIsScreenLocked,
} from './deviceActions';
import { device } from './fakeDevice';
import { openInPersonSession } from './launchApp';

function getHeldResources() {
  const { audioApi, audioContext, audioRoute, isKeptAwake } = device;

  return {
    audioContext: audioContext.state !== 'closed',
    audioSession: audioApi.isSessionActive,
    eventListeners: audioApi.subscriptions.size > 0,
    interruptionObserver: audioApi.isObservingInterruptions,
    keepAwake: isKeptAwake,
    notification: audioApi.notification !== null,
    routeObserver: audioRoute.isObserving,
  };
}

beforeEach(async () => {
  await openInPersonSession();
  await pressButton('Start');
  await advanceTime(1000);
});

it('uses a non-mixable playback session, which ignores the silent switch', () => {
  expect(device.audioApi.sessionOptions).toEqual({ category: 'playback', options: [] });
});

it('releases every native resource when the session ends', async () => {
  expect(Object.entries(getHeldResources()).filter(([, isHeld]) => !isHeld)).toEqual([]);

  await pressButton(/^End/);
  await pressButton('End session');
  await advanceTime(1000);

  expect(Object.entries(getHeldResources()).filter(([, isHeld]) => isHeld)).toEqual([]);
});

describe('an interruption', () => {
  beforeEach(interruptAudio);

  it('pauses the set, and its end resumes nothing', async () => {
    await advanceTime(2000);
    await emitAudioEvent('interruption', { type: 'ended', shouldResume: true });

    expect(await recordBeeps(2000)).toEqual([]);
    expect(screen.getByText('Paused: a call or another app took over the sound.')).toBeOnTheScreen();
  });

  it('is followed by sound after Resume', async () => {
    await advanceTime(5000);
    await pressButton('Resume');

    expect(await recordBeeps(1000)).toMatchObject([{ side: 'left' }, { side: 'right' }]);
  });

  it('pauses the resumed set when it happens again', async () => {
    await pressButton('Resume');
    await advanceTime(1000);

    await interruptAudio();

    expect(await recordBeeps(2000)).toEqual([]);
    expect(screen.getByRole('button', { name: 'Resume' })).toBeEnabled();
  });
});

describe('the lock screen', () => {
  beforeEach(() => setIsScreenLocked(true));

  it('offers only the controls that stop', () => {
    expect(device.audioApi.notification).toEqual({
      title: 'In-person session',
      isPlaying: true,
      controls: new Set(['pause', 'stop']),
    });
  });

  it.each([
    ['playbackNotificationStop', emitAudioEvent],
    ['playbackNotificationPause', emitAudioEvent],
    ['notificationStopPressed', emitDeviceEvent],
  ])('stops and counts the set on %s', async (eventName, emitEvent) => {
    await emitEvent(eventName);

    expect(await recordBeeps(2000)).toEqual([]);
    expect(screen.getByTestId('set-count')).toHaveTextContent('1');
    expect(device.audioApi.notification.isPlaying).toBe(false);
  });

  it.each([
    ['stopped', () => emitAudioEvent('playbackNotificationStop')],
    ['paused', interruptAudio],
  ])('ignores play while the run is %s', async (_phase, silenceRun) => {
    await silenceRun();
    await advanceTime(2000);

    await emitAudioEvent('playbackNotificationPlay');

    expect(await recordBeeps(2000)).toEqual([]);
  });
});
