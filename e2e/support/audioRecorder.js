import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const WORKLET_SOURCE = readFileSync(path.join(__dirname, 'beepDetector.worklet.js'), 'utf8');

// Runs in the page, before its own scripts.
function tapAudioContexts(workletSource) {
  const workletUrl = URL.createObjectURL(new Blob([workletSource], { type: 'text/javascript' }));

  window.recordedBeeps = [];
  window.AudioContext = class extends AudioContext {
    #tap = new GainNode(this, { channelCount: 2, channelCountMode: 'explicit' });
    #detectorConnection;

    constructor(options) {
      super(options);
      window.recordedAudioContext = this;
      this.#tap.connect(super.destination);
      // The context renders nothing until the detector is connected, so that the first beep cannot be missed.
      super.suspend();
      this.#detectorConnection = this.#connectDetector();
      // Rejects if the page closes the context first, as it does after a refused join.
      this.resume().catch(() => {});
    }

    get destination() {
      return this.#tap;
    }

    async resume() {
      await this.#detectorConnection;

      if (this.state !== 'closed') {
        await super.resume();
      }
    }

    async close() {
      await this.#detectorConnection;
      await super.close();
    }

    async #connectDetector() {
      await this.audioWorklet.addModule(workletUrl);

      const detector = new AudioWorkletNode(this, 'beep-detector', { outputChannelCount: [1] });

      detector.port.onmessage = ({ data: beep }) => {
        const { contextTime, performanceTime } = this.getOutputTimestamp();

        window.recordedBeeps.push({ ...beep, pageTimeMs: performanceTime + beep.onsetMs - contextTime * 1000 });
      };

      this.#tap.connect(detector).connect(super.destination);
    }
  };
}

/** Makes every page of `context` analyse the samples that reach an AudioContext's destination. */
export function installAudioRecorder(context) {
  return context.addInitScript(tapAudioContexts, WORKLET_SOURCE);
}

/**
 * @typedef {object} Beep
 * @property {'left' | 'right'} side
 * @property {number} onsetMs On the audio clock.
 * @property {number} pageTimeMs The onset's time of output on the page's `performance.now()` clock.
 * @property {number} durationMs
 * @property {number} frequencyHz Rounded to 1 Hz.
 * @property {number} peak Rounded to 0.01.
 */

/** @returns {Promise<Beep[]>} The beeps that have finished since the page loaded. */
export function getBeeps(page) {
  return page.evaluate(() => window.recordedBeeps);
}

export function getOnsetIntervalsMs(beeps) {
  return beeps.slice(1).map((beep, index) => Math.round(beep.onsetMs - beeps[index].onsetMs));
}

/** Waits until the page has played at least `beepCount` beeps, and returns all of them. */
export async function waitForBeeps(page, beepCount, { timeout } = {}) {
  await expect
    .poll(async () => (await getBeeps(page)).length, { intervals: [100], timeout })
    .toBeGreaterThanOrEqual(beepCount);

  return getBeeps(page);
}

export function getAudioTimeMs(page) {
  return page.evaluate(() => window.recordedAudioContext.currentTime * 1000);
}

/** Waits until the page's newest AudioContext has rendered another `durationMs`, so that a test can prove silence. */
export async function waitForAudioClock(page, durationMs) {
  const startMs = await getAudioTimeMs(page);

  await page.waitForFunction(
    (endSeconds) => window.recordedAudioContext.currentTime >= endSeconds,
    (startMs + durationMs) / 1000,
    { polling: 50 },
  );
}
