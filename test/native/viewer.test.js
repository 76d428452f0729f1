import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { io } from 'socket.io-client';

import { createTherapistSession } from '@/realtime/therapistSession';

import { createFakeRelay } from '../fakeRelay';
import { advanceTime, changeRoute, emitAudioEvent, interruptAudio, pressButton, recordBeeps } from './deviceActions';
import { device } from './fakeDevice';
import { launchApp } from './launchApp';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

let therapist;

async function joinSession(route) {
  const relay = createFakeRelay();

  io.mockReturnValueOnce(relay.createSocket('therapist')).mockReturnValueOnce(relay.createSocket('client'));
  therapist = createTherapistSession({ config: {}, sessionId: 'session-1', accessToken: 'access-token' });
  await launchApp({
    isSignedIn: false,
    initialUrl: 'evenside://join#K7MXQ4TD',
    responses: { 'POST /sessions/join': { data: { sessionId: 'session-1', joinToken: 'join-token' } } },
    route,
  });
  await pressButton('Join');
  await advanceTime(500);
}

async function startViewerRun(route) {
  await joinSession(route);
  await act(async () => therapist.start());

  return recordBeeps(1200);
}

afterEach(() => therapist.dispose());

it('plays on headphones without taking the audio from a video call', async () => {
  expect(await startViewerRun()).toHaveLength(2);
  expect(device.audioApi).toMatchObject({
    sessionOptions: { category: 'playback', options: ['mixWithOthers'] },
    isObservingInterruptions: Platform.select({ ios: true, android: false }),
  });
});

it("starts Android's foreground service on joining, because a run can start in the background", async () => {
  await joinSession();

  expect(device.audioApi.notification).toEqual(
    Platform.select({
      ios: null,
      android: { title: 'Evenside', isPlaying: false, controls: new Set(['pause', 'stop']) },
    }),
  );
});

it("treats the button of Android's notification as the client's Pause", async () => {
  await startViewerRun();

  await emitAudioEvent('playbackNotificationPause');
  await advanceTime(500);

  expect(therapist.getSnapshot().pauseReason).toBe(Platform.select({ ios: null, android: 'client' }));
});

it('removes the notification and the observers when the client leaves', async () => {
  await startViewerRun();

  // This handler's promise settles only when the dialog is answered.
  fireEvent.press(screen.getByRole('button', { name: /^Leave/ }));
  await pressButton(/^Leave/);
  await advanceTime(500);

  expect(device.audioApi).toMatchObject({ notification: null, subscriptions: new Map() });
  expect(device.audioRoute.isObserving).toBe(false);
});

it('releases the audio when the therapist ends the session', async () => {
  await startViewerRun();

  await act(async () => therapist.end());
  await advanceTime(500);

  expect(screen.getByText(/^Session ended by therapist/)).toBeOnTheScreen();
  expect(device.audioContext.state).toBe('closed');
  expect(device.audioApi.notification).toBeNull();
});

it.each(['pointerDown', 'touchStart'])('pauses on %s, which is all that a second finger sends', async (eventName) => {
  await startViewerRun();

  await fireEventAsync(screen.getByRole('button', { name: 'Pause' }), eventName);

  expect(await recordBeeps(2000)).toEqual([]);
});

it('runs silently without headphones and tells both sides', async () => {
  expect(await startViewerRun({ outputType: 'speaker' })).toEqual([]);
  expect(screen.getByText('Connect headphones to hear the sound.')).toBeOnTheScreen();
  expect(therapist.getSnapshot()).toMatchObject({ isViewerPlaying: true, viewerAudioStatus: 'noHeadphones' });
});

it('pauses when the headphones are unplugged, and stays paused when they return', async () => {
  await startViewerRun();

  await changeRoute({ outputType: 'speaker' });
  await changeRoute({ outputType: 'wired' });

  expect(await recordBeeps(2000)).toEqual([]);
  expect(therapist.getSnapshot()).toMatchObject({ phase: 'paused', pauseReason: 'headphones' });
});

it('pauses on a phone call', async () => {
  await startViewerRun();

  await interruptAudio();

  expect(await recordBeeps(2000)).toEqual([]);
  expect(therapist.getSnapshot()).toMatchObject({ phase: 'paused', pauseReason: 'interruption' });
});

it('delays the stimulus by the output latency', async () => {
  const [firstBeep] = await startViewerRun({ outputType: 'bluetooth', outputLatencyMs: 300 });
  const frames = [];

  await fireEventAsync(screen.getByTestId('stimulus-track'), 'layout', {
    nativeEvent: { layout: { width: 800, height: 400 } },
  });

  // One pass, which contains the second left beep.
  for (let elapsedMs = 0; elapsedMs < 1350; elapsedMs += 50) {
    await advanceTime(50);
    frames.push({
      audioTimeMs: device.audioContext.currentTime * 1000,
      ...getAnimatedStyle(screen.getByTestId('stimulus')).transform[0],
    });
  }

  const [leftmostFrame] = frames.sort((a, b) => a.translateX - b.translateX);

  // Within 50 ms.
  expect(leftmostFrame.audioTimeMs - (firstBeep.onsetMs + 1350)).toBeCloseTo(300, -2);
});
