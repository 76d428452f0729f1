import { isClientSidePause } from '@/realtime/pauseReasons';
import { createReportedRun } from '@/realtime/reportedRun';
import { trimRun } from '@/realtime/trimRun';
import { getRunState, isActivePhase } from '@/stimulation/runState';
import { createSessionTimer } from '@/stimulation/sessionTimer';

const COMMANDS_BY_INTENT = { running: 'start', paused: 'pause', stopped: 'stop' };

/**
 * Reconciles the therapist's intent ('running', 'paused' or 'stopped') with what the viewer reports.
 *
 * @param {object} options
 * @param {() => number} options.getTimeMs The clock of `sentAt`.
 * @param {(type: string, fields?: object) => number} options.sendCommand Sends a command and returns its `sentAt`.
 */
export function createTherapistRun({ getTimeMs, timeouts, sendCommand }) {
  const reportedRun = createReportedRun();
  const sessionTimer = createSessionTimer();
  let runId = null;
  let runIntent = 'stopped';
  let pauseReason = null;
  let outageStartedAtMs = null;
  // `sentAt` of the latest command, until the viewer acknowledges it.
  let pendingSentAt = null;
  let wasStartRefused = false;
  // Upper bound of the viewer's heartbeat deadline, for as long as the viewer may be playing.
  let viewerDeadlineMs = -Infinity;

  const canViewerBePlaying = () => getTimeMs() < viewerDeadlineMs;

  function issueCommand(type, nextRunIntent, fields) {
    runIntent = nextRunIntent;
    wasStartRefused = false;
    pendingSentAt = sendCommand(type, fields);
  }

  function applyIntentToReportedRun() {
    if (runIntent === 'paused') {
      reportedRun.pause();
    } else if (runIntent === 'stopped') {
      reportedRun.stop();
    }
  }

  // 'connection' is the only reason that allows an automatic resume, so it never replaces another reason.
  function setPauseReason(reason, lastContactAtMs) {
    if (reason !== 'connection') {
      pauseReason = reason;
    } else if (pauseReason === null) {
      pauseReason = reason;
      outageStartedAtMs = lastContactAtMs;
    }
  }

  function stop() {
    if (runIntent === 'stopped') {
      sendCommand('stop');
    } else {
      issueCommand('stop', 'stopped');
      applyIntentToReportedRun();
    }
  }

  function pause(reason, lastContactAtMs) {
    if (runIntent === 'running' && reportedRun.getRun() === null) {
      // An unconfirmed Start has no position to resume from.
      stop();
      wasStartRefused = true;
    } else if (runIntent === 'running') {
      setPauseReason(reason, lastContactAtMs);
      issueCommand('pause', 'paused');
      applyIntentToReportedRun();
    } else if (pauseReason === 'connection' || reason === 'clientReloaded') {
      setPauseReason(reason, lastContactAtMs);
    }
  }

  /** Applies a report that the viewer sent after it had processed the latest command. */
  function reconcileIntent(report, lastContactAtMs) {
    const { phase } = getRunState(report.runId === runId ? report.run : null, report.sentAt);

    if (isActivePhase(phase)) {
      pauseReason = null;

      return;
    }

    viewerDeadlineMs = -Infinity;

    if (runIntent === 'stopped') {
      return;
    }

    const hasViewerLostRun = phase === 'idle' && reportedRun.getRun() !== null;

    wasStartRefused ||= runIntent === 'running' && pendingSentAt !== null && ['idle', 'paused'].includes(phase);
    runIntent = phase === 'paused' || hasViewerLostRun ? 'paused' : 'stopped';

    if (hasViewerLostRun) {
      setPauseReason('clientReloaded');
    } else if (phase === 'paused') {
      // A Resume may have played without a confirmation. The outage that followed it has an unknown duration.
      pauseReason = isClientSidePause(pauseReason) ? 'longOutage' : pauseReason;
      setPauseReason(isClientSidePause(report.pauseReason) ? report.pauseReason : 'connection', lastContactAtMs);
    }
  }

  // Only a report ends a run. The copy can reach its end during an outage although the viewer paused before it.
  function getPhase(reportedPhase) {
    if (runIntent === 'paused') {
      return 'paused';
    }

    return runIntent === 'running' && !isActivePhase(reportedPhase) ? 'playing' : reportedPhase;
  }

  function getUnconfirmedCommand() {
    const isOverdue = pendingSentAt !== null && getTimeMs() - pendingSentAt >= timeouts.confirmationTimeoutMs;

    if (!isOverdue || !canViewerBePlaying()) {
      return null;
    }

    return COMMANDS_BY_INTENT[runIntent];
  }

  return {
    getTimeMs: reportedRun.getTimeMs,
    getCounters: () => ({ ...reportedRun.getState(), sessionElapsedMs: sessionTimer.getElapsedMs() ?? 0 }),
    pause,
    stop,

    start(nextRunId) {
      runId = nextRunId;
      pauseReason = null;
      reportedRun.reset(reportedRun.getState().setCount);
      sessionTimer.start();
      issueCommand('start', 'running');
    },

    resume(settings, isAutomatic) {
      reportedRun.updateSettings(settings);

      if (reportedRun.getState().phase === 'finished') {
        stop();
      } else {
        issueCommand('resume', 'running', { run: trimRun(reportedRun.getRun(), reportedRun.getTimeMs()), isAutomatic });
      }
    },

    /** Ends the run without waiting for a confirmation, because this device no longer controls the session. */
    close() {
      runIntent = 'stopped';
      viewerDeadlineMs = -Infinity;
      applyIntentToReportedRun();
    },

    /** Whether the viewer has confirmed a pause that only an outage caused. */
    canResumeAutomatically: () => runIntent === 'paused' && pauseReason === 'connection' && pendingSentAt === null,

    expireAutomaticResume() {
      if (pauseReason === 'connection' && getTimeMs() - outageStartedAtMs > timeouts.maxAutoResumeOutageMs) {
        pauseReason = 'longOutage';
      }
    },

    /**
     * @param {object} report
     * @param {boolean} isAcknowledgement Whether `report.appliedSentAt` belongs to a message of this device.
     * @param {number} lastContactAtMs Time of the last round trip before this report.
     */
    applyReport(report, isAcknowledgement, lastContactAtMs) {
      // Until its first Start, a device that has taken over continues the viewer's counters.
      if (runId === null) {
        reportedRun.reset(Math.max(report.setCount, reportedRun.getState().setCount));
      }

      if (report.run !== null && (runId === null || report.runId === runId)) {
        // A Start whose confirmation was lost did play.
        wasStartRefused &&= reportedRun.getRun() !== null;
        sessionTimer.start(report.sessionElapsedMs);
        reportedRun.applyReport(report);
      }

      if (isAcknowledgement && report.appliedSentAt >= (pendingSentAt ?? -Infinity)) {
        reconcileIntent(report, lastContactAtMs);
        pendingSentAt = null;
      }

      applyIntentToReportedRun();
    },

    /** Returns the run's fields of a message that is sent at `sentAt`. */
    createMessageFields(sentAt) {
      if (runIntent === 'running') {
        viewerDeadlineMs = sentAt + timeouts.heartbeatTimeoutMs;
      }

      return { runId, runIntent, setCount: reportedRun.getState().setCount, run: null, isAutomatic: false };
    },

    getStatus() {
      const reportedPhase = reportedRun.getState().phase;

      return {
        run: reportedRun.getRun(),
        phase: getPhase(reportedPhase),
        isRunInProgress: runIntent !== 'stopped' || canViewerBePlaying(),
        isViewerPlaying: reportedPhase === 'playing',
        pauseReason: runIntent === 'paused' ? pauseReason : null,
        unconfirmedCommand: getUnconfirmedCommand(),
        wasStartRefused,
      };
    },
  };
}
