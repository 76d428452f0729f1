const CLIENT_SIDE_PAUSE_REASONS = ['client', 'background', 'headphones', 'interruption'];

/** Whether the viewer paused for a cause on the client's side. Only the therapist resumes such a pause. */
export function isClientSidePause(pauseReason) {
  return CLIENT_SIDE_PAUSE_REASONS.includes(pauseReason);
}
