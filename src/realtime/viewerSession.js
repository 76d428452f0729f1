import { createConnection } from '@/realtime/connection';
import { isClientSidePause } from '@/realtime/pauseReasons';
import { getTimeouts } from '@/realtime/timeouts';
import { createViewerRun } from '@/realtime/viewerRun';
import { createPlayback } from '@/stimulation/playback';
import { isInProgressPhase } from '@/stimulation/runState';
import { isSoundEnabled } from '@/stimulation/settings';
import { createSnapshotStore } from '@/utils/snapshotStore';

// After these the client cannot rejoin.
const FINAL_CLOSE_CODES = ['session_ended', 'session_expired', 'credentials_replaced'];

/** The client's side of an online session. Create it in a tap handler: a browser starts audio only in a gesture. */
export function createViewerSession({ adapters }) {
  const timeouts = getTimeouts(adapters.config);
  let auth = null;
  let therapistMessageAtMs = -Infinity;
  let reportSentAtMs = -Infinity;
  let isMuted = false;

  const playback = createPlayback({
    adapters,
    audioSessionOptions: { mode: 'viewer', onInterruption: () => pause('interruption'), onStop: () => pause('client') },
    onHeadphonesLost: handleHeadphonesLost,
    onChange: refreshState,
  });
  const { engine } = playback;
  const viewerRun = createViewerRun({ engine, timeouts });
  const connection = createConnection({
    apiUrl: adapters.config.apiUrl,
    retryLimitMs: timeouts.retryLimitMs,
    getAuth: () => auth,
    listeners: {
      control: handleTherapistMessage,
      heartbeat: handleTherapistMessage,
      presence: handlePresence,
      joinToken: ({ joinToken }) => {
        auth = { ...auth, joinToken };
      },
    },
    onStatusChange: handleConnectionStatus,
  });
  const store = createSnapshotStore(createSnapshot());

  function isTherapistReachable() {
    return performance.now() - therapistMessageAtMs < timeouts.heartbeatTimeoutMs;
  }

  function getStatus() {
    if (connection.getStatus() !== 'connected' || isTherapistReachable()) {
      return connection.getStatus();
    }

    return isInProgressPhase(engine.getState().phase) ? 'reconnecting' : 'waiting';
  }

  function createSnapshot() {
    return {
      run: engine.getRun(),
      settings: viewerRun.getSettings(),
      phase: engine.getState().phase,
      status: getStatus(),
      closeCode: connection.getCloseCode(),
      pauseReason: viewerRun.getPauseReason(),
      audioStatus: isMuted ? 'noHeadphones' : playback.getAudioStatus(),
      outputType: playback.getOutputType(),
    };
  }

  // Headphones that are plugged in during a run stay silent until the therapist's next Start or Resume.
  function updateMute({ isManualResume = false } = {}) {
    const canContinueByItself =
      isInProgressPhase(engine.getState().phase) && !isClientSidePause(viewerRun.getPauseReason());
    const nextIsMuted = playback.getOutputType() === 'speaker' || (isMuted && canContinueByItself && !isManualResume);

    if (nextIsMuted !== isMuted) {
      isMuted = nextIsMuted;
      engine.setIsMuted(isMuted);
    }
  }

  function refreshState({ mustReport = false } = {}) {
    if (!isTherapistReachable()) {
      viewerRun.pause('connection');
    }

    updateMute();
    playback.updateAudioSession();

    const snapshot = createSnapshot();
    const hasChanged = ['phase', 'pauseReason', 'audioStatus'].some(
      (key) => snapshot[key] !== store.getSnapshot()[key],
    );

    // Only the wall clock advances while a device sleeps. An emit on waking makes the socket notice its ping timeout.
    if (mustReport || hasChanged || Math.abs(Date.now() - reportSentAtMs) >= timeouts.heartbeatIntervalMs) {
      reportSentAtMs = Date.now();
      connection.send('heartbeat', { ...viewerRun.createReport(), audioStatus: snapshot.audioStatus });
    }

    store.setSnapshot(snapshot);
  }

  function pause(reason) {
    viewerRun.pause(reason);
    refreshState();
  }

  function handleHeadphonesLost() {
    if (isSoundEnabled(viewerRun.getSettings()) && !isMuted) {
      viewerRun.pause('headphones');
    }
  }

  function handleTherapistMessage(message) {
    if (message.type === 'end') {
      connection.close('session_ended');

      return;
    }

    therapistMessageAtMs = performance.now();
    updateMute({ isManualResume: message.type === 'resume' && !message.isAutomatic });
    viewerRun.applyMessage(message);
    // The reply confirms the command, and replaces the heartbeat timer while the system throttles it.
    refreshState({ mustReport: true });
  }

  function handlePresence({ therapistConnected }) {
    if (!therapistConnected) {
      therapistMessageAtMs = -Infinity;
      refreshState();
    }
  }

  function handleConnectionStatus(status) {
    if (status === 'closed') {
      engine.stop();
    }

    if (status !== 'connected') {
      therapistMessageAtMs = -Infinity;
    }

    refreshState({ mustReport: true });

    // An open audio context keeps a phone app running in the background, and on Android shows a notification.
    if (FINAL_CLOSE_CODES.includes(connection.getCloseCode())) {
      playback.dispose();
    }
  }

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    getTimeMs: engine.getTimeMs,
    getStimulusTimeMs: playback.getStimulusTimeMs,
    unlockAudio: engine.resumeAudio,
    pause: () => pause('client'),

    connect({ sessionId, joinToken }) {
      auth = { sessionId, joinToken };
      connection.open();
    },

    playSoundCheck(side) {
      if (!isMuted) {
        engine.playSoundCheck(viewerRun.getSettings(), side);
      }
    },

    setIsInBackground(isInBackground) {
      viewerRun.setIsInBackground(isInBackground);
      refreshState({ mustReport: true });
    },

    leave() {
      connection.send('leave');
      connection.close();
    },

    dispose() {
      connection.close();
      playback.dispose();
    },
  };
}
