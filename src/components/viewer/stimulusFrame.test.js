import { getNextFrame, IDLE_FRAME } from '@/components/viewer/stimulusFrame';
import { startRun, stopRun } from '@/stimulation/run';
import { DEFAULT_SETTINGS } from '@/stimulation/settings';

// One pass lasts 2400 ms.
const RUN = startRun({ ...DEFAULT_SETTINGS, speed: 1 }, 0);
const STOPPED_RUN = stopRun(RUN, 1200);
const RIGHT_EDGE_FRAME = getNextFrame(IDLE_FRAME, RUN, 1200);
const STOP_FRAME = getNextFrame(RIGHT_EDGE_FRAME, STOPPED_RUN, 1200);

it('returns the same object while there is no run', () => {
  expect(getNextFrame(IDLE_FRAME, null, 500)).toBe(IDLE_FRAME);
});

it('fades in at the left edge while the copy in the center fades out', () => {
  const firstFrame = getNextFrame(IDLE_FRAME, RUN, 0);

  expect(firstFrame).toMatchObject({ position: -1, opacity: 0, fadeOutPosition: 0 });
  expect(getNextFrame(firstFrame, RUN, 100)).toMatchObject({ opacity: 0.5, fadeOutPosition: 0 });
});

it('stays in place on the first frame after Stop', () => {
  expect(STOP_FRAME).toMatchObject({ position: 1, opacity: 1 });
});

it('returns to the center in 900 ms', () => {
  expect(getNextFrame(STOP_FRAME, STOPPED_RUN, 1650).position).toBeCloseTo(0.5);
  expect(getNextFrame(STOP_FRAME, STOPPED_RUN, 2100)).toBe(IDLE_FRAME);
});

it('fades out at the current position when a run starts during the return', () => {
  const returningFrame = getNextFrame(STOP_FRAME, STOPPED_RUN, 1650);

  expect(getNextFrame(returningFrame, startRun(DEFAULT_SETTINGS, 1660), 1660).fadeOutPosition).toBeCloseTo(0.5);
});
