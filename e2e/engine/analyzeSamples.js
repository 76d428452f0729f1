const SIDES = ['left', 'right'];

// A longer sequence of zero samples separates two beeps.
const MAX_ZERO_FRAME_COUNT = 100;

// Interpolation at a source's start time leaves values far below one 16-bit step.
const SILENCE_THRESHOLD = 1e-6;

function findBeepRanges(samples) {
  const ranges = [];

  for (let frame = 0; frame < samples.length; frame += 1) {
    if (Math.abs(samples[frame]) <= SILENCE_THRESHOLD) {
      continue;
    }

    if (ranges.length === 0 || frame - ranges.at(-1).endFrame > MAX_ZERO_FRAME_COUNT) {
      // The first sample of a sine is 0.
      ranges.push({ onsetFrame: frame - 1, endFrame: frame });
    }

    ranges.at(-1).endFrame = frame + 1;
  }

  return ranges;
}

function getPeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function getFrequencyHz(samples, sampleRate) {
  const crossingFrames = [];

  for (let frame = 2; frame < samples.length; frame += 1) {
    if (samples[frame - 1] < 0 && samples[frame] >= 0 && frame < samples.length - 1) {
      crossingFrames.push(frame - samples[frame] / (samples[frame] - samples[frame - 1]));
    }
  }

  return Math.round(((crossingFrames.length - 1) * sampleRate) / (crossingFrames.at(-1) - crossingFrames[0]));
}

/** Measures every beep of a rendered stereo buffer. `maxStep` is the largest difference of consecutive samples. */
export function findBeeps(buffer) {
  return SIDES.flatMap((side, channelIndex) => {
    const channel = buffer.getChannelData(channelIndex);
    const oppositeChannel = buffer.getChannelData(1 - channelIndex);

    return findBeepRanges(channel).map(({ endFrame, onsetFrame }) => {
      const samples = channel.subarray(onsetFrame, endFrame + 1);

      return {
        side,
        onsetFrame,
        endFrame,
        frequencyHz: getFrequencyHz(samples, buffer.sampleRate),
        peak: Math.round(getPeak(samples) * 1000) / 1000,
        oppositePeak: getPeak(oppositeChannel.subarray(onsetFrame, endFrame)),
        maxStep: getPeak(samples.subarray(1).map((sample, index) => sample - samples[index])),
      };
    });
  }).sort((first, second) => first.onsetFrame - second.onsetFrame);
}
