import { getPassDurationMs, SETTING_RANGES, TONE_FREQUENCIES_HZ } from '@/stimulation/settings';

export const BEEP_DURATION_MS = 60;

const RAMP_DURATION_MS = 8;
const CHANNEL_INDEXES = { left: 0, right: 1 };

export function getFrameCount(durationMs, sampleRate) {
  return Math.round((durationMs * sampleRate) / 1000);
}

function createBeepSamples({ tone, volume }, sampleRate) {
  const frameCount = getFrameCount(BEEP_DURATION_MS, sampleRate);
  const rampFrameCount = getFrameCount(RAMP_DURATION_MS, sampleRate);
  const peak = volume / SETTING_RANGES.volume.max;
  const radiansPerFrame = (2 * Math.PI * TONE_FREQUENCIES_HZ[tone]) / sampleRate;

  return new Float32Array(frameCount).map((_, frame) => {
    const envelope = Math.min(1, frame / rampFrameCount, (frameCount - 1 - frame) / rampFrameCount);

    return peak * envelope * Math.sin(radiansPerFrame * frame);
  });
}

// react-native-audio-api does not resample, so every buffer has the context's sample rate.
function createStereoBuffer(context, durationMs) {
  return context.createBuffer(2, getFrameCount(durationMs, context.sampleRate), context.sampleRate);
}

/** Renders one pass: the left beep at its start and the right beep at its midpoint. */
export function createPassBuffer(context, settings) {
  const buffer = createStereoBuffer(context, getPassDurationMs(settings.speed));
  const samples = createBeepSamples(settings, context.sampleRate);

  buffer.copyToChannel(samples, CHANNEL_INDEXES.left, 0);
  buffer.copyToChannel(samples, CHANNEL_INDEXES.right, Math.floor(buffer.length / 2));

  return buffer;
}

/** Renders one beep on `side` ('left' or 'right'). */
export function createBeepBuffer(context, settings, side) {
  const buffer = createStereoBuffer(context, BEEP_DURATION_MS);

  buffer.copyToChannel(createBeepSamples(settings, context.sampleRate), CHANNEL_INDEXES[side], 0);

  return buffer;
}

/** Equal for two settings objects exactly when their pass buffers are equal. */
export function getPassBufferKey({ speed, tone, volume }) {
  return `${speed}/${tone}/${volume}`;
}
