// Keeps `sentAt` unique when the clock's resolution gives two messages the same time.
const MIN_SENT_AT_STEP_MS = 0.001;
const MAX_CLOCK_ORIGIN_MS = 2 ** 36;

/**
 * Tracks the round trips between the therapist's device and the viewer. An open socket proves nothing: the client
 * counts as connected only while the viewer acknowledges this device's messages.
 */
export function createHeartbeatMonitor(timeouts) {
  // On a phone performance.now() is the uptime, which Apple forbids sending off the device. A random origin hides it,
  // and separates this controller's `sentAt` values from another's.
  const clockOffsetMs = Math.floor(Math.random() * MAX_CLOCK_ORIGIN_MS - performance.now());
  const getTimeMs = () => performance.now() + clockOffsetMs;
  const createdAtMs = getTimeMs();
  let latestSentAt = -Infinity;
  let acknowledgedSentAt = -Infinity;
  let viewerClockOffsetMs = null;
  let clientLeaseId = null;
  let hasClientResponded = false;
  let isPathOpen = false;

  return {
    /** The clock of `sentAt`. */
    getTimeMs,
    getLatestSentAt: () => latestSentAt,
    getAcknowledgedSentAt: () => acknowledgedSentAt,
    hasRecentRoundTrip: () => isPathOpen && getTimeMs() - acknowledgedSentAt <= timeouts.maxCommandAgeMs,

    /** Returns the timestamps of an outgoing message. `viewerTimeMs` is never ahead of the viewer's clock. */
    createTimestamps() {
      latestSentAt = Math.max(getTimeMs(), latestSentAt + MIN_SENT_AT_STEP_MS);

      return {
        sentAt: latestSentAt,
        viewerTimeMs: viewerClockOffsetMs === null ? null : getTimeMs() + viewerClockOffsetMs,
      };
    },

    /** Returns whether `report` acknowledges a message of this device, and not one of a previous controller. */
    recordReport({ appliedSentAt, sentAt }) {
      const isAcknowledgement = appliedSentAt !== null && createdAtMs <= appliedSentAt && appliedSentAt <= latestSentAt;

      viewerClockOffsetMs = sentAt - getTimeMs();

      if (isAcknowledgement) {
        acknowledgedSentAt = appliedSentAt;
        hasClientResponded = true;
        isPathOpen = true;
      }

      return isAcknowledgement;
    },

    /** Returns whether the client has left or was replaced by another device. */
    recordClientLease(nextClientLeaseId) {
      const hasChanged = clientLeaseId !== null && nextClientLeaseId !== clientLeaseId;

      clientLeaseId = nextClientLeaseId;

      if (hasChanged) {
        hasClientResponded = false;
        isPathOpen = false;
      }

      return hasChanged;
    },

    recordDisconnect() {
      isPathOpen = false;
    },

    getClientStatus() {
      const ageMs = getTimeMs() - acknowledgedSentAt;

      if (!hasClientResponded) {
        return 'waiting';
      }

      if (!isPathOpen || ageMs >= timeouts.heartbeatTimeoutMs) {
        return 'disconnected';
      }

      return ageMs >= timeouts.heartbeatWarningMs ? 'unstable' : 'connected';
    },
  };
}
