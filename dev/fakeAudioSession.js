/** An `audioSession` adapter. `interrupt()` simulates a call, and `stopFromLockScreen()` the lock screen's Stop. */
export function createFakeAudioSession() {
  const activations = new Set();

  return {
    activate(options) {
      activations.add(options);

      return { setIsPlaying() {}, release: () => activations.delete(options) };
    },

    isActive: () => activations.size > 0,
    interrupt: () => activations.forEach(({ onInterruption }) => onInterruption()),
    stopFromLockScreen: () => activations.forEach(({ mode, onStop }) => mode === 'inPerson' && onStop()),
  };
}
