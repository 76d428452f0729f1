import { pauseRun, startRun, stopRun, updateRunSettings } from '@/stimulation/run';
import { DEFAULT_SETTINGS } from '@/stimulation/settings';
import { getStimulusFadeIn, getStimulusPosition } from '@/stimulation/stimulus';

const SETTINGS = { ...DEFAULT_SETTINGS, speed: 1 };
const RUN = startRun(SETTINGS, 0);

it.each([
  [0, -1],
  [400, -0.5],
  [600, 0],
  [1200, 1],
  [2400, -1],
])('at %i ms of a 2,400 ms pass is at position %d', (timeMs, expectedPosition) => {
  expect(getStimulusPosition(RUN, timeMs)).toBeCloseTo(expectedPosition);
});

it.each([
  ['without a run', null],
  ['after a stop', stopRun(RUN, 100)],
  ['after a pause', pauseRun(RUN, 100)],
  ['after the deadline', { ...RUN, deadlineMs: 100 }],
  ['in the inter-set delay', startRun({ ...SETTINGS, speed: 15, autoSetEnabled: true }, 0)],
  ['with sound only', startRun({ ...SETTINGS, outputMode: 'soundOnly' }, 0)],
])('is at rest %s', (_, run) => {
  expect(getStimulusPosition(run, 8000)).toBeNull();
});

it('keeps the previous segment after a change, for a stimulus that is delayed by the output latency', () => {
  const run = updateRunSettings(updateRunSettings(RUN, { ...SETTINGS, speed: 15 }, 100), SETTINGS, 2450);

  expect(getStimulusPosition(run, 2000)).toBeCloseTo(-0.5);
});

it('fades in over the first 200 ms', () => {
  expect([0, 100, 200].map((timeMs) => getStimulusFadeIn(RUN, timeMs))).toEqual([0, 0.5, 1]);
});

it('stays opaque across a settings change', () => {
  expect(getStimulusFadeIn(updateRunSettings(RUN, { ...SETTINGS, speed: 15 }, 100), 2400)).toBe(1);
});
