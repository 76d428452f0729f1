const padTwoDigits = (value) => String(value).padStart(2, '0');

/** Formats a timer as m:ss, or as h:mm:ss from one hour. Partial seconds are truncated. */
export function formatDuration(durationMs) {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);

  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** `date` is an ISO string or epoch milliseconds. */
export function formatDate(date, language) {
  return new Date(date).toLocaleDateString(language, { day: 'numeric', month: 'long', year: 'numeric' });
}
