import { createPlayback } from '@/stimulation/playback';
import { isActivePhase, isInProgressPhase } from '@/stimulation/runState';
import { createSessionTimer } from '@/stimulation/sessionTimer';
import { DEFAULT_SETTINGS, mergeSettings } from '@/stimulation/settings';
import { createStartLock } from '@/stimulation/startLock';
import { createSnapshotStore } from '@/utils/snapshotStore';

/**
 * A session whose controls and output are on one device: in person, or the free browser tool.
 *
 * @param {object} options
 * @param {object} options.adapters
 * @param {{ title: string }} [options.labels] Text of the lock screen controls.
 */
export function createLocalSession({ adapters, labels }) {
  const startLock = createStartLock();
  const sessionTimer = createSessionTimer();
  let settings = DEFAULT_SETTINGS;
  let pauseReason = null;

  const playback = createPlayback({
    adapters,
    audioSessionOptions: { mode: 'inPerson', labels, onInterruption: () => pause('interruption'), onStop: stop },
    onHeadphonesLost: () => pause('headphones'),
    onChange: publishState,
  });
  const { engine } = playback;
  const store = createSnapshotStore(createSnapshot());

  function createSnapshot() {
    const { phase } = engine.getState();
    const isRunInProgress = isInProgressPhase(phase);

    startLock.trackRun(isRunInProgress, phase);

    return {
      run: engine.getRun(),
      settings,
      phase,
      isRunInProgress,
      canStart: !isRunInProgress && !startLock.isLocked(),
      canResume: phase === 'paused',
      pauseReason: phase === 'paused' ? pauseReason : null,
      audioStatus: playback.getAudioStatus(),
      outputType: playback.getOutputType(),
    };
  }

  function publishState() {
    playback.updateAudioSession();
    store.setSnapshot(createSnapshot());
  }

  function pause(reason) {
    if (isActivePhase(engine.getState().phase)) {
      pauseReason = reason;
      engine.pause();
      publishState();
    }
  }

  function stop() {
    engine.stop();
    publishState();
  }

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    getTimeMs: engine.getTimeMs,
    getStimulusTimeMs: playback.getStimulusTimeMs,
    getCounters: () => ({ ...engine.getState(), sessionElapsedMs: sessionTimer.getElapsedMs() ?? 0 }),
    playSoundCheck: (side) => engine.playSoundCheck(settings, side),
    stop,
    dispose: playback.dispose,

    start() {
      if (createSnapshot().canStart) {
        engine.start(settings, engine.getState().setCount);
        sessionTimer.start();
        publishState();
      }
    },

    resume() {
      if (createSnapshot().canResume) {
        engine.resume(engine.getRun());
        publishState();
      }
    },

    updateSettings(changes) {
      const nextSettings = mergeSettings(settings, changes);

      if (nextSettings !== settings) {
        settings = nextSettings;
        engine.updateSettings(settings);
        publishState();
      }
    },
  };
}
