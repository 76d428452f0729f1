import { extendRunDeadline, pauseRun, resumeRun, startRun, stopRun, updateRunSettings } from '@/stimulation/run';
import { getRunState } from '@/stimulation/runState';
import { DEFAULT_SETTINGS } from '@/stimulation/settings';

// At speed 15 a pass lasts 300 ms, a set 7,200 ms, and a set with its inter-set delay 10,200 ms.
const MANUAL = { ...DEFAULT_SETTINGS, speed: 15 };
const AUTO_SET = { ...MANUAL, autoSetEnabled: true, autoSetCount: 3 };

describe('manual set', () => {
  it('plays until it is stopped', () => {
    expect(getRunState(startRun(MANUAL, 0), 60000)).toMatchObject({
      phase: 'playing',
      setCount: 0,
      passCount: 201,
      setPassLimit: null,
    });
  });

  it('counts the set and freezes the set time on stop', () => {
    const run = stopRun(startRun(MANUAL, 1000, 4), 3500);

    expect(getRunState(run, 9000)).toMatchObject({ phase: 'stopped', setCount: 5, setElapsedMs: 2500 });
  });

  it('finishes at the pass limit', () => {
    const run = startRun({ ...MANUAL, passLimit: 10 }, 0);

    expect(getRunState(run, 1500)).toMatchObject({ phase: 'playing', setProgress: 0.5 });
    expect(getRunState(run, 3000)).toMatchObject({ phase: 'finished', setCount: 1, passCount: 10 });
  });

  it('finishes after the current pass when the pass limit is lowered below the pass count', () => {
    const run = updateRunSettings(startRun(MANUAL, 0), { ...MANUAL, passLimit: 4 }, 3100);

    expect(getRunState(run, 3300)).toMatchObject({ phase: 'finished', passCount: 11 });
  });

  it('applies the last of several changes from the next pass', () => {
    const firstUpdate = updateRunSettings(startRun(MANUAL, 0), { ...MANUAL, speed: 8 }, 100);

    const run = updateRunSettings(firstUpdate, { ...MANUAL, speed: 1 }, 200);

    expect([299, 300, 2699, 2700].map((timeMs) => getRunState(run, timeMs).passCount)).toEqual([1, 2, 2, 3]);
  });
});

describe('Auto Set', () => {
  it.each([
    [7199, { phase: 'playing', setCount: 0, passCount: 24 }],
    [7200, { phase: 'interSetDelay', setCount: 1, delayRemainingMs: 3000 }],
    [10200, { phase: 'playing', setCount: 1, passCount: 1, setElapsedMs: 0 }],
    [27600, { phase: 'finished', setCount: 3, passCount: 24, setElapsedMs: 7200 }],
  ])('at %i ms has the state %j', (timeMs, expectedState) => {
    expect(getRunState(startRun(AUTO_SET, 0), timeMs)).toMatchObject(expectedState);
  });

  it('ignores the pass limit', () => {
    expect(getRunState(startRun({ ...AUTO_SET, passLimit: 4 }, 0), 0).setPassLimit).toBe(24);
  });

  it('adds no set for a stop in the inter-set delay', () => {
    expect(getRunState(stopRun(startRun(AUTO_SET, 0), 9000), 30000)).toMatchObject({ phase: 'stopped', setCount: 1 });
  });

  it('plays one more set when the set count has already reached autoSetCount', () => {
    expect(getRunState(startRun(AUTO_SET, 0, 3), 7200)).toMatchObject({ phase: 'finished', setCount: 4 });
  });

  it('finishes after the current set when autoSetCount is lowered to the set count', () => {
    const run = updateRunSettings(
      startRun({ ...AUTO_SET, autoSetCount: 9 }, 0, 2),
      { ...AUTO_SET, autoSetCount: 2 },
      1000,
    );

    expect(getRunState(run, 7200)).toMatchObject({ phase: 'finished', setCount: 3, passCount: 24 });
  });

  it.each([
    [1000, 7200, 24],
    [9100, 9300, 31],
  ])('switched on at %i ms ends the manual set at %i ms after %i passes', (changeMs, endMs, passCount) => {
    const run = updateRunSettings(startRun(MANUAL, 0), AUTO_SET, changeMs);

    expect(getRunState(run, endMs)).toMatchObject({ phase: 'interSetDelay', passCount, delayRemainingMs: 3000 });
  });

  it('switched off during a set finishes at pass 24, also after a further change', () => {
    const run = updateRunSettings(
      updateRunSettings(startRun(AUTO_SET, 0), MANUAL, 1000),
      { ...MANUAL, volume: 3 },
      5000,
    );

    expect(getRunState(run, 7200)).toMatchObject({ phase: 'finished', setCount: 1, passCount: 24 });
  });

  it('switched off in the inter-set delay finishes at once', () => {
    expect(getRunState(updateRunSettings(startRun(AUTO_SET, 0), MANUAL, 8000), 8000).phase).toBe('finished');
  });
});

describe('pause', () => {
  const pausedRun = pauseRun(startRun(AUTO_SET, 0), 1000);

  it('freezes the set time and keeps the set count', () => {
    expect(getRunState(pausedRun, 50000)).toMatchObject({ phase: 'paused', setCount: 0, setElapsedMs: 1000 });
  });

  it('resumes at the start of the interrupted pass', () => {
    const run = resumeRun(pausedRun, 50000);

    expect(getRunState(run, 50299)).toMatchObject({ phase: 'playing', passCount: 4, setElapsedMs: 1299 });
  });

  it('resumes with the settings that changed during the pause', () => {
    const run = resumeRun(updateRunSettings(pausedRun, { ...AUTO_SET, speed: 1 }, 40000), 50000);

    expect(getRunState(run, 52399).passCount).toBe(4);
  });

  it('resumes with the next set after a pause in the inter-set delay', () => {
    const run = resumeRun(pauseRun(startRun(AUTO_SET, 0), 8000), 50000);

    expect(getRunState(run, 50000)).toMatchObject({ phase: 'playing', setCount: 1, passCount: 1 });
  });

  it('counts the interrupted set on stop', () => {
    expect(getRunState(stopRun(pausedRun, 50000), 50000)).toMatchObject({ setCount: 1, setElapsedMs: 1000 });
  });

  it('cannot be resumed after a stop', () => {
    expect(getRunState(resumeRun(stopRun(pausedRun, 2000), 3000), 3000).phase).toBe('stopped');
  });
});

describe('deadline', () => {
  const run = { ...startRun(MANUAL, 0), deadlineMs: 15000 };

  it('pauses the run', () => {
    expect(getRunState(run, 20000)).toMatchObject({ phase: 'paused', setElapsedMs: 15000 });
  });

  it('can be extended before it passes', () => {
    expect(getRunState(extendRunDeadline(run, 25000, 10000), 20000).phase).toBe('playing');
  });

  it('cannot be extended after it has passed', () => {
    expect(getRunState(extendRunDeadline(run, 31000, 16000), 20000).phase).toBe('paused');
  });
});
