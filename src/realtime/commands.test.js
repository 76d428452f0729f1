import { createSimulatedOnlineSession } from '../../test/simulatedOnlineSession';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('plays two sets of 48 beeps and reports the set count to the therapist', async () => {
  const { device, therapist } = await createSimulatedOnlineSession();

  therapist.updateSettings({ speed: 15, autoSetEnabled: true, autoSetCount: 2 });
  therapist.start();
  jest.advanceTimersByTime(30000);

  expect(device.context.beeps).toHaveLength(96);
  expect(therapist.getCounters().setCount).toBe(2);
  expect(therapist.getSnapshot()).toMatchObject({ phase: 'finished', canStart: true });
});

it('shows Stop until the viewer confirms that the run has ended', async () => {
  const { therapist } = await createSimulatedOnlineSession();

  therapist.start();
  jest.advanceTimersByTime(1000);
  therapist.stop();
  expect(therapist.getSnapshot().isRunInProgress).toBe(true);

  jest.advanceTimersByTime(40);
  expect(therapist.getSnapshot()).toMatchObject({ isRunInProgress: false, canStart: false });
});

it('delivers the last value of a dragged slider', async () => {
  const { therapist, viewer } = await createSimulatedOnlineSession();

  [7, 8, 9, 10].forEach((volume) => therapist.updateSettings({ volume }));
  jest.advanceTimersByTime(220);

  expect(viewer.getSnapshot().settings.volume).toBe(10);
});

it('refuses a Start that is delivered after more than 2 s', async () => {
  const { device, relay, therapist } = await createSimulatedOnlineSession();

  relay.sockets.client.setIsStalled(true);
  therapist.start();
  jest.advanceTimersByTime(2100);
  expect(therapist.getSnapshot().unconfirmedCommand).toBe('start');

  relay.sockets.client.setIsStalled(false);
  jest.advanceTimersByTime(10000);
  expect(device.context.beeps).toEqual([]);
  expect(therapist.getSnapshot()).toMatchObject({ wasStartRefused: true, canStart: true });
});

it('does not retry a Resume that was delivered late', async () => {
  const { relay, therapist, viewer } = await createSimulatedOnlineSession();

  therapist.start();
  jest.advanceTimersByTime(1000);
  viewer.pause();
  jest.advanceTimersByTime(1000);
  relay.sockets.client.setIsStalled(true);
  therapist.resume();
  jest.advanceTimersByTime(3000);
  relay.sockets.client.setIsStalled(false);
  jest.advanceTimersByTime(10000);

  expect(viewer.getSnapshot().phase).toBe('paused');
  expect(therapist.getSnapshot()).toMatchObject({ wasStartRefused: true, canResume: true });
});

it('repairs a lost Stop with the next heartbeat', async () => {
  const { relay, therapist, viewer } = await createSimulatedOnlineSession();

  therapist.start();
  jest.advanceTimersByTime(1000);
  relay.isDropping = true;
  therapist.stop();
  jest.advanceTimersByTime(100);
  relay.isDropping = false;
  jest.advanceTimersByTime(5000);

  expect(viewer.getSnapshot().phase).toBe('stopped');
});

it('stays paused when a settings change crosses a client pause', async () => {
  const { therapist, viewer } = await createSimulatedOnlineSession();

  therapist.start();
  jest.advanceTimersByTime(1000);
  therapist.updateSettings({ speed: 3 });
  viewer.pause();
  jest.advanceTimersByTime(20000);

  expect(viewer.getSnapshot().phase).toBe('paused');
  expect(therapist.getSnapshot().pauseReason).toBe('client');
});

it('refuses a Start that was sent before the client paused', async () => {
  const { device, therapist, viewer } = await createSimulatedOnlineSession();

  therapist.start();
  viewer.pause();
  jest.advanceTimersByTime(5000);

  expect(device.context.beeps).toEqual([]);
});

it('stays paused after the therapist returns from the background', async () => {
  const { therapist, viewer } = await createSimulatedOnlineSession();

  therapist.start();
  jest.advanceTimersByTime(1000);
  therapist.setIsInBackground(true);
  therapist.setIsInBackground(false);
  jest.advanceTimersByTime(10000);

  expect(viewer.getSnapshot().phase).toBe('paused');
  expect(therapist.getSnapshot().pauseReason).toBe('therapistBackground');
});

it.each([
  ['lightAndSound', 'paused'],
  ['soundOnly', 'playing'],
])('with %s, a viewer in the background is %s', async (outputMode, expectedPhase) => {
  const { therapist, viewer } = await createSimulatedOnlineSession();

  therapist.updateSettings({ outputMode });
  therapist.start();
  jest.advanceTimersByTime(1000);
  viewer.setIsInBackground(true);
  jest.advanceTimersByTime(1000);

  expect(therapist.getSnapshot()).toMatchObject({ phase: expectedPhase, isViewerInBackground: true, canResume: false });
});

it('plays no sound with light only', async () => {
  const { device, therapist, viewer } = await createSimulatedOnlineSession();

  therapist.updateSettings({ outputMode: 'lightOnly' });
  therapist.start();
  jest.advanceTimersByTime(3000);

  expect(viewer.getSnapshot().phase).toBe('playing');
  expect(device.context.beeps).toEqual([]);
});

it('keeps headphones that are plugged in mid-set silent until the next Start', async () => {
  const { device, therapist } = await createSimulatedOnlineSession({ outputType: 'speaker' });

  therapist.start();
  jest.advanceTimersByTime(3000);
  device.setRoute({ outputType: 'wired' });
  jest.advanceTimersByTime(3000);
  expect(device.context.beeps).toEqual([]);
  expect(therapist.getSnapshot().viewerAudioStatus).toBe('noHeadphones');

  therapist.stop();
  jest.advanceTimersByTime(1000);
  therapist.start();
  jest.advanceTimersByTime(1000);
  expect(device.context.beeps).toHaveLength(2);
});

it('starts a takeover stopped, with the set count, session time and settings', async () => {
  const { openPanel, therapist, viewer } = await createSimulatedOnlineSession();

  therapist.updateSettings({ volume: 3 });
  therapist.start();
  jest.advanceTimersByTime(9940);

  const secondTherapist = openPanel();

  expect(viewer.getSnapshot().phase).toBe('stopped');
  expect(secondTherapist.getCounters()).toMatchObject({ setCount: 1, sessionElapsedMs: 10000 });
  expect(secondTherapist.getSnapshot().settings.volume).toBe(3);
});

it('adopts on takeover the settings that changed after the last run', async () => {
  const { openPanel, therapist } = await createSimulatedOnlineSession();

  therapist.start();
  jest.advanceTimersByTime(1000);
  therapist.stop();
  therapist.updateSettings({ outputMode: 'soundOnly' });
  jest.advanceTimersByTime(1000);

  expect(openPanel().getSnapshot().settings.outputMode).toBe('soundOnly');
});
