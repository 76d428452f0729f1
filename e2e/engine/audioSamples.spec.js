import { expect, test } from '@playwright/test';
import path from 'node:path';

const SPEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15];
const FREQUENCIES_HZ = { low: 220, mid: 440, high: 880 };
const AUTO_SET = { autoSetEnabled: true, autoSetCount: 2 };
const FIRST_ONSET_MS = 30;

let page;

const renderRun = (options) => page.evaluate((pageOptions) => window.engineRenderer.renderRun(pageOptions), options);

function createOnsetsMs(startMs, beepCount, intervalMs) {
  return Array.from({ length: beepCount }, (_, index) => startMs + index * intervalMs);
}

/** Asserts alternating sides, and onsets within one sample of `expectedOnsetsMs` after the run's start. */
function expectOnsets(beeps, expectedOnsetsMs, sampleRate) {
  const errorFrames = beeps.map((beep, index) =>
    Math.abs(beep.onsetFrame - ((FIRST_ONSET_MS + expectedOnsetsMs[index]) * sampleRate) / 1000),
  );

  expect(beeps.map((beep) => beep.side)).toEqual(expectedOnsetsMs.map((_, index) => (index % 2 ? 'right' : 'left')));
  expect(Math.max(...errorFrames)).toBeLessThan(1);
}

/** A click is a step between two samples that exceeds the sine's own steepest step. */
function expectNoClick(beeps, { frequencyHz, peak, sampleRate }) {
  const sineStep = (2 * Math.PI * frequencyHz * peak) / sampleRate;

  expect(Math.max(...beeps.map((beep) => beep.maxStep))).toBeLessThan(sineStep * 1.01);
}

test.describe.configure({ mode: 'default' });

test.beforeAll(async ({ browser }) => {
  const { build } = await import('vite');
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'warn',
    resolve: { alias: { '@': path.resolve(__dirname, '../../src') } },
    build: {
      write: false,
      lib: { entry: path.join(__dirname, 'renderEngine.js'), name: 'engineRenderer', formats: ['iife'] },
    },
  });

  page = await browser.newPage();
  await page.addScriptTag({ content: output[0].code });
});

test.afterAll(() => page.close());

for (const sampleRate of [44100, 48000]) {
  test.describe(`engine at ${sampleRate} Hz`, () => {
    for (const [tone, frequencyHz] of Object.entries(FREQUENCIES_HZ)) {
      test(`renders two sets of 48 ${tone} beeps, 3 s apart, at every speed`, async () => {
        for (const speed of SPEEDS) {
          const passMs = 2400 - 150 * (speed - 1);
          const volume = speed === 1 ? 1 : speed + 5;
          const settings = { ...AUTO_SET, speed, tone, volume };

          const { beeps } = await renderRun({ sampleRate, settings, durationMs: 48 * passMs + 7000 });

          expectOnsets(
            beeps,
            [0, 24 * passMs + 3000].flatMap((startMs) => createOnsetsMs(startMs, 48, passMs / 2)),
            sampleRate,
          );
          expect(beeps).toMatchObject(Array(96).fill({ frequencyHz, peak: volume / 20, oppositePeak: 0 }));
          expectNoClick(beeps, { frequencyHz, peak: volume / 20, sampleRate });
        }
      });

      test(`applies a change to ${tone} from the next pass without a click, at every speed`, async () => {
        for (const speed of SPEEDS) {
          const passMs = 2400 - 150 * (speed - 1);
          const commands = [
            { timeMs: 50, type: 'settings', changes: { speed: 3, volume: 1 } },
            { timeMs: 730, type: 'settings', changes: { speed, tone, volume: 20 } },
          ];

          const { beeps } = await renderRun({ sampleRate, commands, settings: { passLimit: 4 }, durationMs: 11000 });

          expectOnsets(beeps, [0, 675, ...createOnsetsMs(1350, 6, passMs / 2)], sampleRate);
          expect(beeps.slice(0, 2)).toMatchObject(Array(2).fill({ frequencyHz: 440, peak: 0.3 }));
          expect(beeps.slice(2)).toMatchObject(Array(6).fill({ frequencyHz, peak: 1 }));
          expectNoClick(beeps.slice(0, 2), { frequencyHz: 440, peak: 0.3, sampleRate });
          expectNoClick(beeps.slice(2), { frequencyHz, peak: 1, sampleRate });
        }
      });
    }

    test('fades a beep out within 10 ms of Stop and cancels the next set', async () => {
      const commands = [{ timeMs: 350, type: 'stop' }];
      const settings = { ...AUTO_SET, speed: 15 };

      const { beeps, commandFrames } = await renderRun({ sampleRate, commands, settings, durationMs: 20000 });

      expectOnsets(beeps, [0, 150, 300], sampleRate);
      expect(beeps[2].endFrame - commandFrames[0]).toBeLessThanOrEqual(sampleRate / 100);
      expectNoClick(beeps, { frequencyHz: 440, peak: 0.3, sampleRate });
    });

    test('replays the interrupted pass after a pause', async () => {
      const commands = [
        { timeMs: 420, type: 'pause' },
        { timeMs: 2000, type: 'resume' },
      ];
      const settings = { speed: 15, passLimit: 4 };

      const { beeps, commandFrames } = await renderRun({ sampleRate, commands, settings, durationMs: 4000 });

      expectOnsets(beeps.slice(0, 3), [0, 150, 300], sampleRate);
      expectOnsets(
        beeps.slice(3),
        createOnsetsMs(Math.ceil((commandFrames[1] * 1000) / sampleRate), 6, 150),
        sampleRate,
      );
    });

    test('adds no beep when the deadline is extended during a handover and in the last pass', async () => {
      const commands = [
        { timeMs: 100, type: 'settings', changes: { speed: 15 } },
        { timeMs: 1200, type: 'deadline', deadlineMs: 16200 },
        { timeMs: 2100, type: 'deadline', deadlineMs: 17100 },
      ];

      const { beeps } = await renderRun({
        sampleRate,
        commands,
        settings: { passLimit: 4 },
        deadlineMs: 1500,
        durationMs: 5000,
      });

      expectOnsets(beeps, [0, 675, ...createOnsetsMs(1350, 6, 150)], sampleRate);
    });

    test('stops at the deadline without JavaScript, and omits the beep that it would cut', async () => {
      const { beeps } = await renderRun({ sampleRate, settings: { speed: 15 }, deadlineMs: 15050, durationMs: 20000 });

      expectOnsets(beeps, createOnsetsMs(0, 100, 150), sampleRate);
    });
  });
}
