const DEFAULT_TIMEOUTS = {
  heartbeatIntervalMs: 5000,
  heartbeatWarningMs: 7000,
  heartbeatTimeoutMs: 15000,
  // An older message can stop playback but cannot start it.
  maxCommandAgeMs: 2000,
  confirmationTimeoutMs: 2000,
  // After a longer outage only the therapist resumes the run.
  maxAutoResumeOutageMs: 60000,
  retryLimitMs: 120000,
};

export function getTimeouts(config) {
  return { ...DEFAULT_TIMEOUTS, ...config.timeouts };
}
