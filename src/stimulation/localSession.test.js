import { createLocalSession } from '@/stimulation/localSession';
import { getStimulusPosition } from '@/stimulation/stimulus';

import { createFakeAudioDevice } from '../../test/fakeAudioDevice';

async function createStartedSession(settings, deviceOptions) {
  const device = createFakeAudioDevice(deviceOptions);
  const session = createLocalSession({ adapters: device.adapters });

  await jest.advanceTimersByTimeAsync(100);
  session.updateSettings({ speed: 15, ...settings });
  session.start();

  return { ...device, session };
}

function getIntervalsMs(beeps) {
  return beeps.slice(1).map((beep, index) => beep.onsetMs - beeps[index].onsetMs);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Start', () => {
  it('is ignored for 0.5 s after a manual stop', async () => {
    const { session } = await createStartedSession();

    session.stop();
    jest.advanceTimersByTime(499);
    session.start();
    expect(session.getSnapshot().phase).toBe('stopped');

    jest.advanceTimersByTime(1);
    session.start();
    expect(session.getSnapshot().phase).toBe('playing');
  });

  it('is ignored for 1.5 s after an automatic stop', async () => {
    const { session } = await createStartedSession({ passLimit: 4 });

    jest.advanceTimersByTime(2700);
    session.start();
    expect(session.getSnapshot().phase).toBe('finished');

    jest.advanceTimersByTime(100);
    expect(session.getSnapshot().canStart).toBe(true);
  });

  it('starts the session time, which continues after a stop', async () => {
    const { session } = await createStartedSession();

    jest.advanceTimersByTime(1000);
    session.stop();
    jest.advanceTimersByTime(4000);

    expect(session.getCounters().sessionElapsedMs).toBe(5000);
  });
});

describe('audio route', () => {
  it.each(['speaker', 'bluetooth'])('pauses when the output changes from wired to %s', async (outputType) => {
    const { context, session, setRoute } = await createStartedSession();

    jest.advanceTimersByTime(400);
    setRoute({ outputType });
    setRoute({ outputType: 'wired' });
    jest.advanceTimersByTime(5000);

    expect(session.getSnapshot()).toMatchObject({ phase: 'paused', pauseReason: 'headphones' });
    expect(context.beeps).toHaveLength(3);
  });

  it('plays with a warning when started without headphones', async () => {
    const { context, session } = await createStartedSession({}, { outputType: 'speaker' });

    jest.advanceTimersByTime(400);

    expect(session.getSnapshot().audioStatus).toBe('noHeadphones');
    expect(context.beeps).toHaveLength(3);
  });

  it('delays the stimulus by the output latency', async () => {
    const { session, setRoute } = await createStartedSession();

    setRoute({ outputLatencyMs: 200 });

    expect(session.getTimeMs() - session.getStimulusTimeMs()).toBe(200);
  });
});

describe('sound check', () => {
  it('plays one beep on the chosen side at the current volume', async () => {
    const { context, session } = await createStartedSession({ volume: 10 });

    session.stop();
    session.playSoundCheck('right');
    jest.advanceTimersByTime(1000);

    expect(context.beeps).toMatchObject([{ side: 'right', peak: 0.5, frequencyHz: 440 }]);
  });

  it('is ignored during a set', async () => {
    const { context, session } = await createStartedSession();

    session.playSoundCheck('right');
    jest.advanceTimersByTime(100);

    expect(context.beeps).toMatchObject([{ side: 'left' }]);
  });
});

describe('audio clock', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15])(
    'loops every frame of a pass at speed %i',
    async (speed) => {
      const { context } = await createStartedSession({ speed, passLimit: 4 });

      jest.advanceTimersByTime(10000);

      expect(getIntervalsMs(context.beeps)).toEqual(Array(7).fill(1275 - 75 * speed));
    },
  );

  it('keeps the stimulus within 5 ms of an audio clock that is 0.1% fast', async () => {
    const { context, session } = await createStartedSession({}, { clockRate: 1.001 });
    const getOffsetMs = () => context.currentTime * 1000 - session.getStimulusTimeMs();
    const initialOffsetMs = getOffsetMs();

    jest.advanceTimersByTime(300000);

    expect(Math.abs(getOffsetMs() - initialOffsetMs)).toBeLessThan(5);
    expect(new Set(getIntervalsMs(context.beeps))).toEqual(new Set([150]));
  });

  it('reports a stall and keeps the stimulus moving', async () => {
    const { context, session } = await createStartedSession({ speed: 1 });

    context.suspend();
    jest.advanceTimersByTime(3630);

    expect(session.getSnapshot().audioStatus).toBe('blocked');
    expect(getStimulusPosition(session.getSnapshot().run, session.getStimulusTimeMs())).toBeCloseTo(1);
  });

  it('continues with the next pass after a stall', async () => {
    const { context } = await createStartedSession({ speed: 1, passLimit: 4 });

    context.suspend();
    jest.advanceTimersByTime(3000);
    context.resume();
    jest.advanceTimersByTime(10000);

    expect(context.beeps.map((beep) => beep.side)).toEqual(['left', 'right', 'left', 'right']);
  });

  it('keeps the rhythm through 1,000 volume changes within one pass', async () => {
    const { context, session } = await createStartedSession({ passLimit: 4 });

    for (let index = 0; index < 1000; index += 1) {
      session.updateSettings({ volume: 1 + (index % 20) });
    }

    jest.advanceTimersByTime(2000);

    expect(context.beeps.map((beep) => beep.peak)).toEqual([0.3, 0.3, 1, 1, 1, 1, 1, 1]);
    expect(context.connectedNodes.size).toBe(0);
  });
});

it('closes the context and releases the audio session on dispose', async () => {
  const { context, isAudioSessionActive, session } = await createStartedSession();

  session.dispose();

  expect(context.state).toBe('closed');
  expect(isAudioSessionActive()).toBe(false);
});
