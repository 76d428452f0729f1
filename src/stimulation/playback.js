import { createEngine } from '@/stimulation/engine';
import { isActivePhase } from '@/stimulation/runState';

const HEADPHONE_OUTPUT_TYPES = ['wired', 'usb', 'bluetooth'];
const UNKNOWN_ROUTE = { outputType: 'unknown', isMono: false, outputLatencyMs: 0 };

/**
 * Joins an engine to the device's audio session and audio route.
 *
 * @param {object} options
 * @param {object} options.adapters
 * @param {object} options.audioSessionOptions Passed to `adapters.audioSession.activate`.
 * @param {() => void} options.onHeadphonesLost Called when the output leaves headphones, also for other headphones:
 *   the client may not be wearing those.
 * @param {() => void} options.onChange Called on each engine tick and route change.
 */
export function createPlayback({ adapters, audioSessionOptions, onHeadphonesLost, onChange }) {
  // iOS applies the audio session's category when the context starts, so the session is activated first.
  const audioSession = adapters.audioSession.activate(audioSessionOptions);
  const engine = createEngine({ audio: adapters.audio, onTick: onChange });
  let route = UNKNOWN_ROUTE;
  let wasActive = false;
  let isDisposed = false;

  function handleRoute(nextRoute) {
    const previousOutputType = route.outputType;

    route = nextRoute;

    if (HEADPHONE_OUTPUT_TYPES.includes(previousOutputType) && route.outputType !== previousOutputType) {
      onHeadphonesLost();
    }

    onChange();
  }

  const unsubscribeFromRoute = adapters.audioRoute.subscribe(handleRoute);

  adapters.audioRoute.getRoute().then((initialRoute) => {
    if (route === UNKNOWN_ROUTE && !isDisposed) {
      handleRoute(initialRoute);
    }
  });

  return {
    engine,
    getOutputType: () => route.outputType,
    getStimulusTimeMs: () => engine.getAudibleTimeMs() - route.outputLatencyMs,

    getAudioStatus() {
      if (engine.isAudioStalled()) {
        return 'blocked';
      }

      if (route.outputType === 'speaker') {
        return 'noHeadphones';
      }

      return route.isMono ? 'mono' : 'ok';
    },

    updateAudioSession() {
      const isActive = isActivePhase(engine.getState().phase);

      if (isActive !== wasActive && !isDisposed) {
        wasActive = isActive;
        audioSession.setIsPlaying(isActive);
      }
    },

    dispose() {
      if (!isDisposed) {
        isDisposed = true;
        unsubscribeFromRoute();
        engine.dispose();
        audioSession.release();
      }
    },
  };
}
