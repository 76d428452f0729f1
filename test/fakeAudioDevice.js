import { createFakeAudioRoute } from '../dev/fakeAudioRoute';
import { createFakeAudioSession } from '../dev/fakeAudioSession';
import { createFakeAudio } from './fakeAdapters';
import { FakeAudioContext } from './fakeAudioContext';

const RENDER_INTERVAL_MS = 20;

/**
 * The audio adapters of one device whose audio clock runs, for tests under Jest's fake timers. `clockRate` is the
 * speed of that clock relative to `performance.now()`.
 */
export function createFakeAudioDevice({ outputType = 'wired', clockRate = 1 } = {}) {
  const context = new FakeAudioContext();
  const audioRoute = createFakeAudioRoute({ outputType });
  const audioSession = createFakeAudioSession();

  setInterval(() => context.render(RENDER_INTERVAL_MS * clockRate), RENDER_INTERVAL_MS);

  return {
    adapters: { audio: createFakeAudio(() => context), audioRoute, audioSession },
    context,
    interruptAudio: audioSession.interrupt,
    isAudioSessionActive: audioSession.isActive,
    setRoute: audioRoute.setRoute,
  };
}
