// Runs in the page.
function sampleEveryFrame() {
  const positions = [];

  function recordPosition() {
    const bounds = document.querySelector('[data-testid="stimulus"]')?.getBoundingClientRect();

    if (bounds) {
      const x = bounds.left + bounds.width / 2;

      positions.push({ pageTimeMs: performance.now(), x, relativeX: x / window.innerWidth });
    }

    if (window.recordedStimulusPositions === positions) {
      requestAnimationFrame(recordPosition);
    }
  }

  window.recordedStimulusPositions = positions;
  recordPosition();
}

/** Records the stimulus's on-screen position on every frame from now on. A second call discards the first recording. */
export function startStimulusRecording(page) {
  return page.evaluate(sampleEveryFrame);
}

/**
 * `x` is the stimulus's centre in CSS pixels from the viewport's physical left edge, and `relativeX` the same as a
 * fraction of the viewport's width. `pageTimeMs` is comparable with a beep's.
 *
 * @returns {Promise<{ pageTimeMs: number, x: number, relativeX: number }[]>}
 */
export function getStimulusPositions(page) {
  return page.evaluate(() => window.recordedStimulusPositions);
}
