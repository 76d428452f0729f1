import { createBeepBuffer, createPassBuffer, getFrameCount, getPassBufferKey } from '@/stimulation/passBuffer';
import { getSourceSchedule } from '@/stimulation/sourceSchedule';

const FADE_OUT_SECONDS = 0.01;

// react-native-audio-api hangs when more than 511 sources are created while the context is not rendering.
const MAX_CONNECTED_SOURCE_COUNT = 128;

// react-native-audio-api truncates `time * sampleRate`, so a rounding error would select the previous frame.
const FRAME_EPSILON = 1e-4;

/** Plays runs as looping buffer sources whose start and stop times are on the audio clock. */
export function createAudioPlayer({ context, setEndedListener, onSourceEnded }) {
  // A native source loses its `ended` event if JavaScript drops the last reference to it.
  const connectedSources = new Set();
  const loopsByKey = new Map();
  let cachedPass = null;

  function getPassBuffer(settings) {
    const key = getPassBufferKey(settings);

    if (cachedPass?.key !== key) {
      cachedPass = { key, buffer: createPassBuffer(context, settings) };
    }

    return cachedPass.buffer;
  }

  function connectSource(buffer) {
    const source = context.createBufferSource();
    const gainNode = context.createGain();

    source.buffer = buffer;
    source.connect(gainNode);
    gainNode.connect(context.destination);
    connectedSources.add(source);
    // A native source that is disconnected before it has ended is never released.
    setEndedListener(source, () => {
      source.disconnect();
      gainNode.disconnect();
      setEndedListener(source, null);
      connectedSources.delete(source);
      onSourceEnded();
    });

    return { source, gainNode };
  }

  function startLoop(settings, startTime) {
    const { source, gainNode } = connectSource(getPassBuffer(settings));

    source.loop = true;
    // Assigning a native buffer sets `loopEnd` to its duration, which can truncate to one frame less than its length.
    source.loopEnd = 0;
    source.start(startTime);

    return { source, gainNode, stopTime: Infinity };
  }

  function setStopTime(loop, stopTime) {
    if (stopTime !== loop.stopTime) {
      loop.stopTime = stopTime;
      loop.source.stop(stopTime);
    }
  }

  function cancelLoop(loop, key) {
    const { currentTime } = context;
    const fadeEndTime = currentTime + FADE_OUT_SECONDS;

    loop.gainNode.gain.setValueAtTime(1, currentTime);
    loop.gainNode.gain.linearRampToValueAtTime(0, fadeEndTime);
    setStopTime(loop, Math.min(loop.stopTime, fadeEndTime));
    loopsByKey.delete(key);
  }

  /** Makes the scheduled sources match `run`. Run time plus `audioOffsetMs` is audio time. Idempotent. */
  function scheduleRun(run, audioOffsetMs) {
    const { sampleRate } = context;
    const getAudioTime = (timeMs) => (getFrameCount(timeMs + audioOffsetMs, sampleRate) + FRAME_EPSILON) / sampleRate;
    const schedule = getSourceSchedule(run, context.currentTime * 1000 - audioOffsetMs);

    loopsByKey.forEach((loop, key) => {
      if (!schedule.some((entry) => entry.key === key)) {
        cancelLoop(loop, key);
      }
    });

    for (const { key, settings, startMs, stopMs } of schedule) {
      if (!loopsByKey.has(key) && startMs < stopMs && connectedSources.size < MAX_CONNECTED_SOURCE_COUNT) {
        loopsByKey.set(key, startLoop(settings, getAudioTime(startMs)));
      }

      if (loopsByKey.has(key)) {
        setStopTime(loopsByKey.get(key), getAudioTime(stopMs));
      }
    }
  }

  function playBeep(settings, side) {
    if (connectedSources.size < MAX_CONNECTED_SOURCE_COUNT) {
      connectSource(createBeepBuffer(context, settings, side)).source.start(context.currentTime);
    }
  }

  return {
    getSourceCount: () => connectedSources.size,
    preparePass: getPassBuffer,
    scheduleRun,
    cancelRun: () => loopsByKey.forEach(cancelLoop),
    playBeep,
  };
}
