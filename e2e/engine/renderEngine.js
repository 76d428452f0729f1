// Runs in the page.
import { createEngine } from '@/stimulation/engine';
import { DEFAULT_SETTINGS } from '@/stimulation/settings';

import { findBeeps } from './analyzeSamples';

/**
 * Starts a run at time 0 on an OfflineAudioContext and applies `commands` at their `timeMs`. `performance.now()`
 * follows the rendering and timers are suspended, so only the audio graph keeps the rhythm.
 *
 * @param {{ timeMs: number, type: 'settings' | 'pause' | 'resume' | 'stop' | 'deadline' }[]} options.commands
 */
export async function renderRun({ sampleRate, durationMs, settings, deadlineMs = null, commands = [] }) {
  const context = new OfflineAudioContext(2, Math.ceil((durationMs * sampleRate) / 1000), sampleRate);
  const resumeRendering = context.resume.bind(context);

  performance.now = () => context.currentTime * 1000;
  window.setInterval = () => 0;
  context.resume = async () => {};

  const engine = createEngine({
    audio: {
      createContext: () => context,
      setEndedListener(source, listener) {
        // Offline rendering does not wait for the main thread, so the event is handled after the rendering.
        source.onended = listener && (() => rendering.then(listener));
      },
    },
    onTick: () => {},
  });
  const commandHandlers = {
    settings: ({ changes }) => engine.updateSettings({ ...engine.getRun().settings, ...changes }),
    deadline: (command) => engine.extendDeadline(command.deadlineMs),
    resume: () => engine.resume(engine.getRun()),
    pause: engine.pause,
    stop: engine.stop,
  };
  const commandFrames = [];

  engine.start({ ...DEFAULT_SETTINGS, ...settings }, 0, deadlineMs);

  for (const command of commands) {
    context.suspend(command.timeMs / 1000).then(() => {
      commandFrames.push(Math.round(context.currentTime * sampleRate));
      commandHandlers[command.type](command);
      resumeRendering();
    });
  }

  const rendering = context.startRendering();

  return { beeps: findBeeps(await rendering), commandFrames };
}
