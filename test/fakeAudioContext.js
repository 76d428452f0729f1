// A fake of react-native-audio-api's AudioContext with a clock. It reproduces the native library's behaviour where
// that differs from Web Audio, and throws where the library would hang, leak or drop an event silently.

const MAX_PARAM_EVENT_COUNT = 64;
const MAX_UNRENDERED_SOURCE_COUNT = 511;
const SIDES = ['left', 'right'];

function assertLimit(condition, message) {
  if (!condition) {
    throw new Error(`react-native-audio-api limit violated: ${message}`);
  }
}

/** Keeps a description of each copied beep instead of the samples. */
function createFakeBuffer(length, sampleRate) {
  const beeps = [];

  function copyToChannel(samples, channelIndex, startFrame) {
    let peak = 0;
    let cycleCount = 0;

    for (let index = 1; index < samples.length; index += 1) {
      peak = samples[index] > peak ? samples[index] : peak;
      cycleCount += samples[index - 1] <= 0 && samples[index] > 0 ? 1 : 0;
    }

    // A 60 ms beep resolves about 17 Hz, so the estimate is rounded to a multiple of 55 Hz.
    const frequencyHz = Math.round((cycleCount * sampleRate) / samples.length / 55) * 55;

    beeps.push({ side: SIDES[channelIndex], startFrame, frequencyHz, peak: Math.round(peak * 100) / 100 });
  }

  return { length, sampleRate, duration: length / sampleRate, beeps, copyToChannel };
}

class FakeNode {
  constructor(context) {
    this.context = context;
  }

  connect() {
    this.context.connectedNodes.add(this);
  }

  disconnect() {
    this.context.connectedNodes.delete(this);
  }
}

class FakeGainNode extends FakeNode {
  eventCount = 0;

  addEvent = () => {
    this.eventCount += 1;
    assertLimit(this.eventCount <= MAX_PARAM_EVENT_COUNT, `AudioParam has ${this.eventCount} events`);
  };

  gain = { setValueAtTime: this.addEvent, linearRampToValueAtTime: this.addEvent };
}

class FakeBufferSource extends FakeNode {
  assignedBuffer = null;
  isLooping = false;
  loopEnd = 0;
  startFrame = null;
  stopFrame = Infinity;
  hasEnded = false;
  onEnded = null;

  set buffer(buffer) {
    assertLimit(buffer.sampleRate === this.context.sampleRate, `buffer at ${buffer.sampleRate} Hz is not resampled`);
    this.assignedBuffer = buffer;
    this.loopEnd = buffer.duration;
  }

  set loop(isLooping) {
    assertLimit(this.assignedBuffer !== null, 'loop was assigned before buffer');
    this.isLooping = isLooping;
  }

  start(when) {
    assertLimit(this.startFrame === null && when >= 0, `start(${when}) is repeated or negative`);
    this.startFrame = Math.max(Math.trunc(when * this.context.sampleRate), this.context.currentFrame);
    this.context.startedSources.add(this);
  }

  stop(when) {
    assertLimit(this.startFrame !== null && when >= 0 && when < Infinity, `stop(${when}) is invalid or precedes start`);
    this.stopFrame = Math.trunc(when * this.context.sampleRate);
  }

  disconnect() {
    assertLimit(this.hasEnded, 'a source was disconnected before onEnded');
    super.disconnect();
  }

  /** A source that is stopped before its start time ends only at that start time. */
  getEndFrame() {
    const bufferEndFrame = this.isLooping ? Infinity : this.startFrame + this.assignedBuffer.length;

    return Math.max(this.startFrame, Math.min(this.stopFrame, bufferEndFrame));
  }

  getBeeps(fromFrame, toFrame) {
    const { beeps, length, sampleRate } = this.assignedBuffer;
    const loopLength = this.loopEnd > 0 ? Math.min(Math.trunc(this.loopEnd * sampleRate), length) : length;
    const endFrame = Math.min(toFrame, this.getEndFrame());
    const elapsedLoopCount = Math.max(0, Math.floor((fromFrame - this.startFrame) / loopLength));
    const renderedBeeps = [];

    for (let frame = this.startFrame + elapsedLoopCount * loopLength; frame < endFrame; frame += loopLength) {
      for (const { startFrame, ...beep } of beeps) {
        if (frame + startFrame >= fromFrame && frame + startFrame < endFrame) {
          renderedBeeps.push({ ...beep, onsetMs: ((frame + startFrame) * 1000) / sampleRate });
        }
      }
    }

    return renderedBeeps;
  }
}

export class FakeAudioContext {
  state = 'suspended';
  currentFrame = 0;
  destination = {};
  connectedNodes = new Set();
  startedSources = new Set();
  unrenderedSourceCount = 0;
  /** Every beep rendered so far, as `{ side, onsetMs, frequencyHz, peak }` in time order. */
  beeps = [];

  constructor({ sampleRate = 48000 } = {}) {
    this.sampleRate = sampleRate;
  }

  get currentTime() {
    return this.currentFrame / this.sampleRate;
  }

  async resume() {
    this.state = this.state === 'closed' ? 'closed' : 'running';
  }

  async suspend() {
    this.state = 'suspended';
  }

  async close() {
    this.state = 'closed';
    this.connectedNodes.clear();
  }

  createBuffer(channelCount, length, sampleRate) {
    return createFakeBuffer(length, sampleRate);
  }

  createGain() {
    return new FakeGainNode(this);
  }

  createBufferSource() {
    this.unrenderedSourceCount += 1;
    assertLimit(
      this.unrenderedSourceCount <= MAX_UNRENDERED_SOURCE_COUNT,
      `${this.unrenderedSourceCount} sources were created without rendering`,
    );

    return new FakeBufferSource(this);
  }

  /** Renders `durationMs` if the context is running, then dispatches the `ended` events that are due. */
  render(durationMs) {
    if (this.state !== 'running') {
      return;
    }

    const fromFrame = this.currentFrame;
    const sources = [...this.startedSources];

    this.currentFrame += Math.round((durationMs * this.sampleRate) / 1000);
    this.unrenderedSourceCount = 0;
    this.beeps.push(
      ...sources
        .flatMap((source) => source.getBeeps(fromFrame, this.currentFrame))
        .sort((a, b) => a.onsetMs - b.onsetMs),
    );

    for (const source of sources.filter((candidate) => candidate.getEndFrame() < this.currentFrame)) {
      source.hasEnded = true;
      this.startedSources.delete(source);
      source.onEnded?.();
    }
  }
}
