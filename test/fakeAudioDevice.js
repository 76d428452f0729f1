import { FakeAudioContext } from './fakeAudioContext';

const RENDER_INTERVAL_MS = 20;

/**
 * The audio adapters of one device, for tests under Jest's fake timers. `clockRate` is the speed of the audio clock
 * relative to `performance.now()`.
 */
export function createFakeAudioDevice({ outputType = 'wired', clockRate = 1 } = {}) {
  const context = new FakeAudioContext();
  const audioSession = { setIsPlaying: jest.fn(), release: jest.fn() };
  let route = { outputType, isMono: false, outputLatencyMs: 0 };
  let routeListener = null;
  let audioSessionOptions = null;

  setInterval(() => context.render(RENDER_INTERVAL_MS * clockRate), RENDER_INTERVAL_MS);

  return {
    context,
    audioSession,
    interruptAudio: () => audioSessionOptions.onInterruption(),

    setRoute(changes) {
      route = { ...route, ...changes };
      routeListener(route);
    },

    adapters: {
      audio: {
        createContext: () => context,
        getOutputLatencyMs: () => 0,
        setEndedListener(source, listener) {
          source.onEnded = listener;
        },
      },
      audioRoute: {
        getRoute: async () => route,
        subscribe(listener) {
          routeListener = listener;

          return () => {
            routeListener = null;
          };
        },
      },
      audioSession: {
        activate(options) {
          audioSessionOptions = options;

          return audioSession;
        },
      },
    },
  };
}
