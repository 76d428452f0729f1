import fc from 'fast-check';

import { pauseRun, resumeRun, startRun, stopRun, updateRunSettings } from '@/stimulation/run';
import { getRunState, isActivePhase, isInProgressPhase } from '@/stimulation/runState';
import { DEFAULT_SETTINGS } from '@/stimulation/settings';

// Every pass duration and the inter-set delay are multiples of this step.
const STEP_MS = 150;

/** A reference implementation that accumulates the counters step by step, where the engine computes them. */
class ReferenceSession {
  settings = DEFAULT_SETTINGS;
  activity = 'idle';
  isPaused = false;
  setCount = 0;
  passCount = 0;
  setElapsedMs = 0;

  startSet() {
    Object.assign(this, {
      activity: 'playing',
      passCount: 1,
      setElapsedMs: 0,
      isAutoSet: this.settings.autoSetEnabled,
    });
    this.restartPass();
  }

  restartPass() {
    this.remainingMs = 2400 - 150 * (this.settings.speed - 1);
  }

  hasNextSet() {
    return this.settings.autoSetEnabled && this.setCount < this.settings.autoSetCount;
  }

  finishPass() {
    if (this.passCount < (this.isAutoSet ? 24 : (this.settings.passLimit ?? Infinity))) {
      this.passCount += 1;
      this.restartPass();
    } else {
      this.setCount += 1;
      this.activity = this.hasNextSet() ? 'interSetDelay' : 'finished';
      this.remainingMs = 3000;
    }
  }

  advanceStep() {
    if (!isActivePhase(this.getState().phase)) {
      return;
    }

    this.remainingMs -= STEP_MS;
    this.setElapsedMs += this.activity === 'playing' ? STEP_MS : 0;

    if (this.remainingMs === 0 && this.activity === 'playing') {
      this.finishPass();
    } else if (this.remainingMs === 0) {
      this.startSet();
    }
  }

  stop() {
    this.setCount += this.activity === 'playing' ? 1 : 0;
    Object.assign(this, { activity: 'stopped', isPaused: false });
  }

  resume() {
    this.isPaused = false;

    if (this.activity === 'playing') {
      this.restartPass();
    } else {
      this.startSet();
    }
  }

  updateSettings(changes) {
    this.settings = { ...this.settings, ...changes };
    this.isAutoSet ||= this.settings.autoSetEnabled;

    if (this.activity === 'interSetDelay' && !this.hasNextSet()) {
      Object.assign(this, { activity: 'finished', isPaused: false });
    }
  }

  getState() {
    const { passCount, setCount, setElapsedMs } = this;

    return { phase: this.isPaused ? 'paused' : this.activity, passCount, setCount, setElapsedMs };
  }
}

const commandArbitrary = fc.record({
  type: fc.constantFrom('start', 'start', 'stop', 'pause', 'resume', 'resume', 'settings', 'settings', 'settings'),
  stepCount: fc.oneof(fc.nat(4), fc.nat(120)),
  changes: fc.record(
    {
      speed: fc.oneof(fc.integer({ min: 1, max: 15 }), fc.constant(15)),
      autoSetEnabled: fc.boolean(),
      autoSetCount: fc.integer({ min: 2, max: 12 }),
      passLimit: fc.option(fc.integer({ min: 4, max: 30 })),
    },
    { requiredKeys: [] },
  ),
});

function applyCommand({ type, changes }, reference, run, nowMs) {
  const { phase, setCount } = getRunState(run, nowMs);

  if (type === 'start' && !isInProgressPhase(phase)) {
    reference.startSet();

    return startRun(reference.settings, nowMs, setCount);
  }

  if (type === 'stop' && isInProgressPhase(phase)) {
    reference.stop();

    return stopRun(run, nowMs);
  }

  if (type === 'pause' && isInProgressPhase(phase)) {
    reference.isPaused = true;

    return pauseRun(run, nowMs);
  }

  if (type === 'resume' && phase === 'paused') {
    reference.resume();

    return resumeRun(run, nowMs);
  }

  if (type === 'settings') {
    reference.updateSettings(changes);

    return updateRunSettings(run, reference.settings, nowMs);
  }

  return run;
}

it('has the phase, set count, pass count and set time of the reference implementation after any commands', () => {
  fc.assert(
    fc.property(fc.array(commandArbitrary, { maxLength: 50, size: 'max' }), (commands) => {
      const reference = new ReferenceSession();
      let run = null;
      let nowMs = 0;

      for (const command of commands) {
        run = applyCommand(command, reference, run, nowMs);

        for (let step = 0; step < command.stepCount; step += 1) {
          reference.advanceStep();
          nowMs += STEP_MS;
        }

        expect(getRunState(run, nowMs)).toMatchObject(reference.getState());
      }
    }),
    { seed: 20270108, numRuns: 400 },
  );
});
