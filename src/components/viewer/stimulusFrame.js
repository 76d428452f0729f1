import { getStimulusFadeIn, getStimulusPosition } from '@/stimulation/stimulus';

const RETURN_DURATION_MS = 900;

/**
 * What one frame draws. Positions run from -1 (left) to 1 (right). While the stimulus fades in, a copy at
 * `fadeOutPosition` fades out, so that the screen is never empty.
 */
export const IDLE_FRAME = { isMoving: false, position: 0, opacity: 1, fadeOutPosition: 0, returnOrigin: null };

function getReturnFrame(previousFrame, nowMs) {
  'worklet';

  const { isMoving, position, opacity, fadeOutPosition } = previousFrame;
  const returnOrigin = isMoving ? { position, opacity, timeMs: nowMs } : previousFrame.returnOrigin;
  const progress = (nowMs - returnOrigin.timeMs) / RETURN_DURATION_MS;

  if (progress >= 1) {
    return IDLE_FRAME;
  }

  const remainingFraction = (1 + Math.cos(Math.PI * progress)) / 2;

  return {
    isMoving: false,
    position: returnOrigin.position * remainingFraction,
    opacity: 1 - (1 - returnOrigin.opacity) * remainingFraction,
    fadeOutPosition,
    returnOrigin,
  };
}

/** Returns the frame at `nowMs` on the clock of `run`, or `previousFrame` itself while the stimulus is at rest. */
export function getNextFrame(previousFrame, run, nowMs) {
  'worklet';

  const position = getStimulusPosition(run, nowMs);

  if (position === null) {
    return previousFrame.isMoving || previousFrame.returnOrigin ? getReturnFrame(previousFrame, nowMs) : previousFrame;
  }

  return {
    isMoving: true,
    position,
    opacity: getStimulusFadeIn(run, nowMs),
    fadeOutPosition: previousFrame.isMoving ? previousFrame.fadeOutPosition : previousFrame.position,
    returnOrigin: null,
  };
}
