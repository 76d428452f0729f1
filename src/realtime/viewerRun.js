import { isClientSidePause } from '@/realtime/pauseReasons';
import { trimRun } from '@/realtime/trimRun';
import { isActivePhase, isInProgressPhase } from '@/stimulation/runState';
import { createSessionTimer } from '@/stimulation/sessionTimer';
import { DEFAULT_SETTINGS, isStimulusEnabled, mergeSettings } from '@/stimulation/settings';

/** Decides what each therapist message and each local pause does to the viewer's engine. */
export function createViewerRun({ engine, timeouts }) {
  const sessionTimer = createSessionTimer();
  let settings = DEFAULT_SETTINGS;
  let appliedSentAt = null;
  // Kept for a therapist device that takes over after this viewer has reloaded.
  let therapistSetCount = 0;
  let runId = null;
  let pauseReason = null;
  let clientPausedAtMs = -Infinity;
  let isInBackground = false;

  const isStimulusHidden = () => isInBackground && isStimulusEnabled(settings);

  // A run that reached its deadline is paused without a call to `pause`.
  const getPauseReason = () => (engine.getState().phase === 'paused' ? (pauseReason ?? 'connection') : null);

  function pause(reason) {
    const { phase } = engine.getState();

    if (isClientSidePause(reason)) {
      clientPausedAtMs = engine.getTimeMs();
    }

    if (isActivePhase(phase)) {
      pauseReason = reason;
      engine.pause();
    } else if (isClientSidePause(reason) && pauseReason !== 'client') {
      pauseReason = reason;
    }
  }

  function canStartPlayback({ isAutomatic, runId: commandRunId, viewerTimeMs }) {
    const isRecent = viewerTimeMs !== null && Math.abs(engine.getTimeMs() - viewerTimeMs) <= timeouts.maxCommandAgeMs;
    const canResumeAutomatically = commandRunId === runId && !isClientSidePause(pauseReason);

    return (
      isRecent &&
      viewerTimeMs >= clientPausedAtMs &&
      (!isAutomatic || canResumeAutomatically) &&
      !isStimulusHidden() &&
      !isActivePhase(engine.getState().phase)
    );
  }

  function applySettings(changes) {
    const nextSettings = mergeSettings(settings, changes);

    if (nextSettings !== settings) {
      settings = nextSettings;
      engine.updateSettings(settings);
    }

    if (isStimulusHidden() && isActivePhase(engine.getState().phase)) {
      pause('background');
    }
  }

  function startPlayback(message, deadlineMs) {
    if (message.run === null) {
      engine.start(settings, message.setCount, deadlineMs);
    } else {
      engine.resume(message.run, deadlineMs);
    }

    runId = message.runId;
    pauseReason = null;
    sessionTimer.start();
  }

  function applyMessage(message) {
    // Measured from the time of sending, so that a delayed message cannot prolong playback.
    const deadlineMs = Math.min(engine.getTimeMs(), message.viewerTimeMs ?? -Infinity) + timeouts.heartbeatTimeoutMs;

    appliedSentAt = message.sentAt;
    therapistSetCount = Math.max(therapistSetCount, message.setCount);

    // Every message carries the intent, so a heartbeat repairs a lost stop or pause.
    if (message.runIntent === 'stopped' && isInProgressPhase(engine.getState().phase)) {
      engine.stop();
    } else if (message.runIntent === 'paused') {
      pause('therapist');
    }

    // A device that has had no report yet may be taking over, and has not adopted the current settings.
    if (message.viewerTimeMs !== null) {
      applySettings(message.settings);
    }

    if ((message.type === 'start' || message.type === 'resume') && canStartPlayback(message)) {
      startPlayback(message, deadlineMs);
    } else if (isActivePhase(engine.getState().phase)) {
      engine.extendDeadline(deadlineMs);
    }
  }

  return {
    getSettings: () => settings,
    getPauseReason,
    applyMessage,
    pause,

    setIsInBackground(nextIsInBackground) {
      isInBackground = nextIsInBackground;

      if (isStimulusHidden()) {
        pause('background');
      }
    },

    createReport() {
      const run = engine.getRun();
      const sentAt = engine.getTimeMs();

      return {
        sentAt,
        appliedSentAt,
        runId,
        run: run && trimRun(run, sentAt),
        setCount: run === null ? therapistSetCount : engine.getState().setCount,
        sessionElapsedMs: sessionTimer.getElapsedMs(),
        pauseReason: getPauseReason(),
        isInBackground,
      };
    },
  };
}
