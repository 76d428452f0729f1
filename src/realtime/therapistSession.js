import { createConnection } from '@/realtime/connection';
import { createHeartbeatMonitor } from '@/realtime/heartbeatMonitor';
import { createTherapistRun } from '@/realtime/therapistRun';
import { getTimeouts } from '@/realtime/timeouts';
import { DEFAULT_SETTINGS, isStimulusEnabled, mergeSettings } from '@/stimulation/settings';
import { createStartLock } from '@/stimulation/startLock';
import { createId } from '@/utils/createId';
import { createSnapshotStore } from '@/utils/snapshotStore';

// Also the minimum interval between the settings messages of a dragged slider.
const REFRESH_INTERVAL_MS = 100;

/** The therapist's side of an online session. Creating it takes control from any other device of the account. */
export function createTherapistSession({ config, sessionId, accessToken }) {
  const timeouts = getTimeouts(config);
  const controllerId = createId();
  const monitor = createHeartbeatMonitor(timeouts);
  const therapistRun = createTherapistRun({ getTimeMs: monitor.getTimeMs, timeouts, sendCommand: sendMessage });
  const startLock = createStartLock();
  let settings = DEFAULT_SETTINGS;
  let sentSettings = settings;
  let heartbeatSentAtMs = -Infinity;
  let latestReport = null;
  let lockoutEndsAtMs = -Infinity;
  let isClientSocketOpen = false;
  let hasTakenControl = false;
  // Set by the first presence: its time if a client was already connected, otherwise -Infinity.
  let takeoverAtMs = null;
  let isInBackground = false;

  const connection = createConnection({
    apiUrl: config.apiUrl,
    retryLimitMs: timeouts.retryLimitMs,
    getAuth: () => ({ sessionId, accessToken, controllerId, takeControl: !hasTakenControl }),
    listeners: { heartbeat: handleReport, presence: handlePresence },
    onStatusChange: handleConnectionStatus,
  });
  const store = createSnapshotStore(createSnapshot());
  const refreshTimer = setInterval(refreshState, REFRESH_INTERVAL_MS);

  function isClientReachable() {
    return ['connected', 'unstable'].includes(monitor.getClientStatus());
  }

  function getUnconfirmedCommand({ unconfirmedCommand }) {
    const takeoverAgeMs = performance.now() - (takeoverAtMs ?? -Infinity);
    const isTakeoverOverdue =
      timeouts.confirmationTimeoutMs <= takeoverAgeMs && takeoverAgeMs < timeouts.heartbeatTimeoutMs;
    // The previous controller's run plays until the viewer receives a message of this device, or until its deadline.
    const command = isTakeoverOverdue && monitor.getClientStatus() === 'waiting' ? 'pause' : unconfirmedCommand;

    // A viewer pauses by itself when its socket closes.
    return command === 'pause' && !isClientSocketOpen ? null : command;
  }

  function createSnapshot() {
    const runStatus = therapistRun.getStatus();
    const isViewerInBackground = isClientReachable() && latestReport.isInBackground;
    const canCommand = isClientReachable() && !isInBackground && !(isViewerInBackground && isStimulusEnabled(settings));

    startLock.trackRun(runStatus.isRunInProgress, runStatus.phase);

    return {
      ...runStatus,
      unconfirmedCommand: getUnconfirmedCommand(runStatus),
      settings,
      canStart: canCommand && !runStatus.isRunInProgress && !startLock.isLocked(),
      canResume: canCommand && runStatus.pauseReason !== null,
      connectionStatus: connection.getStatus(),
      closeCode: connection.getCloseCode(),
      clientStatus: monitor.getClientStatus(),
      viewerAudioStatus: isClientReachable() ? latestReport.audioStatus : null,
      isViewerInBackground,
      lockoutEndsAtMs: performance.now() < lockoutEndsAtMs ? lockoutEndsAtMs : null,
    };
  }

  function sendMessage(type, fields) {
    const timestamps = monitor.createTimestamps();
    const message = {
      type,
      settings,
      ...timestamps,
      ...therapistRun.createMessageFields(timestamps.sentAt),
      ...fields,
    };

    sentSettings = settings;
    connection.send(type === 'heartbeat' ? 'heartbeat' : 'control', message);

    return timestamps.sentAt;
  }

  function sendHeartbeat() {
    heartbeatSentAtMs = sendMessage('heartbeat');
  }

  function applyTimeouts() {
    if (!isClientReachable()) {
      therapistRun.pause('connection', monitor.getAcknowledgedSentAt());
    }

    therapistRun.expireAutomaticResume();
  }

  function refreshState() {
    applyTimeouts();

    if (monitor.getTimeMs() - heartbeatSentAtMs >= timeouts.heartbeatIntervalMs) {
      sendHeartbeat();
    } else if (settings !== sentSettings && monitor.getTimeMs() - monitor.getLatestSentAt() >= REFRESH_INTERVAL_MS) {
      sendMessage('settings');
    }

    store.setSnapshot(createSnapshot());
  }

  function handleReport(report) {
    // The timer may have been suspended during the outage that this report ends.
    applyTimeouts();

    const lastContactAtMs = monitor.getAcknowledgedSentAt();
    const isAcknowledgement = monitor.recordReport(report);

    // After a takeover, continue with the settings that this client last received.
    if (latestReport === null && report.run !== null && settings === DEFAULT_SETTINGS) {
      settings = mergeSettings(settings, report.run.settings);
    }

    latestReport = report;
    therapistRun.applyReport(report, isAcknowledgement, lastContactAtMs);
    therapistRun.expireAutomaticResume();

    if (isAcknowledgement && monitor.hasRecentRoundTrip()) {
      if (therapistRun.canResumeAutomatically()) {
        therapistRun.resume(settings, true);
      }
    } else if (report.appliedSentAt === monitor.getLatestSentAt()) {
      // The backlog of a stalled connection has drained. Measure the round trip now, not at the next interval.
      sendHeartbeat();
    }

    refreshState();
  }

  function handlePresence({ clientConnected, clientLeaseId, lockoutRemainingMs }) {
    isClientSocketOpen = clientConnected;
    takeoverAtMs ??= clientConnected ? performance.now() : -Infinity;
    lockoutEndsAtMs = performance.now() + lockoutRemainingMs;

    if (monitor.recordClientLease(clientLeaseId)) {
      therapistRun.pause('clientReloaded');
    }

    if (clientConnected) {
      sendHeartbeat();
    } else {
      monitor.recordDisconnect();
    }

    refreshState();
  }

  function handleConnectionStatus(status) {
    if (status === 'connected') {
      hasTakenControl = true;
    } else {
      monitor.recordDisconnect();
    }

    if (status === 'closed') {
      therapistRun.close();
    }

    refreshState();
  }

  connection.open();

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    getStimulusTimeMs: therapistRun.getTimeMs,
    getCounters: therapistRun.getCounters,
    reconnect: connection.open,

    start() {
      if (createSnapshot().canStart) {
        therapistRun.start(createId());
        refreshState();
      }
    },

    resume() {
      if (createSnapshot().canResume) {
        therapistRun.resume(settings, false);
        refreshState();
      }
    },

    stop() {
      therapistRun.stop();
      refreshState();
    },

    updateSettings(changes) {
      settings = mergeSettings(settings, changes);
      refreshState();
    },

    setIsInBackground(nextIsInBackground) {
      isInBackground = nextIsInBackground;

      if (isInBackground) {
        therapistRun.pause('therapistBackground');
      } else if (['reconnecting', 'retriesExhausted'].includes(connection.getStatus())) {
        // A suspended app makes no connection attempts, so that time does not count toward the retry limit.
        connection.open();
      }

      refreshState();
    },

    end() {
      therapistRun.stop();
      sendMessage('end');
      refreshState();
    },

    dispose() {
      clearInterval(refreshTimer);
      therapistRun.stop();
      connection.close();
    },
  };
}
