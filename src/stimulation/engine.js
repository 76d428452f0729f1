import { createAudioPlayer } from '@/stimulation/audioPlayer';
import { BEEP_DURATION_MS } from '@/stimulation/passBuffer';
import { extendRunDeadline, pauseRun, resumeRun, startRun, stopRun, updateRunSettings } from '@/stimulation/run';
import { createRunClock } from '@/stimulation/runClock';
import { getRunState, isActivePhase } from '@/stimulation/runState';

// Time that a command needs to reach the audio thread before its first frame is rendered.
const SCHEDULING_LEAD_MS = 30;
const REFRESH_INTERVAL_MS = 100;

// Each change replaces the next source, and a cancelled native source keeps its buffer until its start time.
// Above this count, the changes of a dragged slider apply once per tick.
const MAX_UNTHROTTLED_SOURCE_COUNT = 8;

/**
 * Holds one run and plays it on an audio context that stays open until `dispose`, because Bluetooth headsets drop
 * the first second after idling.
 *
 * @param {object} options
 * @param {object} options.audio The audio adapter.
 * @param {() => void} options.onTick Called on a timer and after each source ends, never during a command.
 */
export function createEngine({ audio, onTick }) {
  const context = audio.createContext();
  const clock = createRunClock(context);
  const player = createAudioPlayer({ context, setEndedListener: audio.setEndedListener, onSourceEnded: handleTick });
  const refreshTimer = setInterval(handleTick, REFRESH_INTERVAL_MS);
  let run = null;
  let pendingSettings = null;
  let isMuted = false;
  let isDisposed = false;

  const getState = () => getRunState(run, clock.getTimeMs());
  const isActive = () => isActivePhase(getState().phase);

  function resumeAudio() {
    // A context that fails to resume is reported through `isAudioStalled`.
    context.resume().catch(() => {});
  }

  function alignClock() {
    const isAligned = clock.alignToAudio();

    if (!isAligned) {
      player.cancelRun();
    }

    return isAligned;
  }

  function setRun(nextRun) {
    run = nextRun;

    if (alignClock()) {
      player.scheduleRun(isMuted ? null : run, clock.getAudioOffsetMs());
    }
  }

  function handleTick() {
    if (!isDisposed) {
      applyPendingSettings();
      setRun(run);
      onTick();
    }
  }

  function getSchedulingTimeMs() {
    alignClock();

    return Math.ceil(clock.getTimeMs()) + SCHEDULING_LEAD_MS;
  }

  function applyPendingSettings() {
    if (pendingSettings === null) {
      return;
    }

    if (isActive()) {
      player.preparePass(pendingSettings);
    }

    setRun(updateRunSettings(run, pendingSettings, getSchedulingTimeMs()));
    pendingSettings = null;
  }

  /** Does the slow work of a start or resume first, and returns the time of the first beep. */
  function preparePlayback(settings) {
    resumeAudio();
    player.cancelRun();
    player.preparePass(settings);
    clock.resetAudioOffset();

    return getSchedulingTimeMs();
  }

  resumeAudio();

  return {
    getRun: () => run,
    getState,
    getTimeMs: clock.getTimeMs,
    getAudibleTimeMs: () => clock.getSmoothedTimeMs() - audio.getOutputLatencyMs(context),
    isAudioStalled: clock.isAudioStalled,
    resumeAudio,

    start(settings, setCount, deadlineMs = null) {
      setRun({ ...startRun(settings, preparePlayback(settings), setCount), deadlineMs });
    },

    resume(pausedRun, deadlineMs = null) {
      setRun({ ...resumeRun(pausedRun, preparePlayback(pausedRun.settings)), deadlineMs });
    },

    pause: () => setRun(pauseRun(run, clock.getTimeMs())),
    stop: () => setRun(stopRun(run, clock.getTimeMs())),

    updateSettings(settings) {
      pendingSettings = settings;

      if (!isActive() || player.getSourceCount() < MAX_UNTHROTTLED_SOURCE_COUNT) {
        applyPendingSettings();
      }
    },

    extendDeadline(deadlineMs) {
      // A source stops up to one beep before the deadline, and cannot be extended once it has stopped.
      setRun(extendRunDeadline(run, deadlineMs, getSchedulingTimeMs() + BEEP_DURATION_MS));
    },

    setIsMuted(nextIsMuted) {
      isMuted = nextIsMuted;
      setRun(run);
    },

    playSoundCheck(settings, side) {
      resumeAudio();

      // Beeps queued on a stalled context would all play at once when it resumes.
      if (!isActive() && !clock.isAudioStalled()) {
        player.playBeep(settings, side);
      }
    },

    dispose() {
      isDisposed = true;
      clearInterval(refreshTimer);
      player.cancelRun();
      context.close();
    },
  };
}
