import fc from 'fast-check';

import { getRunState, isActivePhase } from '@/stimulation/runState';

import { createSimulatedOnlineSession } from '../../test/simulatedOnlineSession';

const STEP_MS = 100;
const FADE_OUT_MS = 10;
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 40 };

const ACTIONS = {
  start: ({ therapist }) => therapist.start(),
  resume: ({ therapist }) => therapist.resume(),
  stop: ({ therapist }) => therapist.stop(),
  changeSettings: ({ therapist }, { settings }) => therapist.updateSettings(settings),
  setTherapistBackground: ({ therapist }, { isEnabled }) => therapist.setIsInBackground(isEnabled),
  setViewerBackground: ({ viewer }, { isEnabled }) => viewer.setIsInBackground(isEnabled),
  pauseViewer: ({ viewer }) => viewer.pause(),
  reloadViewer: ({ openViewer }) => openViewer(),
  setStall: ({ relay }, { isEnabled, role }) => relay.sockets[role].setIsStalled(isEnabled),
  setDisconnect: ({ relay }, { isEnabled, role }) => relay.sockets[role][isEnabled ? 'disconnect' : 'connect'](),
  setDelay: ({ relay }, { delayMs, role }) => Object.assign(relay.sockets[role], { delayMs }),
  setMessageLoss: ({ relay }, { isEnabled }) => Object.assign(relay, { isDropping: isEnabled }),
  clearFaults({ relay, therapist, viewer }) {
    relay.isDropping = false;
    therapist.setIsInBackground(false);
    viewer.setIsInBackground(false);

    for (const socket of Object.values(relay.sockets)) {
      socket.setIsStalled(false);
      socket.connect();
    }
  },
};

const actionsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom(...Object.keys(ACTIONS), 'start', 'start', 'resume', 'resume', 'clearFaults', 'clearFaults'),
    role: fc.constantFrom('therapist', 'client'),
    isEnabled: fc.constantFrom(true, true, false),
    delayMs: fc.constantFrom(10, 150, 450, 1200),
    waitMs: fc.constantFrom(0, 100, 300, 1000, 2500, 6000, 17000),
    settings: fc.record({
      speed: fc.constantFrom(1, 8, 15),
      autoSetEnabled: fc.boolean(),
      autoSetCount: fc.constantFrom(2, 60),
      passLimit: fc.constantFrom(null, null, 4),
      outputMode: fc.constantFrom('lightAndSound', 'soundOnly'),
    }),
  }),
  { maxLength: 30, size: 'max' },
);

function isTherapistHalt({ isEnabled, type }) {
  return type === 'stop' || (type === 'setTherapistBackground' && isEnabled);
}

/** Applies `actions` and returns a sample of the viewer's output for every STEP_MS. */
async function simulateActions(simulation, actions) {
  const samples = [];
  let lastHaltType = null;
  let haltedAtMs = 0;

  for (const action of actions) {
    const { canResume, canStart } = simulation.therapist.getSnapshot();

    await ACTIONS[action.type](simulation, action);

    if ((action.type === 'start' && canStart) || (action.type === 'resume' && canResume)) {
      lastHaltType = null;
    } else if (action.type === 'pauseViewer' || (isTherapistHalt(action) && lastHaltType === null)) {
      lastHaltType = action.type;
      haltedAtMs = performance.now();
    }

    const { device, relay, viewer } = simulation;

    for (let elapsedMs = 0; elapsedMs < action.waitMs; elapsedMs += STEP_MS) {
      const wasActive = isActivePhase(viewer.getSnapshot().phase);
      const fadeOutEndMs = device.context.currentTime * 1000 + FADE_OUT_MS;
      const startMs = performance.now();

      jest.advanceTimersByTime(STEP_MS);

      const hasOutput =
        isActivePhase(viewer.getSnapshot().phase) || device.context.beeps.at(-1)?.onsetMs >= fadeOutEndMs;

      samples.push({
        hasOutput,
        hasRestarted: hasOutput && !wasActive,
        lastHaltType,
        msSinceHalt: startMs - haltedAtMs,
        msSinceTherapistMessage: startMs - relay.sockets.client.peerMessageAtMs,
      });
    }
  }

  return samples;
}

function assertProperty(checkResult) {
  return fc.assert(
    fc.asyncProperty(actionsArbitrary, async (actions) => {
      jest.clearAllTimers();

      const simulation = await createSimulatedOnlineSession();

      checkResult(await simulateActions(simulation, actions), simulation);
    }),
    PROPERTY_OPTIONS,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('never plays more than 15 s after the last therapist message', async () => {
  await assertProperty((samples) => {
    expect(samples.filter((sample) => sample.hasOutput && sample.msSinceTherapistMessage >= 15000)).toEqual([]);
  });
});

it('never restarts after a Stop, a client pause or a backgrounded panel without a newer Start or Resume', async () => {
  await assertProperty((samples) => {
    // A command that precedes the Stop on the network is valid for 2 s, and the viewer cannot know of the Stop yet.
    const isHaltBinding = ({ lastHaltType, msSinceHalt }) =>
      lastHaltType === 'pauseViewer' || (lastHaltType !== null && msSinceHalt >= 2000);

    expect(samples.filter((sample) => sample.hasRestarted && isHaltBinding(sample))).toEqual([]);
  });
});

it('shows the therapist the phase and set count of the viewer once the network has recovered', async () => {
  await assertProperty((_, simulation) => {
    const { therapist, viewer } = simulation;

    ACTIONS.clearFaults(simulation);
    Object.values(simulation.relay.sockets).forEach((socket) => Object.assign(socket, { delayMs: 0 }));
    jest.advanceTimersByTime(12000);

    const viewerState = getRunState(viewer.getSnapshot().run, viewer.getTimeMs());
    const expectedCounters = viewerState.phase === 'idle' ? {} : { setCount: viewerState.setCount };

    expect(isActivePhase(therapist.getSnapshot().phase)).toBe(isActivePhase(viewerState.phase));
    expect(therapist.getCounters()).toMatchObject(expectedCounters);
  });
});
