import { createSimulatedOnlineSession } from '../../test/simulatedOnlineSession';

async function createPlayingSession() {
  const simulation = await createSimulatedOnlineSession();

  simulation.therapist.start();
  jest.advanceTimersByTime(1000);

  return simulation;
}

function stallSocket(socket, durationMs) {
  socket.setIsStalled(true);
  jest.advanceTimersByTime(durationMs);
}

function restoreSocket(socket) {
  socket.setIsStalled(false);
  socket.connect();
  jest.advanceTimersByTime(500);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['therapist', 'client'])('outage of the %s', (role) => {
  it('warns the therapist after 7 s', async () => {
    const { relay, therapist } = await createPlayingSession();

    stallSocket(relay.sockets[role], 7000);

    expect(therapist.getSnapshot()).toMatchObject({ clientStatus: 'unstable', phase: 'playing' });
  });

  it('pauses both sides within 15 s', async () => {
    const { relay, therapist, viewer } = await createPlayingSession();

    stallSocket(relay.sockets[role], 14100);

    expect(viewer.getSnapshot()).toMatchObject({ status: 'reconnecting', phase: 'paused' });
    expect(therapist.getSnapshot()).toMatchObject({ clientStatus: 'disconnected', pauseReason: 'connection' });
  });

  it('pauses at once when the socket closes', async () => {
    const { relay, viewer } = await createPlayingSession();

    relay.sockets[role].disconnect();
    jest.advanceTimersByTime(10);

    expect(viewer.getSnapshot()).toMatchObject({ status: 'reconnecting', phase: 'paused' });
  });

  it('resumes the interrupted pass after 20 s', async () => {
    const { relay, therapist, viewer } = await createPlayingSession();

    stallSocket(relay.sockets[role], 20000);
    restoreSocket(relay.sockets[role]);

    expect(viewer.getSnapshot()).toMatchObject({ status: 'connected', phase: 'playing' });
    expect(therapist.getCounters()).toMatchObject({ setCount: 0, passCount: 12 });
  });

  it('stays paused after 61 s', async () => {
    const { relay, therapist, viewer } = await createPlayingSession();

    stallSocket(relay.sockets[role], 61000);
    restoreSocket(relay.sockets[role]);

    expect(viewer.getSnapshot().phase).toBe('paused');
    expect(therapist.getSnapshot()).toMatchObject({ pauseReason: 'longOutage', canResume: true });
  });

  it('adds no beep after a Stop during the outage', async () => {
    const { device, relay, therapist } = await createPlayingSession();

    relay.sockets[role].disconnect();
    therapist.stop();
    jest.advanceTimersByTime(5000);
    restoreSocket(relay.sockets[role]);

    expect(device.context.beeps).toHaveLength(2);
    expect(therapist.getCounters()).toMatchObject({ phase: 'stopped', setCount: 1 });
  });

  it('stays paused after a client pause during the outage', async () => {
    const { relay, therapist, viewer } = await createPlayingSession();

    stallSocket(relay.sockets[role], 20000);
    viewer.pause();
    restoreSocket(relay.sockets[role]);

    expect(viewer.getSnapshot().phase).toBe('paused');
    expect(therapist.getSnapshot().pauseReason).toBe('client');
  });
});

it("reports an unconfirmed Stop from 2 s until the viewer's deadline", async () => {
  const { relay, therapist } = await createPlayingSession();

  relay.sockets.client.setIsStalled(true);
  therapist.stop();
  jest.advanceTimersByTime(2100);
  expect(therapist.getSnapshot()).toMatchObject({ unconfirmedCommand: 'stop', isRunInProgress: true });

  jest.advanceTimersByTime(13000);
  expect(therapist.getSnapshot()).toMatchObject({ unconfirmedCommand: null, isRunInProgress: false, canStart: false });
});

it('continues after a client reload only when the therapist resumes', async () => {
  const { openViewer, therapist } = await createPlayingSession();

  jest.advanceTimersByTime(2000);

  const { viewer } = await openViewer();

  jest.advanceTimersByTime(10000);
  expect(viewer.getSnapshot().phase).toBe('idle');
  expect(therapist.getSnapshot().pauseReason).toBe('clientReloaded');

  therapist.resume();
  jest.advanceTimersByTime(100);
  expect(viewer.getSnapshot().phase).toBe('playing');
  expect(therapist.getCounters()).toMatchObject({ setCount: 0, passCount: 3 });
});

it('shows the viewer as waiting when the therapist disconnects between runs', async () => {
  const { relay, viewer } = await createSimulatedOnlineSession();

  relay.sockets.therapist.disconnect();
  jest.advanceTimersByTime(100);

  expect(viewer.getSnapshot().status).toBe('waiting');
});

it('resumes a run of 60 sets', async () => {
  const { relay, therapist, viewer } = await createPlayingSession();

  therapist.updateSettings({ autoSetEnabled: true, autoSetCount: 60 });
  relay.sockets.client.disconnect();
  restoreSocket(relay.sockets.client);

  expect(viewer.getSnapshot().run.segments).toHaveLength(60);
  expect(viewer.getSnapshot().phase).toBe('playing');
});

it('reports a client pause in a set that would have finished during the outage', async () => {
  const { relay, therapist, viewer } = await createPlayingSession();

  therapist.updateSettings({ passLimit: 4 });
  jest.advanceTimersByTime(500);
  stallSocket(relay.sockets.client, 500);
  viewer.pause();
  jest.advanceTimersByTime(20000);
  restoreSocket(relay.sockets.client);

  expect(therapist.getSnapshot()).toMatchObject({ phase: 'paused', pauseReason: 'client' });
  expect(therapist.getCounters()).toMatchObject({ setCount: 0, passCount: 2 });
});

it('reports a pause as unconfirmed while the viewer may still be playing', async () => {
  const { relay, therapist } = await createPlayingSession();

  relay.sockets.therapist.setIsStalled(true);
  therapist.setIsInBackground(true);
  jest.advanceTimersByTime(2100);

  expect(therapist.getSnapshot().unconfirmedCommand).toBe('pause');
});

it('counts a Start that played although its confirmation was lost', async () => {
  const { relay, therapist } = await createSimulatedOnlineSession();

  therapist.start();
  jest.advanceTimersByTime(25);
  stallSocket(relay.sockets.therapist, 20000);
  restoreSocket(relay.sockets.therapist);

  expect(therapist.getSnapshot().wasStartRefused).toBe(false);
  expect(therapist.getCounters().setCount).toBe(1);
});

it('keeps newly plugged-in headphones silent across an automatic resume', async () => {
  const { device, relay, therapist, viewer } = await createSimulatedOnlineSession({ outputType: 'speaker' });

  therapist.start();
  jest.advanceTimersByTime(1000);
  device.setRoute({ outputType: 'wired' });
  relay.sockets.client.disconnect();
  restoreSocket(relay.sockets.client);

  expect(viewer.getSnapshot().phase).toBe('playing');
  expect(device.context.beeps).toEqual([]);
});

it('stays paused after an outage that lost the confirmation of a Resume', async () => {
  const { relay, therapist, viewer } = await createPlayingSession();

  viewer.pause();
  jest.advanceTimersByTime(1000);
  therapist.resume();
  jest.advanceTimersByTime(25);
  relay.sockets.client.disconnect();
  jest.advanceTimersByTime(100000);
  restoreSocket(relay.sockets.client);

  expect(viewer.getSnapshot().phase).toBe('paused');
  expect(therapist.getSnapshot().pauseReason).toBe('longOutage');
});

it("stops reporting a pause as unconfirmed after the viewer's deadline", async () => {
  const { relay, therapist } = await createPlayingSession();

  relay.sockets.therapist.disconnect();
  jest.advanceTimersByTime(15100);

  expect(therapist.getSnapshot().unconfirmedCommand).toBeNull();
});

describe('takeover during a run', () => {
  it("warns from 2 s until the viewer's deadline while the client's connection is stalled", async () => {
    const { openPanel, relay, viewer } = await createPlayingSession();

    relay.sockets.client.setIsStalled(true);

    const secondTherapist = openPanel();

    jest.advanceTimersByTime(2100);
    expect(viewer.getSnapshot().phase).toBe('playing');
    expect(secondTherapist.getSnapshot().unconfirmedCommand).toBe('pause');

    jest.advanceTimersByTime(13000);
    expect(viewer.getSnapshot().phase).toBe('paused');
    expect(secondTherapist.getSnapshot().unconfirmedCommand).toBeNull();
  });

  it('does not warn once the viewer has acknowledged it', async () => {
    const { openPanel } = await createPlayingSession();
    const secondTherapist = openPanel();

    jest.advanceTimersByTime(2100);

    expect(secondTherapist.getSnapshot().unconfirmedCommand).toBeNull();
  });
});
