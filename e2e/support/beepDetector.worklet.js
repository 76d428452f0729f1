/* global AudioWorkletProcessor, currentFrame, registerProcessor, sampleRate */

const SILENCE_AMPLITUDE = 0.0001;

// Longer than a zero crossing of the lowest tone, and shorter than the gap between two beeps.
const BEEP_END_FRAME_COUNT = sampleRate * 0.005;

function createChannelDetector(side, onBeep) {
  let beep = null;
  let previousSample = 0;

  function finishBeep() {
    const { crossingFrames, lastAudibleFrame, onsetFrame, peak } = beep;
    const periodCount = crossingFrames.length - 1;
    const frequencyHz = periodCount > 0 ? (periodCount * sampleRate) / (crossingFrames.at(-1) - crossingFrames[0]) : 0;

    beep = null;
    onBeep({
      side,
      onsetMs: (onsetFrame / sampleRate) * 1000,
      durationMs: ((lastAudibleFrame - onsetFrame) / sampleRate) * 1000,
      frequencyHz: Math.round(frequencyHz),
      peak: Math.round(peak * 100) / 100,
    });
  }

  return (sample, frame) => {
    if (Math.abs(sample) > SILENCE_AMPLITUDE) {
      beep ??= { onsetFrame: frame, peak: 0, crossingFrames: [] };
      beep.lastAudibleFrame = frame;
      beep.peak = Math.max(beep.peak, Math.abs(sample));
    }

    if (beep && previousSample < 0 && sample > 0) {
      beep.crossingFrames.push(frame - sample / (sample - previousSample));
    }

    if (beep && frame - beep.lastAudibleFrame > BEEP_END_FRAME_COUNT) {
      finishBeep();
    }

    // A sample of exactly zero inside a beep must not hide the crossing.
    previousSample = beep ? sample || previousSample : 0;
  };
}

class BeepDetector extends AudioWorkletProcessor {
  detectors = ['left', 'right'].map((side) => createChannelDetector(side, (beep) => this.port.postMessage(beep)));

  process([inputChannels], [[outputChannel]]) {
    for (let index = 0; index < outputChannel.length; index += 1) {
      // The input has no channels while nothing plays into it.
      this.detectors.forEach((addSample, channel) =>
        addSample(inputChannels[channel]?.[index] ?? 0, currentFrame + index),
      );
    }

    return true;
  }
}

registerProcessor('beep-detector', BeepDetector);
